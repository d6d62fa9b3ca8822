import { useMemo } from 'react';

import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { getSpaceQueryKey } from '../services/queryKeys';
import {
  addTermsToBalances,
  countUnsyncedEntries,
  listPendingTerms,
  listUncertainEntries,
} from '../utils/pendingLedger';
import { createListQueryFn } from './queryFunctions';
import { useSpaceQuery } from './spaces';
import { useApiQuery } from './useApiQuery';

/**
 * `data` includes the outbox's operations, except the entry `excludedEntryId`. `pendingCount` is
 * how many of those have not synced. With `isUncertain`, it may lack an operation that was sent.
 */
export function useBalancesQuery(spaceId, { excludedEntryId } = {}) {
  const query = useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'balances'),
    queryFn: createListQueryFn(`/spaces/${spaceId}/balances`),
  });
  const currency = useSpaceQuery(spaceId).data?.currency;
  const entries = useOutboxEntries(spaceId);
  const { data: balances, dataUpdatedAt: readAt } = query;

  const pendingFields = useMemo(() => {
    const includedEntries = entries.filter(({ id }) => id !== excludedEntryId);
    const terms = listPendingTerms(includedEntries, { currency, readAt });
    return {
      data: balances && addTermsToBalances(balances, terms),
      pendingCount: countUnsyncedEntries(terms),
      isUncertain: listUncertainEntries(includedEntries, readAt).length > 0,
    };
  }, [balances, readAt, entries, currency, excludedEntryId]);
  return { ...query, ...pendingFields };
}
