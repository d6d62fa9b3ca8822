import { apiClient } from '../services/apiClient';

/**
 * Returns the `queryFn` that requests `path` with the axios `config`. The request is aborted when
 * its query is cancelled or leaves the screen.
 */
export function createQueryFn(path, config) {
  return ({ signal }) => apiClient.request({ ...config, url: path, signal });
}

/** Like createQueryFn, for a list that the API returns in one page. */
export function createListQueryFn(path) {
  return async (context) => {
    const { items } = await createQueryFn(path)(context);
    return items;
  };
}

/** For data that must be read anew each time, and so is kept neither in memory nor in storage. */
export const UNCACHED_QUERY_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };
