import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback } from 'react';

import { navigationRef } from '../services/navigationRef';

/** Returns a `navigate` for a link or a push, which can arrive while a sheet covers the screens. */
export function useExternalNavigation() {
  const { dismissAll } = useBottomSheetModal();
  return useCallback(
    (routeName, params) => {
      dismissAll();
      navigationRef.navigate(routeName, params);
    },
    [dismissAll],
  );
}
