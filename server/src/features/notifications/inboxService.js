import { ApiError } from '../../http/ApiError.js';
import { loadSequencePage } from '../../http/sequencePagination.js';
import {
  countUnreadNotifications,
  deleteNotificationsBefore,
  listNotifications,
  setNotificationRead,
  setNotificationsRead,
} from './notificationQueries.js';
import { renderNotifications } from './renderNotification.js';

const RETENTION_MS = 365 * 24 * 60 * 60 * 1000;

function toInboxItem(notification) {
  const { id, sequenceNumber, spaceId, type, params, createdAt, readAt, title, body } =
    notification;
  return {
    id,
    sequenceNumber,
    spaceId,
    type,
    params,
    createdAt,
    isRead: readAt !== null,
    title,
    body,
  };
}

export function getInboxPage({ pool }, profile, { cursor, language = profile.language }) {
  return loadSequencePage(cursor, async (range) => {
    const notifications = await listNotifications(pool, { profileId: profile.id, ...range });
    const rows = notifications.map((notification) => ({ ...notification, language }));
    return (await renderNotifications(pool, rows)).map(toInboxItem);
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
