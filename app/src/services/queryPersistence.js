import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { queryClient } from './queryClient';

const STORAGE_KEY = 'hanjip.queryCache';
/** Increment when a cached response changes shape incompatibly. */
const CACHE_VERSION = 1;
// On Android, AsyncStorage holds 6 MB in total and cannot read a row over 2 MB.
export const MAX_CACHE_BYTES = 4_000_000;
const MAX_ROW_BYTES = 1_900_000;

/** Writes JSON Lines: a header, then the most recently fetched queries that fit the size limits. */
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
    if (byteCount > MAX_ROW_BYTES || totalBytes + byteCount > MAX_CACHE_BYTES) continue;
    totalBytes += byteCount;
    lines.push(line);
  }
  return lines.join('\n');
}

function deserialize(text) {
  const [header, ...queries] = text.split('\n').map((line) => JSON.parse(line));
  return { ...header, clientState: { queries, mutations: [] } };
}

async function getRowKeys(key) {
  return (await AsyncStorage.getAllKeys()).filter((rowKey) => rowKey.startsWith(`${key}.`)).sort();
}

/** Stores each line of a value in its own AsyncStorage row. */
const rowStorage = {
  async getItem(key) {
    const rows = await AsyncStorage.multiGet(await getRowKeys(key));
    return rows.map(([, line]) => line).join('\n');
  },
  async setItem(key, text) {
    const rows = text
      .split('\n')
      .map((line, index) => [`${key}.${String(index).padStart(6, '0')}`, line]);
    await AsyncStorage.multiSet(rows);
    await AsyncStorage.multiRemove((await getRowKeys(key)).slice(rows.length));
  },
  async removeItem(key) {
    await AsyncStorage.multiRemove(await getRowKeys(key));
  },
};

const persister = createAsyncStoragePersister({
  storage: rowStorage,
  key: STORAGE_KEY,
  serialize,
  deserialize,
});

let unsubscribe;

/** Restores the stored queries if `profileId` wrote them, and stores every later change. */
export async function openQueryCache(profileId) {
  // A write of the previous account can have filled the cache after its sign-out.
  closeQueryCache();
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: `${CACHE_VERSION}:${profileId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
      shouldDehydrateMutation: () => false,
    },
  });
  unsubscribe = stopPersisting;
  // An unreadable cache is discarded by the library, and the app starts without it.
  await Promise.allSettled([restoration]);
}

/** Empties the cache in memory and leaves the stored copy. */
export function closeQueryCache() {
  unsubscribe?.();
  queryClient.clear();
}

export async function deleteQueryCache() {
  closeQueryCache();
  await persister.removeClient();
}
