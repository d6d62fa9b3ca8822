import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner, ProgressBar, Text } from '../ui';

const BASIS_POINTS_PER_PERCENT = 100;

/** The progress or the failure of `mutation`, from useUploadReceiptMutation. */
export function UploadStatus({ mutation }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isOnline = useIsOnline();

  if (mutation.isPending) {
    const percent = formatPercent(Math.round(mutation.progress * 100) * BASIS_POINTS_PER_PERCENT);
    const label = t('receipts.uploading', { percent });
    return (
      <View style={styles.progress}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <ProgressBar progress={mutation.progress} label={label} height={8} />
      </View>
    );
  }
  if (!isOnline) {
    return <Banner tone="warning" icon="wifi-off" message={t('receipts.offlineMessage')} />;
  }
  if (!mutation.isError) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('receipts.failedTitle')}
      message={t('receipts.failedMessage')}
    />
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingBottom: spacing.xs },
});
