import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { apiClient } from '../services/apiClient';
import { invalidateForEvent } from '../services/invalidation';
import { useApiMutation } from './useApiMutation';

// Covers uploading 10 MB on a slow connection and then storing 50,000 rows.
const IMPORT_TIMEOUT_MS = 5 * 60_000;

/** Errors that another file would avoid. The screen explains them in place of a toast. */
export const FILE_ERROR_CODES = [
  'file_too_large',
  'import_not_utf8',
  'import_format_invalid',
  'import_quotes_invalid',
  'import_date_ambiguous',
  'import_amount_ambiguous',
  'import_too_many_rows',
  'import_too_many_shares',
  'import_too_many_people',
];

/** `uploadFile` resolves with the import's result. `progress` is the uploaded part, from 0 to 1. */
function useFileUpload(spaceId, { isDryRun }) {
  const [progress, setProgress] = useState(0);

  function uploadFile({ file, memberMapping = {} }) {
    const formData = new FormData();
    formData.append('id', file.importId);
    formData.append('currency', file.currency);
    formData.append('isDryRun', String(isDryRun));
    formData.append('memberMapping', JSON.stringify(memberMapping));
    formData.append('file', file.formDataPart);
    setProgress(0);
    return apiClient.post(`/spaces/${spaceId}/imports`, formData, {
      timeout: IMPORT_TIMEOUT_MS,
      onUploadProgress: (event) => setProgress(event.progress ?? 0),
    });
  }

  return { uploadFile, progress };
}

export function usePreviewImportMutation(spaceId) {
  const { uploadFile, progress } = useFileUpload(spaceId, { isDryRun: true });
  const meta = { handledErrorCodes: FILE_ERROR_CODES };
  return { ...useMutation({ mutationFn: uploadFile, meta }), progress };
}

export function useCreateImportMutation(spaceId) {
  const { uploadFile, progress } = useFileUpload(spaceId, { isDryRun: false });
  const mutation = useApiMutation({
    spaceId,
    eventType: 'expense.changed',
    mutationFn: uploadFile,
    handledErrorCodes: ['id_reused'],
    onSettled() {
      invalidateForEvent({ type: 'member.changed', spaceId });
      invalidateForEvent({ type: 'settlement.changed', spaceId });
    },
  });
  return { ...mutation, progress };
}
