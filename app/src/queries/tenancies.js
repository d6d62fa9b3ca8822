import { useQuery } from '@tanstack/react-query';

import { apiClient, fetchItems } from '../services/apiClient';
import { invalidateForEvent } from '../services/invalidation';
import { getSpaceQueryKey } from '../services/queryKeys';
import { useApiMutation } from './useApiMutation';
import { useVersionedEdit } from './useVersionedEdit';

function getMemberPath(spaceId, memberId) {
  return `/spaces/${spaceId}/members/${memberId}`;
}

/** Every tenancy for the manager, and only their own for a tenant. */
export function useTenanciesQuery(spaceId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'tenancies'),
    queryFn: () => fetchItems(`/spaces/${spaceId}/tenancies`),
  });
}

/** What changing the property's rent day to `rentDay` does to each tenant's charges. Never cached. */
export function useRentDayPreviewQuery(spaceId, rentDay) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'charges', 'rentDayPreview', rentDay),
    queryFn: () => fetchItems(`/spaces/${spaceId}/rent-day-preview?rentDay=${rentDay}`),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** The request needs the `version` that was edited. A conflict refetches the stored terms. */
export function useSaveTenancyMutation(spaceId, memberId) {
  const { putEdit } = useVersionedEdit('tenancy');
  return useApiMutation({
    spaceId,
    eventType: 'tenancy.changed',
    mutationFn: (request) => putEdit(`${getMemberPath(spaceId, memberId)}/tenancy`, request),
    onError({ code }) {
      if (code === 'tenancy_version_conflict') {
        invalidateForEvent({ type: 'tenancy.changed', spaceId });
      }
    },
  });
}

/** An earlier attempt with the same `id` may have stored another name, which is then replaced. */
async function saveTenantName(spaceId, { id, name }) {
  try {
    await apiClient.post(`/spaces/${spaceId}/tenants`, { id, name });
  } catch (error) {
    if (error.code !== 'id_reused') throw error;
    await apiClient.patch(getMemberPath(spaceId, id), { name });
  }
}

/** Creates a tenant without an account and saves their terms. Both requests are idempotent. */
export function useAddTenantMutation(spaceId) {
  return useApiMutation({
    spaceId,
    eventType: 'member.changed',
    async mutationFn({ id, name, ...terms }) {
      await saveTenantName(spaceId, { id, name });
      await apiClient.put(`${getMemberPath(spaceId, id)}/tenancy`, terms);
    },
  });
}
