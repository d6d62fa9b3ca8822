import { rm } from 'node:fs/promises';
import path from 'node:path';
import {
  deleteUnreferencedPhotoRows,
  listDeletableFileNames,
  listUnreferencedFileNames,
} from './photoQueries.js';

/** The rows go last, so that an interrupted deletion is repeated. */
async function deleteFiles({ pool, uploadDirectory }, fileNames) {
  if (fileNames.length === 0) return;
  for (const fileName of fileNames) {
    await rm(path.join(uploadDirectory, fileName), { force: true });
  }
  await deleteUnreferencedPhotoRows(pool, fileNames);
}

/** Deletes only recorded files: any other file in the directory may belong to another database. */
export async function deleteOrphanedPhotos(context) {
  await deleteFiles(context, await listDeletableFileNames(context.pool));
}

/**
 * Deletes those of `fileNames` that are recorded as unreferenced, without waiting for the job. Never
 * rejects: a file that cannot be deleted now is left to deleteOrphanedPhotos.
 */
export async function deleteUnreferencedPhotos(context, fileNames) {
  if (fileNames.length === 0) return;
  try {
    await deleteFiles(context, await listUnreferencedFileNames(context.pool, fileNames));
  } catch (error) {
    context.logger.warn({ err: error }, 'Deleting unreferenced photos failed');
  }
}
