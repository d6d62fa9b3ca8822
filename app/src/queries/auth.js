import { apiClient } from '../services/apiClient';
import { endSession, startSession } from '../services/session';
import { useApiMutation } from './useApiMutation';

const SIGN_OUT_TIMEOUT_MS = 5000;

export function useRequestCodeMutation(options) {
  return useApiMutation({
    mutationFn: (request) => apiClient.post('/auth/codes', request),
    ...options,
  });
}

export function useCreateSessionMutation(options) {
  return useApiMutation({
    mutationFn: (request) => apiClient.post('/auth/sessions', request),
    onSuccess: (session) => startSession(session),
    ...options,
  });
}

/** Revokes the session on the server if it is reachable, and signs this device out either way. */
export async function signOut() {
  await Promise.allSettled([
    apiClient.delete('/auth/sessions/current', { timeout: SIGN_OUT_TIMEOUT_MS }),
  ]);
  await endSession();
}
