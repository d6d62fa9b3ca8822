import { randomUUID } from 'expo-crypto';

// Writes are numbered in the order in which they end. A read that starts when getLastWriteNumber()
// is N includes every successful write up to N.

/** The event of an older write is handled like another phone's. */
const MAX_TRACKED_WRITE_COUNT = 500;

const writesById = new Map();
let lastWriteNumber = 0;
let batchCompletion;

export function getLastWriteNumber() {
  return lastWriteNumber;
}

/** Returns the id that the server repeats in the write's events. */
export function startWrite() {
  const writeId = randomUUID();
  const write = {};
  write.completion = new Promise((resolve) => {
    write.resolve = resolve;
  });
  writesById.set(writeId, write);
  if (writesById.size > MAX_TRACKED_WRITE_COUNT) writesById.delete(writesById.keys().next().value);
  return writeId;
}

/** A write that failed can still commit later, so no read is known to include it. */
export function endWrite(writeId, { isSuccess }) {
  lastWriteNumber += 1;
  writesById.get(writeId)?.resolve(isSuccess ? lastWriteNumber : Infinity);
}

export function isOwnWrite(writeId) {
  return writesById.has(writeId);
}

/** Runs `sendWrites`, and makes waitForWrite wait for it, so that its writes share one refetch. */
export function runWriteBatch(sendWrites) {
  batchCompletion = sendWrites();
  return batchCompletion;
}

/** Resolves with the number of the own write `writeId`, once it and the current batch have ended. */
export async function waitForWrite(writeId) {
  const writeNumber = await writesById.get(writeId).completion;
  await batchCompletion;
  return writeNumber;
}
