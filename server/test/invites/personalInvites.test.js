import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import {
  createFriendGroup,
  createPersonalInvite,
  createProperty,
  joinSpace,
  signUp,
} from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const TERMS = { monthlyRentMinor: 450_000, depositAgreedMinor: 3_000_000, startDate: '2027-03-15' };

function pickTerms({ monthlyRentMinor, depositAgreedMinor, startDate }) {
  return { monthlyRentMinor, depositAgreedMinor, startDate };
}

async function createInviteFixture() {
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });
  const invite = await createPersonalInvite(landlord, path, TERMS);
  return { path, landlord, invite, inviteCode: invite.inviteCode, user: await signUp(server) };
}

test('previews the rent, deposit and start date', async () => {
  const { inviteCode, user } = await createInviteFixture();

  const preview = assertStatus(await user.post('/invites/preview', { inviteCode }), 200);

  assert.deepEqual(pickTerms(preview), TERMS);
});

test("starts the tenancy on the invite's terms", async () => {
  const { path, inviteCode, user } = await createInviteFixture();

  await joinSpace(user, inviteCode);

  const [tenancy] = await listItems(user, `${path}/tenancies`);
  assert.deepEqual(pickTerms(tenancy), TERMS);
});

test("charges the invite's rent at once", async () => {
  const { path, inviteCode, user } = await createInviteFixture();

  await joinSpace(user, inviteCode);

  const [charge] = await listItems(user, `${path}/rent-charges`);
  assert.deepEqual([charge.amountMinor, charge.dueDate], [450_000, '2027-03-25']);
});

test('returns the same member when the account repeats its accept', async () => {
  const { inviteCode, user } = await createInviteFixture();
  const { memberId } = await joinSpace(user, inviteCode);

  const response = await user.post('/invites/accept', { inviteCode });

  assert.equal(assertStatus(response, 200).id, memberId);
});

test("the preview of one's own used code says already_member", async () => {
  const { inviteCode, user } = await createInviteFixture();
  await joinSpace(user, inviteCode);

  assertError(await user.post('/invites/preview', { inviteCode }), 409, 'already_member');
});

test('lists the name of the person invited', async () => {
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });

  await createPersonalInvite(landlord, path, { name: 'Yuna' });

  const [{ name }] = await listItems(landlord, `${path}/invites`);
  assert.equal(name, 'Yuna');
});

test('does not readmit the account that used it and then left', async () => {
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });
  const { inviteCode } = await createPersonalInvite(landlord, path);
  const tenant = await joinSpace(await signUp(server), inviteCode);
  await tenant.delete(`${path}/members/${tenant.memberId}`);

  assertError(await tenant.post('/invites/accept', { inviteCode }), 404, 'invite_not_found');
});

test('stays open after an accept from a current member', async () => {
  const { landlord, inviteCode, user } = await createInviteFixture();

  assertError(await landlord.post('/invites/accept', { inviteCode }), 409, 'already_member');

  assertStatus(await user.post('/invites/accept', { inviteCode }), 201);
});

test('expires after seven days', async () => {
  const { inviteCode, user } = await createInviteFixture();
  server.clock.advance({ days: 7 });

  assertError(await user.post('/invites/accept', { inviteCode }), 410, 'invite_expired');
});

test('is unknown once revoked', async () => {
  const { path, landlord, invite, inviteCode, user } = await createInviteFixture();

  assertStatus(await landlord.delete(`${path}/invites/${invite.id}`), 204);

  assertError(await user.post('/invites/accept', { inviteCode }), 404, 'invite_not_found');
});

test('cannot be revoked by the manager of another space', async () => {
  const { invite } = await createInviteFixture();
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });

  assertError(await landlord.delete(`${path}/invites/${invite.id}`), 404, 'invite_not_found');
});

test('lists only invites that are neither used nor revoked', async () => {
  const { path, landlord, invite, user } = await createInviteFixture();
  await joinSpace(user, (await createPersonalInvite(landlord, path)).inviteCode);
  await landlord.delete(`${path}/invites/${(await createPersonalInvite(landlord, path)).id}`);

  assert.deepEqual(await listItems(landlord, `${path}/invites`), [invite]);
});

test('returns the same code for a repeated id', async () => {
  const { path, landlord, invite } = await createInviteFixture();

  const response = await landlord.post(`${path}/invites`, { id: invite.id, ...TERMS });

  assert.deepEqual(assertStatus(response, 200), invite);
});

test('a tenant can neither create, list nor revoke invites', async () => {
  const { path, landlord, tenants } = await createProperty(server);
  const invite = await createPersonalInvite(landlord, path);

  assertError(await tenants[0].post(`${path}/invites`, { id: randomUUID() }), 403, 'forbidden');
  assertError(await tenants[0].get(`${path}/invites`), 403, 'forbidden');
  assertError(await tenants[0].delete(`${path}/invites/${invite.id}`), 403, 'forbidden');
});

test('refuses rent terms in a friend group', async () => {
  const { path, members } = await createFriendGroup(server, { memberCount: 1 });

  const response = await members[0].post(`${path}/invites`, { id: randomUUID(), ...TERMS });

  assertError(response, 403, 'property_only');
});

test('the clean-up deletes an invite more than 30 days after its expiry', async () => {
  const { path, landlord } = await createInviteFixture();
  server.clock.advance({ days: 1 });
  const newerInvite = await createPersonalInvite(landlord, path);
  server.clock.advance({ days: 37 });

  await server.runDueJobs();

  assert.deepEqual(await listItems(landlord, `${path}/invites`), [newerInvite]);
});
