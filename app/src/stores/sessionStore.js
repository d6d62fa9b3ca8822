import { create } from 'zustand';

import { createQueryClient } from '../services/queryClient';

/**
 * `token` and `profile` are null when signed out. Only `profile` is null until the first profile is
 * saved. Each account gets a new `queryClient`, so a late response cannot reach the next account.
 */
export const useSessionStore = create(() => ({
  token: null,
  profile: null,
  queryClient: createQueryClient(),
}));

/** For code outside React. Components and hooks call useQueryClient. */
export function getQueryClient() {
  return useSessionStore.getState().queryClient;
}
