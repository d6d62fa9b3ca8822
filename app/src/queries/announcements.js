import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from '../services/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

function getAnnouncementsPath(spaceId) {
  return `/spaces/${spaceId}/announcements`;
}

function putAnnouncement(spaceId, { id, body }) {
  return apiClient.put(`${getAnnouncementsPath(spaceId)}/${id}`, { body });
}

export function useAnnouncementsQuery(spaceId) {
  return usePagedQuery({
    queryKey: getSpaceQueryKey(spaceId, 'announcements'),
    path: getAnnouncementsPath(spaceId),
  });
}

export function useCreateAnnouncementMutation(spaceId) {
  return useCreateMutation({
    spaceId,
    eventType: 'announcement.created',
    create: (request) => apiClient.post(getAnnouncementsPath(spaceId), request),
    update: (_stored, request) => putAnnouncement(spaceId, request),
  });
}

export function useUpdateAnnouncementMutation(spaceId) {
  return useApiMutation({
    spaceId,
    eventType: 'announcement.changed',
    mutationFn: (request) => putAnnouncement(spaceId, request),
  });
}

export function useDeleteAnnouncementMutation(spaceId) {
  return useApiMutation({
    spaceId,
    eventType: 'announcement.changed',
    mutationFn: (id) => apiClient.delete(`${getAnnouncementsPath(spaceId)}/${id}`),
  });
}
