import { useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getAccountQueryKey } from '../services/queryKeys';
import { createListQueryFn } from './queryFunctions';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const QUERY_KEY = getAccountQueryKey('bankDetails');

function writeBankDetails(spaceId, bankDetails) {
  const path = `/spaces/${spaceId}/own-bank-details`;
  return bankDetails ? apiClient.put(path, bankDetails) : apiClient.delete(path);
}

/**
 * `data` has the user's `bankDetails` in the space (null if none), their `otherSpaces` as
 * `{ spaceId, spaceName, bankDetails }`, and the first of those with details as `sourceSpace`.
 */
export function useOwnBankDetailsQuery(spaceId) {
  return useApiQuery({
    queryKey: QUERY_KEY,
    queryFn: createListQueryFn('/own-bank-details'),
    select(rows) {
      const otherSpaces = rows.filter((row) => row.spaceId !== spaceId);
      return {
        bankDetails: rows.find((row) => row.spaceId === spaceId)?.bankDetails ?? null,
        otherSpaces,
        sourceSpace: otherSpaces.find((row) => row.bankDetails),
      };
    },
  });
}

/** Takes `{ bankDetails, otherSpaceIds }`. Null `bankDetails` removes them. */
export function useSetOwnBankDetailsMutation(spaceId, { onSuccess } = {}) {
  const queryClient = useQueryClient();

  async function saveInSpace(id, bankDetails) {
    await writeBankDetails(id, bankDetails);
    queryClient.setQueryData(QUERY_KEY, (rows) =>
      rows?.map((row) => (row.spaceId === id ? { ...row, bankDetails } : row)),
    );
  }

  return useApiMutation({
    spaceId,
    eventType: 'settlement.changed',
    mutationFn: ({ bankDetails, otherSpaceIds = [] }) =>
      Promise.all([spaceId, ...otherSpaceIds].map((id) => saveInSpace(id, bankDetails))),
    onSuccess,
  });
}
