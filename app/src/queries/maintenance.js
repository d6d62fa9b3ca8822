import { usePhotoUpload } from '../hooks/usePhotoUpload';
import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from '../services/queryKeys';
import { createQueryFn } from './queryFunctions';
import { useCreateMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

function getRequestsPath(spaceId) {
  return `/spaces/${spaceId}/maintenance-requests`;
}

export function getMaintenancePhotoPath(spaceId, requestId, photoIndex) {
  return `${getRequestsPath(spaceId)}/${requestId}/photos/${photoIndex}`;
}

/** A null `status` lists the requests of every status. */
export function useMaintenanceRequestsQuery(spaceId, status) {
  return usePagedQuery({
    queryKey: getSpaceQueryKey(spaceId, 'maintenance', 'list', status),
    path: getRequestsPath(spaceId),
    params: { status },
  });
}

export function useMaintenanceRequestQuery(spaceId, requestId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'maintenance', 'detail', requestId),
    queryFn: createQueryFn(`${getRequestsPath(spaceId)}/${requestId}`),
  });
}

/** The mutation also carries the upload's `progress`, from 0 to 1. */
export function useCreateMaintenanceRequestMutation(spaceId) {
  const { uploadPhotos, progress } = usePhotoUpload();
  const mutation = useCreateMutation({
    spaceId,
    eventType: 'maintenance.changed',
    create: ({ photos, ...fields }) =>
      uploadPhotos({ path: getRequestsPath(spaceId), fields, fieldName: 'photos', photos }),
  });
  return { ...mutation, progress };
}

export function useCreateMaintenanceUpdateMutation(spaceId, requestId) {
  return useCreateMutation({
    spaceId,
    eventType: 'maintenance.changed',
    create: (update) => apiClient.post(`${getRequestsPath(spaceId)}/${requestId}/updates`, update),
  });
}
