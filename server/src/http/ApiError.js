import { ERROR_CATALOGUE } from '@hanjip/domain/errorCatalogue';

/** An expected failure. `code` is a key of ERROR_CATALOGUE; the client receives `details`. */
export class ApiError extends Error {
  constructor(code, details = {}) {
    const { status, message } = ERROR_CATALOGUE[code];
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}
