import { AsyncResource } from 'node:async_hooks';
import multer from 'multer';
import { ApiError } from './ApiError.js';

const FIELD_LIMITS = { fields: 16, fieldSize: 64 * 1024, fieldNestingDepth: 0 };

/** Files are buffered in memory, so every parser error is a fault of the request. */
function toApiError(error, { maxCount, maxFileBytes }) {
  if (error.code === 'LIMIT_FILE_SIZE') return new ApiError('file_too_large', { maxFileBytes });
  if (error.code === 'LIMIT_FILE_COUNT') return new ApiError('too_many_files', { maxCount });
  return new ApiError('multipart_invalid', { reason: error.message });
}

/**
 * Returns middleware that puts the text fields of a multipart body in `request.body` and the files
 * of `fieldName` in `request.files`. Any other body passes through as one without files.
 */
export function acceptFiles({ fieldName, minCount = 0, maxCount, maxFileBytes }) {
  const parseBody = multer({
    limits: { ...FIELD_LIMITS, files: maxCount, fileSize: maxFileBytes },
    defParamCharset: 'utf8',
  }).array(fieldName);

  return (request, response, next) => {
    // The parser calls back from a stream event, which lacks the context that getWriteOrigin reads.
    const continueRequest = AsyncResource.bind(next);
    parseBody(request, response, (error) => {
      if (error) return next(toApiError(error, { maxCount, maxFileBytes }));

      request.files ??= [];
      if (request.files.length < minCount) {
        return next(new ApiError('file_required', { fieldName }));
      }
      return continueRequest();
    });
  };
}
