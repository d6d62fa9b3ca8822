import { sumIntegers } from '@hanjip/domain/allocation';
import { randomUUID } from 'node:crypto';

import { addCalendarDays, getLocalDate, getPeriod } from '@hanjip/domain/dates';

import { buildList, buildSpace } from '../support/builders';
import { landlord } from '../support/members';

export const TODAY = getLocalDate(new Date(), 'Asia/Seoul');
export const CURRENT_PERIOD = getPeriod(TODAY);

function getTenancyId(member) {
  return `tenancy-of-${member.id}`;
}

export function buildTenancy(member, overrides) {
  return {
    id: getTenancyId(member),
    memberId: member.id,
    monthlyRentMinor: 450_000,
    depositAgreedMinor: 3_000_000,
    startDate: '2020-01-01',
    endDate: null,
    rentDay: null,
    joinDate: '2020-01-01',
    nextChargePeriod: '2099-01',
    retainedDueDates: [],
    unavailablePeriods: [],
    version: 1,
    room: null,
    maintenanceFeeMinor: 0,
    paidThroughPeriod: null,
    rentChange: null,
    moveInPart: null,
    moveOutPart: null,
    waitingLines: [],
    creditMinor: 0,
    isCurrent: true,
    hasLeft: false,
    ...overrides,
  };
}

export function buildReceipt(overrides) {
  return {
    id: randomUUID(),
    uploadedAt: '2027-01-09T03:00:00.000Z',
    amountMinor: 450_000,
    paidDate: '2027-01-09',
    method: 'transfer',
    hasPhoto: true,
    paymentId: null,
    isReplaced: false,
    decision: 'none',
    rejectReason: null,
    decidedByMemberId: null,
    decidedAt: null,
    ...overrides,
  };
}

function summarizeReceipt(receipt) {
  const { id, decision, rejectReason, isReplaced, amountMinor, paidDate, method, hasPhoto } =
    receipt;
  return { id, decision, rejectReason, isReplaced, amountMinor, paidDate, method, hasPhoto };
}

/** A charge of the current period that is due in 3 days. `receipts` has the newest first. */
export function buildCharge(member, { receipts = [], ...overrides } = {}) {
  const { id = randomUUID(), amountMinor = 450_000, status } = overrides;
  const { paidMinor = status === 'paid' ? amountMinor : 0 } = overrides;
  return {
    id,
    memberId: member.id,
    tenancyId: getTenancyId(member),
    period: CURRENT_PERIOD,
    amountMinor,
    lines: [{ type: 'rent', amountMinor }],
    paidMinor,
    outstandingMinor: status === 'voided' ? 0 : amountMinor - paidMinor,
    paidDate: paidMinor > 0 ? '2027-01-09' : null,
    allocations: [],
    dueDate: addCalendarDays(TODAY, 3),
    status: 'pending',
    isOverdue: false,
    isDuplicate: false,
    decidedByMemberId: null,
    decidedAt: null,
    latestReceipt: receipts[0] ? summarizeReceipt(receipts[0]) : null,
    receipts: receipts.map((receipt) => ({ ...receipt, chargeId: id })),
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

export function buildRentPayment(member, overrides) {
  return {
    id: randomUUID(),
    memberId: member.id,
    tenancyId: getTenancyId(member),
    isRefund: false,
    amountMinor: 450_000,
    paidDate: TODAY,
    method: 'transfer',
    note: '',
    chargeId: null,
    sources: [],
    recordedByMemberId: landlord.id,
    recordedAt: '2027-01-09T09:00:00.000Z',
    undoneByMemberId: null,
    undoneAt: null,
    corrections: [],
    ...overrides,
  };
}

function sumOutstanding(charges) {
  return sumIntegers(charges.map((charge) => charge.outstandingMinor));
}

/** The response of GET rent-account. Its totals and receipts are derived from `charges`. */
export function buildRentAccount(
  member,
  { tenancy = buildTenancy(member), charges = [], ...overrides } = {},
) {
  const sortedCharges = [...charges].sort((a, b) => a.period.localeCompare(b.period));
  const overdueCharges = sortedCharges.filter((charge) => charge.isOverdue);
  const { id, name, currency, timeZone, rentDay, reminderLeadDays } = buildSpace();
  return {
    memberId: member.id,
    space: { id, name, currency, timeZone, rentDay, reminderLeadDays },
    tenancy,
    charges: sortedCharges.map(({ receipts: _receipts, ...charge }) => charge),
    payments: [],
    refunds: [],
    receipts: sortedCharges.flatMap((charge) => [...charge.receipts].reverse()),
    deposit: {
      memberId: member.id,
      tenancyId: tenancy.id,
      hasLeft: false,
      agreedMinor: tenancy.depositAgreedMinor,
      paidMinor: 0,
      deductedMinor: 0,
      refundedMinor: 0,
      heldMinor: 0,
      entries: [],
      deletedEntries: [],
    },
    outstandingMinor: sumOutstanding(charges),
    overdueMinor: sumOutstanding(overdueCharges),
    overdueSinceDate: overdueCharges[0]?.dueDate ?? null,
    creditMinor: tenancy.creditMinor,
    nextCharge: null,
    moveOutSettlement: null,
    otherTenancies: [],
    memberNames: { [member.id]: member.name, [landlord.id]: landlord.name },
    ...overrides,
  };
}

function matchesFilters(charge, { period, memberId, isUnpaid }) {
  return (
    (!period || charge.period === period) &&
    (!memberId || charge.memberId === memberId) &&
    (!isUnpaid || charge.decidedAt === null)
  );
}

/** `account` overrides fields of each member's rent account. */
export function createRentRoutes({ tenancies = [], charges = [], account }) {
  return {
    'GET /spaces/:spaceId/members/:memberId/rent-account': ({ params: { memberId } }) =>
      buildRentAccount(
        { id: memberId },
        {
          tenancy: tenancies.find((tenancy) => tenancy.memberId === memberId),
          charges: charges.filter((charge) => charge.memberId === memberId),
          ...account,
        },
      ),
    'GET /spaces/:spaceId/tenancies': buildList(tenancies),
    'GET /spaces/:spaceId/members/:memberId/tenancy': ({ params }) =>
      tenancies.find((tenancy) => tenancy.memberId === params.memberId),
    'GET /spaces/:spaceId/rent-charges': ({ query }) =>
      buildList(charges.filter((charge) => matchesFilters(charge, query))),
    'GET /spaces/:spaceId/rent-charges/:chargeId': ({ params }) =>
      charges.find((charge) => charge.id === params.chargeId),
  };
}
