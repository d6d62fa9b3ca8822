import { useRoute } from '@react-navigation/native';

import { useCurrentSpace } from './useCurrentSpace';

/** Returns the route's `memberId`, or after a merge the id of the member who has their records. */
export function useRouteMemberId() {
  const { memberId } = useRoute().params;
  return useCurrentSpace().getMember(memberId)?.id ?? memberId;
}
