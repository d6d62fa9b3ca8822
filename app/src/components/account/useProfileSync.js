import { useEffect } from 'react';

import { useProfileQuery } from '../../queries/profile';
import { saveProfile } from '../../services/session';

/** Applies profile changes that the account made on another device. */
export function useProfileSync() {
  const { data: profile, dataUpdatedAt } = useProfileQuery();

  // A refetch can equal the previous one and still differ from a change that was saved in between.
  useEffect(() => {
    if (profile) saveProfile(profile);
  }, [profile, dataUpdatedAt]);
}
