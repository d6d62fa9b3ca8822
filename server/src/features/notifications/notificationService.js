import { ApiError } from '../../http/ApiError.js';
import { loadSequencePage } from '../../http/sequencePagination.js';
import {
  countUnreadNotifications,
  deleteNotificationsBefore,
  insertNotifications,
  listNotifications,
  setNotificationRead,
  setNotificationsRead,
  upsertDeviceToken,
} from './notificationQueries.js';
import { PUSH_TOGGLE_BY_TYPE } from './notificationTypes.js';
import { enqueuePushes } from './pushDelivery.js';
import { renderNotification } from './renderNotification.js';

export { deleteNotifications, updateNotifications } from './notificationQueries.js';

const RETENTION_MS = 365 * 24 * 60 * 60 * 1000;

/**
 * Stores `{ spaceId, memberId, actorMemberId?, type, params? }` drafts in the recipients' inboxes
 * and enqueues their pushes. Guests, departed members and the actor are skipped.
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
  await enqueuePushes(context, transaction, pushes);
}

/** Sends one notification to each of `memberIds`, or to the whole space if it is omitted. */
export function notifyMembers(transaction, context, { memberIds, ...draft }) {
  const drafts = memberIds
    ? [...new Set(memberIds)].map((memberId) => ({ ...draft, memberId }))
    : [draft];
  return createNotifications(transaction, context, drafts);
}

export function deleteExpiredNotifications({ pool, clock }) {
  return deleteNotificationsBefore(pool, new Date(clock.now().getTime() - RETENTION_MS));
}

function toInboxItem(notification, language) {
  const { id, sequenceNumber, spaceId, type, params, createdAt, readAt } = notification;
  const text = renderNotification(notification, language);
  return { id, sequenceNumber, spaceId, type, params, createdAt, isRead: readAt !== null, ...text };
}

export function getInboxPage({ pool }, profile, { cursor }) {
  return loadSequencePage(cursor, async (range) => {
    const notifications = await listNotifications(pool, { profileId: profile.id, ...range });
    return notifications.map((notification) => toInboxItem(notification, profile.language));
  });
}

export function getUnreadCount({ pool }, profile) {
  return countUnreadNotifications(pool, profile.id);
}

export async function markNotificationRead({ pool, clock }, profile, id) {
  const readAt = clock.now();
  const rowCount = await setNotificationRead(pool, { id, profileId: profile.id, readAt });
  if (rowCount === 0) throw new ApiError('notification_not_found');
}

/** Notifications that arrived after `lastSequenceNumber` were never shown, and stay unread. */
export function markNotificationsRead({ pool, clock }, profile, { lastSequenceNumber }) {
  const readAt = clock.now();
  return setNotificationsRead(pool, { profileId: profile.id, lastSequenceNumber, readAt });
}

export function registerDeviceToken({ pool }, { profile, session }, { platform, token }) {
  return upsertDeviceToken(pool, { token, platform, profileId: profile.id, sessionId: session.id });
}
