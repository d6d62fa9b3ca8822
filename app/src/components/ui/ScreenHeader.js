import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { IconButton } from './IconButton';
import { TextSlot } from './TextSlot';

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  actions,
  isOnSurface = false,
  style,
}) {
  const { t } = useTranslation();
  const variant = isOnSurface ? 'muted' : 'surface';

  return (
    <View style={[styles.header, style]}>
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
        <TextSlot content={title} role="heading" variant="title" numberOfLines={subtitle ? 1 : 2} />
        <TextSlot content={subtitle} variant="caption" color="textSecondary" numberOfLines={1} />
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
