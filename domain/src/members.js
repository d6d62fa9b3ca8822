// A member's `role`, `hasAccount` and `isManager` are independent: a tenant can be on the lease by
// name only, and a property can have several managers.

/** A guest is not on the lease, and never has an account. */
export function isGuest(member) {
  return member.role === 'guest';
}

/** A member that version 1.0.0 cached lacks the field, and had an account unless it was a guest. */
export function hasAccount(member) {
  return member.hasAccount ?? !isGuest(member);
}

/** Whether a new landlord takes management from its holder, instead of sharing it. */
export function doesManagementPass(members) {
  return !members.some(({ role, isManager }) => isManager && role === 'landlord');
}

/** Returns the member with the id `memberId`, or the one into which that member was merged. */
export function findMemberById(members, memberId) {
  return members.find(
    ({ id, mergedMemberIds }) => id === memberId || mergedMemberIds?.includes(memberId),
  );
}
