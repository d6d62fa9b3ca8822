import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createResource } from '../support/apiClient.js';
import { assertStatus } from '../support/assertions.js';
import { createBillProperty } from '../support/billBuilders.js';
import { addGuest, createFriendGroup, signUp } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { holdLock, holdSpaceLock, waitForLockWaiters } from '../support/locks.js';
import { createRentedProperty, listCharges } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

// More than the pool has connections.
const WRITE_COUNT = 12;

const server = setUpTestServer();

function createGroup(user) {
  return createResource(user, '/spaces', { kind: 'friend_group', name: 'Trip' });
}

async function createGroups(groupCount) {
  const user = await signUp(server);
  const spaces = await Promise.all(Array.from({ length: groupCount }, () => createGroup(user)));
  return { user, spaces };
}

/** Locks `spaces`, starts one write to each, and resolves once all of the writes wait. */
async function startBlockedWrites(user, spaces) {
  const spaceIds = spaces.map(({ id }) => id);
  const releaseLock = await holdLock(server, (transaction) =>
    transaction.query('SELECT FROM spaces WHERE id = ANY ($1) FOR NO KEY UPDATE', [spaceIds]),
  );
  const writes = spaces.map((space) => addGuest(user, space, randomUUID()));
  await waitUntil(() => server.pool.spaceLocks.queuesBySpaceId.size === spaces.length);
  return { releaseLock, writes };
}

test('writes that wait for one space leave the pool to other spaces', async () => {
  const { user, spaces } = await createGroups(2);
  const [busySpace, freeSpace] = spaces;
  const releaseLock = await holdSpaceLock(server, busySpace.id);
  const writes = Array.from({ length: WRITE_COUNT }, () => addGuest(user, busySpace));
  await waitForLockWaiters(server, WRITE_COUNT);

  const guest = await addGuest(user, freeSpace, 'Rafi').finally(releaseLock);

  assert.equal(guest.name, 'Rafi');
  assert.equal((await Promise.all(writes)).length, WRITE_COUNT);
});

test('writes that wait for many spaces leave the pool to other spaces', async () => {
  const { user, spaces } = await createGroups(WRITE_COUNT + 1);
  const [freeSpace, ...busySpaces] = spaces;
  const { releaseLock, writes } = await startBlockedWrites(user, busySpaces);

  const guest = await addGuest(user, freeSpace, 'Rafi').finally(releaseLock);

  assert.equal(guest.name, 'Rafi');
  assert.equal((await Promise.all(writes)).length, WRITE_COUNT);
});

test('a write gets its released lock while other spaces stay locked', async () => {
  const { user, spaces } = await createGroups(5);
  const busy = await startBlockedWrites(user, spaces.slice(1));
  const releaseLock = await holdSpaceLock(server, spaces[0].id);
  const write = addGuest(user, spaces[0], 'Rafi');
  await waitUntil(() => server.pool.spaceLocks.waitingConnections.size === 2);

  await releaseLock();

  assert.equal((await write.finally(busy.releaseLock)).name, 'Rafi');
  await Promise.all(busy.writes);
});

test('an account deletion that waits for one space does not lock its other spaces', async () => {
  const groups = [await createFriendGroup(server), await createFriendGroup(server)];
  const user = await signUp(server);
  for (const { space } of groups) {
    await user.post('/invites/accept', { inviteCode: space.inviteCode }).expect(201);
  }
  // The deletion locks its spaces in id order.
  const [freeGroup, busyGroup] = groups.sort((first, second) =>
    first.space.id.localeCompare(second.space.id),
  );
  const releaseLock = await holdSpaceLock(server, busyGroup.space.id);
  const deletion = Promise.resolve(user.delete('/profile'));
  await waitForLockWaiters(server, 1);

  const guest = await addGuest(freeGroup.members[0], freeGroup.space, 'Rafi').finally(releaseLock);

  assert.equal(guest.name, 'Rafi');
  assertStatus(await deletion, 204);
});

test('the due jobs finish the other spaces before they wait for a busy one', async () => {
  const busyProperty = await createRentedProperty(server, { date: '2027-02-10' });
  const billProperty = await createBillProperty(server);
  await billProperty.createBill();
  await setSeoulTime(server, '2027-03-01');
  const releaseLock = await holdSpaceLock(server, busyProperty.space.id);

  const run = server.runDueJobs();
  await waitForLockWaiters(server, 1);
  const expenseDates = await billProperty.listExpenseDates().finally(releaseLock);
  await run;

  assert.deepEqual(expenseDates, ['2027-02-25']);
  assert.equal((await listCharges(busyProperty, busyProperty.tenant)).length, 2);
});
