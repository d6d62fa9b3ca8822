import { API_MARKER_HEADER } from '@hanjip/domain/apiHeaders';

import { i18n } from '../config/i18n';
import { useConnectionStore } from '../stores/connectionStore';

const CONNECTION_ERROR_CODE = 'connection_failed';
// Axios reports ETIMEDOUT, and not ECONNABORTED, because apiClient sets clarifyTimeoutError.
const TIMEOUT_ERROR_CODE = 'ETIMEDOUT';

/** A failed request. `status` is undefined when no response arrived. */
export class ApiError extends Error {
  constructor({ code, message, details = {}, status, isTimeout = false }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.status = status;
    this.isTimeout = isTimeout;
  }
}

export function hasApiMarker(response) {
  return Boolean(response?.headers[API_MARKER_HEADER]);
}

/** A response without the API's marker and error body comes from a proxy, so the server was not reached. */
export function toApiError({ response, message, code }) {
  const body = hasApiMarker(response) ? response.data?.error : undefined;
  if (typeof body?.code === 'string') return new ApiError({ ...body, status: response.status });
  return new ApiError({
    code: CONNECTION_ERROR_CODE,
    message,
    status: response?.status,
    isTimeout: code === TIMEOUT_ERROR_CODE,
  });
}

export function isConnectionError(error) {
  return error?.code === CONNECTION_ERROR_CODE;
}

export function isUpdateRequiredError(error) {
  return error.code === 'update_required';
}

/** Whether the same request can succeed later without a change. */
export function isTransientError(error) {
  return (
    isConnectionError(error) ||
    isUpdateRequiredError(error) ||
    error.status === 429 ||
    error.status >= 500
  );
}

/** Whether the resource is gone or closed to this account, so that a retry cannot succeed. */
export function isAccessError(error) {
  return !isConnectionError(error) && [403, 404].includes(error.status);
}

/** Translates an error's `code`, interpolating its `details`. */
export function getErrorMessage(error) {
  if (isConnectionError(error) && !useConnectionStore.getState().hasNetwork) {
    return i18n.t('errors.offline');
  }
  return i18n.t([`errors.${error.code}`, 'errors.unknown'], { replace: error.details });
}
