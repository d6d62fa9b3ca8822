import { APP_VERSION_HEADER, WRITE_ID_HEADER } from '@hanjip/domain/apiHeaders';
import axios from 'axios';

import { setRequiredUpdate, setServerReachable } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { hasApiMarker, isConnectionError, isUpdateRequiredError, toApiError } from './apiErrors';
import { endWrite, startWrite } from './ownWrites';

const REQUEST_TIMEOUT_MS = 15_000;
const BODILESS_STATUSES = [202, 204];

/** Requests resolve with the response body and reject with an ApiError. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function getAuthorizationHeader() {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

/** The API answers with no body, a JSON object or, on a .csv path, CSV. A proxy can truncate it. */
function hasApiShape({ status, data, headers, config }) {
  if (config.url.endsWith('.csv')) return /^text\/csv\b/.test(headers['content-type']);
  if (BODILESS_STATUSES.includes(status)) return !data;
  return typeof data === 'object' && data !== null && !Array.isArray(data);
}

function endRequest(config, outcome) {
  const writeId = config?.headers[WRITE_ID_HEADER];
  if (writeId) endWrite(writeId, outcome);
}

function readResponseBody(response) {
  const { status, config } = response;
  if (!hasApiMarker(response) || !hasApiShape(response)) {
    const message = `The response is not from the API: url=${config.url}, status=${status}`;
    throw Object.assign(new Error(message), { config });
  }
  endRequest(config, { isSuccess: true });
  setServerReachable(true);
  return response.data;
}

export function configureApiClient({ apiUrl, appVersion, onSessionExpired }) {
  apiClient.defaults.baseURL = `${apiUrl}/api`;
  apiClient.defaults.headers.common[APP_VERSION_HEADER] = appVersion;
  apiClient.interceptors.request.clear();
  apiClient.interceptors.response.clear();

  // Synchronous, so that a request never carries the token of an account that signs in later.
  apiClient.interceptors.request.use(
    (config) => {
      config.headers.Authorization ??= getAuthorizationHeader();
      if (config.method !== 'get') config.headers[WRITE_ID_HEADER] = startWrite();
      return config;
    },
    null,
    { synchronous: true },
  );

  apiClient.interceptors.response.use(readResponseBody);
  apiClient.interceptors.response.use(null, async (cause) => {
    endRequest(cause.config, { isSuccess: false });
    if (axios.isCancel(cause)) throw cause;
    const error = toApiError(cause);
    if (isUpdateRequiredError(error)) setRequiredUpdate(error.details);
    const sentHeader = cause.config?.headers.Authorization;
    if (sentHeader && sentHeader === getAuthorizationHeader()) {
      setServerReachable(!isConnectionError(error));
      if (error.status === 401 && !isConnectionError(error)) await onSessionExpired();
    }
    throw error;
  });
}
