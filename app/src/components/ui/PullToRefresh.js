import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useTheme } from '../../hooks/useTheme';

/** A `refreshControl` that spins until the promise returned by `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...refreshControlProps }) {
  const { colors } = useTheme();
  const { isPending, runAction } = usePendingAction(onRefresh);
  // An offline refetch stays paused until the connection returns, so the spinner would not stop.
  const isOnline = useIsOnline();

  return (
    <RefreshControl
      refreshing={isPending && isOnline}
      onRefresh={runAction}
      tintColor={colors.primaryDark}
      colors={[colors.primaryDark]}
      progressBackgroundColor={colors.surface}
      {...refreshControlProps}
    />
  );
}
