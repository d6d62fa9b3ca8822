import { removeOutboxEntries } from '../stores/outboxStore';
import { invalidateForWrite, waitForRefetch } from './invalidation';

function listEventTypes({ resourceType, status }) {
  const ledgerType = resourceType === 'settlement' ? 'settlement.changed' : 'expense.changed';
  // A rejection's cause, such as a changed currency or a departed member, may not be cached yet.
  return status === 'rejected' ? [ledgerType, 'member.changed'] : [ledgerType];
}

async function refetchSpace(spaceId, entries) {
  const events = [...new Set(entries.flatMap(listEventTypes))].map((type) => ({ type, spaceId }));
  await Promise.all(events.map((event) => invalidateForWrite(event)));
  // An entry stays until the lists contain its result, so that its row does not vanish.
  await Promise.all(events.map(waitForRefetch));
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
