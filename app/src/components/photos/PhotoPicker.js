import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Banner, Button, IconTile, Text, Touchable } from '../ui';

const DENIAL_CODES = ['camera_denied', 'library_denied'];
const TILE_ICON_SIZE = 44;

function SourceTile({ icon, label, isBusy, isDisabled, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primaryDark} style={styles.spinner} />
      ) : (
        <IconTile icon={icon} size={TILE_ICON_SIZE} />
      )}
      <Text variant="labelStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function SourceButton(props) {
  const styles = useStyles();
  return <Button {...props} variant="neutral" size="small" style={styles.button} />;
}

function PickerError({ errorCode }) {
  const { t } = useTranslation();
  const message = t(`errors.${errorCode}`);
  if (!DENIAL_CODES.includes(errorCode)) {
    return <Banner tone="danger" icon="image-off-outline" message={message} />;
  }
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      message={message}
      actionLabel={t('common.openSettings')}
      onAction={() => Linking.openSettings()}
    />
  );
}

/**
 * Offers the camera and the photo library.
 *
 * @param pickPhotos From usePhotoForm, which adds the photos to its form.
 * @param onPick Called after photos were added.
 */
export function PhotoPicker({
  pickPhotos,
  onPick,
  selectionLimit = 1,
  isCompact = false,
  isDisabled = false,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [activeSource, setActiveSource] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  async function openSource(source) {
    setActiveSource(source);
    setErrorCode(null);
    const result = await pickPhotos({ source, selectionLimit });
    setActiveSource(null);
    if (result.errorCode) setErrorCode(result.errorCode);
    else if (result.photos.length > 0) onPick?.();
  }

  const SourceControl = isCompact ? SourceButton : SourceTile;
  const sources = [
    { source: 'camera', icon: 'camera-outline', label: t('photos.takePhoto') },
    { source: 'library', icon: 'image-multiple-outline', label: t('photos.chooseFromLibrary') },
  ];

  return (
    <View style={styles.container}>
      <View style={[styles.sources, isCompact && styles.wrapping]}>
        {sources.map(({ source, icon, label }) => (
          <SourceControl
            key={source}
            icon={icon}
            label={label}
            isBusy={activeSource === source}
            isDisabled={isDisabled || activeSource !== null}
            onPress={() => openSource(source)}
          />
        ))}
      </View>
      {errorCode && <PickerError errorCode={errorCode} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.md },
  sources: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
  spinner: { height: TILE_ICON_SIZE },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInput,
  },
}));
