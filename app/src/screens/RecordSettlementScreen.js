import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettlementForm } from '../components/settlements/SettlementForm';
import { canUserChangeSettlement, isPartyTo } from '../components/settlements/settlementLabels';
import { FormScreen } from '../components/ui';
import { FormSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useEditedOutboxEntry } from '../hooks/useOutboxEntries';
import { useBalancesQuery } from '../queries/balances';
import { listOpenTransfers, useSettlementPlan } from '../queries/settlementPlan';

/**
 * An amount in another currency is typed again. Saving a settlement whose transfer someone else has
 * settled records a second settlement, which names no transfer.
 */
function getEntryPrefill({ operation: { request }, error }, currency) {
  return {
    ...request,
    amountMinor: request.currency === currency ? request.amountMinor : undefined,
    transferId: error?.code === 'transfer_already_settled' ? undefined : request.transferId,
    isTransferOutdated: error?.code === 'transfer_outdated',
  };
}

/** Completes `params` from the open transfer that matches them, the user's own one first. */
function getPlanPrefill(currentSpace, plan, params) {
  const ownMemberId = currentSpace.ownMember.id;
  const transfers = listOpenTransfers(plan).filter(
    (transfer) =>
      canUserChangeSettlement(currentSpace, transfer) &&
      ['fromMemberId', 'toMemberId'].every(
        (side) => !params[side] || params[side] === transfer[side],
      ),
  );
  const transfer = transfers.find((candidate) => isPartyTo(ownMemberId, candidate)) ?? transfers[0];
  if (!transfer) return params;
  const { id: transferId, fromMemberId, toMemberId, amountMinor } = transfer;
  return { transferId, fromMemberId, toMemberId, amountMinor };
}

/**
 * Records a settlement, or corrects the outbox entry `entryId`. The other params prefill the form, and
 * without an amount the plan completes them.
 */
export function RecordSettlementScreen({ route }) {
  const { spaceId, entryId, ...params } = route.params;
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const entry = useEditedOutboxEntry(entryId);
  const balancesQuery = useBalancesQuery(spaceId, { excludedEntryId: entryId });
  const { plan, isFirstAttemptPending } = useSettlementPlan(spaceId);
  const usesPlan = !entry && !params.amountMinor;

  // Balances and the plan only improve the form, so it opens without them offline or after a failure.
  const isAwaitingBalances = balancesQuery.isLoading && balancesQuery.failureCount === 0;
  const isAwaitingPlan = usesPlan && !plan && isFirstAttemptPending;
  const canOpen = !isAwaitingBalances && !isAwaitingPlan;
  const [isReady, setIsReady] = useState(canOpen);
  if (canOpen && !isReady) setIsReady(true);
  if (!canOpen && !isReady) {
    return (
      <FormScreen title={t('settlements.record')}>
        <FormSkeleton />
      </FormScreen>
    );
  }

  function getPrefill() {
    if (entry) return getEntryPrefill(entry, currentSpace.space.currency);
    return usesPlan && plan ? getPlanPrefill(currentSpace, plan, params) : params;
  }

  return <SettlementForm balances={balancesQuery.data} prefill={getPrefill()} entry={entry} />;
}
