import { pipeline } from 'node:stream/promises';

import PQueue from 'p-queue';

import { withSnapshot } from '../database/withTransaction.js';
import { withTemporaryFile } from './withTemporaryFile.js';
import { writeCsv } from './writeCsv.js';

// Each export that is being read holds a pool connection.
const snapshotQueue = new PQueue({ concurrency: 2 });

/**
 * Sends the rows that `iterateCsvRows(snapshot)` yields as the attachment `fileName`. They pass
 * through a temporary file, so a slow client holds neither memory nor a database connection, and a
 * failure gives an error response instead of a truncated file.
 */
export function sendCsv(context, response, { fileName, iterateCsvRows }) {
  return withTemporaryFile(context, async (file) => {
    await snapshotQueue.add(async () => {
      // The client disconnected during the wait.
      if (response.destroyed) return;
      await withSnapshot(context.pool, (snapshot) =>
        file.writeFile(writeCsv(iterateCsvRows(snapshot))),
      );
    });
    if (response.destroyed) return;
    const { size } = await file.stat();
    response.attachment(fileName).set('Content-Length', String(size));
    await pipeline(file.createReadStream({ start: 0 }), response).catch((error) => {
      const isCancelledByClient = response.destroyed && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCancelledByClient) throw error;
    });
  });
}
