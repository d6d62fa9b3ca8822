import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { apiClient } from '../services/apiClient';
import { showSuccess } from '../services/feedback';
import { getSpaceQueryKey } from '../services/queryKeys';
import { createQueryFn } from './queryFunctions';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const SAME_AMOUNT_CACHE_TIME_MS = 60_000;

const NO_SUGGESTIONS = {
  recentExpenses: [],
  titleCategories: [],
  exchangeRates: [],
  defaultSplit: null,
};

function getSuggestionsQueryKey(spaceId) {
  return getSpaceQueryKey(spaceId, 'expenses', 'suggestions');
}

function getSuggestionsOptions(spaceId) {
  return {
    queryKey: getSuggestionsQueryKey(spaceId),
    queryFn: createQueryFn(`/spaces/${spaceId}/expense-suggestions`),
  };
}

/** Returns what the expense form can fill in. It is empty until loaded, so it never blocks the form. */
export function useExpenseSuggestions(spaceId) {
  return useApiQuery(getSuggestionsOptions(spaceId)).data ?? NO_SUGGESTIONS;
}

/** Caches the suggestions before the form opens, so that it has them at once and offline. */
export function usePrefetchExpenseSuggestions(spaceId) {
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.prefetchQuery(getSuggestionsOptions(spaceId));
  }, [queryClient, spaceId]);
}

export function useUsualSplitQuery(spaceId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'expenses', 'usualSplit'),
    queryFn: createQueryFn(`/spaces/${spaceId}/usual-split`),
  });
}

/** Lists the expenses of one amount and date: from the server, or until it answers, from cached lists. */
export function useSameAmountExpenses(spaceId, { amountMinor, expenseDate }) {
  const queryClient = useQueryClient();
  const params = { amountMinor, fromDate: expenseDate, toDate: expenseDate };
  const { data } = useApiQuery({
    enabled: amountMinor > 0,
    queryKey: getSpaceQueryKey(spaceId, 'expenses', 'sameAmount', params),
    queryFn: createQueryFn(`/spaces/${spaceId}/expenses`, { params }),
    gcTime: SAME_AMOUNT_CACHE_TIME_MS,
  });
  const pages = data
    ? [data]
    : queryClient
        .getQueriesData({ queryKey: getSpaceQueryKey(spaceId, 'expenses', 'list') })
        .flatMap(([, list]) => list?.pages ?? []);
  return pages
    .flatMap((page) => page.items)
    .filter((expense) => expense.amountMinor === amountMinor)
    .filter((expense) => expense.expenseDate === expenseDate);
}

function useDefaultSplitMutation(spaceId, { sendRequest, successMessage }) {
  const queryClient = useQueryClient();
  return useApiMutation({
    spaceId,
    eventType: 'expense.changed',
    mutationFn: (split) => sendRequest(`/spaces/${spaceId}/default-split`, split),
    onSuccess(response) {
      queryClient.setQueryData(getSuggestionsQueryKey(spaceId), (suggestions) => ({
        ...(suggestions ?? NO_SUGGESTIONS),
        defaultSplit: response?.defaultSplit ?? null,
      }));
      showSuccess(successMessage);
    },
  });
}

export function useSaveDefaultSplitMutation(spaceId) {
  const { t } = useTranslation();
  return useDefaultSplitMutation(spaceId, {
    sendRequest: (path, split) => apiClient.put(path, split),
    successMessage: t('split.defaultSaved'),
  });
}

export function useRemoveDefaultSplitMutation(spaceId) {
  const { t } = useTranslation();
  return useDefaultSplitMutation(spaceId, {
    sendRequest: (path) => apiClient.delete(path),
    successMessage: t('split.defaultRemoved'),
  });
}
