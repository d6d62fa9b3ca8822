import { useInfiniteQuery } from '@tanstack/react-query';

import { createQueryFn } from './queryFunctions';
import { useScreenQueryOptions } from './useApiQuery';

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Reads a keyset-paginated list. `data` is the first page with the `items` of all loaded pages. */
export function usePagedQuery({ path, params, ...options }) {
  return useInfiniteQuery(
    useScreenQueryOptions({
      queryFn: (context) =>
        createQueryFn(path, { params: { ...params, cursor: context.pageParam } })(context),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      select: mergePages,
      ...options,
    }),
  );
}
