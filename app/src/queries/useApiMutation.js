import { NavigationContext } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useContext, useRef } from 'react';

import { useIsMountedRef } from '../hooks/useIsMountedRef';
import { showError } from '../services/feedback';
import { invalidateForEvent, invalidateForWrite } from '../services/invalidation';

/**
 * A write to the API. Success outdates the same queries as the realtime event `eventType`, so the
 * author sees the change without a socket. A failure shows a translated toast, unless its code is in
 * `handledErrorCodes` and the caller is still visible to display it.
 */
export function useApiMutation({
  spaceId,
  eventType,
  handledErrorCodes = [],
  onSuccess,
  onError,
  ...options
}) {
  const isMountedRef = useIsMountedRef();
  const navigation = useContext(NavigationContext);

  // A closed screen stays mounted until its transition ends. `navigation` is undefined outside a screen.
  function isCallerVisible() {
    return isMountedRef.current && (navigation?.isFocused() ?? true);
  }

  return useMutation({
    ...options,
    meta: { handledErrorCodes },
    async onSuccess(...results) {
      await onSuccess?.(...results);
      invalidateForWrite({ type: eventType, spaceId });
    },
    onError(error, ...parameters) {
      if (handledErrorCodes.includes(error.code) && !isCallerVisible()) showError(error);
      if (error.code === 'id_reused') invalidateForEvent({ type: eventType, spaceId });
      if (error.code === 'currency_changed') invalidateForEvent({ type: 'space.changed', spaceId });
      return onError?.(error, ...parameters);
    },
  });
}

/**
 * A form's create. If an attempt is stored but its response is lost, the server refuses a corrected
 * request with `id_reused`. The correction is then saved with `update(stored, request)`, provided
 * that the resource is unedited and `canUpdate(stored, request)` holds. Otherwise the mutation
 * fails with `id_reused`, which the form displays with AlreadySavedSheet.
 */
export function useCreateMutation({ create, update, canUpdate = () => true, ...options }) {
  // After an update was sent, a repeated create would succeed without storing its content.
  const idReusedErrorRef = useRef(null);

  async function createOrCorrect(request) {
    if (!idReusedErrorRef.current) {
      try {
        return await create(request);
      } catch (error) {
        if (error.code !== 'id_reused' || !update || error.details.isEdited) throw error;
        idReusedErrorRef.current = error;
      }
    }
    const { stored } = idReusedErrorRef.current.details;
    if (!canUpdate(stored, request)) throw idReusedErrorRef.current;
    return update(stored, request);
  }

  return useApiMutation({
    ...options,
    mutationFn: createOrCorrect,
    handledErrorCodes: ['id_reused'],
  });
}
