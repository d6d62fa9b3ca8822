import { useQuery } from '@tanstack/react-query';

import { usePhotoUpload } from '../hooks/usePhotoUpload';
import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from '../services/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';

/** The manager's actions that take no input. */
const ACTION_REQUESTS = {
  markPaid: { method: 'put', subresource: 'payment' },
  undoPayment: { method: 'delete', subresource: 'payment' },
  void: { method: 'put', subresource: 'void' },
  restore: { method: 'delete', subresource: 'void' },
};

function getChargesPath(spaceId) {
  return `/spaces/${spaceId}/rent-charges`;
}

/** Reads every page, because the screens compute totals and "no charge" from the whole list. */
async function fetchCharges(spaceId, filters) {
  const charges = [];
  let cursor = null;
  do {
    const page = await apiClient.get(getChargesPath(spaceId), { params: { ...filters, cursor } });
    charges.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return charges;
}

/** `filters` holds `period`, `memberId` or `isUnpaid`. The newest period comes first. */
export function useChargesQuery(spaceId, filters) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'charges', filters),
    queryFn: () => fetchCharges(spaceId, filters),
  });
}

/** One charge with its `receipts`, newest first. */
export function useChargeQuery(spaceId, chargeId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'charges', chargeId),
    queryFn: () => apiClient.get(`${getChargesPath(spaceId)}/${chargeId}`),
  });
}

function useChargeMutation(spaceId, options) {
  return useApiMutation({ spaceId, eventType: 'charge.changed', ...options });
}

export function useAddChargeMutation(spaceId) {
  return useCreateMutation({
    spaceId,
    eventType: 'charge.changed',
    create: (request) => apiClient.post(getChargesPath(spaceId), request),
    update: ({ id }, request) => apiClient.patch(`${getChargesPath(spaceId)}/${id}`, request),
  });
}

export function useCorrectChargeMutation(spaceId, chargeId) {
  return useChargeMutation(spaceId, {
    mutationFn: (request) => apiClient.patch(`${getChargesPath(spaceId)}/${chargeId}`, request),
  });
}

/** `action` is a key of ACTION_REQUESTS. */
export function useChargeActionMutation({ spaceId, chargeId, action, onSuccess }) {
  const { method, subresource } = ACTION_REQUESTS[action];
  return useChargeMutation(spaceId, {
    mutationFn: () => apiClient[method](`${getChargesPath(spaceId)}/${chargeId}/${subresource}`),
    onSuccess,
  });
}

export function useDecideReceiptMutation({ spaceId, receiptId, onSuccess }) {
  return useChargeMutation(spaceId, {
    mutationFn: (request) =>
      apiClient.post(`/spaces/${spaceId}/receipts/${receiptId}/decision`, request),
    onSuccess,
  });
}

/** Also returns the upload's `progress`, from 0 to 1. The caller shows a connection failure. */
export function useUploadReceiptMutation(spaceId, chargeId) {
  const { uploadPhotos, progress } = usePhotoUpload();
  const mutation = useChargeMutation(spaceId, {
    handledErrorCodes: ['connection_failed'],
    mutationFn: ({ id, photo }) =>
      uploadPhotos({
        path: `${getChargesPath(spaceId)}/${chargeId}/receipts`,
        fields: { id },
        fieldName: 'file',
        photos: [photo],
      }),
  });
  return { ...mutation, progress };
}
