import { publishEvent, publishEvents } from '../../realtime/events.js';
import { insertActivity } from '../activities/activityQueries.js';
import { clearMemberDeparture } from '../members/memberQueries.js';
import { assertBelowMemberLimit } from '../members/memberService.js';
import { iterateBatches } from './batches.js';
import { countEntries } from './importHistory.js';
import { markEntriesDeleted, markImportsUndone } from './importQueries.js';

// An `origin` is `{ space, member, now }`: where, by whom and when a change is made.

/** Adds an import or its undo to the activity list, and publishes it to the space. */
export async function recordLedgerChange(
  transaction,
  { space, member, now },
  { entries, isUndone = false },
) {
  await insertActivity(transaction, {
    spaceId: space.id,
    type: 'expenses_imported',
    actorMemberId: member.id,
    details: { ...countEntries(entries), ...(isUndone && { isUndone }) },
    createdAt: now,
  });
  await publishEvents(transaction, [
    { type: 'expense.changed', spaceId: space.id },
    { type: 'settlement.changed', spaceId: space.id },
  ]);
}

export async function readmitGuests(transaction, spaceId, guests) {
  for (const { id } of guests) {
    await assertBelowMemberLimit(transaction, spaceId);
    await clearMemberDeparture(transaction, id);
    await publishEvent(transaction, { type: 'member.changed', spaceId });
  }
}

export async function removeImports(transaction, origin, { importIds, removedEntries }) {
  // One statement over a million shares could exceed the statement timeout.
  for (const batch of iterateBatches(removedEntries)) {
    await markEntriesDeleted(transaction, batch, origin.now);
  }
  await markImportsUndone(transaction, { spaceId: origin.space.id, importIds, now: origin.now });
  if (removedEntries.length === 0) return;
  await recordLedgerChange(transaction, origin, { entries: removedEntries, isUndone: true });
}
