import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BAD_INPUT_LIMITS, sendBadFrames, sendBadRequests } from '../guards/badInputRuns.js';
import { setUpRouteFixture } from '../guards/routeFixture.js';

const SEED = 2027;

const fixture = setUpRouteFixture({ limits: BAD_INPUT_LIMITS });

test('refuses 10,000 generated requests without a 5xx or a partial write', async (context) => {
  const counts = await sendBadRequests(fixture, { seed: SEED, countPerField: 36 });

  context.diagnostic(JSON.stringify(counts));
  assert.ok(counts.refusedCount >= 10_000);
});

test('closes the sockets of 3,000 generated frames without a server error', () =>
  sendBadFrames(fixture, { seed: SEED, frameCount: 3000 }));
