import { randomUUID } from 'node:crypto';

import { buildExpense as buildContent } from '@hanjip/domain/expenses';
import { screen } from '@testing-library/react-native';

import { getDeviceDate } from '../../src/utils/deviceDate';
import { buildExpensePage, buildSpace, createSpaceRoutes } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { ayesha, landlord, minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { createReply } from '../support/startApiStub';

export const LIST_ROUTE = 'GET /spaces/:spaceId/expenses';
export const CREATE_ROUTE = 'POST /spaces/:spaceId/expenses';
export const UPDATE_ROUTE = 'PUT /spaces/:spaceId/expenses/:expenseId';
export const DELETE_ROUTE = 'DELETE /spaces/:spaceId/expenses/:expenseId';
export const RESTORE_ROUTE = 'POST /spaces/:spaceId/expenses/:expenseId/restore';

export const space = buildSpace({ member: sita, memberCount: 4 });

export function buildExpense(overrides = {}) {
  const { amountMinor = 60_000, payerMemberId = sita.id } = overrides;
  return {
    id: randomUUID(),
    spaceId: space.id,
    sequenceNumber: 1,
    title: 'Electricity',
    amountMinor,
    isRefund: false,
    category: 'utilities',
    expenseDate: getDeviceDate(),
    payerMemberId,
    payers: [{ memberId: payerMemberId, paidMinor: amountMinor }],
    splitMode: 'equal',
    periodStartDate: null,
    periodEndDate: null,
    items: null,
    note: null,
    original: null,
    photoIds: [],
    version: 1,
    createdByMemberId: sita.id,
    createdAt: '2027-01-09T03:00:00.000Z',
    deletedAt: null,
    recurringBillId: null,
    shares: [sita, minjun].map(({ id }) => ({
      memberId: id,
      shareMinor: 30_000,
      basisPoints: null,
    })),
    ...overrides,
  };
}

export function acceptExpense({ body }) {
  return createReply(201, buildExpense({ id: body.id, ...buildContent(body) }));
}

/** Opens the Expenses tab as Sita. */
export async function openExpensesTab({
  expenses = [],
  members = [landlord, sita, minjun, ayesha],
  routes,
  ...options
} = {}) {
  const app = await renderApp({
    route: { name: 'Space', params: { spaceId: space.id, screen: 'Expenses' } },
    routes: {
      ...createSpaceRoutes({ space, members }),
      [LIST_ROUTE]: buildExpensePage(expenses),
      'GET /spaces/:spaceId/expenses/:expenseId': ({ params: { expenseId } }) =>
        expenses.find(({ id }) => id === expenseId) ?? buildExpense({ id: expenseId }),
      [CREATE_ROUTE]: acceptExpense,
      ...routes,
    },
    ...options,
  });
  await screen.findByText('House total');
  return app;
}

export async function addExpense({ amount = '10000', title = 'Rice' } = {}) {
  await pressButton('Add expense');
  await enterText('Amount', amount);
  await enterText('Title', title);
  await pressButton('Save expense');
}
