import { listManagers } from '../members/memberQueries.js';
import { insertNotifications } from './notificationQueries.js';
import { PUSH_TOGGLE_BY_TYPE } from './notificationTypes.js';
import { enqueuePushes } from './pushDelivery.js';

/**
 * Stores `{ spaceId, memberId, actorMemberId?, type, params? }` drafts in the recipients' inboxes
 * and enqueues their pushes. Members without an account, departed members and the actor are skipped.
 */
export async function createNotifications(transaction, context, drafts) {
  if (drafts.length === 0) return;
  const invalidDraft = drafts.find(({ type }) => !(type in PUSH_TOGGLE_BY_TYPE));
  if (invalidDraft) throw new Error(`Unknown notification type: ${invalidDraft.type}`);

  const pushes = await insertNotifications(transaction, {
    drafts,
    pushToggleByType: PUSH_TOGGLE_BY_TYPE,
    createdAt: context.clock.now(),
  });
  await enqueuePushes(transaction, context, pushes);
}

/** Sends one notification to each of `memberIds`, or to the whole space if it is omitted. */
export function notifyMembers(transaction, context, { memberIds, ...draft }) {
  const drafts = memberIds
    ? [...new Set(memberIds)].map((memberId) => ({ ...draft, memberId }))
    : [draft];
  return createNotifications(transaction, context, drafts);
}

export async function notifyManagers(transaction, context, draft) {
  const managers = await listManagers(transaction, draft.spaceId);
  const memberIds = managers.map(({ id }) => id);
  await notifyMembers(transaction, context, { ...draft, memberIds });
}
