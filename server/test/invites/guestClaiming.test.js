import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import {
  addGuest,
  createFriendGroup,
  createPersonalInvite,
  createProperty,
  joinSpace,
  signUp,
} from '../support/builders.js';
import { addDebt, listNets } from '../support/ledgerBuilders.js';
import { findNotification } from '../support/memberBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createClaimFixture() {
  const { space, path, members } = await createFriendGroup(server);
  const guest = await addGuest(members[0], space, 'Rafi');
  const { inviteCode } = await createPersonalInvite(members[0], path, { guestMemberId: guest.id });
  const user = await signUp(server, { displayName: 'Rafi Ahmed' });
  return { path, members, guest, inviteCode, user };
}

test("previews the guest's name and net", async () => {
  const { path, members, guest, inviteCode, user } = await createClaimFixture();
  await addDebt(members[0], path, { debtorMemberId: guest.id, amountMinor: 15_000 });

  const preview = assertStatus(await user.post('/invites/preview', { inviteCode }), 200);

  assert.deepEqual(preview.guest, { name: 'Rafi', netMinor: -15_000 });
});

test("attaches the account to the guest's member row", async () => {
  const { guest, inviteCode, user } = await createClaimFixture();

  const member = assertStatus(await user.post('/invites/accept', { inviteCode }), 201);

  assert.deepEqual(member, { ...guest, name: 'Rafi Ahmed', role: 'member', hasAccount: true });
});

test('keeps every net', async () => {
  const { path, members, guest, inviteCode, user } = await createClaimFixture();
  await addDebt(members[0], path, { debtorMemberId: guest.id });
  const expectedBalances = await listItems(members[0], `${path}/balances`);

  await joinSpace(user, inviteCode);

  assert.deepEqual(await listItems(user, `${path}/balances`), expectedBalances);
});

test("makes a property's guest a tenant with the invite's rent", async () => {
  const { space, path, landlord } = await createProperty(server, { tenantCount: 0 });
  const guest = await addGuest(landlord, space);
  const terms = { guestMemberId: guest.id, monthlyRentMinor: 300_000 };
  const { inviteCode } = await createPersonalInvite(landlord, path, terms);

  const tenant = await joinSpace(await signUp(server), inviteCode);

  const [tenancy] = await listItems(tenant, `${path}/tenancies`);
  assert.deepEqual([tenancy.memberId, tenancy.monthlyRentMinor], [guest.id, 300_000]);
});

test('a newer invite for the guest voids the older one', async () => {
  const { path, members, guest, inviteCode, user } = await createClaimFixture();

  await createPersonalInvite(members[1], path, { guestMemberId: guest.id });

  assertError(await user.post('/invites/accept', { inviteCode }), 404, 'invite_not_found');
});

test('removing the guest voids the invite', async () => {
  const { path, members, guest, inviteCode, user } = await createClaimFixture();

  await members[0].delete(`${path}/members/${guest.id}`);

  assertError(await user.post('/invites/accept', { inviteCode }), 404, 'invite_not_found');
});

test('a former member cannot claim a guest', async () => {
  const { path, members, inviteCode } = await createClaimFixture();
  await members[1].delete(`${path}/members/${members[1].memberId}`);

  const response = await members[1].post('/invites/accept', { inviteCode });

  assertError(response, 409, 'guest_claim_conflict');
});

test('refuses an invite for a member who has an account', async () => {
  const { path, members } = await createFriendGroup(server);
  const request = { id: randomUUID(), guestMemberId: members[0].memberId };

  assertError(await members[1].post(`${path}/invites`, request), 404, 'guest_not_found');
});

test("refuses an invite for another space's guest", async () => {
  const { guest } = await createClaimFixture();
  const { path, members } = await createFriendGroup(server, { memberCount: 1 });
  const request = { id: randomUUID(), guestMemberId: guest.id };

  assertError(await members[0].post(`${path}/invites`, request), 404, 'guest_not_found');
});

/** Like createClaimFixture, with an invite from the member who is not the manager. */
async function createUnconfirmedClaim() {
  const fixture = await createClaimFixture();
  const { path, members, guest } = fixture;
  await addDebt(members[0], path, { debtorMemberId: guest.id, amountMinor: 15_000 });
  const { inviteCode } = await createPersonalInvite(members[1], path, { guestMemberId: guest.id });
  return { ...fixture, inviteCode };
}

test("a non-manager's invite hides the guest's net", async () => {
  const { inviteCode, user } = await createUnconfirmedClaim();

  const preview = assertStatus(await user.post('/invites/preview', { inviteCode }), 200);

  assert.deepEqual([preview.needsConfirmation, preview.guest.netMinor], [true, null]);
});

test("a non-manager's invite joins a new member and hands nothing over", async () => {
  const { path, inviteCode, user } = await createUnconfirmedClaim();

  await joinSpace(user, inviteCode);

  assert.deepEqual(await listNets(user, path), [15_000, 0, -15_000, 0]);
});

test("the manager is asked to confirm a non-manager's invite", async () => {
  const { members, guest, inviteCode, user } = await createUnconfirmedClaim();

  const { memberId } = await joinSpace(user, inviteCode);

  const { params } = await findNotification(members[0], 'member_joined');
  assert.deepEqual(params, { memberId, canMerge: true, claimedMemberId: guest.id });
});

test("other members cannot read the manager's code for a guest", async () => {
  const { path, members } = await createClaimFixture();

  assert.deepEqual(await listItems(members[1], `${path}/invites`), []);
});
