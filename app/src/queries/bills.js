import { apiClient } from '../services/apiClient';
import { invalidateForWrite } from '../services/invalidation';
import { getSpaceQueryKey } from '../services/queryKeys';
import { getExpensePath } from '../utils/apiPaths';
import { createListQueryFn } from './queryFunctions';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useVersionedEdit } from './useVersionedEdit';

function getBillsPath(spaceId) {
  return `/spaces/${spaceId}/bills`;
}

function useBillMutation(spaceId, options) {
  return useApiMutation({ spaceId, eventType: 'bill.changed', ...options });
}

export function useBillsQuery(spaceId, options) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'bills'),
    queryFn: createListQueryFn(getBillsPath(spaceId)),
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

/** `data` is null for a bill that was stopped and has no waiting period. */
export function useBillQuery(spaceId, billId) {
  return useBillLookup(spaceId, (bills) => findBill(bills, billId));
}

/** `data` is the bill's entry in `waitingPeriods`, with `bill`, or null if `period` is not waiting. */
export function useWaitingPeriodQuery(spaceId, billId, period) {
  return useBillLookup(spaceId, (bills) => {
    const bill = findBill(bills, billId);
    const waitingPeriod = bill?.waitingPeriods.find((entry) => entry.period === period);
    return waitingPeriod ? { ...waitingPeriod, bill } : null;
  });
}

/** A bill that is due today becomes an expense when it is saved or stopped. */
function invalidateExpenses(spaceId) {
  invalidateForWrite({ type: 'expense.changed', spaceId });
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

/**
 * Takes `skippedPeriods`, and fails with `bill_periods_waiting` if any other period is waiting.
 * Without it, the waiting periods are kept.
 */
export function useStopBillMutation(spaceId, billId, { onSuccess }) {
  return useBillMutation(spaceId, {
    mutationFn: ({ skippedPeriods }) =>
      apiClient.delete(`${getBillsPath(spaceId)}/${billId}`, {
        params: { skippedPeriods: skippedPeriods?.join(',') },
      }),
    onSuccess() {
      invalidateExpenses(spaceId);
      onSuccess();
    },
    onError() {
      invalidateForWrite({ type: 'bill.changed', spaceId });
    },
    handledErrorCodes: ['bill_periods_waiting'],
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
      putCorrection(getExpensePath(spaceId, expense.id), expense, request),
    onSuccess: () => invalidateExpenses(spaceId),
  });
}

export function useSkipBillPeriodMutation(spaceId, billId, period) {
  return useBillMutation(spaceId, {
    mutationFn: () => apiClient.delete(`${getBillsPath(spaceId)}/${billId}/periods/${period}`),
  });
}
