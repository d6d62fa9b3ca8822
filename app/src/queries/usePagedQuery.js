import { useInfiniteQuery } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Reads a keyset-paginated list. `data` is the first page with the `items` of all loaded pages. */
export function usePagedQuery({ path, params, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => apiClient.get(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    ...options,
  });
}
