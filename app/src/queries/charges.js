import { useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { invalidateForEvent } from '../services/invalidation';
import { getSpaceQueryKey } from '../services/queryKeys';
import { createQueryFn } from './queryFunctions';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** The manager's actions that need only a confirmation. */
const ACTION_REQUESTS = {
  markPaid: { method: 'put', subresource: 'payment' },
  undoPayment: { method: 'delete', subresource: 'payment' },
  void: { method: 'put', subresource: 'void' },
  restore: { method: 'delete', subresource: 'void' },
};

export function getChargesPath(spaceId) {
  return `/spaces/${spaceId}/rent-charges`;
}

/** Reads every page, because the screens compute totals and "no charge" from the whole list. */
async function fetchCharges(context, spaceId, filters) {
  const charges = [];
  let cursor = null;
  do {
    const params = { ...filters, cursor };
    const page = await createQueryFn(getChargesPath(spaceId), { params })(context);
    charges.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return charges;
}

/** `filters` holds `period`, `memberId` or `isUnpaid`. The newest period comes first. */
export function useChargesQuery(spaceId, filters) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'charges', filters),
    queryFn: (context) => fetchCharges(context, spaceId, filters),
  });
}

/** The member's own charges as version 1.0.0 cached them, oldest first, or undefined. */
export function useCachedOwnCharges(spaceId, memberId) {
  const charges = useQueryClient().getQueryData(getSpaceQueryKey(spaceId, 'charges', { memberId }));
  return charges && [...charges].reverse();
}

/** One charge with its `receipts`, newest first. */
export function useChargeQuery(spaceId, chargeId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'charges', chargeId),
    queryFn: createQueryFn(`${getChargesPath(spaceId)}/${chargeId}`),
  });
}

export function useChargeMutation(spaceId, options) {
  return useApiMutation({ spaceId, eventType: 'charge.changed', ...options });
}

export function useAddChargeMutation(spaceId) {
  return useCreateMutation({
    spaceId,
    eventType: 'charge.changed',
    create: (request) => apiClient.post(getChargesPath(spaceId), request),
    update: ({ id }, request) => apiClient.patch(`${getChargesPath(spaceId)}/${id}`, request),
  });
}

export function useCorrectChargeMutation(spaceId, chargeId) {
  return useChargeMutation(spaceId, {
    mutationFn: (request) => apiClient.patch(`${getChargesPath(spaceId)}/${chargeId}`, request),
  });
}

/** `action` is a key of ACTION_REQUESTS. */
export function useChargeActionMutation({ spaceId, chargeId, action, onSuccess }) {
  const { method, subresource } = ACTION_REQUESTS[action];
  return useChargeMutation(spaceId, {
    mutationFn: (request) =>
      apiClient[method](`${getChargesPath(spaceId)}/${chargeId}/${subresource}`, request),
    onError(error) {
      if (error.code === 'charge_changed') invalidateForEvent({ type: 'charge.changed', spaceId });
    },
    onSuccess,
  });
}

/** Also updates the list of the charge's period without waiting for a refetch. */
export function useMarkPaidMutation({ spaceId, chargeId, onSuccess }) {
  const queryClient = useQueryClient();
  return useChargeActionMutation({
    spaceId,
    chargeId,
    action: 'markPaid',
    onSuccess(paidCharge, request) {
      queryClient.setQueryData(
        getSpaceQueryKey(spaceId, 'charges', { period: paidCharge.period }),
        (charges) => charges?.map((cached) => (cached.id === paidCharge.id ? paidCharge : cached)),
      );
      onSuccess(paidCharge, request);
    },
  });
}
