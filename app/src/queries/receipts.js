import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { usePhotoUpload } from '../hooks/usePhotoUpload';
import { apiClient } from '../services/apiClient';
import { getChargesPath, useChargeMutation } from './charges';

const RECEIPT_CONTENT_KEYS = ['photo', 'amountMinor', 'paidDate'];

export function useDecideReceiptMutation({ spaceId, receiptId, onSuccess }) {
  return useChargeMutation(spaceId, {
    mutationFn: (request) =>
      apiClient.post(`/spaces/${spaceId}/receipts/${receiptId}/decision`, request),
    onSuccess,
  });
}

/**
 * Submits a receipt, with or without `photo`, and also returns the upload's `progress`, from 0 to 1.
 * A retry repeats the previous id. Changed content is a new receipt, which replaces a stored one.
 */
export function useSubmitReceiptMutation({ spaceId, chargeId, handledErrorCodes }) {
  const { uploadPhotos, progress } = usePhotoUpload();
  const lastAttemptRef = useRef(null);
  const path = `${getChargesPath(spaceId)}/${chargeId}/receipts`;

  function submitReceipt(receipt) {
    const isRetry = RECEIPT_CONTENT_KEYS.every(
      (key) => lastAttemptRef.current?.[key] === receipt[key],
    );
    lastAttemptRef.current = { ...receipt, id: isRetry ? lastAttemptRef.current.id : randomUUID() };
    const { photo, ...request } = lastAttemptRef.current;
    if (!photo) return apiClient.post(path, request);
    const fields = { ...request, amountMinor: String(request.amountMinor) };
    return uploadPhotos({ path, fields, fieldName: 'file', photos: [photo] });
  }

  const mutation = useChargeMutation(spaceId, { handledErrorCodes, mutationFn: submitReceipt });
  return { ...mutation, progress };
}
