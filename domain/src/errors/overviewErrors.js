export const OVERVIEW_ERRORS = {
  multipart_invalid: { status: 400, message: 'The multipart body is malformed.' },
  file_required: { status: 400, message: 'The request has no file in the expected field.' },
  too_many_files: { status: 400, message: 'The request has more than maxCount files.' },
  file_too_large: { status: 413, message: 'A file is larger than maxFileBytes.' },
  photo_invalid: { status: 415, message: 'A file is not a complete JPEG or PNG image.' },
  photo_too_many_pixels: { status: 413, message: 'An image has more than maxPixelCount pixels.' },
  photo_not_found: { status: 404, message: 'The photo does not exist.' },
  photo_storage_unavailable: { status: 503, message: 'UPLOAD_DIRECTORY is not accessible.' },
  deposit_not_found: { status: 404, message: 'memberId is not a tenant of this property.' },
  deposit_closed: { status: 409, message: 'The deposit of a departed member cannot change.' },
  deposit_entry_not_found: { status: 404, message: 'The deposit entry does not exist.' },
  deposit_exceeded: {
    status: 409,
    message: 'Deductions plus refunds would exceed the deposit paid by excessMinor.',
  },
};
