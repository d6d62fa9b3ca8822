import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createProperty, signUp } from '../support/builders.js';
import { connectSocket, openSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const ABNORMAL_CLOSURE = 1006;

const server = setUpTestServer();

test('answers a join that directly follows authenticate', async () => {
  const { space, landlord } = await createProperty(server, { tenantCount: 0 });
  const socket = await openSocket(server);

  socket.send({ type: 'authenticate', token: landlord.token });
  socket.send({ type: 'join', spaceId: space.id });

  assert.deepEqual(await socket.waitForEvent('joined'), { type: 'joined', spaceId: space.id });
});

const REFUSED_FRAMES = [
  ['an unknown token', { type: 'authenticate', token: 'unknown' }, 4401],
  ['a join before authenticate', { type: 'join', spaceId: randomUUID() }, 4401],
  ['a frame that is not JSON', '{', 4400],
  ['a frame of an unknown type', { type: 'subscribe' }, 4400],
  ['a frame above the size limit', 'a'.repeat(1025), 1009],
];

for (const [description, frame, expectedCloseCode] of REFUSED_FRAMES) {
  test(`closes with ${expectedCloseCode} on ${description}`, async () => {
    const socket = await openSocket(server);

    socket.send(frame);

    assert.equal(await socket.waitForClose(), expectedCloseCode);
  });
}

test('closes a socket that exceeds the frame rate', async () => {
  const instance = await server.startInstance({ limits: { socketFramesPerMinute: 1 } });
  const socket = await connectSocket(instance, await signUp(server));

  socket.send({ type: 'join', spaceId: randomUUID() });

  assert.equal(await socket.waitForClose(), 4429);
});

test('answers each of several joins, in order', async () => {
  const { space, landlord } = await createProperty(server, { tenantCount: 0 });
  const socket = await connectSocket(server, landlord);
  const unknownSpaceId = randomUUID();

  socket.send({ type: 'join', spaceId: unknownSpaceId });
  socket.send({ type: 'join', spaceId: space.id });
  await socket.waitForEvent('joined');

  assert.deepEqual(
    socket.frames.filter(({ type }) => ['error', 'joined'].includes(type)),
    [
      { type: 'error', code: 'space_not_found', spaceId: unknownSpaceId },
      { type: 'joined', spaceId: space.id },
    ],
  );
});

test("closes the socket that exceeds its account's limit", async () => {
  const instance = await server.startInstance({ limits: { socketsPerAccount: 1 } });
  const user = await signUp(server);
  await connectSocket(instance, user);
  const socket = await openSocket(instance);

  socket.send({ type: 'authenticate', token: user.token });

  assert.equal(await socket.waitForClose(), 4429);
});

test('the heartbeat drops only the socket that does not answer pings', async () => {
  const user = await signUp(server);
  const instance = await server.startInstance({ limits: { heartbeatIntervalMs: 1000 } });
  const responsiveSocket = await connectSocket(instance, user);
  const unresponsiveSocket = await openSocket(instance, { autoPong: false });

  unresponsiveSocket.send({ type: 'authenticate', token: user.token });
  await unresponsiveSocket.waitForEvent('authenticated');

  assert.equal(await unresponsiveSocket.waitForClose(), ABNORMAL_CLOSURE);
  assert.deepEqual(await responsiveSocket.listEvents(), []);
});

test('drops a socket that never authenticates', async () => {
  const instance = await server.startInstance({ limits: { heartbeatIntervalMs: 300 } });

  const socket = await openSocket(instance);

  assert.equal(await socket.waitForClose(), ABNORMAL_CLOSURE);
});
