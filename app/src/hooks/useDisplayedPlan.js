import { useState } from 'react';

import { useSettlementPlanQuery } from '../queries/settlementPlan';

/**
 * Returns the `query` of the settlement plan to display. It follows settlements as they happen, but when the
 * server replaces the plan, it stays (`isOutdated`) until `showLatestPlan` is called: the user may
 * have just sent one of its transfers from a banking app.
 */
export function useDisplayedPlan(spaceId) {
  const query = useSettlementPlanQuery(spaceId);
  const [displayedPlan, setDisplayedPlan] = useState(undefined);

  // A cached plan can be old, so it is used only when the first request pauses or fails.
  const latestPlan = query.isFetching && !query.isFetchedAfterMount ? undefined : query.data;
  const hasOpenTransfers = displayedPlan !== undefined && displayedPlan.transfers.length > 0;
  const isOutdated =
    hasOpenTransfers && latestPlan !== undefined && latestPlan.id !== displayedPlan.id;
  if (latestPlan && latestPlan !== displayedPlan && !isOutdated) setDisplayedPlan(latestPlan);

  return {
    query: { ...query, data: displayedPlan },
    isOutdated,
    showLatestPlan: () => setDisplayedPlan(latestPlan),
  };
}
