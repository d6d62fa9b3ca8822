import { withTransaction } from '../database/withTransaction.js';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** A space has at most 100 members, so this bounds a batch's memory and the duration of its locks. */
export const SPACE_BATCH_SIZE = 100;

/**
 * Runs one transaction per batch of spaces. `lockSpaces(transaction, { afterSpaceId, limit })`
 * returns the next ids in ascending order, which keeps concurrent runs from deadlocking.
 */
export async function processSpaceBatches(pool, { lockSpaces, processSpaces }) {
  let afterSpaceId = NIL_UUID;
  while (afterSpaceId) {
    afterSpaceId = await withTransaction(pool, async (transaction) => {
      const spaceIds = await lockSpaces(transaction, { afterSpaceId, limit: SPACE_BATCH_SIZE });
      if (spaceIds.length > 0) await processSpaces(transaction, spaceIds);
      return spaceIds.at(-1);
    });
  }
}
