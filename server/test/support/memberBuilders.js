import { createResource, listItems } from './apiClient.js';
import { createPersonalInvite, joinSpace, signUp } from './builders.js';

/** Returns the tenant with `memberId`, as the rent builders take it. */
export async function addTenantByName({ path, landlord }, name = 'Kim') {
  const member = await createResource(landlord, `${path}/tenants`, { name });
  return { ...member, memberId: member.id };
}

/** Returns a new user who has accepted a landlord invite from `manager`. */
export async function addLandlord(server, manager, path) {
  const { inviteCode } = await createPersonalInvite(manager, path, { role: 'landlord' });
  return joinSpace(await signUp(server, { displayName: 'Owner' }), inviteCode);
}

export function postMerge(manager, path, { source, target, keptTerms }) {
  const body = { sourceMemberId: source.memberId, keptTerms };
  return manager.post(`${path}/members/${target.memberId}/merge`, body);
}

export function getMergePreview(manager, path, { source, target }) {
  return manager.get(`${path}/members/${target.memberId}/merge?sourceMemberId=${source.memberId}`);
}

export async function listManagerNames(user, path) {
  const members = await listItems(user, `${path}/members`);
  return members.filter(({ isManager }) => isManager).map(({ name }) => name);
}

export async function findNotification(user, type) {
  const notifications = await listItems(user, '/notifications');
  return notifications.find((notification) => notification.type === type);
}
