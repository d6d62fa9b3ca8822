import { useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from '../services/queryKeys';
import { useApiMutation } from './useApiMutation';

function getBankDetailsPath(spaceId) {
  return `/spaces/${spaceId}/own-bank-details`;
}

/** `data` is `{ bankDetails }`, with null while the user has saved none. */
export function useOwnBankDetailsQuery(spaceId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'bankDetails'),
    queryFn: () => apiClient.get(getBankDetailsPath(spaceId)),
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
        ? apiClient.put(getBankDetailsPath(spaceId), bankDetails)
        : apiClient.delete(getBankDetailsPath(spaceId)),
    onSuccess: (_, bankDetails) =>
      queryClient.setQueryData(getSpaceQueryKey(spaceId, 'bankDetails'), { bankDetails }),
  });
}
