import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useOutboxEntries, useOutboxEntry } from '../hooks/useOutboxEntries';
import { apiClient } from '../services/apiClient';
import { showSuccess } from '../services/feedback';
import { getExpenseQueryKey, getSpaceQueryKey } from '../services/queryKeys';
import { getExpensePath } from '../utils/apiPaths';
import { matchesExpenseFilter } from '../utils/expenseFilters';
import { isUnsynced } from '../utils/outboxEntries';
import {
  addTermsToTotals,
  listPendingTerms,
  listUncertainEntries,
  mergePendingExpenses,
  toPendingResource,
} from '../utils/pendingLedger';
import { createQueryFn } from './queryFunctions';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const SEARCH_CACHE_TIME_MS = 60_000;

export function useActivityQuery(spaceId) {
  return usePagedQuery({
    queryKey: getSpaceQueryKey(spaceId, 'activity'),
    path: `/spaces/${spaceId}/activity`,
  });
}

/**
 * Returns the current space's `expenses` that match `filter` and their `totals`, both with the
 * outbox applied. `totals` is undefined until `query` has data.
 */
export function useExpenseList(filter) {
  const currentSpace = useCurrentSpace();
  const { space, ownMember } = currentSpace;
  const entries = useOutboxEntries(space.id);
  const query = usePagedQuery({
    queryKey: getSpaceQueryKey(space.id, 'expenses', 'list', filter),
    path: `/spaces/${space.id}/expenses`,
    params: filter,
    // Each typed prefix is its own query, so results are dropped from memory and storage soon.
    ...(filter.search && { gcTime: SEARCH_CACHE_TIME_MS }),
  });
  const isMatch = (expense) => matchesExpenseFilter(expense, filter, currentSpace);
  const terms = listPendingTerms(entries, {
    currency: space.currency,
    readAt: query.dataUpdatedAt,
  });
  return {
    query,
    isMatch,
    expenses: mergePendingExpenses(query.data?.items ?? [], entries, isMatch),
    totals: query.data && {
      ...addTermsToTotals(query.data, terms, { isMatch, ownMemberId: ownMember.id }),
      isUncertain: listUncertainEntries(entries, query.dataUpdatedAt).some(
        ({ resourceType }) => resourceType === 'expense',
      ),
    },
  };
}

/** `params` is `{ period?, isOwn }`. Without `period`, a friend group gets its whole trip. */
export function useInsightsQuery(spaceId, params) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'expenses', 'insights', params),
    queryFn: createQueryFn(`/spaces/${spaceId}/insights`, { params }),
  });
}

/**
 * `data` is the user's unsynced version, with its `outboxEntry`, if there is one. The stored version
 * starts from the row in a cached list, so that the expense opens at once and offline.
 */
export function useExpenseQuery(spaceId, expenseId) {
  const queryClient = useQueryClient();
  const entry = useOutboxEntry(expenseId);
  const query = useApiQuery({
    enabled: !isUnsynced(entry),
    queryKey: getExpenseQueryKey(spaceId, expenseId),
    queryFn: createQueryFn(getExpensePath(spaceId, expenseId)),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: getSpaceQueryKey(spaceId, 'expenses', 'list') })
        .flatMap(([, data]) => data?.pages ?? [])
        .flatMap((page) => page.items)
        .find((expense) => expense.id === expenseId),
    initialDataUpdatedAt: 0,
  });
  return isUnsynced(entry) ? { ...query, data: toPendingResource(entry) } : query;
}

export function useRestoreExpenseMutation(spaceId) {
  const { t } = useTranslation();
  return useApiMutation({
    spaceId,
    eventType: 'expense.changed',
    mutationFn: (expenseId) => apiClient.post(`${getExpensePath(spaceId, expenseId)}/restore`),
    onSuccess: () => showSuccess(t('expenses.restored')),
  });
}
