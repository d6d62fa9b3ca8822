import { useQueryClient } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../components/ui';
import { spacing } from '../config/theme';

function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('common.retry')}
        actionIcon="refresh"
        onAction={() => resetErrorBoundary()}
      />
    </ScrollView>
  );
}

/** Retry drops the cached queries, which can be the cause. The session and the outbox stay. */
export function AppErrorBoundary({ children }) {
  const queryClient = useQueryClient();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.removeQueries()}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
