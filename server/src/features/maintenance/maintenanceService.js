import { MAINTENANCE_STATUSES } from '@hanjip/domain/schemas/maintenanceSchemas';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { assertSelfOrManager, withManagerLock, withSpaceLock } from '../../http/permissions.js';
import { loadSequencePage } from '../../http/sequencePagination.js';
import { publishEvent } from '../../realtime/events.js';
import { notifyManagers, notifyMembers } from '../notifications/notificationService.js';
import { withUploadedPhotos } from '../photos/photoUploads.js';
import {
  applyUpdateToRequest,
  findOwnRequest,
  findRequest,
  findUpdate,
  insertRequest,
  insertUpdate,
  listOwnRequests,
  listPhotoFileNames,
  listSpaceRequests,
  listUpdates,
} from './maintenanceQueries.js';

const RESOURCE_TYPE = 'maintenance_request';

export function getRequestPage(context, { space, member }, { status, cursor }) {
  const statuses = status ? [status] : MAINTENANCE_STATUSES;
  return loadSequencePage(cursor, (range) =>
    member.isManager
      ? listSpaceRequests(context.pool, space.id, { statuses, ...range })
      : listOwnRequests(context.pool, member.id, { statuses, ...range }),
  );
}

export async function getRequestWithUpdates(context, membership, requestId) {
  const request = await getVisibleRequest(context.pool, membership, requestId);
  return { ...request, updates: await listUpdates(context.pool, requestId) };
}

export async function getPhotoFileName(context, membership, requestId, photoIndex) {
  await getVisibleRequest(context.pool, membership, requestId);
  const fileNames = await listPhotoFileNames(context.pool, requestId);
  if (photoIndex >= fileNames.length) throw new ApiError('photo_not_found');
  return fileNames[photoIndex];
}

export function createRequest(context, membership, input, files) {
  const upload = { membership, resourceType: RESOURCE_TYPE, input, files };
  return withUploadedPhotos(context, upload, (fileNames) =>
    withSpaceLock(context.pool, membership, (transaction, lockedMembership) =>
      createOnce(transaction, {
        resourceType: RESOURCE_TYPE,
        membership: lockedMembership,
        input,

        findStored: () =>
          findOwnRequest(transaction, { id: input.id, memberId: membership.member.id }),
        create: () => storeRequest(transaction, context, membership, { ...input, fileNames }),
      }),
    ),
  );
}

export function createUpdate(context, membership, requestId, input) {
  return withManagerLock(context.pool, membership, async (transaction, lockedMembership) => {
    const request = await getVisibleRequest(transaction, lockedMembership, requestId);
    return createOnce(transaction, {
      resourceType: 'maintenance_update',
      membership: lockedMembership,
      input,

      findStored: () => findUpdate(transaction, { id: input.id, requestId }),
      create: () => storeUpdate(transaction, context, lockedMembership, request, input),
    });
  });
}

/** A request is visible to its reporter and the manager. */
async function getVisibleRequest(database, { space, member }, requestId) {
  const request = await findRequest(database, { id: requestId, spaceId: space.id });
  if (!request) throw new ApiError('maintenance_request_not_found');
  assertSelfOrManager(member, request.reporterMemberId);
  return request;
}

async function storeRequest(transaction, context, { space, member }, input) {
  const request = await insertRequest(transaction, {
    ...input,
    spaceId: space.id,
    memberId: member.id,
    createdAt: context.clock.now(),
  });
  if (!request) return undefined;

  await publishRequestChange(transaction, space.id, request);
  await notifyManagers(transaction, context, {
    spaceId: space.id,
    actorMemberId: member.id,
    type: 'maintenance_created',
    params: { requestId: request.id, title: request.title },
  });
  return request;
}

async function storeUpdate(transaction, context, { space, member }, request, input) {
  const status = input.status && input.status !== request.status ? input.status : null;
  const note = input.note || null;
  if (!status && !note) throw new ApiError('maintenance_status_unchanged');

  const update = await insertUpdate(transaction, {
    id: input.id,
    requestId: request.id,
    memberId: member.id,
    status,
    note,
    createdAt: context.clock.now(),
  });
  if (!update) return undefined;

  await applyUpdateToRequest(transaction, request.id, update);
  await publishRequestChange(transaction, space.id, request);
  await notifyMembers(transaction, context, {
    spaceId: space.id,
    memberIds: [request.reporterMemberId],
    actorMemberId: member.id,
    type: 'maintenance_updated',
    params: { requestId: request.id, title: request.title, status },
  });
  return update;
}

function publishRequestChange(transaction, spaceId, request) {
  return publishEvent(transaction, {
    type: 'maintenance.changed',
    spaceId,
    privateToMemberId: request.reporterMemberId,
  });
}
