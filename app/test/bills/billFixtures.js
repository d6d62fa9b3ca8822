import { randomUUID } from 'node:crypto';

import { addPeriods } from '@hanjip/domain/dates';
import { normalizeSplit } from '@hanjip/domain/splits';

import { buildList, buildMember, buildSpace, createSpaceRoutes } from '../support/builders';
import { guest, minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';

export const formerTenant = buildMember({ name: 'Yuki', leftAt: '2027-01-01T00:00:00.000Z' });
export const LIST_ROUTE = 'GET /spaces/:spaceId/bills';

const space = buildSpace({ member: sita });

export function buildParticipants(...members) {
  return members.map(({ id }) => ({ memberId: id, basisPoints: null, shareMinor: null }));
}

function buildSplit(bill) {
  return { payerMemberId: bill.payerMemberId, ...normalizeSplit(bill) };
}

/** A period that fell due on the 25th. */
export function buildWaitingPeriod(period, status = 'awaiting_amount') {
  return {
    period,
    dueDate: `${period}-25`,
    periodStartDate: `${addPeriods(period, -1)}-25`,
    periodEndDate: `${period}-24`,
    status,
    split: buildSplit(buildBill()),
  };
}

/** A fixed bill that Sita, the signed-in member, created, pays and shares with Minjun. */
export function buildBill(overrides) {
  const bill = {
    id: randomUUID(),
    spaceId: space.id,
    title: 'Internet',
    category: 'utilities',
    amountMinor: 33_000,
    payerMemberId: sita.id,
    splitMode: 'equal',
    participants: buildParticipants(sita, minjun),
    dueDay: 25,
    endPeriod: null,
    nextDueDate: '2027-04-25',
    lastPeriod: null,
    lastDueDate: null,
    lastAmountMinor: null,
    waitingPeriods: [],
    isForEveryone: false,
    isPaused: false,
    stoppedAt: null,
    createdByMemberId: sita.id,
    version: 1,
    ...overrides,
  };
  const { nextDueDate, isPaused, waitingPeriods = [] } = bill;
  return {
    nextSplit: nextDueDate && !isPaused ? buildSplit(bill) : null,
    amountRequests: waitingPeriods
      .filter(({ status }) => status === 'awaiting_amount')
      .map(({ period, dueDate }) => ({ period, dueDate })),
    ...bill,
  };
}

/** Opens the screen `name`, for the first of `bills` where it needs one. */
export function renderBillScreen(name, { bills = [], params, routes } = {}) {
  return renderApp({
    route: { name, params: { spaceId: space.id, billId: bills[0]?.id, ...params } },
    routes: {
      ...createSpaceRoutes({ space, members: [sita, minjun, guest, formerTenant] }),
      [LIST_ROUTE]: buildList(bills),
      ...routes,
    },
  });
}
