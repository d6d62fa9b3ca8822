import { hasAccount, isGuest } from './members.js';

/** In a property only managers see and change invites; in a friend group every member does. */
export function canManageInvites(space, member) {
  return member.isManager || space.kind === 'friend_group';
}

/** Any member can leave or remove a guest. Only a manager removes anyone else. */
export function canRemoveMember(member, targetMember) {
  return member.isManager || member.id === targetMember.id || isGuest(targetMember);
}

export function canRenameMember(member, targetMember) {
  return !hasAccount(targetMember) && canRemoveMember(member, targetMember);
}

/** Lists the roles between which a manager can move `targetMember`. */
export function listAssignableRoles(space, targetMember) {
  if (space.kind !== 'property') return [];
  return hasAccount(targetMember) ? ['tenant', 'landlord'] : ['guest', 'tenant'];
}

/** A tenancy can move only to another tenant. */
export function canMergeMembers(sourceMember, targetMember) {
  if (sourceMember.leftAt || targetMember.leftAt) return false;
  if (hasAccount(sourceMember) || !hasAccount(targetMember)) return false;
  return isGuest(sourceMember) || targetMember.role === 'tenant';
}

/** The sole manager must hand over management before leaving. */
export function isSoleManager(members, member) {
  return member.isManager && !members.some(({ id, isManager }) => isManager && id !== member.id);
}
