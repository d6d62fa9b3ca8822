import { getSpaceQueryKey } from '../services/queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useActivityQuery(spaceId) {
  return usePagedQuery({
    queryKey: getSpaceQueryKey(spaceId, 'activity'),
    path: `/spaces/${spaceId}/activity`,
  });
}
