import { z } from 'zod';
import { buildPage, createCursorSchema } from './pagination.js';

const PAGE_SIZE = 30;

export const sequencePageQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([z.int().positive()])),
});

/**
 * Loads one page of rows in descending order of `sequenceNumber`.
 * `listRows` receives `{ beforeSequenceNumber, limit }`.
 */
export async function loadSequencePage(cursor, listRows) {
  const [beforeSequenceNumber] = cursor ?? [Number.MAX_SAFE_INTEGER];
  const rows = await listRows({ beforeSequenceNumber, limit: PAGE_SIZE + 1 });
  return buildPage(rows, PAGE_SIZE, (row) => [row.sequenceNumber]);
}
