import { mkdir, opendir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { listUnreferencedFileNames } from './photoQueries.js';

const FILE_NAME_PATTERN = /^[0-9a-f-]{36}\.jpg$/;

const CLEANUP_BATCH_SIZE = 1000;

/** A younger file may belong to an upload whose transaction has not committed yet. */
const MIN_ORPHAN_AGE_MS = 60 * 60 * 1000;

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
