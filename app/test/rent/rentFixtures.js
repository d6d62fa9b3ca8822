import { randomUUID } from 'node:crypto';

import { addCalendarDays, getLocalDate, getPeriod } from '@hanjip/domain/dates';

import { buildList } from '../support/builders';

export const TODAY = getLocalDate(new Date(), 'Asia/Seoul');
export const CURRENT_PERIOD = getPeriod(TODAY);

export function buildTenancy(member, overrides) {
  return {
    id: randomUUID(),
    memberId: member.id,
    monthlyRentMinor: 450_000,
    depositAgreedMinor: 3_000_000,
    startDate: '2020-01-01',
    endDate: null,
    rentDay: null,
    joinDate: '2020-01-01',
    nextChargePeriod: '2099-01',
    ...overrides,
  };
}

export function buildReceipt(overrides) {
  return {
    id: randomUUID(),
    uploadedAt: '2027-01-09T03:00:00.000Z',
    decision: 'none',
    rejectReason: null,
    decidedByMemberId: null,
    decidedAt: null,
    ...overrides,
  };
}

/** A charge of the current period that is due in 3 days. `receipts` has the newest first. */
export function buildCharge(member, { receipts = [], ...overrides } = {}) {
  return {
    id: randomUUID(),
    memberId: member.id,
    period: CURRENT_PERIOD,
    amountMinor: 450_000,
    dueDate: addCalendarDays(TODAY, 3),
    status: 'pending',
    isOverdue: false,
    decidedByMemberId: null,
    decidedAt: null,
    latestReceipt: receipts[0] ?? null,
    receipts,
    ...overrides,
  };
}

export function buildSubmittedCharge(member, overrides) {
  return buildCharge(member, { status: 'submitted', receipts: [buildReceipt()], ...overrides });
}

export function buildPaidCharge(member, overrides) {
  return buildCharge(member, {
    status: 'paid',
    decidedAt: '2027-01-09T09:00:00.000Z',
    ...overrides,
  });
}

function matchesFilters(charge, { period, memberId, isUnpaid }) {
  return (
    (!period || charge.period === period) &&
    (!memberId || charge.memberId === memberId) &&
    (!isUnpaid || charge.decidedAt === null)
  );
}

export function createRentRoutes({ tenancies = [], charges = [] }) {
  return {
    'GET /spaces/:spaceId/tenancies': buildList(tenancies),
    'GET /spaces/:spaceId/members/:memberId/tenancy': ({ params }) =>
      tenancies.find((tenancy) => tenancy.memberId === params.memberId),
    'GET /spaces/:spaceId/rent-charges': ({ query }) =>
      buildList(charges.filter((charge) => matchesFilters(charge, query))),
    'GET /spaces/:spaceId/rent-charges/:chargeId': ({ params }) =>
      charges.find((charge) => charge.id === params.chargeId),
  };
}
