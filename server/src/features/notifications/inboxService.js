import { ApiError } from '../../http/ApiError.js';
import { loadSequencePage } from '../../http/sequencePagination.js';
import {
  countUnreadNotifications,
  deleteNotificationsBefore,
  listNotifications,
  setNotificationRead,
  setNotificationsRead,
} from './notificationQueries.js';
import { renderNotification } from './renderNotification.js';

const RETENTION_MS = 365 * 24 * 60 * 60 * 1000;

function toInboxItem(notification, language) {
  const { id, sequenceNumber, spaceId, type, params, createdAt, readAt } = notification;
  const text = renderNotification(notification, language);
  return { id, sequenceNumber, spaceId, type, params, createdAt, isRead: readAt !== null, ...text };
}

export function getInboxPage({ pool }, profile, { cursor, language = profile.language }) {
  return loadSequencePage(cursor, async (range) => {
    const notifications = await listNotifications(pool, { profileId: profile.id, ...range });
    return notifications.map((notification) => toInboxItem(notification, language));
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

export function deleteExpiredNotifications({ pool, clock }) {
  return deleteNotificationsBefore(pool, new Date(clock.now().getTime() - RETENTION_MS));
}
