import { useQuery } from '@tanstack/react-query';

import { apiClient, fetchItems } from '../services/apiClient';
import { invalidateForEvent } from '../services/invalidation';
import { getSpaceQueryKey } from '../services/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useVersionedEdit } from './useVersionedEdit';

function getBillsPath(spaceId) {
  return `/spaces/${spaceId}/bills`;
}

function useBillMutation(spaceId, options) {
  return useApiMutation({ spaceId, eventType: 'bill.changed', ...options });
}

export function useBillsQuery(spaceId, options) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'bills'),
    queryFn: () => fetchItems(getBillsPath(spaceId)),
    ...options,
  });
}

/**
 * A notification can name something that is newer than the cached list. So a null from `select`
 * becomes `data` only once the list is current; until then the query is loading, offline or failed.
 */
function useBillLookup(spaceId, select) {
  const query = useBillsQuery(spaceId, { select, refetchOnMount: 'always' });
  const isCurrent = query.isSuccess && query.isFetchedAfterMount;
  return query.data === null && !isCurrent ? { ...query, data: undefined } : query;
}

function findBill(bills, billId) {
  return bills.find(({ id }) => id === billId) ?? null;
}

/** `data` is null for a bill that was stopped. */
export function useBillQuery(spaceId, billId) {
  return useBillLookup(spaceId, (bills) => findBill(bills, billId));
}

/** `data` is `{ bill, dueDate }`, or null if the bill does not await an amount for `period`. */
export function useAmountRequestQuery(spaceId, billId, period) {
  return useBillLookup(spaceId, (bills) => {
    const bill = findBill(bills, billId);
    const amountRequest = bill?.amountRequests.find((request) => request.period === period);
    return amountRequest ? { bill, dueDate: amountRequest.dueDate } : null;
  });
}

/** A bill that is due today becomes an expense when it is saved. */
function invalidateExpenses(spaceId) {
  invalidateForEvent({ type: 'expense.changed', spaceId });
}

export function useCreateBillMutation(spaceId) {
  const { putCorrection } = useVersionedEdit('bill');
  return useCreateMutation({
    spaceId,
    eventType: 'bill.changed',
    create: (request) => apiClient.post(getBillsPath(spaceId), request),
    update: (bill, request) => putCorrection(`${getBillsPath(spaceId)}/${bill.id}`, bill, request),
    onSuccess: () => invalidateExpenses(spaceId),
  });
}

export function useUpdateBillMutation(spaceId, billId) {
  const { putEdit } = useVersionedEdit('bill');
  return useBillMutation(spaceId, {
    mutationFn: (request) => putEdit(`${getBillsPath(spaceId)}/${billId}`, request),
    onSuccess: () => invalidateExpenses(spaceId),
    handledErrorCodes: ['bill_version_conflict'],
  });
}

export function useStopBillMutation(spaceId, billId, { onSuccess }) {
  return useBillMutation(spaceId, {
    mutationFn: () => apiClient.delete(`${getBillsPath(spaceId)}/${billId}`),
    onSuccess,
  });
}

export function useRecordBillExpenseMutation(spaceId, billId, period) {
  const { putCorrection } = useVersionedEdit('expense');
  return useCreateMutation({
    spaceId,
    eventType: 'bill.changed',
    create: (request) =>
      apiClient.post(`${getBillsPath(spaceId)}/${billId}/periods/${period}/expense`, request),
    update: (expense, request) =>
      putCorrection(`/spaces/${spaceId}/expenses/${expense.id}`, expense, request),
    onSuccess: () => invalidateExpenses(spaceId),
  });
}

export function useSkipBillPeriodMutation(spaceId, billId, period) {
  return useBillMutation(spaceId, {
    mutationFn: () => apiClient.delete(`${getBillsPath(spaceId)}/${billId}/periods/${period}`),
  });
}
