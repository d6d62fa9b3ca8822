import { create } from 'zustand';

/** Both fields are null when signed out. Only `profile` is null until the first profile is saved. */
export const useSessionStore = create(() => ({ token: null, profile: null }));
