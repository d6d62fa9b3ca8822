import { ApiError } from '../../http/ApiError.js';

/** Returns the entries of `members` with the given ids, in the order of `memberIds`. */
export function resolveMembers(members, memberIds) {
  return memberIds.map((memberId) => {
    const member = members.find(({ id }) => id === memberId);
    if (!member) throw new ApiError('member_unknown', { memberId });
    return member;
  });
}

/** A member leaves with a net of 0, and no later write may change it. */
export function assertNoneDeparted(members) {
  const departedMember = members.find(({ leftAt }) => leftAt !== null);
  if (departedMember) {
    const { id, name } = departedMember;
    throw new ApiError(name === null ? 'member_account_deleted' : 'member_departed', {
      memberId: id,
      name,
    });
  }
}
