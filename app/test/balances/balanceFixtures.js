import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { getDeviceDate } from '../../src/utils/deviceDate';
import { buildList, buildPlan, buildSpace, createSpaceRoutes } from '../support/builders';
import { ayesha, landlord, minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { createReply } from '../support/startApiStub';

export const BALANCES_ROUTE = 'GET /spaces/:spaceId/balances';
export const SETTLEMENTS_ROUTE = 'GET /spaces/:spaceId/settlements';
export const SETTLE_ROUTE = 'POST /spaces/:spaceId/settlements';
export const PLAN_ROUTE = 'POST /spaces/:spaceId/settlement-plan';
export const BANK_DETAILS_ROUTE = 'GET /own-bank-details';
export const UNDO_ROUTE = 'DELETE /spaces/:spaceId/settlements/:settlementId';

export const space = buildSpace({ member: sita, memberCount: 4 });

export const bankDetails = { bankName: 'Woori', accountNumber: '1002-345', accountHolder: 'Sita' };

const members = [landlord, sita, minjun, ayesha];

/** `nets` are those of the landlord, Sita, Minjun and Ayesha. */
export function buildBalances(nets) {
  return buildList(
    nets.map((netMinor, index) => ({
      memberId: members[index].id,
      netMinor,
      paidMinor: Math.max(netMinor, 0),
      shareMinor: Math.max(-netMinor, 0),
      sentMinor: 0,
      receivedMinor: 0,
    })),
  );
}

export function buildTransfer(sender, receiver, amountMinor) {
  return { id: randomUUID(), fromMemberId: sender.id, toMemberId: receiver.id, amountMinor };
}

export function buildSettlement(sender, receiver) {
  return {
    ...buildTransfer(sender, receiver, 5000),
    spaceId: space.id,
    sequenceNumber: 1,
    settlementDate: getDeviceDate(),
    note: null,
    transferId: randomUUID(),
    settledAt: new Date().toISOString(),
    recordedByMemberId: sender.id,
    deletedAt: null,
  };
}

/** The plan that settles the default balances of renderLedgerScreen. */
export const defaultPlan = buildPlan(
  buildTransfer(ayesha, minjun, 10_000),
  buildTransfer(ayesha, sita, 30_000),
);

/** Opens the screen `name` as Sita, who gets back ₩30,000. */
export function renderLedgerScreen(name, { params, routes } = {}) {
  return renderApp({
    route: { name, params: { spaceId: space.id, ...params } },
    routes: {
      ...createSpaceRoutes({ space, members }),
      [BALANCES_ROUTE]: buildBalances([0, 30_000, 10_000, -40_000]),
      [SETTLEMENTS_ROUTE]: buildList([]),
      [SETTLE_ROUTE]: ({ body }) => createReply(201, body),
      [UNDO_ROUTE]: createReply(204),
      ...routes,
    },
  });
}

export async function renderBalancesTab(routes) {
  const app = await renderLedgerScreen('Space', { params: { screen: 'Balances' }, routes });
  await screen.findByText('Record payment');
  return app;
}
