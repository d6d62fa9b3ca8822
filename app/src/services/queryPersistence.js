import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { getQueryClient, useSessionStore } from '../stores/sessionStore';
import { migrateQueries } from './cacheMigration';
import { createQueryClient } from './queryClient';

const STORAGE_KEY = 'hanjip.queryCache';
/** Increment when a cached response changes shape incompatibly. */
const CACHE_VERSION = 2;
// On Android, AsyncStorage holds 6 MB in total and cannot read a row over 2 MB.
export const MAX_CACHE_BYTES = 4_000_000;
const ROW_CHARACTER_COUNT = 500_000;

function getBuster(profileId) {
  return `${CACHE_VERSION}:${profileId}`;
}

/** Writes JSON Lines: a header, then the most recently fetched queries that fit MAX_CACHE_BYTES. */
function serialize({ clientState, ...header }) {
  const encoder = new TextEncoder();
  const queries = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const lines = [JSON.stringify(header)];
  let totalBytes = 0;
  for (const query of queries) {
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const line = JSON.stringify({ ...query, state });
    const byteCount = encoder.encode(line).length;
    if (totalBytes + byteCount > MAX_CACHE_BYTES) continue;
    totalBytes += byteCount;
    lines.push(line);
  }
  return lines.join('\n');
}

/** The cache of version 1 is migrated. The library discards one of any other earlier version. */
function deserialize(text) {
  const [header, ...queries] = text.split('\n').map((line) => JSON.parse(line));
  const [version, profileId] = header.buster.split(':');
  if (version !== '1') return { ...header, clientState: { queries, mutations: [] } };
  const clientState = { queries: migrateQueries(queries), mutations: [] };
  return { ...header, buster: getBuster(profileId), clientState };
}

async function getRowKeys(key) {
  return (await AsyncStorage.getAllKeys()).filter((rowKey) => rowKey.startsWith(`${key}.`)).sort();
}

/** Cuts before a comma, so that no row ends inside a surrogate pair. */
function splitIntoRows(text) {
  const endIndex = text.indexOf(',', ROW_CHARACTER_COUNT);
  if (endIndex === -1) return [text];
  return [text.slice(0, endIndex), ...splitIntoRows(text.slice(endIndex))];
}

/** Stores one value across several AsyncStorage rows. */
const rowStorage = {
  async getItem(key) {
    const rows = await AsyncStorage.multiGet(await getRowKeys(key));
    return rows.map(([, row]) => row).join('');
  },
  async setItem(key, text) {
    const rows = splitIntoRows(text).map((row, index) => [
      `${key}.${String(index).padStart(3, '0')}`,
      row,
    ]);
    // Surplus rows are emptied in the same write, so that a restart never reads a stale tail.
    const surplusRows = (await getRowKeys(key)).slice(rows.length).map((rowKey) => [rowKey, '']);
    await AsyncStorage.multiSet([...rows, ...surplusRows]);
  },
  async removeItem(key) {
    await AsyncStorage.multiRemove(await getRowKeys(key));
  },
};

let stopPersisting;

/** Installs a query client with the stored queries, if `profileId` wrote them, and persists it. */
export async function openQueryCache(profileId) {
  closeQueryCache();
  const queryClient = createQueryClient();
  let isOpen = true;
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      // Writes are throttled, so the last one can come due after the cache was deleted.
      storage: { ...rowStorage, setItem: (key, text) => isOpen && rowStorage.setItem(key, text) },
      key: STORAGE_KEY,
      serialize,
      deserialize,
    }),
    buster: getBuster(profileId),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
      shouldDehydrateMutation: () => false,
    },
  });
  stopPersisting = () => {
    isOpen = false;
    unsubscribe();
  };
  // An unreadable cache is discarded by the library, and the app starts without it.
  await Promise.allSettled([restoration]);
  useSessionStore.setState({ queryClient });
}

/** Replaces the query client with an empty one and leaves the stored copy. */
export function closeQueryCache() {
  stopPersisting?.();
  getQueryClient().clear();
  useSessionStore.setState({ queryClient: createQueryClient() });
}

export async function deleteQueryCache() {
  closeQueryCache();
  await rowStorage.removeItem(STORAGE_KEY);
}
