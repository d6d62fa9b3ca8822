import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

function getAnnouncementsPath(spaceId) {
  return `/spaces/${spaceId}/announcements`;
}

export function useAnnouncementsQuery(spaceId) {
  return usePagedQuery({
    queryKey: getSpaceQueryKey(spaceId, 'announcements'),
    path: getAnnouncementsPath(spaceId),
  });
}

export function useCreateAnnouncementMutation(spaceId) {
  return useApiMutation({
    spaceId,
    eventType: 'announcement.created',
    mutationFn: (request) => apiClient.post(getAnnouncementsPath(spaceId), request),
  });
}

export function useUpdateAnnouncementMutation(spaceId) {
  return useApiMutation({
    spaceId,
    eventType: 'announcement.changed',
    mutationFn: ({ id, body }) => apiClient.put(`${getAnnouncementsPath(spaceId)}/${id}`, { body }),
  });
}

export function useDeleteAnnouncementMutation(spaceId) {
  return useApiMutation({
    spaceId,
    eventType: 'announcement.changed',
    mutationFn: (id) => apiClient.delete(`${getAnnouncementsPath(spaceId)}/${id}`),
  });
}
