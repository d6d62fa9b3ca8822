import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFields, replaceField } from './badInputArbitraries.js';
import { BAD_INPUT_LIMITS, sendBadFrames, sendBadRequests } from './badInputRuns.js';
import { setUpRouteFixture } from './routeFixture.js';
import { buildRequest, sendRequest } from './routeRequests.js';
import { ROUTES } from './routeTable.js';

const SEED = 7;

const fixture = setUpRouteFixture({ limits: BAD_INPUT_LIMITS });

/** `[description, which valid values it replaces, the invalid value]` */
const INVALID_VALUES = [
  ['a NUL byte in any text', (value) => typeof value === 'string', 'a\0b'],
  ['an unsafe integer in any number', (value) => typeof value === 'number', 2 ** 53],
  ['a fraction in any number', (value) => typeof value === 'number', 1.5],
  ['30 February in any date', (value) => /^\d{4}-\d\d-\d\d$/.test(value), '2027-02-30'],
];

/** An invalid device name is dropped, so that it cannot prevent a sign-in. */
const LENIENT_FIELD_NAMES = ['POST /auth/sessions body.device.name'];

/** Returns `{ name, status }` for each matching field of `route`, sent with `invalidValue`. */
async function sendInvalidFields(route, isReplaced, invalidValue) {
  const { server, space, actors, codes } = fixture;
  const request = buildRequest(route, { ...space.ids, ...codes });
  const results = [];
  for (const { keys } of listFields(request).filter(({ value }) => isReplaced(value))) {
    const name = `${route.name} ${keys.join('.')}`;
    if (LENIENT_FIELD_NAMES.includes(name)) continue;
    const invalidRequest = replaceField(request, keys, invalidValue);
    const { status } = await sendRequest(server, actors[route.permittedActors[0]], invalidRequest);
    results.push({ name, status });
  }
  return results;
}

for (const [description, isReplaced, invalidValue] of INVALID_VALUES) {
  test(`refuses ${description} of any route`, async () => {
    const results = [];
    for (const route of ROUTES) {
      results.push(...(await sendInvalidFields(route, isReplaced, invalidValue)));
    }

    assert.ok(results.length > 0);
    assert.deepEqual(
      results.filter(({ status }) => status !== 400 && status !== 404),
      [],
    );
  });
}

test('answers generated bad requests without a 5xx or a partial write', async (context) => {
  const counts = await sendBadRequests(fixture, { seed: SEED, countPerField: 2 });

  context.diagnostic(JSON.stringify(counts));
  assert.ok(counts.refusedCount >= 500);
});

test('closes the socket of a generated bad frame without a server error', () =>
  sendBadFrames(fixture, { seed: SEED, frameCount: 200 }));
