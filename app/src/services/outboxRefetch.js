import { removeOutboxEntries } from '../stores/outboxStore';
import { refetchMountedScreens } from './invalidation';

function listEventTypes({ resourceType, status }) {
  const ledgerType = resourceType === 'settlement' ? 'settlement.changed' : 'expense.changed';
  // A rejection's cause, such as a changed currency or a departed member, may not be cached yet.
  return status === 'rejected' ? [ledgerType, 'member.changed'] : [ledgerType];
}

async function refetchSpace(spaceId, entries) {
  const events = [...new Set(entries.flatMap(listEventTypes))].map((type) => ({ type, spaceId }));
  // An entry stays until the lists and totals contain its result, so that no screen loses it.
  await refetchMountedScreens(events);
  await removeOutboxEntries(entries.filter(({ status }) => status === 'acknowledged'));
}

/** Refetches once what the acknowledged and rejected `entries` outdate, and removes the former. */
export function refetchForEntries(entries) {
  const spaceIds = [...new Set(entries.map(({ spaceId }) => spaceId))];
  return Promise.allSettled(
    spaceIds.map((spaceId) =>
      refetchSpace(
        spaceId,
        entries.filter((entry) => entry.spaceId === spaceId),
      ),
    ),
  );
}
