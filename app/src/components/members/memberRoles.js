import { canMergeMembers } from '@hanjip/domain/memberPermissions';
import { hasAccount } from '@hanjip/domain/members';

function getDisplayedRole(member) {
  if (member.isManager && member.role !== 'landlord') return 'organiser';
  return member.role === 'tenant' && !hasAccount(member) ? 'tenantByName' : member.role;
}

/** A tenant or friend who manages the space is shown as its organiser. */
export function getRoleLabel(member, t) {
  return t(`members.roles.${getDisplayedRole(member)}`);
}

/** Lists the current members, other than the user, who have an account. */
export function listOtherAccountMembers({ activeMembers, ownMember }) {
  return activeMembers.filter((member) => member.id !== ownMember.id && hasAccount(member));
}

/** Lists the members who can be merged into `targetMember`, or into anyone if that is omitted. */
export function listMergeSources(members, targetMember) {
  const targets = targetMember ? [targetMember] : members;
  return members.filter((source) => targets.some((target) => canMergeMembers(source, target)));
}

/** Lists the members into whom `sourceMember` can be merged, or anyone if that is omitted. */
export function listMergeTargets(members, sourceMember) {
  const sources = sourceMember ? [sourceMember] : members;
  return members.filter((target) => sources.some((source) => canMergeMembers(source, target)));
}

export function getLeaveLabel(space, t) {
  return space.kind === 'property' ? t('departure.leaveProperty') : t('departure.leaveGroup');
}

/** A landlord seldom shares expenses, so their property opens on Rent. */
export function getFirstTab({ role }) {
  return role === 'landlord' ? 'Rent' : 'Balances';
}
