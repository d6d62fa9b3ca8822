import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { apiClient } from '../services/apiClient';
import { invalidateForWrite } from '../services/invalidation';
import { getSpaceQueryKey } from '../services/queryKeys';
import { createListQueryFn, createQueryFn } from './queryFunctions';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

// Covers the upload, the server's queue, and storing 50,000 rows that 100 people share.
const IMPORT_TIMEOUT_MS = 20 * 60_000;

/** Errors that another file would avoid. The screen explains them in place of a toast. */
export const FILE_ERROR_CODES = [
  'file_too_large',
  'import_not_utf8',
  'import_format_invalid',
  'import_quotes_invalid',
  'import_date_ambiguous',
  'import_amount_ambiguous',
  'import_too_many_rows',
  'import_too_many_people',
];

/** `uploadFile` resolves with the import's result. `progress` is the uploaded part, from 0 to 1. */
function useFileUpload(spaceId, { isDryRun }) {
  const [progress, setProgress] = useState(0);

  function uploadFile({ file, memberMapping = {}, exchangeRates = {}, choice = {} }) {
    const formData = new FormData();
    formData.append('id', file.importId);
    formData.append('currency', file.currency);
    formData.append('isDryRun', String(isDryRun));
    formData.append('memberMapping', JSON.stringify(memberMapping));
    formData.append('exchangeRates', JSON.stringify(exchangeRates));
    for (const [name, value] of Object.entries(choice)) formData.append(name, String(value));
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
  const meta = { handledErrorCodes: [...FILE_ERROR_CODES, 'member_limit_reached'] };
  return { ...useMutation({ mutationFn: uploadFile, meta }), progress };
}

/** Also runs after a failure, because a request whose response was lost may have been applied. */
function invalidateLedger(spaceId) {
  for (const type of ['expense.changed', 'settlement.changed', 'member.changed']) {
    invalidateForWrite({ type, spaceId });
  }
}

export function useCreateImportMutation(spaceId) {
  const { uploadFile, progress } = useFileUpload(spaceId, { isDryRun: false });
  const mutation = useApiMutation({
    spaceId,
    eventType: 'expense.changed',
    mutationFn: uploadFile,
    handledErrorCodes: ['id_reused'],
    onSettled: () => invalidateLedger(spaceId),
  });
  return { ...mutation, progress };
}

export function useImportsQuery(spaceId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'imports'),
    queryFn: createListQueryFn(`/spaces/${spaceId}/imports`),
  });
}

/** What undoing the import would remove. A confirmation must not show an earlier answer. */
export function useUndoPreviewQuery(spaceId, importId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'imports', importId),
    queryFn: createQueryFn(`/spaces/${spaceId}/imports/${importId}/undo`),
    staleTime: 0,
  });
}

export function useUndoImportMutation(spaceId) {
  return useApiMutation({
    spaceId,
    eventType: 'expense.changed',
    mutationFn: (importId) =>
      apiClient.delete(`/spaces/${spaceId}/imports/${importId}`, { timeout: IMPORT_TIMEOUT_MS }),
    onSettled: () => invalidateLedger(spaceId),
  });
}
