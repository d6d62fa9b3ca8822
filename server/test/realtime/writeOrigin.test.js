import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { WRITE_ID_HEADER } from '@hanjip/domain/apiHeaders';
import { getBody } from '../support/apiClient.js';
import { createProperty } from '../support/builders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function addGuest(user, space, writeId) {
  const request = user.post(`/spaces/${space.id}/guests`, { id: randomUUID(), name: 'Ravi' });
  return getBody(writeId ? request.set(WRITE_ID_HEADER, writeId) : request);
}

async function listWriteIds(socket) {
  return (await socket.listEvents()).map(({ writeId }) => writeId);
}

test("an event carries its write id to the author's socket", async () => {
  const { space, landlord } = await createProperty(server);
  const socket = await connectSocket(server, landlord, space.id);
  const writeId = randomUUID();

  await addGuest(landlord, space, writeId);

  assert.deepEqual(await socket.listEvents(), [
    { type: 'member.changed', spaceId: space.id, writeId },
  ]);
});

test('another member receives the event without the write id', async () => {
  const { space, landlord, tenants } = await createProperty(server);
  const socket = await connectSocket(server, tenants[0], space.id);

  await addGuest(landlord, space, randomUUID());

  assert.deepEqual(await socket.listEvents(), [{ type: 'member.changed', spaceId: space.id }]);
});

test('concurrent writes each mark their own event', async () => {
  const { space, landlord } = await createProperty(server);
  const socket = await connectSocket(server, landlord, space.id);
  const writeIds = [undefined, ...Array.from({ length: 5 }, () => randomUUID())];

  await Promise.all(writeIds.map((writeId) => addGuest(landlord, space, writeId)));

  assert.deepEqual((await listWriteIds(socket)).sort(), writeIds.sort());
});

test('the event of a multipart write carries its write id', async () => {
  const { space, landlord } = await createProperty(server);
  const socket = await connectSocket(server, landlord, space.id);
  const writeId = randomUUID();

  await getBody(
    landlord
      .post(`/spaces/${space.id}/maintenance-requests`)
      .set(WRITE_ID_HEADER, writeId)
      .field({ id: randomUUID(), title: 'Boiler', description: 'x'.repeat(500) }),
  );

  assert.deepEqual(await listWriteIds(socket), [writeId]);
});

test('a write id that is no UUID is ignored', async () => {
  const { space, landlord } = await createProperty(server);
  const socket = await connectSocket(server, landlord, space.id);

  await addGuest(landlord, space, 'x'.repeat(9000));

  assert.deepEqual(await listWriteIds(socket), [undefined]);
});
