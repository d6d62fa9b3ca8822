import { createContext, useContext } from 'react';

export const CurrentSpaceContext = createContext(null);

/**
 * Returns the space of the enclosing screen: `{ space, members, activeMembers, ownMember,
 * getMember, getMemberName, getMemberLabel }`. A label says "You" for the own member.
 */
export function useCurrentSpace() {
  return useContext(CurrentSpaceContext);
}
