import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isConnectionError } from '../../database/isConnectionError.js';
import { ApiError } from '../../http/ApiError.js';
import { normalizePhoto } from './normalizePhoto.js';
import { deleteUnreferencedPhotos } from './orphanedPhotos.js';
import { insertPendingUploads } from './photoQueries.js';

export function createFileName() {
  return `${randomUUID()}.jpg`;
}

function createStorageError({ logger, uploadDirectory }, error) {
  logger.error({ err: error, uploadDirectory }, 'UPLOAD_DIRECTORY is not accessible');
  return new ApiError('photo_storage_unavailable');
}

async function writePhoto(context, fileName, jpeg) {
  try {
    await mkdir(context.uploadDirectory, { recursive: true });
    // flush puts the bytes on disk before the row that references them is committed.
    await writeFile(path.join(context.uploadDirectory, fileName), jpeg, { flush: true });
  } catch (error) {
    throw createStorageError(context, error);
  }
}

/**
 * Stores the uploaded `files` and returns the result of `saveReferences(fileNames)`. A file that no
 * row references afterwards is deleted, which covers a rollback and a repeated request alike. The
 * referencing column needs a track_photo_references trigger, or every upload is deleted at once.
 */
export async function withStoredPhotos(context, files, saveReferences) {
  const fileNames = files.map(createFileName);
  // Recorded before the files exist, so that a crash at any later point leaves none unrecorded.
  await insertPendingUploads(context.pool, fileNames);
  try {
    for (const [index, file] of files.entries()) {
      await writePhoto(context, fileNames[index], await normalizePhoto(file.buffer));
    }
    const result = await saveReferences(fileNames);
    await deleteUnreferencedPhotos(context, fileNames);
    return result;
  } catch (error) {
    // After a lost connection the transaction may still commit: deleteOrphanedPhotos decides later.
    if (!isConnectionError(error)) await deleteUnreferencedPhotos(context, fileNames);
    throw error;
  }
}

/** The caller checks the permission. no-store keeps the photo out of every HTTP cache. */
export async function sendPhoto(context, response, fileName) {
  const jpeg = await readFile(path.join(context.uploadDirectory, fileName)).catch((error) => {
    throw error.code === 'ENOENT'
      ? new ApiError('photo_not_found')
      : createStorageError(context, error);
  });
  response.set('Cache-Control', 'no-store').type('jpeg').send(jpeg);
}
