import { isConnectionError } from '../database/isConnectionError.js';
import { ApiError } from './ApiError.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  // Express and its body parser set a 4xx status on the errors that the client caused.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status === 413 ? 'payload_too_large' : 'malformed_request');
  }
  return new ApiError(isConnectionError(error) ? 'service_unavailable' : 'internal_error');
}

function sendJsonError(request, response, { code, message, details }) {
  response.json({ error: { code, message, details } });
}

/**
 * @param sendError Writes the body for an ApiError.
 * @param loggedPath Logged instead of a request's path that contains a secret.
 */
export function createErrorHandler({ logger }, { sendError = sendJsonError, loggedPath } = {}) {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = toApiError(error);
    const { status, details } = apiError;
    if (status >= 500) {
      const path = loggedPath ?? request.path;
      logger.error({ err: error, method: request.method, path }, 'Request failed');
    }
    if (details.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    sendError(request, response.status(status), apiError);
  };
}
