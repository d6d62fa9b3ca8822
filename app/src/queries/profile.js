import { useMutationState, useQuery } from '@tanstack/react-query';

import { useProfile } from '../hooks/useProfile';
import { apiClient } from '../services/apiClient';
import { isConnectionError } from '../services/apiErrors';
import { refetchQueries } from '../services/invalidation';
import { getAccountQueryKey } from '../services/queryKeys';
import { saveProfile } from '../services/session';
import { createQueryFn, UNCACHED_QUERY_OPTIONS } from './queryFunctions';
import { useApiMutation } from './useApiMutation';

const PROFILE_MUTATION_KEY = ['profile'];

function applyProfileChange(profile, change) {
  return { ...profile, ...change, pushEnabled: { ...profile.pushEnabled, ...change.pushEnabled } };
}

export function useProfileQuery() {
  return useQuery({
    queryKey: getAccountQueryKey('profile'),
    queryFn: createQueryFn('/profile'),
    // The session holds the profile; a restored copy could be older than that one.
    meta: { isPersisted: false },
  });
}

export function refetchProfile() {
  return refetchQueries({ queryKey: getAccountQueryKey('profile') });
}

export function useCreateProfileMutation() {
  return useApiMutation({
    mutationFn: (request) => apiClient.put('/profile', request),
    onSuccess: (profile) => saveProfile(profile),
  });
}

/** Sends only the changed fields. Changes share a scope, so that their responses arrive in order. */
export function useUpdateProfileMutation(options) {
  return useApiMutation({
    ...options,
    mutationKey: PROFILE_MUTATION_KEY,
    scope: { id: 'profile' },
    mutationFn: (change) => apiClient.patch('/profile', change),
    onSuccess: (profile) => saveProfile(profile),
  });
}

export function useChangeEmailMutation(options) {
  return useApiMutation({
    ...options,
    scope: { id: 'profile' },
    mutationFn: (request) => apiClient.put('/profile/email', request),
    onSuccess: (profile) => saveProfile(profile),
    onError(error) {
      // The change may be stored although its response was lost.
      if (isConnectionError(error)) refetchProfile();
    },
  });
}

/** Returns the profile with the changes that are still being saved. A failed change drops out. */
export function useOptimisticProfile() {
  const profile = useProfile();
  const pendingChanges = useMutationState({
    filters: { mutationKey: PROFILE_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return pendingChanges.reduce(applyProfileChange, profile);
}

/** Resolves with what deleting the account would do: `{ blockers, retainedTenancies, deletedSpaces }`. */
async function fetchDeletionPlan(context) {
  const fetchPlan = createQueryFn('/profile/deletion-blockers');
  const { items, retainedTenancies, deletedSpaces } = await fetchPlan(context);
  return { blockers: items, retainedTenancies, deletedSpaces };
}

/** Never cached, because the user decides on it and the deletion cannot be undone. */
export function useDeletionPlanQuery() {
  return useQuery({
    queryKey: getAccountQueryKey('deletionPlan'),
    queryFn: fetchDeletionPlan,
    ...UNCACHED_QUERY_OPTIONS,
  });
}

export function useDeleteAccountMutation(options) {
  return useApiMutation({ mutationFn: () => apiClient.delete('/profile'), ...options });
}
