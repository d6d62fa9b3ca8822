import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccountQueryKey } from '../queries/queryKeys';
import { apiClient } from '../services/apiClient';
import { saveProfile } from '../services/session';

/** Applies profile changes that the account made on another device. */
export function useProfileSync() {
  const { data: profile } = useQuery({
    queryKey: getAccountQueryKey('profile'),
    queryFn: () => apiClient.get('/profile'),
    // The session holds the profile; a restored copy could be older than that one.
    meta: { isPersisted: false },
  });

  useEffect(() => {
    if (profile) saveProfile(profile);
  }, [profile]);
}
