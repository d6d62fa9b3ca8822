import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useTheme } from '../../hooks/useTheme';
import { IsInsideFooterContext } from './contexts';
import { Icon } from './Icon';
import { Text, TextSlot } from './Text';
import { Touchable } from './Touchable';

const FOOTER_TEXT_PROPS = { variant: 'smallStrong', maxFontSizeMultiplier: 1.3 };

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

/** Inside a form's footer it is compact, because the footer takes its height from the fields. */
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
  const isCompact = useContext(IsInsideFooterContext);
  const isLargeText = useIsLargeText();
  const textProps = { color: tone, ...(isCompact && FOOTER_TEXT_PROPS) };
  const isStacked = isLargeText && !isCompact;
  const spokenText = [title, message].filter((part) => typeof part === 'string').join('. ');
  useAnnouncement(tone === 'danger' && spokenText);

  return (
    <View
      style={[
        styles.banner,
        isStacked && styles.stackedBanner,
        { backgroundColor: tones[tone].background },
        style,
      ]}
    >
      {icon && !isCompact && !isLargeText ? <Icon name={icon} size={18} color={tone} /> : null}
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={[styles.body, isCompact && styles.compactBody, isStacked && styles.stackedBody]}
      >
        <View style={styles.texts}>
          <TextSlot content={title} variant="labelStrong" {...textProps} />
          <TextSlot content={message} variant={title ? 'caption' : 'label'} {...textProps} />
        </View>
        <TextSlot content={trailing} variant="labelStrong" {...textProps} />
      </View>
      {actionLabel ? (
        <Touchable
          onPress={() => onAction()}
          style={[styles.action, isStacked && styles.stackedAction]}
        >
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
  stackedBanner: { flexWrap: 'wrap', rowGap: 0 },
  stackedBody: { flexBasis: '100%' },
  stackedAction: { maxWidth: '100%', marginTop: -spacing.md, marginBottom: spacing.xs },
  compactBody: { paddingVertical: 6 },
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
