import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../hooks/useAdapters';
import { apiClient } from '../services/apiClient';
import { getAccountQueryKey } from '../services/queryKeys';

const PERMISSION_QUERY_KEY = getAccountQueryKey('pushPermission');
const PROMPT_QUERY_KEY = getAccountQueryKey('pushPrompt');
const PROMPT_STORAGE_KEY = 'hanjip.isPushPromptAnswered';
const DEVICE_QUERY_OPTIONS = { networkMode: 'always', meta: { isPersisted: false } };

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
  const queryClient = useQueryClient();
  const { data: isAnswered } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: PROMPT_QUERY_KEY,
    queryFn: async () => (await AsyncStorage.getItem(PROMPT_STORAGE_KEY)) !== null,
  });
  const { mutate } = useMutation({
    onMutate: () => queryClient.setQueryData(PROMPT_QUERY_KEY, true),
    mutationFn: () => AsyncStorage.setItem(PROMPT_STORAGE_KEY, 'true'),
  });
  return { isUnanswered: isAnswered === false, markAnswered: () => mutate() };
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
