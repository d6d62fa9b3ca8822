/** In a property only the manager sees and changes invites; in a friend group every member does. */
export function canManageInvites(space, member) {
  return member.isManager || space.kind === 'friend_group';
}

/** Any member can leave or remove a guest. Only the manager removes someone with an account. */
export function canRemoveMember(member, targetMember) {
  return member.isManager || member.id === targetMember.id || targetMember.role === 'guest';
}
