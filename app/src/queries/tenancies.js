import { findCharge, isVoided } from '@hanjip/domain/rentCharges';
import { useRef } from 'react';

import { apiClient } from '../services/apiClient';
import { isTransientError } from '../services/apiErrors';
import { invalidateForEvent } from '../services/invalidation';
import { getSpaceQueryKey } from '../services/queryKeys';
import { getMemberPath } from '../utils/apiPaths';
import { createListQueryFn, UNCACHED_QUERY_OPTIONS } from './queryFunctions';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useVersionedEdit } from './useVersionedEdit';

/** Every tenancy for the manager, and only their own for a tenant. */
export function useTenanciesQuery(spaceId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'tenancies'),
    queryFn: createListQueryFn(`/spaces/${spaceId}/tenancies`),
  });
}

/** What changing the property's rent day to `rentDay` does to each tenant's charges. Never cached. */
export function useRentDayPreviewQuery(spaceId, rentDay) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'charges', 'rentDayPreview', rentDay),
    queryFn: createListQueryFn(`/spaces/${spaceId}/rent-day-preview?rentDay=${rentDay}`),
    ...UNCACHED_QUERY_OPTIONS,
  });
}

function listActiveCharges({ charges }) {
  return charges.filter((charge) => !isVoided(charge));
}

/** Gives each charge that `plan` adds its planned total. Returns whether the planned periods are charged. */
async function correctAddedCharges(spaceId, account, plan) {
  const storedCharges = listActiveCharges(account);
  for (const { id, period, amountMinor, dueDate } of storedCharges) {
    const addedCharge = findCharge(plan.addedCharges, period);
    if (addedCharge && addedCharge.amountMinor !== amountMinor) {
      const correction = { amountMinor: addedCharge.amountMinor, dueDate };
      await apiClient.patch(`/spaces/${spaceId}/rent-charges/${id}`, correction);
    }
  }
  const plannedCharges = listActiveCharges(plan.account);
  return (
    plannedCharges.length === storedCharges.length &&
    plannedCharges.every(({ period }) => findCharge(storedCharges, period))
  );
}

/**
 * An attempt whose response was lost can have added charges, which a retry leaves as they are. So
 * after such a failure, `saveTerms` also corrects them to the form's `plan`, a result of
 * planTermsChange. It returns `{ matchesPlan }`, which is false if other periods are charged, or if
 * a deposit is stored that the form no longer states.
 */
function useSaveTerms(spaceId, putTerms) {
  const unansweredTermsRef = useRef([]);

  return async function saveTerms(memberId, terms, plan) {
    const memberPath = getMemberPath(spaceId, memberId);
    const unansweredTerms = unansweredTermsRef.current;
    try {
      await putTerms(`${memberPath}/tenancy`, terms);
    } catch (error) {
      if (isTransientError(error)) unansweredTerms.push(terms);
      throw error;
    }
    if (unansweredTerms.length === 0) return { matchesPlan: true };

    const account = await apiClient.get(`${memberPath}/rent-account`);
    const hasPlannedPeriods = await correctAddedCharges(spaceId, account, plan);
    const isDepositCleared =
      !terms.depositHeldMinor && unansweredTerms.some(({ depositHeldMinor }) => depositHeldMinor);
    const hasUnplannedDeposit = isDepositCleared && account.deposit.entries.length > 0;
    return { matchesPlan: hasPlannedPeriods && !hasUnplannedDeposit };
  };
}

/** `request` needs the `version` that was edited. A conflict refetches the stored terms. */
export function useSaveTenancyMutation(spaceId, memberId) {
  const { putEdit } = useVersionedEdit('tenancy');
  const saveTerms = useSaveTerms(spaceId, putEdit);
  return useApiMutation({
    spaceId,
    eventType: 'tenancy.changed',
    mutationFn: ({ request, plan }) => saveTerms(memberId, request, plan),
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
  const saveTerms = useSaveTerms(spaceId, apiClient.put);
  return useApiMutation({
    spaceId,
    eventType: 'member.changed',
    async mutationFn({ request: { id, name, ...terms }, plan }) {
      await saveTenantName(spaceId, { id, name });
      return saveTerms(id, terms, plan);
    },
  });
}
