import { apiClient } from '../services/apiClient';
import { deletePendingSignIn } from '../services/pendingSignIn';
import { startSession } from '../services/session';
import { useApiMutation } from './useApiMutation';

export function useRequestCodeMutation(options) {
  return useApiMutation({
    mutationFn: (request) => apiClient.post('/auth/codes', request),
    ...options,
  });
}

export function useCreateSessionMutation(options) {
  return useApiMutation({
    mutationFn: (request) => apiClient.post('/auth/sessions', request),
    async onSuccess(session) {
      await startSession(session);
      await deletePendingSignIn();
    },
    ...options,
  });
}
