import { apiClient } from '../services/apiClient';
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
    onSuccess: (session) => startSession(session),
    ...options,
  });
}
