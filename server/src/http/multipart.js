import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError } from './ApiError.js';

const FIELD_LIMITS = { fields: 16, fieldSize: 64 * 1024, fieldNestingDepth: 0 };

function toApiError(error, { maxCount, maxFileBytes }) {
  if (error.code === 'LIMIT_FILE_SIZE') return new ApiError('file_too_large', { maxFileBytes });
  if (error.code === 'LIMIT_FILE_COUNT') return new ApiError('too_many_files', { maxCount });
  return new ApiError('multipart_invalid', { reason: error.message });
}

/** Returns the storage that writes one upload to `fileHandle`, and reports its `size` and `hash`. */
export function createFileStorage(fileHandle) {
  async function writeUpload(stream) {
    const hash = createHash('sha256');
    let size = 0;
    for await (const chunk of stream) {
      hash.update(chunk);
      size += chunk.length;
      await fileHandle.appendFile(chunk);
    }
    return { size, hash: hash.digest('base64url') };
  }
  return {
    _handleFile(request, { stream }, callback) {
      writeUpload(stream).then((file) => callback(null, file), callback);
    },
    _removeFile: (request, file, callback) => callback(null),
  };
}

/**
 * Puts the text fields of a multipart body in `request.body` and the files of `fieldName` in
 * `request.files`. Any other body counts as one without files.
 *
 * @param storage A multer storage. By default each file is in memory, as its `buffer`.
 */
export async function readFiles(request, response, options) {
  const { fieldName, minCount = 0, maxCount, maxFileBytes, storage } = options;
  // The parser would wait for events that have already fired.
  if (request.socket.destroyed) throw toApiError(new Error('Request aborted'), options);

  const parseBody = multer({
    storage,
    limits: { ...FIELD_LIMITS, files: maxCount, fileSize: maxFileBytes },
    defParamCharset: 'utf8',
  }).array(fieldName);
  await promisify(parseBody)(request, response).catch((error) => {
    const isStorageFault = error.syscall === 'write';
    throw isStorageFault ? error : toApiError(error, options);
  });

  request.files ??= [];
  if (request.files.length < minCount) throw new ApiError('file_required', { fieldName });
}
