import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { IconButton } from './IconButton';
import { TextSlot } from './Text';

// Below this window width, a title beside action buttons needs the smaller font to fit.
const MIN_WIDTH_FOR_LARGE_TITLE = 360;
// The header never scrolls away and shares its line with buttons, so its text grows less.
const MAX_FONT_SCALE = 1.15;

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  actions,
  isOnSurface = false,
}) {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const titleVariant = actions && windowWidth < MIN_WIDTH_FOR_LARGE_TITLE ? 'heading' : 'title';
  const variant = isOnSurface ? 'muted' : 'surface';

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          variant={variant}
          onPress={() => onBack()}
        />
      )}
      {onClose && (
        <IconButton
          icon="close"
          label={t('common.close')}
          variant={variant}
          onPress={() => onClose()}
        />
      )}
      <View style={styles.titles}>
        {leading}
        <TextSlot
          content={title}
          role="heading"
          variant={titleVariant}
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
        <TextSlot
          content={subtitle}
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
