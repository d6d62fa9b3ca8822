import { markOverdue, summarizeOverdue } from '@hanjip/domain/rentCharges';

import { useCurrentTime } from '../hooks/useCurrentTime';
import { apiClient } from '../services/apiClient';
import { getAccountQueryKey, getSpaceQueryKey } from '../services/queryKeys';
import { getMemberPath } from '../utils/apiPaths';
import { getTimeZoneDate } from '../utils/deviceDate';
import { createListQueryFn, createQueryFn } from './queryFunctions';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** Like markOverdue, for an account and its totals. */
function markAccountOverdue(account, now) {
  const today = getTimeZoneDate(now, account.space.timeZone);
  const charges = account.charges.map((charge) => markOverdue(charge, today));
  return { ...account, charges, ...summarizeOverdue(charges) };
}

/** The account of the member's latest tenancy, or of the earlier one that `tenancyId` selects. */
export function useRentAccountQuery(spaceId, memberId, tenancyId = null) {
  const now = useCurrentTime();
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'rentAccount', memberId, tenancyId),
    queryFn: createQueryFn(`${getMemberPath(spaceId, memberId)}/rent-account`, {
      params: { tenancyId },
    }),
    select: (account) => markAccountOverdue(account, now),
  });
}

/** The ended tenancies of the signed-in user. */
export function usePastHomesQuery() {
  return useApiQuery({
    queryKey: getAccountQueryKey('pastHomes'),
    queryFn: createListQueryFn('/past-homes'),
  });
}

export function usePastHomeQuery(tenancyId) {
  return useApiQuery({
    queryKey: getAccountQueryKey('pastHomes', tenancyId),
    queryFn: createQueryFn(`/past-homes/${tenancyId}`),
  });
}

/** Corrects the payment `paymentId`, or records one without it. */
export function useSaveRentPaymentMutation({ spaceId, memberId, paymentId }) {
  const paymentsPath = `${getMemberPath(spaceId, memberId)}/rent-payments`;
  const putPayment = (id, payment) => apiClient.put(`${paymentsPath}/${id}`, payment);
  return useCreateMutation({
    spaceId,
    eventType: 'charge.changed',
    create: (payment) =>
      paymentId ? putPayment(paymentId, payment) : apiClient.post(paymentsPath, payment),
    update: ({ id }, payment) => putPayment(id, payment),
  });
}

export function useRefundCreditMutation(spaceId, memberId) {
  return useCreateMutation({
    spaceId,
    eventType: 'charge.changed',
    create: (refund) => apiClient.post(`${getMemberPath(spaceId, memberId)}/rent-refunds`, refund),
  });
}

/** `mutate` takes a payment or a refund. */
export function useUndoRentPaymentMutation(spaceId) {
  return useApiMutation({
    spaceId,
    eventType: 'charge.changed',
    mutationFn: ({ id, memberId }) =>
      apiClient.delete(`${getMemberPath(spaceId, memberId)}/rent-payments/${id}`),
  });
}
