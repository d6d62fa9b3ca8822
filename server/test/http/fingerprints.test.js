import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { calculateRequestFingerprint } from '../../src/http/fingerprints.js';

const BODY = { title: 'Gas', participants: [{ memberId: 'a', shareMinor: 1 }] };

function calculateForBody(body) {
  return calculateRequestFingerprint(body, { body });
}

test('ignores key order at any depth', () => {
  const reorderedBody = { participants: [{ shareMinor: 1, memberId: 'a' }], title: 'Gas' };

  assert.equal(calculateForBody(reorderedBody), calculateForBody(BODY));
});

test('ignores the defaults of fields that a schema has gained', () => {
  const extendedSchema = z.looseObject({
    note: z.string().default(''),
    participants: z.array(z.looseObject({ weight: z.int().default(1) })),
  });

  const fingerprint = calculateRequestFingerprint(extendedSchema.parse(BODY), { body: BODY });

  assert.equal(fingerprint, calculateForBody(BODY));
});

test('keeps the algorithm that stored fingerprints were calculated with', () => {
  assert.equal(calculateForBody(BODY), '6FSmA0zktMYk_j9m5CMg6J4ffjVTGzAupEwBTHtrMLg');
});
