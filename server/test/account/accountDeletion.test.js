import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { addGuest, createFriendGroup, signIn, signUp } from '../support/builders.js';
import { buildExpense, createLedger } from '../support/ledgerBuilders.js';
import {
  createChargedProperty,
  getCharge,
  postReceipt,
  rejectReceipt,
  verifyReceipt,
} from '../support/rentBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const RACE_COUNT = 8;

const server = setUpTestServer();

async function deleteAccount(user) {
  assertStatus(await user.delete('/profile'), 204);
}

async function countRows(table, column, value) {
  const { rowCount } = await server.pool.query(`SELECT FROM ${table} WHERE ${column} = $1`, [
    value,
  ]);
  return rowCount;
}

async function getMember(user, path, { memberId }) {
  const { items } = await getBody(user.get(`${path}/members`));
  return items.find(({ id }) => id === memberId);
}

/** Creates a paid charge with one rejected and one verified receipt. */
async function createPaidCharge() {
  const property = await createChargedProperty(server);
  const rejectedReceipt = await getBody(postReceipt(property));
  await getBody(rejectReceipt(property, rejectedReceipt));
  const verifiedReceipt = await getBody(postReceipt(property));
  await getBody(verifyReceipt(property, verifiedReceipt));
  return { property, verifiedReceipt };
}

test('removes the email and the name from the profile', async () => {
  const user = await signUp(server);

  await deleteAccount(user);

  const { rows } = await server.pool.query(
    'SELECT auth_subject, display_name FROM profiles WHERE id = $1',
    [user.profile.id],
  );
  assert.deepEqual(rows, [{ auth_subject: null, display_name: null }]);
});

test('ends the sessions of other devices', async () => {
  const user = await signUp(server);
  const otherDevice = await signIn(server, user.email);

  await deleteAccount(user);

  assertError(await otherDevice.get('/profile'), 401, 'unauthenticated');
});

test('lets the same email sign up again without the old profile', async () => {
  const user = await signUp(server);

  await deleteAccount(user);

  assert.equal((await signIn(server, user.email)).profile, null);
});

test('removes device tokens', async () => {
  const user = await signUp(server);
  await getBody(user.put('/device-tokens', { platform: 'ios', token: randomUUID() }));

  await deleteAccount(user);

  assert.equal(await countRows('device_tokens', 'profile_id', user.profile.id), 0);
});

test('removes the inbox', async () => {
  const { members, setNets, addSettlement } = await createLedger(server, { memberCount: 2 });
  await setNets([4000, -4000]);
  await addSettlement(members[1], members[0], 4000);
  assert.equal(await countRows('notifications', 'profile_id', members[1].profile.id), 2);

  await deleteAccount(members[1]);

  assert.equal(await countRows('notifications', 'profile_id', members[1].profile.id), 0);
});

test('removes bank details', async () => {
  const { path, members } = await createFriendGroup(server);
  const bankDetails = { bankName: 'Bank', accountNumber: '110-222-333', accountHolder: 'Sita' };
  await getBody(members[1].put(`${path}/own-bank-details`, bankDetails));

  await deleteAccount(members[1]);

  assert.equal(await countRows('member_bank_details', 'member_id', members[1].memberId), 0);
});

test('keeps only the verified receipt of a charge', async () => {
  const { property, verifiedReceipt } = await createPaidCharge();

  await deleteAccount(property.tenant);

  const { receipts } = await getCharge(property);
  assert.deepEqual(
    receipts.map(({ id }) => id),
    [verifiedReceipt.id],
  );
});

test('removes the file of an unverified receipt', async () => {
  const { property } = await createPaidCharge();
  const previousFileNames = await readdir(server.uploadDirectory);

  await deleteAccount(property.tenant);

  assert.equal((await readdir(server.uploadDirectory)).length, previousFileNames.length - 1);
});

test('shows the account to the others as a departed member without a name', async () => {
  const { path, members } = await createFriendGroup(server);

  await deleteAccount(members[1]);

  const { name, leftAt } = await getMember(members[0], path, members[1]);
  assert.deepEqual({ name, leftAt }, { name: null, leftAt: server.clock.now().toISOString() });
});

test('keeps the nets of the other members', async () => {
  const { members, addExpense, addSettlement, getNets } = await createLedger(server);
  await addExpense(members[0], members, { amountMinor: 9000 });
  await addSettlement(members[2], members[0], 3000);

  await deleteAccount(members[2]);

  assert.deepEqual(await getNets(), [3000, -3000]);
});

test('publishes member.changed to a space that the account left earlier', async () => {
  const { space, members, removeMember } = await createLedger(server, { memberCount: 2 });
  await removeMember(members[1]);
  const socket = await connectSocket(server, members[0], space.id);

  await deleteAccount(members[1]);

  assert.equal((await socket.waitForEvent('member.changed')).spaceId, space.id);
});

test('deletes a space in which no other member has an account', async () => {
  const { space, members } = await createFriendGroup(server, { memberCount: 1 });
  await addGuest(members[0], space);

  await deleteAccount(members[0]);

  assert.equal(await countRows('spaces', 'id', space.id), 0);
});

test('accepts either a deletion or a concurrent expense for that member, never both', async () => {
  for (let index = 0; index < RACE_COUNT; index += 1) {
    const { path, members } = await createFriendGroup(server);

    const responses = await Promise.all([
      members[1].delete('/profile'),
      members[0].post(`${path}/expenses`, buildExpense(members[0], members)),
    ]);

    assert.match(responses.map(({ status }) => status).join(), /^(204,409|409,201)$/);
  }
});

test('leaves no current member for an account deleted during a join', async () => {
  for (let index = 0; index < RACE_COUNT; index += 1) {
    const { space, path, members } = await createFriendGroup(server, { memberCount: 1 });
    const user = await signUp(server);

    await Promise.all([
      deleteAccount(user),
      user.post('/invites/accept', { inviteCode: space.inviteCode }),
    ]);

    const { items } = await getBody(members[0].get(`${path}/members`));
    assert.equal(items.filter(({ leftAt }) => !leftAt).length, 1);
  }
});
