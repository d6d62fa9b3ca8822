import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Button, Card, ProgressBar, Text } from '../ui';

const BASIS_POINTS_PER_PERCENT = 100;

/** A button that shows the upload of `mutation`, and `processingLabel` once the file is sent. */
export function UploadButton({ mutation, processingLabel, ...buttonProps }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { isPending, progress } = mutation;
  const percent = formatPercent(Math.floor(progress * 100) * BASIS_POINTS_PER_PERCENT);
  const status = progress < 1 ? t('import.progress.uploading', { percent }) : processingLabel;

  return (
    <>
      {isPending && (
        <Card padding={spacing.md} style={styles.progress}>
          <Text variant="label" color="textSecondary" aria-live="polite">
            {status}
          </Text>
          <ProgressBar progress={progress} label={status} height={8} />
        </Card>
      )}
      <Button {...buttonProps} isBusy={isPending} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});
