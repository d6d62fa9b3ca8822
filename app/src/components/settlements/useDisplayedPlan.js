import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { listOpenTransfers, useSettlementPlan } from '../../queries/settlementPlan';

// The plan and the balances arrive in separate responses, so they disagree briefly after a change.
const MISMATCH_TOLERANCE_MS = 1000;

/** Takes each receiver's account from `latestPlan`, because an outdated plan is never refetched. */
function replaceAccounts(plan, latestPlan) {
  const findAccount = ({ fromMemberId, toMemberId }) =>
    latestPlan?.transfers.find(
      (transfer) => transfer.fromMemberId === fromMemberId && transfer.toMemberId === toMemberId,
    )?.receiverBankDetails;
  return {
    ...plan,
    transfers: plan.transfers.map((transfer) => ({
      ...transfer,
      receiverBankDetails: findAccount(transfer),
    })),
  };
}

function getNextState({ plan }, latestPlan) {
  const isOutdated =
    Boolean(plan) && listOpenTransfers(plan).length > 0 && plan.id !== latestPlan?.id;
  return { plan: isOutdated ? replaceAccounts(plan, latestPlan) : latestPlan, isOutdated };
}

/**
 * Like useSettlementPlan, for a view that the user pays from. When the balances change, the `plan`
 * stays, with `isOutdated`, until `showLatestPlan` is called: the user may have just sent one of
 * its transfers from a banking app. `initialPlan` is shown, without accounts, until the first read.
 */
export function useDisplayedPlan(initialPlan) {
  const { space } = useCurrentSpace();
  const { plan: latestPlan, isFetching, refetch, applySettlements } = useSettlementPlan(space.id);
  const [state, setState] = useState({
    plan: initialPlan && replaceAccounts(initialPlan),
    isOutdated: false,
  });
  const isMismatchLasting = useDebouncedValue(
    Boolean(state.plan) && state.plan.id !== latestPlan?.id,
    MISMATCH_TOLERANCE_MS,
  );

  if ((latestPlan && !isFetching) || isMismatchLasting) {
    const nextState = replaceEqualDeep(state, getNextState(state, latestPlan));
    if (nextState !== state) setState(nextState);
  }

  return {
    plan: state.plan && applySettlements(state.plan),
    isOutdated: state.isOutdated,
    isFetching,
    refetch,
    applySettlements,
    showLatestPlan: () => setState({ plan: latestPlan, isOutdated: false }),
  };
}
