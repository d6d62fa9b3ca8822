import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { normalizeSplit } from '@hanjip/domain/splits';
import { hashKey } from '@tanstack/react-query';

import { getDeviceDate } from '../utils/deviceDate';
import { getHistoryQueryKey } from './queryKeys';

// Converts the queries that version 1.0.0 stored, so that its screens open offline after an upgrade.

function migrateBill(bill) {
  const split = { payerMemberId: bill.payerMemberId, ...normalizeSplit(bill) };
  return {
    ...bill,
    isForEveryone: false,
    nextSplit: bill.nextDueDate && !bill.isPaused ? split : null,
    waitingPeriods: bill.amountRequests.map((request) => ({
      ...request,
      status: 'awaiting_amount',
      split,
    })),
  };
}

/** A charge of 1.0.0 is rent only, and is paid wholly or not at all. */
function migrateCharge(charge) {
  const { amountMinor } = charge;
  const receipts = (charge.receipts ?? [charge.latestReceipt].filter(Boolean)).map((receipt) => ({
    ...receipt,
    amountMinor,
    paidDate: getDeviceDate(receipt.uploadedAt),
    method: 'transfer',
    hasPhoto: true,
  }));
  return {
    ...charge,
    lines: [{ type: 'rent', amountMinor }],
    paidMinor: charge.status === 'paid' ? amountMinor : 0,
    outstandingMinor: isChargeUnpaid(charge) ? amountMinor : 0,
    allocations: [],
    receipts,
    latestReceipt: receipts[0] ?? null,
  };
}

function migrateDeposit(deposit) {
  const entries = deposit.entries.map((entry) => ({ ...entry, corrections: [] }));
  return { ...deposit, entries, deletedEntries: [] };
}

/** The dashboard of 1.0.0 is only its array of properties. */
function migrateDashboard(properties) {
  return {
    items: properties,
    lateTenants: [],
    receiptsToReview: [],
    endingLeases: [],
    notYetDueCharges: [],
    collections: [],
  };
}

/** Without a `syncCursor`, the server's next changes replace this history. */
function migrateMessagePages({ pages }) {
  const items = pages.flatMap((page) => page.items);
  return { items, earlierBoundary: null, deletedIds: [], unreadCount: 0 };
}

function migrateData([scope, ...path], data) {
  if (scope === 'account') return path[0] === 'dashboard' ? migrateDashboard(data) : data;
  const [, resource, parameter] = path;
  if (resource === 'bills') return data.map(migrateBill);
  if (resource === 'deposits' && parameter) return migrateDeposit(data);
  if (resource !== 'charges') return data;
  return Array.isArray(data) ? data.map(migrateCharge) : migrateCharge(data);
}

function migrateQuery({ queryKey, state, ...query }) {
  const [, spaceId, resource, parameter] = queryKey;
  if (resource !== 'messages' || parameter !== 'history') {
    return { ...query, queryKey, state: { ...state, data: migrateData(queryKey, state.data) } };
  }
  const historyKey = getHistoryQueryKey(spaceId);
  return {
    queryKey: historyKey,
    queryHash: hashKey(historyKey),
    state: { ...state, data: migrateMessagePages(state.data) },
  };
}

/** 1.0.0 cached a proxy's page as if it were the response, or one page of a list. */
function hasApiData({ state: { data } }) {
  return (data?.pages ?? [data]).every((body) => typeof body !== 'string');
}

export function migrateQueries(queries) {
  return queries.filter(hasApiData).map(migrateQuery);
}
