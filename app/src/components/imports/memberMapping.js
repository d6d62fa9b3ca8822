// A memberMapping maps each name in an imported file to a member id, or to null for a new guest.

/** Preselects the server's match for each person, or else its suggestion. */
export function createMemberMapping(people) {
  return Object.fromEntries(
    people.map(({ name, memberId, suggestedMemberId }) => [name, memberId ?? suggestedMemberId]),
  );
}

export function findMappedName(memberMapping, memberId) {
  return Object.keys(memberMapping).find((name) => memberMapping[name] === memberId);
}

/** A member has at most one name, so a name that had `memberId` becomes a new guest. */
export function assignMember(memberMapping, name, memberId) {
  const previousName = memberId && findMappedName(memberMapping, memberId);
  return { ...memberMapping, ...(previousName && { [previousName]: null }), [name]: memberId };
}
