import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { createProperty, joinSpace } from '../support/builders.js';
import { createLedger } from '../support/ledgerBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function isArchivedFor(user) {
  const { spaces } = await getBody(user.get('/home'));
  return spaces[0].isArchived;
}

async function createArchivedGroup() {
  const ledger = await createLedger(server);
  const [manager, member, otherMember] = ledger.members;
  await member.put(`${ledger.path}/archive`).expect(204);
  return { ...ledger, manager, member, otherMember };
}

test('archives a group for the caller only', async () => {
  const { manager, member } = await createArchivedGroup();

  assert.deepEqual([await isArchivedFor(member), await isArchivedFor(manager)], [true, false]);
});

test('unarchives a group', async () => {
  const { path, member } = await createArchivedGroup();

  await member.delete(`${path}/archive`).expect(204);

  assert.equal(await isArchivedFor(member), false);
});

test('refuses a group in which the net is not 0', async () => {
  const { path, members, addExpense } = await createLedger(server);
  await addExpense(members[0], members);

  assertError(await members[1].put(`${path}/archive`), 409, 'archive_balance_open');
});

test('refuses a property', async () => {
  const { path, landlord } = await createProperty(server);

  assertError(await landlord.put(`${path}/archive`), 409, 'archive_friend_group_only');
});

test("lapses when the member's net changes", async () => {
  const { manager, member, addExpense } = await createArchivedGroup();

  await addExpense(manager, [member]);

  assert.equal(await isArchivedFor(member), false);
});

test('stays lapsed when the new debt is settled', async () => {
  const { manager, member, addExpense, addSettlement } = await createArchivedGroup();
  await addExpense(manager, [member], { amountMinor: 5000 });

  await addSettlement(member, manager, 5000);

  assert.equal(await isArchivedFor(member), false);
});

test('archives again after it has lapsed', async () => {
  const { path, manager, member, addExpense, addSettlement } = await createArchivedGroup();
  await addExpense(manager, [member], { amountMinor: 5000 });
  await addSettlement(member, manager, 5000);

  await member.put(`${path}/archive`).expect(204);

  assert.equal(await isArchivedFor(member), true);
});

test('is unaffected by an expense between other members', async () => {
  const { manager, member, otherMember, addExpense } = await createArchivedGroup();

  await addExpense(manager, [otherMember]);

  assert.equal(await isArchivedFor(member), true);
});

test('lapses when the member leaves and rejoins', async () => {
  const { space, path, member } = await createArchivedGroup();
  await member.delete(`${path}/members/${member.memberId}`).expect(204);
  server.clock.advance({ minutes: 1 });

  await joinSpace(member, space.inviteCode);

  assert.equal(await isArchivedFor(member), false);
});

test("publishes space.changed to the caller's account only", async () => {
  const { space, path, members } = await createLedger(server, { memberCount: 2 });
  const sockets = await Promise.all(members.map((user) => connectSocket(server, user, space.id)));

  await members[0].put(`${path}/archive`).expect(204);

  const eventLists = await Promise.all(sockets.map((socket) => socket.listEvents()));
  assert.deepEqual(eventLists, [[{ type: 'space.changed', spaceId: space.id }], []]);
});
