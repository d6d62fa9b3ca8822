import { useMutation } from '@tanstack/react-query';

import { invalidateForEvent } from './invalidation';

/**
 * A write to the API. Success outdates the same queries as the realtime event `eventType`, so the
 * author sees the change without a socket. A failure shows a translated toast, unless its code is in
 * `handledErrorCodes`.
 */
export function useApiMutation({ spaceId, eventType, handledErrorCodes, onSuccess, ...options }) {
  return useMutation({
    ...options,
    meta: { handledErrorCodes },
    async onSuccess(...results) {
      await onSuccess?.(...results);
      invalidateForEvent({ type: eventType, spaceId });
    },
  });
}
