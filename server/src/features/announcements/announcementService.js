import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { withManagerLock } from '../../http/permissions.js';
import { loadSequencePage } from '../../http/sequencePagination.js';
import { publishEvent } from '../../realtime/events.js';
import { deleteNotifications, updateNotifications } from '../notifications/notificationQueries.js';
import { notifyMembers } from '../notifications/notificationService.js';
import {
  deleteAnnouncementRow,
  findOwnAnnouncement,
  insertAnnouncement,
  listAnnouncements,
  updateAnnouncementBody,
} from './announcementQueries.js';

/** Selects the inbox rows that quote the announcement. */
function buildNotificationFilter(spaceId, announcementId) {
  return { spaceId, type: 'announcement_posted', params: { announcementId } };
}

export function getAnnouncementPage(context, { space }, { cursor }) {
  return loadSequencePage(cursor, (range) =>
    listAnnouncements(context.pool, { spaceId: space.id, ...range }),
  );
}

export function createAnnouncement(context, membership, input) {
  const { id, body } = input;
  return withManagerLock(context.pool, membership, (transaction, { space, member }) => {
    return createOnce(transaction, {
      resourceType: 'announcement',
      membership: { space, member },
      input,
      editableFields: ['body'],

      findStored: () => findOwnAnnouncement(transaction, { id, memberId: member.id }),
      create: async () => {
        const announcement = await insertAnnouncement(transaction, {
          id,
          spaceId: space.id,
          memberId: member.id,
          body,
          createdAt: context.clock.now(),
        });
        if (!announcement) return undefined;
        await publishEvent(transaction, { type: 'announcement.created', spaceId: space.id });
        await notifyMembers(transaction, context, {
          spaceId: space.id,
          actorMemberId: member.id,
          type: 'announcement_posted',
          params: { announcementId: announcement.id, body },
        });
        return announcement;
      },
    });
  });
}

export function updateAnnouncement(context, membership, announcementId, { body }) {
  return withManagerLock(context.pool, membership, async (transaction, { space }) => {
    const announcement = await updateAnnouncementBody(transaction, {
      id: announcementId,
      spaceId: space.id,
      body,
      editedAt: context.clock.now(),
    });
    if (!announcement) throw new ApiError('announcement_not_found');
    await updateNotifications(transaction, buildNotificationFilter(space.id, announcementId), {
      body,
    });
    await publishEvent(transaction, { type: 'announcement.changed', spaceId: space.id });
    return announcement;
  });
}

export function deleteAnnouncement(context, membership, announcementId) {
  return withManagerLock(context.pool, membership, async (transaction, { space }) => {
    const rowCount = await deleteAnnouncementRow(transaction, {
      id: announcementId,
      spaceId: space.id,
    });
    if (rowCount === 0) throw new ApiError('announcement_not_found');
    await deleteNotifications(transaction, buildNotificationFilter(space.id, announcementId));
    await publishEvent(transaction, { type: 'announcement.changed', spaceId: space.id });
  });
}
