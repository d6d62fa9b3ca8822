import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

import { useIsMountedRef } from '../../../hooks/useIsMountedRef';

/**
 * Returns `closeScreen({ nextAction })`, for use after an awaited write. It removes only the
 * caller's stack screen, and does nothing if that is already closed. `nextAction`, a navigation
 * action such as a replace, is dispatched instead only while that screen is focused.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();

  return function closeScreen({ nextAction } = {}) {
    const stack = navigation.getState();
    if (!stack.routes.some(({ key }) => key === routeKey)) return;
    // Without `target`, a pop removes the focused route instead of `source`.
    const popAction = { ...StackActions.pop(), source: routeKey, target: stack.key };
    const action = nextAction && navigation.isFocused() ? nextAction : popAction;
    navigation.dispatch({ ...action, skipsDiscardGuard: true });
  };
}

/**
 * Returns `closeSheet()`, for use after an awaited write. It calls `onClose` only while the caller
 * is mounted, so that a late response cannot close a sheet that was opened since.
 */
export function useCloseSheet(onClose) {
  const isMountedRef = useIsMountedRef();

  return function closeSheet(...parameters) {
    if (isMountedRef.current) onClose(...parameters);
  };
}
