import { selectIsOnline, useConnectionStore } from '../stores/connectionStore';

export function useIsOnline() {
  return useConnectionStore(selectIsOnline);
}
