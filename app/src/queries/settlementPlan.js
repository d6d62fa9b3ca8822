import { doTransfersSettleBalances } from '@hanjip/domain/simplification';
import { useEffect, useState } from 'react';

import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { getSpaceQueryKey } from '../services/queryKeys';
import { listUncertainEntries } from '../utils/pendingLedger';
import { useBalancesQuery } from './balances';
import { createQueryFn } from './queryFunctions';
import { useSettlementsQuery } from './settlements';
import { useApiQuery } from './useApiQuery';

const EMPTY_PLAN = { id: null, isMinimal: true, transfers: [] };

export function listOpenTransfers(plan) {
  return plan.transfers.filter(({ status }) => status === 'open');
}

/** Merges the two lists of the response into one, in which each transfer has a `status`. */
function buildPlan({ id, isMinimal, transfers, settledTransfers = [] }, { hasCurrentAccounts }) {
  const buildTransfer = (transfer, status) => ({
    ...transfer,
    status,
    receiverBankDetails: hasCurrentAccounts ? transfer.receiverBankDetails : undefined,
  });
  return {
    id,
    isMinimal,
    transfers: [
      ...transfers.map((transfer) => buildTransfer(transfer, 'open')),
      ...settledTransfers.map((transfer) => buildTransfer(transfer, 'settled')),
    ].sort((first, second) => first.index - second.index),
  };
}

function getTransferStatus({ id, status }, { settlements, entries }) {
  if (status === 'settled' || settlements.some(({ transferId }) => transferId === id)) {
    return 'settled';
  }
  const entry = entries.find(
    ({ status, operation }) => status !== 'rejected' && operation.request?.transferId === id,
  );
  if (!entry) return 'open';
  return entry.status === 'acknowledged' ? 'settled' : 'pending';
}

/**
 * Returns the space's `plan`: `{ id, isMinimal, transfers }`, where a transfer's `status` is 'open',
 * 'pending' (its settlement is in the outbox) or 'settled'. `plan` is undefined unless its open
 * transfers zero the balances on screen.
 */
export function useSettlementPlan(spaceId) {
  // The request is a POST because it can store a plan, but repeating it is as safe as a read.
  const planQuery = useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'settlementPlan'),
    queryFn: createQueryFn(`/spaces/${spaceId}/settlement-plan`, { method: 'post' }),
    staleTime: 0,
  });
  const balancesQuery = useBalancesQuery(spaceId);
  const { data: balances, refetch: refetchBalances } = balancesQuery;
  const settlementsQuery = useSettlementsQuery(spaceId);
  const records = {
    settlements: settlementsQuery.data?.items ?? [],
    entries: useOutboxEntries(spaceId),
  };
  const queries = [planQuery, balancesQuery, settlementsQuery];
  // A transfer's own settlement is exempt, because the plan accounts for it.
  const uncertainEntries = listUncertainEntries(
    records.entries,
    balancesQuery.dataUpdatedAt,
  ).filter(({ operation }) => !operation.request?.transferId);
  const isFetching =
    queries.some((query) => query.isFetching) ||
    uncertainEntries.some(({ status }) => status === 'queued');

  // The balances that the plan is checked against must be as recent as the plan.
  useEffect(() => {
    if (planQuery.isFetching) refetchBalances({ cancelRefetch: false });
  }, [planQuery.isFetching, refetchBalances]);

  // A receiver may have changed their account since a plan was cached.
  const [cachedAt] = useState(planQuery.dataUpdatedAt);
  const hasCurrentAccounts = planQuery.dataUpdatedAt !== cachedAt;

  /** Updates the statuses in `plan` from the outbox and the loaded settlements. */
  function applySettlements(plan) {
    const transfers = plan.transfers.map((transfer) => ({
      ...transfer,
      status: getTransferStatus(transfer, records),
    }));
    return { ...plan, transfers };
  }

  function getValidPlan() {
    if (!balances || uncertainEntries.length > 0) return undefined;
    const plan =
      planQuery.data && applySettlements(buildPlan(planQuery.data, { hasCurrentAccounts }));
    if (plan && doTransfersSettleBalances(listOpenTransfers(plan), balances)) return plan;
    return !isFetching && balances.every(({ netMinor }) => netMinor === 0) ? EMPTY_PLAN : undefined;
  }

  return {
    plan: getValidPlan(),
    isFetching,
    isFirstAttemptPending: planQuery.isFetching && planQuery.failureCount === 0,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
    applySettlements,
  };
}
