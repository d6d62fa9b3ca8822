import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useSpaceDate } from '../hooks/useSpaceDate';
import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from '../services/queryKeys';
import { createListQueryFn } from './queryFunctions';
import { useApiQuery } from './useApiQuery';

/** Whether the user has reminded `debtorMemberId` today, which the server allows only once. */
export function useIsRemindedToday(space, debtorMemberId, { isCacheOnly = false } = {}) {
  const today = useSpaceDate(space);
  const { data: reminders = [] } = useApiQuery({
    enabled: !isCacheOnly,
    queryKey: getSpaceQueryKey(space.id, 'reminders'),
    queryFn: createListQueryFn(`/spaces/${space.id}/reminders`),
  });
  return reminders.some(
    (reminder) => reminder.debtorMemberId === debtorMemberId && reminder.reminderDate === today,
  );
}

/** The caller displays `reminder_already_sent`, which follows a reminder from another phone. */
export function useSendReminderMutation(spaceId) {
  const queryClient = useQueryClient();
  const queryKey = getSpaceQueryKey(spaceId, 'reminders');
  return useMutation({
    mutationFn: (request) => apiClient.post(`/spaces/${spaceId}/reminders`, request),
    meta: { handledErrorCodes: ['reminder_already_sent'] },
    onSuccess(reminder) {
      queryClient.setQueryData(queryKey, (reminders = []) => [...reminders, reminder]);
    },
    onError() {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
