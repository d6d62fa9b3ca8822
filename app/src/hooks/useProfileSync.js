import { useEffect } from 'react';

import { useProfileQuery } from '../queries/profile';
import { saveProfile } from '../services/session';

/** Applies profile changes that the account made on another device. */
export function useProfileSync() {
  const { data: profile } = useProfileQuery();

  useEffect(() => {
    if (profile) saveProfile(profile);
  }, [profile]);
}
