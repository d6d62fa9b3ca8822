import { getQueryClient } from '../stores/sessionStore';
import { isOutdatedByEvent, isRealtimeQuery } from './eventResources';
import { invalidateForRemoteEvent, invalidateForWrite, refetchQueries } from './invalidation';
import { isOwnWrite, waitForWrite } from './ownWrites';

export async function handleEvent({ type, spaceId, writeId }) {
  const event = { type, spaceId };
  if (isOwnWrite(writeId)) await invalidateForWrite(event, await waitForWrite(writeId));
  else await invalidateForRemoteEvent(event);
}

/** Events are not replayed, so a subscription starts by refetching what they could have changed. */
export function handleSubscription({ spaceIds, isNewSocket }) {
  function isSubscribed(query) {
    const [scope, spaceId] = query.queryKey;
    if (scope === 'space') return spaceIds.includes(spaceId);
    return isNewSocket || isOutdatedByEvent(query, { type: 'joined' });
  }
  return refetchQueries({
    predicate: (query) =>
      isSubscribed(query) && (isRealtimeQuery(query) || query.state.status === 'error'),
  });
}

/** A network can block WebSockets and still pass requests. */
export function handleUnavailableSocket() {
  return getQueryClient().invalidateQueries(
    { predicate: isRealtimeQuery },
    { cancelRefetch: false },
  );
}
