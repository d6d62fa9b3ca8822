import { useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from './queryKeys';
import { useApiMutation } from './useApiMutation';

function getPath(spaceId) {
  return `/spaces/${spaceId}/own-bank-details`;
}

/** `data` is `{ bankDetails }`, with null while the user has saved none. */
export function useOwnBankDetailsQuery(spaceId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'bankDetails'),
    queryFn: () => apiClient.get(getPath(spaceId)),
  });
}

/** Takes the new bank details, or null to remove them. */
export function useSetOwnBankDetailsMutation(spaceId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    spaceId,
    eventType: 'settlement.changed',
    mutationFn: (bankDetails) =>
      bankDetails
        ? apiClient.put(getPath(spaceId), bankDetails)
        : apiClient.delete(getPath(spaceId)),
    onSuccess: (_, bankDetails) =>
      queryClient.setQueryData(getSpaceQueryKey(spaceId, 'bankDetails'), { bankDetails }),
  });
}
