import { useQuery } from '@tanstack/react-query';

import { getAccountQueryKey } from '../services/queryKeys';
import { createQueryFn } from './queryFunctions';

/** The `name` and `email` of whoever runs the server. */
export function useOperatorQuery() {
  return useQuery({
    queryKey: getAccountQueryKey('operator'),
    queryFn: createQueryFn('/operator'),
  });
}
