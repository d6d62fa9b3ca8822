/** A tenant or friend who manages the space is shown as its organiser. */
export function getRoleLabel({ role, isManager }, t) {
  const displayedRole = isManager && role !== 'landlord' ? 'organiser' : role;
  return t(`members.roles.${displayedRole}`);
}

/** Lists the current members, other than the user, who have an account. */
export function listOtherAccountMembers({ activeMembers, ownMember }) {
  return activeMembers.filter(({ id, role }) => id !== ownMember.id && role !== 'guest');
}

export function getLeaveLabel(space, t) {
  return space.kind === 'property' ? t('departure.leaveProperty') : t('departure.leaveGroup');
}

/** A landlord seldom shares expenses, so their property opens on Rent. */
export function getFirstTab({ role }) {
  return role === 'landlord' ? 'Rent' : 'Balances';
}
