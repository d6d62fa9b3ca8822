import { MAX_EXPENSE_PHOTO_COUNT } from '@hanjip/domain/schemas/expenseSchemas';

import { ApiError } from '../../http/ApiError.js';
import { createOnce, deleteOrCancelCreate } from '../../http/idempotency.js';
import { withSpaceLock } from '../../http/permissions.js';
import { findCreateRecord } from '../../http/writeRecordQueries.js';
import { publishEvent } from '../../realtime/events.js';
import { deleteUnreferencedPhotos } from '../photos/orphanedPhotos.js';
import { withUploadedPhotos } from '../photos/photoUploads.js';
import { deleteExpensePhoto, findExpensePhoto, insertExpensePhoto } from './expensePhotoQueries.js';
import { getChangeableExpense } from './expenseService.js';

const RESOURCE_TYPE = 'expense_photo';

// A photo leaves the expense's version alone, so that an upload never conflicts with an edit.

async function attachPhoto(transaction, membership, { expenseId, input, fileName }) {
  const { id } = input;
  const { photoIds, spaceId } = await getChangeableExpense(transaction, membership, expenseId);
  return createOnce(transaction, {
    resourceType: RESOURCE_TYPE,
    membership,
    input,
    findStored: () => (photoIds.includes(id) ? { id, expenseId } : undefined),
    create: async () => {
      if (photoIds.length >= MAX_EXPENSE_PHOTO_COUNT) {
        throw new ApiError('expense_photo_limit_reached', { maxCount: MAX_EXPENSE_PHOTO_COUNT });
      }
      await publishEvent(transaction, { type: 'expense.changed', spaceId });
      return insertExpensePhoto(transaction, { id, expenseId, fileName });
    },
  });
}

/** A deleted expense takes a photo too: it can be restored, and a queued upload must not be lost. */
export async function addExpensePhoto(context, membership, { expenseId, input, files }) {
  // Checked first, so that no image is decoded for a caller without the permission.
  await getChangeableExpense(context.pool, membership, expenseId);

  const upload = { membership, resourceType: RESOURCE_TYPE, input, files };
  return withUploadedPhotos(context, upload, ([fileName]) =>
    withSpaceLock(context.pool, membership, (transaction, lockedMembership) =>
      attachPhoto(transaction, lockedMembership, { expenseId, input, fileName }),
    ),
  );
}

async function detachPhoto(transaction, membership, photoKey) {
  const { spaceId } = await getChangeableExpense(transaction, membership, photoKey.expenseId);
  const photo = await deleteExpensePhoto(transaction, photoKey);
  if (photo) {
    await publishEvent(transaction, { type: 'expense.changed', spaceId });
    return photo;
  }
  const recordKey = { spaceId, resourceType: RESOURCE_TYPE, resourceId: photoKey.photoId };
  if (!(await findCreateRecord(transaction, recordKey))) throw new ApiError('photo_not_found');
  return undefined;
}

/** Succeeds also if the photo was already removed. `photoKey` is `{ expenseId, photoId }`. */
export async function removeExpensePhoto(context, membership, photoKey, { cancelsCreate }) {
  const photo = await deleteOrCancelCreate(context.pool, membership, {
    resourceType: RESOURCE_TYPE,
    resourceId: photoKey.photoId,
    notFoundCode: 'photo_not_found',
    cancelsCreate,
    deleteStored: (transaction, lockedMembership) =>
      detachPhoto(transaction, lockedMembership, photoKey),
  });
  if (photo) await deleteUnreferencedPhotos(context, [photo.fileName]);
}

export async function getExpensePhotoFileName({ pool }, { space }, photoKey) {
  const photo = await findExpensePhoto(pool, { ...photoKey, spaceId: space.id });
  if (!photo) throw new ApiError('photo_not_found');
  return photo.fileName;
}
