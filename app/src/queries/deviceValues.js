import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getAccountQueryKey } from '../services/queryKeys';
import { SESSION_VALUE_PREFIX } from '../services/session';

/** For a query that reads the device instead of the server. */
export const DEVICE_QUERY_OPTIONS = { networkMode: 'always', meta: { isPersisted: false } };

/**
 * Returns `[value, setValue]` for a string that this device keeps under `storageKey`. `value` is
 * undefined while it is being read, and null if none is stored. Setting null deletes it.
 */
export function useDeviceValue(storageKey) {
  const queryClient = useQueryClient();
  const queryKey = getAccountQueryKey('deviceValue', storageKey);
  const { data: value } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey,
    queryFn: () => AsyncStorage.getItem(storageKey),
  });
  const { mutate: setValue } = useMutation({
    async onMutate(newValue) {
      // A read in progress would otherwise restore the previous value.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, newValue);
    },
    mutationFn: (newValue) =>
      newValue === null
        ? AsyncStorage.removeItem(storageKey)
        : AsyncStorage.setItem(storageKey, newValue),
  });
  return [value, setValue];
}

/** Like useDeviceValue, for a value that signing out deletes. */
export function useSessionValue(name) {
  return useDeviceValue(`${SESSION_VALUE_PREFIX}${name}`);
}

/** The space that was last opened or added to, which Home's Add expense button opens. */
export function useLastSpaceId() {
  return useSessionValue('lastSpaceId');
}
