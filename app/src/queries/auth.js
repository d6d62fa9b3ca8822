import { useAdapters } from '../hooks/useAdapters';
import { apiClient } from '../services/apiClient';
import { deletePendingSignIn } from '../services/pendingSignIn';
import { startSession } from '../services/session';
import { useApiMutation } from './useApiMutation';

const CODE_PATHS = { signIn: '/auth/codes', emailChange: '/profile/email-codes' };

export function useRequestCodeMutation(purpose, options) {
  return useApiMutation({
    mutationFn: (request) => apiClient.post(CODE_PATHS[purpose], request),
    ...options,
  });
}

export function useCreateSessionMutation(retryToken, options) {
  const { deviceInfo } = useAdapters();
  return useApiMutation({
    mutationFn: (request) =>
      apiClient.post('/auth/sessions', { ...request, retryToken, device: deviceInfo }),
    async onSuccess(session) {
      await startSession(session);
      await deletePendingSignIn();
    },
    ...options,
  });
}
