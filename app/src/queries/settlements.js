import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { apiClient } from '../services/apiClient';
import { showSuccess } from '../services/feedback';
import { getSpaceQueryKey } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

function omitTransfer(plan, transferId) {
  return plan && { ...plan, transfers: plan.transfers.filter(({ id }) => id !== transferId) };
}

export function useSettlementsQuery(spaceId) {
  return usePagedQuery({
    queryKey: getSpaceQueryKey(spaceId, 'settlements'),
    path: `/spaces/${spaceId}/settlements`,
  });
}

export function useUndoSettlementMutation(spaceId) {
  const { t } = useTranslation();
  return useApiMutation({
    spaceId,
    eventType: 'settlement.changed',
    mutationFn: (settlementId) =>
      apiClient.delete(`/spaces/${spaceId}/settlements/${settlementId}`),
    onSuccess: () => showSuccess(t('payments.undone')),
  });
}

/** Confirms with a toast that offers Undo. */
export function useCreateSettlementMutation(space) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const queryClient = useQueryClient();
  const undoMutation = useUndoSettlementMutation(space.id);

  return useApiMutation({
    spaceId: space.id,
    eventType: 'settlement.changed',
    handledErrorCodes: ['transfer_outdated'],
    mutationFn: (request) => apiClient.post(`/spaces/${space.id}/settlements`, request),
    onSuccess(settlement, { transferId }) {
      queryClient.setQueryData(getSpaceQueryKey(space.id, 'settlementPlan'), (plan) =>
        omitTransfer(plan, transferId),
      );
      const amount = formatMoney(settlement.amountMinor, space.currency);
      showSuccess(t('payments.recorded', { amount }), {
        actionLabel: t('common.undo'),
        onAction: () => undoMutation.mutate(settlement.id),
      });
    },
  });
}
