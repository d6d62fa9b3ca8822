import { isConnectionError } from '../database/isConnectionError.js';
import { withTransaction } from '../database/withTransaction.js';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** A space has at most 100 members, so this bounds a batch's memory and the duration of its locks. */
export const SPACE_BATCH_SIZE = 100;

/**
 * Processes the spaces together, or one by one if that fails, so that one space cannot block the
 * others. Returns `{ spaceId, error }` for each space that failed.
 */
async function processIsolatingFailures(transaction, spaceIds, processSpaces) {
  await transaction.query('SAVEPOINT before_spaces');
  try {
    await processSpaces(transaction, spaceIds);
    return [];
  } catch (error) {
    if (isConnectionError(error)) throw error;
    await transaction.query('ROLLBACK TO SAVEPOINT before_spaces');
    if (spaceIds.length === 1) return [{ spaceId: spaceIds[0], error }];
  }
  const failures = [];
  for (const spaceId of spaceIds) {
    failures.push(...(await processIsolatingFailures(transaction, [spaceId], processSpaces)));
  }
  return failures;
}

/**
 * Runs one transaction per batch of spaces. `lockSpaces(transaction, { afterSpaceId, limit })`
 * returns the next ids in ascending order, which keeps concurrent runs from deadlocking.
 * Rejects after the last batch if `processSpaces(transaction, spaceIds)` failed for any space.
 */
export async function processSpaceBatches(pool, { lockSpaces, processSpaces }) {
  const failures = [];
  let afterSpaceId = NIL_UUID;
  while (afterSpaceId) {
    afterSpaceId = await withTransaction(pool, async (transaction) => {
      const spaceIds = await lockSpaces(transaction, { afterSpaceId, limit: SPACE_BATCH_SIZE });
      if (spaceIds.length > 0) {
        failures.push(...(await processIsolatingFailures(transaction, spaceIds, processSpaces)));
      }
      return spaceIds.at(-1);
    });
  }
  if (failures.length > 0) {
    const [{ spaceId, error }] = failures;
    const message = `${failures.length} space(s) failed, first spaceId=${spaceId}: ${error.message}`;
    throw new Error(message, { cause: error });
  }
}
