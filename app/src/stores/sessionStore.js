import { create } from 'zustand';

import { queryClient } from '../services/queryClient';

/** Both fields are null when signed out. Only `profile` is null until the first profile is saved. */
export const useSessionStore = create(() => ({ token: null, profile: null }));

/** For code outside React. Components and hooks call useQueryClient. */
export function getQueryClient() {
  return queryClient;
}
