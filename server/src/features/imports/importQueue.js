import PQueue from 'p-queue';

import { ApiError } from '../../http/ApiError.js';
import { runQueued } from '../../runQueued.js';
import { countLedgerEntries } from '../exports/exportQueries.js';

// An import, a dry run and an undo hold the file and the space's whole ledger in memory.
// So an instance runs one large task at a time. Small ones have their own queue, and never wait for it.

const MAX_SMALL_FILE_BYTES = 256 * 1024;
const MAX_SMALL_LEDGER_ENTRY_COUNT = 2000;
const SMALL_TASK_CONCURRENCY = 3;
const RETRY_AFTER_SECONDS = 60;

function createBusyError() {
  return new ApiError('import_busy', { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

/** Returns `queueImportTask(request, task)`, which resolves with the result of `task()`. */
export function createImportQueue({ pool, limits }) {
  const smallQueue = new PQueue({ concurrency: SMALL_TASK_CONCURRENCY });
  const largeQueue = new PQueue({ concurrency: 1 });
  const waitOptions = { timeoutMs: limits.importWaitMs, createTimeoutError: createBusyError };

  async function isLarge({ files = [], membership }) {
    if (files.some(({ size }) => size > MAX_SMALL_FILE_BYTES)) return true;
    return (await countLedgerEntries(pool, membership.space.id)) > MAX_SMALL_LEDGER_ENTRY_COUNT;
  }

  return async function queueImportTask(request, task) {
    const [queue, maxWaitingCount] = (await isLarge(request))
      ? [largeQueue, limits.waitingLargeImports]
      : [smallQueue, limits.waitingSmallImports];
    if (queue.size >= maxWaitingCount) throw createBusyError();

    return runQueued(queue, waitOptions, () => {
      // The client has disconnected, so the ledger must not change unnoticed minutes later.
      if (request.socket.destroyed) throw createBusyError();
      return task();
    });
  };
}
