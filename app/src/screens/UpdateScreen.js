import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner, Button, EmptyState, Text } from '../components/ui';
import { spacing } from '../config/theme';
import { useAdapters } from '../hooks/useAdapters';
import { useRejectedEntries, useUnsyncedCount } from '../hooks/useOutboxEntries';
import { useProfile } from '../hooks/useProfile';
import { apiClient } from '../services/apiClient';
import { getErrorMessage, isUpdateRequiredError } from '../services/apiErrors';
import { openExternalLink } from '../services/externalLinks';
import { showErrorMessage } from '../services/feedback';
import { setRequiredUpdate } from '../stores/connectionStore';

function getStore({ appStoreUrl, playStoreUrl }) {
  return Platform.OS === 'ios'
    ? { name: 'App Store', icon: 'apple', url: appStoreUrl }
    : { name: 'Google Play', icon: 'google-play', url: playStoreUrl };
}

function KeptDataBanner() {
  const { t } = useTranslation();
  const queuedCount = useUnsyncedCount() - useRejectedEntries().length;
  return (
    <Banner
      tone="success"
      icon="shield-check-outline"
      message={queuedCount > 0 ? t('update.unsent', { count: queuedCount }) : t('update.kept')}
    />
  );
}

/** Replaces every other screen. `requiredUpdate` is the details of the server's update_required. */
export function UpdateScreen({ requiredUpdate }) {
  const { t } = useTranslation();
  const { appVersion } = useAdapters();
  const profile = useProfile();
  const store = getStore(requiredUpdate);

  // The operator can lower the minimum version again.
  async function checkVersion() {
    try {
      await apiClient.get('/health');
      setRequiredUpdate(null);
    } catch (error) {
      showErrorMessage(
        isUpdateRequiredError(error) ? t('update.stillRequired') : getErrorMessage(error),
      );
    }
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="update"
          title={t('update.title')}
          message={store.url ? t('update.message') : t('update.messageWithoutStore')}
        >
          {profile && <KeptDataBanner />}
          {store.url && (
            <Button
              label={t('update.openStore', { storeName: store.name })}
              icon={store.icon}
              onPress={() => openExternalLink(store.url)}
            />
          )}
          <Button
            label={t('update.checkAgain')}
            variant={store.url ? 'text' : 'primary'}
            onPress={checkVersion}
          />
        </EmptyState>
        <Text variant="caption" color="textSecondary" align="center">
          {t('update.versions', { appVersion, minAppVersion: requiredUpdate.minAppVersion })}
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
});
