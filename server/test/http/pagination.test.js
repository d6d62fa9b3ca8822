import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { buildPage, createCursorSchema } from '../../src/http/pagination.js';

const cursorSchema = createCursorSchema(z.tuple([z.int()]));
const getSortKey = (row) => [row];

test('encodes the sort key of the last item as the next cursor', () => {
  const { items, nextCursor } = buildPage([30, 20, 10], 2, getSortKey);

  assert.deepEqual(items, [30, 20]);
  assert.deepEqual(cursorSchema.parse(nextCursor), [20]);
});

test('has no next cursor when the rows fill the page exactly', () => {
  assert.equal(buildPage([30, 20], 2, getSortKey).nextCursor, null);
});

test('rejects a cursor that does not decode', () => {
  assert.equal(cursorSchema.safeParse('not a cursor').success, false);
});

test('rejects a cursor with another kind of sort key', () => {
  const { nextCursor } = buildPage(['b', 'a'], 1, getSortKey);

  assert.equal(cursorSchema.safeParse(nextCursor).success, false);
});
