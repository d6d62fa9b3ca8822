import { randomUUID } from 'node:crypto';
import { mkdir, opendir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PHOTO_BYTES } from '@hanjip/domain/photoLimits';
import { isConnectionError } from '../../database/isConnectionError.js';
import { ApiError } from '../../http/ApiError.js';
import { acceptFiles } from '../../http/multipart.js';
import { normalizePhoto } from './normalizePhoto.js';
import { listUnreferencedFileNames } from './photoQueries.js';

const FILE_NAME_PATTERN = /^[0-9a-f-]{36}\.jpg$/;
const CLEANUP_BATCH_SIZE = 1000;

/** A younger file may belong to an upload whose transaction has not committed yet. */
const MIN_ORPHAN_AGE_MS = 60 * 60 * 1000;

export function acceptPhotos({ fieldName, minCount, maxCount }) {
  return acceptFiles({ fieldName, minCount, maxCount, maxFileBytes: MAX_PHOTO_BYTES });
}

function createStorageError({ logger, uploadDirectory }, error) {
  logger.error({ err: error, uploadDirectory }, 'UPLOAD_DIRECTORY is not accessible.');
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

/** Never rejects: a file that cannot be deleted now is left to deleteOrphanedPhotos. */
export async function deleteUnreferencedPhotos({ pool, logger, uploadDirectory }, fileNames) {
  if (fileNames.length === 0) return;
  try {
    for (const fileName of await listUnreferencedFileNames(pool, fileNames)) {
      await rm(path.join(uploadDirectory, fileName), { force: true });
    }
  } catch (error) {
    logger.warn({ err: error }, 'Deleting unreferenced photos failed.');
  }
}

/**
 * Stores the uploaded `files` and returns the result of `saveReferences(fileNames)`. A file that no
 * row references afterwards is deleted, which covers a rollback and a repeated request alike.
 */
export async function withStoredPhotos(context, files, saveReferences) {
  const fileNames = files.map(() => `${randomUUID()}.jpg`);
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

/** Uses the system time, not the injected clock, because the file system sets mtime from it. */
async function hasMinOrphanAge(filePath) {
  // Another instance may have deleted the file since the directory was read.
  const fileStats = await stat(filePath).catch(() => null);
  return fileStats !== null && Date.now() - fileStats.mtimeMs >= MIN_ORPHAN_AGE_MS;
}

async function* readFileNameBatches(directory) {
  let batch = [];
  for await (const entry of await opendir(directory)) {
    if (FILE_NAME_PATTERN.test(entry.name)) batch.push(entry.name);
    if (batch.length === CLEANUP_BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Deletes the files that a crash, or the deletion of a space or an account, left without a row. */
export async function deleteOrphanedPhotos({ pool, uploadDirectory }) {
  await mkdir(uploadDirectory, { recursive: true });
  for await (const fileNames of readFileNameBatches(uploadDirectory)) {
    for (const fileName of await listUnreferencedFileNames(pool, fileNames)) {
      const filePath = path.join(uploadDirectory, fileName);
      if (await hasMinOrphanAge(filePath)) await rm(filePath, { force: true });
    }
  }
}
