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

export function createErrorHandler({ logger }) {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message, details } = toApiError(error);
    if (status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    if (details.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response.status(status).json({ error: { code, message, details } });
  };
}
