import { MAX_PHOTO_BYTES } from '@hanjip/domain/photoLimits';
import { ApiError } from '../../http/ApiError.js';
import { readFiles } from '../../http/multipart.js';
import { findCreateRecord } from '../../http/writeRecordQueries.js';
import { createFileName, withStoredPhotos } from './photoStorage.js';

/** Returns the route handler that reads a request's photos, and then runs `handleRequest`. */
export function acceptPhotos(context, { fieldName, minCount, maxCount }, handleRequest) {
  const fileOptions = { fieldName, minCount, maxCount, maxFileBytes: MAX_PHOTO_BYTES };
  return context.limitParallelUploads(async (request, response) => {
    await readFiles(request, response, fileOptions);
    await handleRequest(request, response);
  });
}

/**
 * Like withStoredPhotos, within the account's daily limit, for a `saveReferences` that calls
 * createOnce. That stores nothing for a recorded id, so a retry is neither decoded nor counted.
 */
export async function withUploadedPhotos(context, upload, saveReferences) {
  const { membership, resourceType, input, files } = upload;
  if (files.length === 0) return saveReferences([]);

  const recordKey = { spaceId: membership.space.id, resourceId: input.id, resourceType };
  if (await findCreateRecord(context.pool, recordKey)) {
    return saveReferences(files.map(createFileName));
  }
  const { photoByAccount } = context.rateLimiters;
  if (!(await photoByAccount.tryConsume(membership.member.profileId, files.length))) {
    const details = { maxCount: context.limits.photosPerAccountPerDay };
    throw new ApiError('daily_photo_limit_reached', details);
  }
  return withStoredPhotos(context, files, saveReferences);
}
