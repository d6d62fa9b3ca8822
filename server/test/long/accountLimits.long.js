import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { MAX_SPACE_COUNT } from '@hanjip/domain/schemas/memberSchemas';
import sharp from 'sharp';
import { DEFAULT_LIMITS } from '../../src/limits.js';
import { startHeapLimitedServer } from '../guards/heapLimitedServer.js';
import { createResource, getBody } from '../support/apiClient.js';
import { createFriendGroup, signUp } from '../support/builders.js';
import { startProductionServer } from '../support/productionServer.js';
import { connectSocket, openSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { assertOtherUserUnaffected } from './otherUserLatency.js';

const MAX_PEAK_MEGABYTES = 600;

const server = setUpTestServer();

beforeEach(() => server.clock.set(new Date()));

/** Uses fetch, which unlike supertest reads a refusal that arrives before the body is sent. */
async function postPhotoReport({ url, path, token }, photo) {
  const body = new FormData();
  const fields = { id: randomUUID(), title: 'Leak', description: 'Under the sink' };
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  for (const fileName of ['1.jpg', '2.jpg', '3.jpg']) body.append('photos', photo, fileName);
  const headers = { Authorization: `Bearer ${token}` };
  const options = { method: 'POST', headers, body };
  return (await fetch(`${url}/api${path}/maintenance-requests`, options)).status;
}

test('20 parallel photo reports of one account stay within its limit', async (context) => {
  const target = await startHeapLimitedServer(context, server);
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const create = { width: 2800, height: 2800, channels: 3, noise };
  const photo = new Blob([await sharp({ create }).jpeg({ quality: 95 }).toBuffer()]);

  const statuses = await Promise.all(
    Array.from({ length: 20 }, () => postPhotoReport(target, photo)),
  );

  const acceptedCount = DEFAULT_LIMITS.parallelPhotoUploadsPerAccount;
  assert.deepEqual(statuses.toSorted(), [
    ...Array(acceptedCount).fill(201),
    ...Array(20 - acceptedCount).fill(429),
  ]);
  const peakMegabytes = await target.measurePeakMegabytes();
  context.diagnostic(`Peak RSS: ${peakMegabytes} MB`);
  assert.ok(peakMegabytes < MAX_PEAK_MEGABYTES);
});

test('300 sockets of one account, with 1,000 joins each, do not slow another user', async (context) => {
  const instance = await startProductionServer(context, server);
  const { space, members } = await createFriendGroup(server, { memberCount: 1 });
  const otherUser = instance.createClient(await signUp(server));
  const joinFrame = JSON.stringify({ type: 'join', spaceId: space.id });

  /** Resolves with whether the socket was accepted. */
  async function sendJoins() {
    const socket = await openSocket(instance);
    socket.send({ type: 'authenticate', token: members[0].token });
    for (let index = 0; index < 1000; index += 1) socket.send(joinFrame);
    await waitUntil(() => socket.frames.length > 1000 || socket.getCloseCode() === 4429);
    return socket.frames.length > 1000;
  }

  const acceptedCount = await assertOtherUserUnaffected(
    context,
    () => otherUser.get('/profile'),
    async () => {
      // One socket at a time, because this process also times the other user's requests.
      let count = 0;
      for (let index = 0; index < 300; index += 1) if (await sendJoins()) count += 1;
      return count;
    },
  );

  assert.equal(acceptedCount, DEFAULT_LIMITS.socketsPerAccount);
});

test('an account at its space limit joins all of them on one socket', async () => {
  const user = await signUp(server);
  const socket = await connectSocket(server, user);
  const spaces = [];
  while (spaces.length < MAX_SPACE_COUNT) {
    spaces.push(await createResource(user, '/spaces', { kind: 'friend_group', name: 'Jeju Trip' }));
  }

  for (const { id } of spaces) socket.send({ type: 'join', spaceId: id });

  const countJoins = () => socket.frames.filter(({ type }) => type === 'joined').length;
  await waitUntil(() => countJoins() === MAX_SPACE_COUNT);
  assert.equal(socket.getCloseCode(), undefined);
});

test('an inbox page does not grow with an inbox that has no statistics', async (context) => {
  const { space, members } = await createFriendGroup(server, { memberCount: 1 });
  const [user] = members;
  await server.pool.query('ALTER TABLE notifications SET (autovacuum_enabled = false)');

  async function measurePageMs(addedRowCount) {
    await server.pool.query(
      `INSERT INTO notifications (profile_id, space_id, member_id, type, params, created_at)
       SELECT $1, $2, $3, 'member_joined', '{}', now() FROM generate_series(1, $4)`,
      [user.profile.id, space.id, user.memberId, addedRowCount],
    );
    const startTimeMs = performance.now();
    for (let index = 0; index < 50; index += 1) await getBody(user.get('/notifications'));
    return (performance.now() - startTimeMs) / 50;
  }
  const smallInboxMs = await measurePageMs(100);
  const largeInboxMs = await measurePageMs(100_000);

  context.diagnostic(`${smallInboxMs.toFixed(1)} ms, then ${largeInboxMs.toFixed(1)} ms`);
  assert.ok(largeInboxMs < 3 * smallInboxMs);
});
