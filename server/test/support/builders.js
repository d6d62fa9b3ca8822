import { randomUUID } from 'node:crypto';
import { createApiClient, createResource } from './apiClient.js';
import { assertStatus } from './assertions.js';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Signs in by emailed code. Returns an API client with `token`, `email` and `profile` (or null). */
export async function signIn(server, email = generateEmail()) {
  assertStatus(await server.anonymous.post('/auth/codes', { email }), 202);
  const verificationCode = server.mailer.getVerificationCode(email);
  const response = await server.anonymous.post('/auth/sessions', { email, verificationCode });
  const { token, profile } = assertStatus(response, 201);
  return { ...createApiClient(server.url, token), token, email, profile };
}

export async function signUp(server, { displayName = 'Sita', language = 'en', email } = {}) {
  const user = await signIn(server, email);
  const profile = assertStatus(await user.put('/profile', { displayName, language }), 200);
  return { ...user, profile };
}

/** Returns `user` with the `memberId` that the invite gave it. */
export async function joinSpace(user, inviteCode) {
  const member = assertStatus(await user.post('/invites/accept', { inviteCode }), 201);
  return { ...user, memberId: member.id };
}

async function createSpace(server, { managerName, joiningUserNames, fields }) {
  const manager = await signUp(server, { displayName: managerName });
  const space = await createResource(manager, '/spaces', fields);
  const joinedUsers = [];
  for (const displayName of joiningUserNames) {
    joinedUsers.push(await joinSpace(await signUp(server, { displayName }), space.inviteCode));
  }
  const path = `/spaces/${space.id}`;
  return { space, path, manager: { ...manager, memberId: space.member.id }, joinedUsers };
}

/** Creates a property of 'Landlord' with 'Tenant 1', 'Tenant 2' and so on, whose rent is not set. */
export async function createProperty(server, { tenantCount = 1, ...fields } = {}) {
  const { space, path, manager, joinedUsers } = await createSpace(server, {
    managerName: 'Landlord',
    joiningUserNames: Array.from({ length: tenantCount }, (_, index) => `Tenant ${index + 1}`),
    fields: { kind: 'property', name: 'Mapo House', rentDay: 25, ...fields },
  });
  return { space, path, landlord: manager, tenants: joinedUsers };
}

/** Creates a friend group of 'Member 1' (its manager), 'Member 2' and so on. */
export async function createFriendGroup(server, { memberCount = 2, ...fields } = {}) {
  const { space, path, manager, joinedUsers } = await createSpace(server, {
    managerName: 'Member 1',
    joiningUserNames: Array.from({ length: memberCount - 1 }, (_, index) => `Member ${index + 2}`),
    fields: { kind: 'friend_group', name: 'Jeju Trip', ...fields },
  });
  return { space, path, members: [manager, ...joinedUsers] };
}

export function addGuest(user, space, name = 'Guest') {
  return createResource(user, `/spaces/${space.id}/guests`, { name });
}

export function createPersonalInvite(user, path, fields) {
  return createResource(user, `${path}/invites`, fields);
}
