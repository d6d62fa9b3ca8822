import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedDemo } from '../dev/demo/seedDemo.js';
import { createFakeClock } from '../dev/fakes/createFakeClock.js';
import { startTestServer } from '../server/test/support/testServer.js';

const SEEDING_TIMES = [
  { description: 'in the first minutes of a month', instant: '2027-03-01T00:02+09:00' },
  { description: 'on the last day of a month', instant: '2027-08-31T23:00+09:00' },
];

for (const { description, instant } of SEEDING_TIMES) {
  test(`seeds the whole demo through the API ${description}`, async (context) => {
    const server = await startTestServer({ clock: createFakeClock(instant) });
    context.after(server.stop);

    await assert.doesNotReject(seedDemo({ server, clock: server.clock, mailer: server.mailer }));
  });
}
