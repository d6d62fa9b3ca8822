import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text, TextSlot } from './Text';
import { Touchable } from './Touchable';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t('common.offline')}
      style={styles.offlineBanner}
    />
  );
}

export function Banner({
  tone = 'info',
  title,
  icon = tone === 'danger' && !title ? 'alert-circle-outline' : undefined,
  message,
  trailing,
  actionLabel,
  onAction,
  style,
}) {
  const { tones } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }, style]}>
      {icon ? <Icon name={icon} size={18} color={tone} /> : null}
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.body}
      >
        <View style={styles.texts}>
          <TextSlot content={title} variant="labelStrong" color={tone} />
          <TextSlot content={message} variant={title ? 'caption' : 'label'} color={tone} />
        </View>
        <TextSlot content={trailing} variant="labelStrong" color={tone} />
      </View>
      {actionLabel ? (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <Text variant="labelStrong" color={tone} align="center" style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  // A wide `trailing` wraps below the texts instead of narrowing them past this basis.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
