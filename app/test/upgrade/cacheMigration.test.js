import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';

import { migrateQueries } from '../../src/services/cacheMigration';
import {
  getAccountQueryKey,
  getHistoryQueryKey,
  getSpaceQueryKey,
} from '../../src/services/queryKeys';
import { buildBill } from '../bills/billFixtures';

const SPACE_ID = 'space-1';

/** Stores `data` under `storedKey`, and returns what the next start reads under `currentKey`. */
function restoreData(storedKey, data, currentKey = storedKey) {
  const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const [storedClient, client] = [createClient(), createClient()];
  storedClient.setQueryData(storedKey, data);
  hydrate(client, { queries: migrateQueries(dehydrate(storedClient).queries) });
  return client.getQueryData(currentKey);
}

test('turns the amount requests of a bill into waiting periods', () => {
  const amountRequests = [{ period: '2027-03', dueDate: '2027-03-25' }];
  const storedBill = buildBill({ amountRequests, waitingPeriods: undefined });

  const [bill] = restoreData(getSpaceQueryKey(SPACE_ID, 'bills'), [storedBill]);

  expect(bill.waitingPeriods).toMatchObject([{ period: '2027-03', status: 'awaiting_amount' }]);
});

test.each([
  ['pending', { paidMinor: 0, outstandingMinor: 500 }],
  ['paid', { paidMinor: 500, outstandingMinor: 0 }],
])('derives what is left of a %s charge', (status, expectedAmounts) => {
  const queryKey = getSpaceQueryKey(SPACE_ID, 'charges', 'charge-1');

  expect(restoreData(queryKey, { status, amountMinor: 500 })).toMatchObject(expectedAmounts);
});

test('gives a deposit no corrections and no deleted entries', () => {
  const queryKey = getSpaceQueryKey(SPACE_ID, 'deposits', 'member-1');

  const deposit = restoreData(queryKey, { entries: [{ id: 'entry-1' }] });

  expect(deposit).toEqual({ entries: [{ id: 'entry-1', corrections: [] }], deletedEntries: [] });
});

test('keeps the properties of the dashboard', () => {
  const properties = [{ spaceId: SPACE_ID }];

  const dashboard = restoreData(getAccountQueryKey('dashboard'), properties);

  expect(dashboard).toMatchObject({ items: properties, lateTenants: [] });
});

test('joins the pages of a chat into a history without a cursor', () => {
  const storedKey = getSpaceQueryKey(SPACE_ID, 'messages', 'history');
  const pages = [{ items: [{ id: 'second' }] }, { items: [{ id: 'first' }] }];

  const history = restoreData(storedKey, { pages }, getHistoryQueryKey(SPACE_ID));

  expect(history.items).toEqual([{ id: 'second' }, { id: 'first' }]);
  expect(history.syncCursor).toBeUndefined();
});
