import { getQueryClient } from '../stores/sessionStore';
import { isConnectionError } from './apiErrors';
import { isOutdatedByEvent } from './eventResources';
import { getLastWriteNumber } from './ownWrites';

/** For each query, the number of the last own write that its latest refetch includes. */
const includedWriteNumbers = new WeakMap();
/** The queries that are refetched when their request in flight has ended. */
const waitingQueries = new WeakSet();
/** The queries that refetchMountedScreens is waiting for. */
const awaitedQueries = new WeakSet();

/** Whether `query` is outdated, and its refetch can wait until a screen shows it. */
export function canDeferRefetch(query) {
  return query.state.isInvalidated && !awaitedQueries.has(query);
}

function listQueries(filters) {
  return getQueryClient().getQueryCache().findAll(filters);
}

function listOutdatedQueries(event) {
  return listQueries({ predicate: (query) => isOutdatedByEvent(query, event) });
}

/** Resolves when `isDone()` holds, which is checked on each change of the cache. */
function waitForCache(isDone) {
  const cache = getQueryClient().getQueryCache();
  return new Promise((resolve) => {
    const unsubscribe = cache.subscribe(checkCondition);
    function checkCondition() {
      if (!isDone()) return;
      unsubscribe();
      resolve();
    }
    checkCondition();
  });
}

async function refetchListedQueries(queries) {
  const queryClient = getQueryClient();
  const querySet = new Set(queries);
  const filters = { predicate: (query) => querySet.has(query) };
  for (const query of queries) includedWriteNumbers.set(query, getLastWriteNumber());
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/**
 * Refetches the matching queries that are on screen and marks the others stale. A request in flight
 * is cancelled first, because its response can predate the change.
 */
export function refetchQueries(filters) {
  return refetchListedQueries(listQueries(filters));
}

/** Refetches everything that `event` outdates. After a write, call invalidateForWrite. */
export function invalidateForEvent(event) {
  return refetchListedQueries(listOutdatedQueries(event));
}

function includesWrite(query, writeNumber) {
  return query.isActive() && includedWriteNumbers.get(query) >= writeNumber;
}

/**
 * Refetches what `event` outdates, except the queries that were refetched since the own write
 * `writeNumber` ended. A write's response and its socket events therefore share one refetch.
 */
export function invalidateForWrite(event, writeNumber = getLastWriteNumber()) {
  return refetchListedQueries(
    listOutdatedQueries(event).filter((query) => !includesWrite(query, writeNumber)),
  );
}

function isFetching(query) {
  return query.state.fetchStatus === 'fetching';
}

async function refetchAfterRequest(query) {
  if (waitingQueries.has(query)) return;
  waitingQueries.add(query);
  await waitForCache(() => !isFetching(query));
  waitingQueries.delete(query);
  await refetchListedQueries([query]);
}

/**
 * Refetches what an `event` from elsewhere outdates. A request in flight finishes first and is then
 * repeated once, so that a burst of events neither multiplies the requests nor starves the screen.
 */
export function invalidateForRemoteEvent(event) {
  const queries = listOutdatedQueries(event);
  return Promise.all([
    ...queries.filter(isFetching).map(refetchAfterRequest),
    refetchListedQueries(queries.filter((query) => !isFetching(query))),
  ]);
}

/** A query that could not reach the server is refetched when the socket has reconnected. */
function isAwaitingRefetch(query) {
  const { isInvalidated, fetchStatus, error } = query.state;
  const hasFailed = fetchStatus === 'idle' && error !== null && !isConnectionError(error);
  return query.isActive() && isInvalidated && !hasFailed;
}

/**
 * Like invalidateForWrite, for `events` and also on the screens that are not focused. Resolves when
 * every mounted screen has read its queries again.
 */
export async function refetchMountedScreens(events) {
  const queries = events.flatMap(listOutdatedQueries);
  const unreadQueries = queries.filter((query) => !includesWrite(query, getLastWriteNumber()));
  for (const query of queries) awaitedQueries.add(query);
  await refetchListedQueries(unreadQueries);
  await waitForCache(() => !queries.some(isAwaitingRefetch));
  for (const query of queries) awaitedQueries.delete(query);
}
