import { createHash } from 'node:crypto';

/**
 * Returns a function from JSON content to a hash of that content and its occurrence index, which is
 * the number of earlier calls with equal content. Two identical rows thus get different hashes, and
 * the same two again in the next file.
 */
export function createFingerprinter() {
  const occurrenceCounts = new Map();
  return (content) => {
    const text = JSON.stringify(content);
    const occurrenceIndex = occurrenceCounts.get(text) ?? 0;
    occurrenceCounts.set(text, occurrenceIndex + 1);
    return createHash('sha256').update(`${occurrenceIndex}:${text}`).digest('base64url');
  };
}
