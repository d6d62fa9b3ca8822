import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../hooks/useAdapters';
import { apiClient } from '../services/apiClient';
import { getAccountQueryKey } from '../services/queryKeys';
import { DEVICE_QUERY_OPTIONS, useDeviceValue } from './deviceValues';

const PERMISSION_QUERY_KEY = getAccountQueryKey('pushPermission');

/** The permission is read again when the app returns to the foreground, as from system settings. */
export function usePushPermission() {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
  });
  const { mutate } = useMutation({
    async mutationFn() {
      // expo-notifications documents that Android 13 prompts only once a channel exists.
      await push.configureChannel(t('push.channelName'));
      return push.requestPermission();
    },
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
  });
  return { permission, requestPermission: () => mutate() };
}

/** Whether this device has yet to answer the prompt that explains the permission. */
export function usePushPrompt() {
  const [answer, setAnswer] = useDeviceValue('hanjip.isPushPromptAnswered');
  return { isUnanswered: answer === null, markAnswered: () => setAnswer('true') };
}

/**
 * Sends the device's token to the server. As a query it repeats on every reconnect and return to the
 * foreground, which retries a failure and picks up a token that the system has replaced.
 */
export function useDeviceTokenRegistration({ isEnabled }) {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const channelName = t('push.channelName');
  useQuery({
    queryKey: getAccountQueryKey('deviceToken', channelName),
    async queryFn() {
      await push.configureChannel(channelName);
      const deviceToken = await push.getDeviceToken();
      await apiClient.put('/device-tokens', deviceToken);
      return deviceToken;
    },
    enabled: isEnabled,
    meta: { isPersisted: false },
  });
}
