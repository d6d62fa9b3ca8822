import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { Amount } from './Amount';
import { Text, TextSlot } from './Text';

/** The width that the amount leaves for `trailing`, in points. */
export const SUMMARY_TRAILING_WIDTH = 80;

const APPEARANCES = {
  standard: { gradient: ['summaryStart', 'summaryEnd'], glow: 'summaryGlow', amount: 'onDark' },
  owing: { gradient: ['owingStart', 'owingEnd'], glow: 'owingGlow', amount: 'owingAmount' },
};

export function SummaryCard({
  label,
  amountMinor,
  currency,
  isOwing = false,
  title,
  caption,
  trailing,
  actions,
  children,
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const appearance = APPEARANCES[isOwing ? 'owing' : 'standard'];
  return (
    <LinearGradient
      colors={appearance.gradient.map((colorName) => colors[colorName])}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={[styles.circle, { backgroundColor: colors[appearance.glow] }]} />
      <View style={!isLargeText && styles.summary}>
        <View style={!isLargeText && styles.figures}>
          <TextSlot content={label} color="onDarkSecondary" />
          {title ? (
            <TextSlot content={title} variant="headline" color="onDark" />
          ) : (
            <Amount
              amountMinor={amountMinor}
              currency={currency}
              variant="display"
              color={appearance.amount}
              isAnimated
              reservedWidth={trailing && !isLargeText ? SUMMARY_TRAILING_WIDTH + spacing.sm : 0}
            />
          )}
          <TextSlot content={caption} color="onDarkSecondary" />
        </View>
        {trailing}
      </View>
      {children}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </LinearGradient>
  );
}

/** A further currency's total, under the main amount of a SummaryCard. */
export function SummaryLine({ label, value }) {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="onDarkSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong" color="onDark">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.xl, padding: spacing.xl, gap: spacing.lg, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -80,
    end: -50,
    width: 190,
    height: 190,
    borderRadius: radii.pill,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
