import { useSessionStore } from '../stores/sessionStore';

export function useProfile() {
  return useSessionStore((state) => state.profile);
}
