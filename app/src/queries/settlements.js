import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { apiClient } from '../services/apiClient';
import { showError, showSuccess } from '../services/feedback';
import { discardAndReport, reportOutcome } from '../services/outboxFeedback';
import { getSpaceQueryKey } from '../services/queryKeys';
import { enqueueOperation, findOutboxEntry } from '../stores/outboxStore';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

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
    onSuccess: () => showSuccess(t('settlements.undone')),
  });
}

/**
 * Returns `recordSettlement(request, { entry, handledErrorCodes })`, which resolves once the settlement
 * is in the outbox, with the promise `outcome` of reportOutcome. `entry` is the one that it corrects.
 */
export function useRecordSettlement(space) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const undoMutation = useUndoSettlementMutation(space.id);

  return async function recordSettlement(request, { entry, handledErrorCodes } = {}) {
    const target = entry ?? { resourceType: 'settlement', id: request.id, spaceId: space.id };
    const operation = { type: 'save', request: { ...request, currency: space.currency } };
    const queuedEntry = await enqueueOperation(target, operation);

    function undoSettlement() {
      if (findOutboxEntry(target.id))
        discardAndReport(target.id, t('settlements.undone')).catch(showError);
      else undoMutation.mutate(request.id);
    }

    const undoAction = { actionLabel: t('common.undo'), onAction: undoSettlement };
    const amount = formatMoney(request.amountMinor, space.currency);
    const outcome = reportOutcome(queuedEntry, {
      storedMessage: t('settlements.recorded', { amount }),
      storedAction: undoAction,
      pendingAction: undoAction,
      handledErrorCodes,
    });
    return { outcome };
  };
}
