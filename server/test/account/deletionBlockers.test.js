import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertStatus } from '../support/assertions.js';
import { createFriendGroup, joinSpace, signUp } from '../support/builders.js';
import { addDepositEntry } from '../support/depositBuilders.js';
import { buildExpense, createLedger } from '../support/ledgerBuilders.js';
import { createChargedProperty, createRentedProperty } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function listBlockers(user) {
  return assertStatus(await user.get('/profile/deletion-blockers'), 200).items;
}

async function listBlockerAmounts(user) {
  const blockers = await listBlockers(user);
  return blockers.map(({ code, amountMinor }) => [code, amountMinor]);
}

test('lists no blockers for an account without spaces', async () => {
  assert.deepEqual(await listBlockers(await signUp(server)), []);
});

test('lists a non-zero net with its space', async () => {
  const { space, members, setNets } = await createLedger(server, { memberCount: 2 });
  await setNets([4000, -4000]);

  assert.deepEqual(await listBlockers(members[1]), [
    {
      code: 'net_not_zero',
      amountMinor: -4000,
      spaceId: space.id,
      spaceName: space.name,
      currency: 'KRW',
    },
  ]);
});

test('does not offset a debt in one space against a credit in another', async () => {
  const ledger = await createLedger(server, { memberCount: 2 });
  await ledger.setNets([4000, -4000]);
  const { space, path, members } = await createFriendGroup(server, { memberCount: 1, name: 'Ski' });
  const user = await joinSpace(ledger.members[1], space.inviteCode);
  await user.post(`${path}/expenses`, buildExpense(user, members, { amountMinor: 4000 }));

  assert.deepEqual(await listBlockerAmounts(user), [
    ['net_not_zero', -4000],
    ['net_not_zero', 4000],
  ]);
});

test('does not list unpaid rent, which only the manager can clear', async () => {
  const { tenant } = await createChargedProperty(server);

  assert.deepEqual(await listBlockerAmounts(tenant), []);
});

test('does not list a deposit that the manager holds', async () => {
  const property = await createRentedProperty(server, { terms: { monthlyRentMinor: 0 } });
  await addDepositEntry(property, property.tenant, { amountMinor: 700_000, date: '2027-01-05' });

  assert.deepEqual(await listBlockerAmounts(property.tenant), []);
});

test('lists a managed space that has another member with an account', async () => {
  const { members } = await createFriendGroup(server);

  assert.deepEqual(await listBlockerAmounts(members[0]), [['manages_members', null]]);
});

test('does not list a managed space whose other members are guests or have left', async () => {
  const { members, addNamedGuest, removeMember } = await createLedger(server, { memberCount: 2 });
  await addNamedGuest('Tom');
  await removeMember(members[1]);

  assert.deepEqual(await listBlockers(members[0]), []);
});

test('refuses a blocked deletion and returns the blockers', async () => {
  const { members } = await createFriendGroup(server);

  const response = await members[0].delete('/profile');

  assertError(response, 409, 'account_deletion_blocked');
  assert.deepEqual(response.body.error.details.blockers, await listBlockers(members[0]));
});

test('leaves the profile unchanged after a refused deletion', async () => {
  const { members } = await createFriendGroup(server);

  await members[0].delete('/profile');

  assert.deepEqual(assertStatus(await members[0].get('/profile'), 200), members[0].profile);
});
