import axios from 'axios';

import { setServerReachable } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { isConnectionError, toApiError } from './apiErrors';

const REQUEST_TIMEOUT_MS = 15_000;

/** Requests resolve with the response body and reject with an ApiError. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** Reads a list that the API returns in one page. */
export async function fetchItems(path) {
  const { items } = await apiClient.get(path);
  return items;
}

export function getAuthorizationHeader() {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

export function configureApiClient({ apiUrl, onSessionExpired }) {
  apiClient.defaults.baseURL = `${apiUrl}/api`;
  apiClient.interceptors.request.clear();
  apiClient.interceptors.response.clear();

  // Synchronous, so that a request never carries the token of an account that signs in later.
  apiClient.interceptors.request.use(
    (config) => {
      config.headers.Authorization = getAuthorizationHeader();
      return config;
    },
    null,
    { synchronous: true },
  );

  apiClient.interceptors.response.use(
    (response) => {
      setServerReachable(true);
      return response.data;
    },
    async (cause) => {
      if (axios.isCancel(cause)) throw cause;
      const error = toApiError(cause);
      const sentHeader = cause.config?.headers.Authorization;
      if (sentHeader && sentHeader === getAuthorizationHeader()) {
        setServerReachable(!isConnectionError(error));
        if (error.status === 401 && !isConnectionError(error)) await onSessionExpired();
      }
      throw error;
    },
  );
}
