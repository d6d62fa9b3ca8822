import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withTransaction } from '../../src/database/withTransaction.js';
import { publishEvent } from '../../src/realtime/events.js';
import { addGuest, createProperty, joinSpace, signIn, signUp } from '../support/builders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function hasReceived(socket, eventType) {
  return (await socket.listEvents()).some(({ type }) => type === eventType);
}

function connectSockets(users, spaceId) {
  return Promise.all(users.map((user) => connectSocket(server, user, spaceId)));
}

/** Publishes an event that is private to `tenant`, and returns which sockets received it. */
async function publishPrivateEvent({ space, tenant, sockets }) {
  const event = { type: 'charge.changed', spaceId: space.id, privateToMemberId: tenant.memberId };
  await publishEvent(server.pool, event);
  return Promise.all(sockets.map((socket) => hasReceived(socket, event.type)));
}

test('delivers an event from one instance to a socket on another', async () => {
  const { space, landlord, tenants } = await createProperty(server);
  const socket = await connectSocket(await server.startInstance(), tenants[0], space.id);

  await addGuest(landlord, space);

  assert.deepEqual(await socket.listEvents(), [{ type: 'member.changed', spaceId: space.id }]);
});

test('delivers nothing from a transaction that rolls back', async () => {
  const { space, landlord } = await createProperty(server, { tenantCount: 0 });
  const socket = await connectSocket(server, landlord, space.id);

  const write = withTransaction(server.pool, async (transaction) => {
    await publishEvent(transaction, { type: 'expense.changed', spaceId: space.id });
    throw new Error('Write failed');
  });

  await assert.rejects(write, /Write failed/);
  assert.deepEqual(await socket.listEvents(), []);
});

test('delivers a private event to that tenant and the manager only', async () => {
  const { space, landlord, tenants } = await createProperty(server, { tenantCount: 2 });
  const sockets = await connectSockets([landlord, ...tenants], space.id);

  const deliveryFlags = await publishPrivateEvent({ space, tenant: tenants[0], sockets });

  assert.deepEqual(deliveryFlags, [true, true, false]);
});

test('private events follow a transfer of management', async () => {
  const { space, path, landlord, tenants } = await createProperty(server, { tenantCount: 2 });
  const sockets = await connectSockets([landlord, tenants[1]], space.id);

  await landlord.put(`${path}/manager`, { memberId: tenants[1].memberId });

  const deliveryFlags = await publishPrivateEvent({ space, tenant: tenants[0], sockets });
  assert.deepEqual(deliveryFlags, [false, true]);
});

test("publishes a new membership to the account's sockets without a join", async () => {
  const { space } = await createProperty(server, { tenantCount: 0 });
  const user = await signUp(server);
  const socket = await connectSocket(server, user);

  await joinSpace(user, space.inviteCode);

  assert.deepEqual(await socket.listEvents(), [{ type: 'membership.changed', spaceId: space.id }]);
});

test('refuses a join from a non-member', async () => {
  const { space, landlord } = await createProperty(server, { tenantCount: 0 });
  const socket = await connectSocket(server, await signUp(server));

  socket.send({ type: 'join', spaceId: space.id });

  assert.equal((await socket.waitForEvent('error')).code, 'space_not_found');
  await addGuest(landlord, space);
  assert.deepEqual(await socket.listEvents(), []);
});

test('stops delivery when the member is removed', async () => {
  const { space, path, landlord, tenants } = await createProperty(server);
  const socket = await connectSocket(server, tenants[0], space.id);

  await landlord.delete(`${path}/members/${tenants[0].memberId}`);
  await addGuest(landlord, space);

  assert.equal(await hasReceived(socket, 'member.changed'), false);
});

test('signing out closes the sockets of that session only', async () => {
  const user = await signUp(server);
  const [socket, otherSocket] = await connectSockets([user, await signIn(server, user.email)]);

  await user.delete('/auth/sessions/current');

  assert.equal(await socket.waitForClose(), 4401);
  assert.deepEqual(await otherSocket.listEvents(), []);
});

test('makes clients reconnect after losing the LISTEN connection, then delivers', async () => {
  const { space, landlord } = await createProperty(server, { tenantCount: 0 });
  const socket = await connectSocket(server, landlord, space.id);

  await server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'hanjip-listener'`,
  );

  assert.equal(await socket.waitForClose(), 1012);
  const newSocket = await connectSocket(server, landlord, space.id);
  await addGuest(landlord, space);
  assert.equal(await hasReceived(newSocket, 'member.changed'), true);
});
