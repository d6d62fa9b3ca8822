import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { MemberAvatar } from '../members/MemberAvatar';
import { Button, Card, FormScreen, IconTile, ProgressBar, Screen, Text } from '../ui';

const STEP_COUNT = 3;

/** The frame of the import's numbered steps. `isForm` keeps the fields above the keyboard. */
export function ImportStep({ stepNumber, isForm = false, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const Frame = isForm ? FormScreen : Screen;
  return (
    <Frame
      title={t('import.title')}
      subtitle={t('import.step', { step: stepNumber, stepCount: STEP_COUNT })}
      onBack={navigation.goBack}
      {...screenProps}
    />
  );
}

/** The avatar of the member whom a person in the file is matched to, or the sign of a new guest. */
export function PersonAvatar({ memberId, size = 40 }) {
  const { getMember } = useCurrentSpace();
  if (memberId) return <MemberAvatar member={getMember(memberId)} size={size} />;
  return (
    <IconTile
      icon="account-plus-outline"
      tone="neutral"
      size={size}
      style={{ borderRadius: size / 2 }}
    />
  );
}

/** A button that shows the upload of `mutation`, and `processingLabel` once the file is sent. */
export function UploadButton({ mutation, processingLabel, ...buttonProps }) {
  const { t } = useTranslation();
  const { formatWholePercent } = useFormatters();
  const { isPending, progress } = mutation;
  const percent = formatWholePercent(Math.floor(progress * 100));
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
