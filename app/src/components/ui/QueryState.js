import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { combineQueries } from '../../queries/combineQueries';
import { getErrorMessage, isAccessError, isConnectionError } from '../../services/apiErrors';
import { navigationRef } from '../../services/navigationRef';
import { ScreenLayoutContext } from './contexts';
import { EmptyState } from './EmptyState';

/** Gives a placeholder the screen margin and scrolling where no ancestor does. */
function PlaceholderFrame({ children }) {
  const { needsMargin, bottomPadding } = useContext(ScreenLayoutContext);
  if (!needsMargin) return children;
  return (
    <ScrollView contentContainerStyle={[styles.frame, { paddingBottom: bottomPadding }]}>
      {children}
    </ScrollView>
  );
}

function Placeholder({ query, skeleton }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error, isPaused } = query;

  if (!isOnline && (isPaused || isConnectionError(error))) {
    return (
      <EmptyState
        illustration="offline"
        title={t('common.needsConnection')}
        message={t('common.offlineMessage')}
      />
    );
  }

  if (!error) return skeleton;

  if (isAccessError(error)) {
    return (
      <EmptyState
        illustration="search"
        title={t('common.unavailable')}
        message={getErrorMessage(error)}
        actionLabel={t('common.goBack')}
        onAction={() => navigationRef.goBack()}
      />
    );
  }

  return (
    <EmptyState
      illustration={isConnectionError(error) ? 'offline' : 'error'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      actionIcon="refresh"
      onAction={query.refetch}
    />
  );
}

/**
 * Calls `children` with the data of `query`, or with an array of the data of `queries`. Cached data
 * is shown even when a refetch has failed; without data this renders the offline, error or loading
 * state.
 */
export function QueryState({ queries, query = combineQueries(...queries), skeleton, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <PlaceholderFrame>
      <Placeholder query={query} skeleton={skeleton} />
    </PlaceholderFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
