import { getAccountQueryKey } from '../services/queryKeys';
import { createQueryFn } from './queryFunctions';
import { useApiQuery } from './useApiQuery';

/** The `name` and `email` of whoever runs the server. */
export function useOperatorQuery() {
  return useApiQuery({
    queryKey: getAccountQueryKey('operator'),
    queryFn: createQueryFn('/operator'),
  });
}
