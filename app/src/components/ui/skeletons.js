import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card, RowGroup } from './Card';

const FORM_FIELD_COUNT = 4;
const LEADING_RADII = { circle: radii.pill, tile: 14 };

function renderTimes(count, renderElement) {
  return Array.from({ length: count }, (_, index) => renderElement(index));
}

/** Pulses its children as one. Reanimated does not start the repetition under reduced motion. */
export function SkeletonGroup({ children, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.65, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, animatedStyle, style]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, radius = 7, style }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

export function SkeletonSummary({ height = 126 }) {
  const styles = useStyles();
  return <SkeletonBlock height={height} radius={radii.xl} style={styles.tinted} />;
}

export function SkeletonHeading() {
  const styles = useStyles();
  return <SkeletonBlock width="40%" height={16} style={[styles.tinted, styles.heading]} />;
}

export function SkeletonRows({ rowCount = 3, leading = 'tile', hasTrailing = true }) {
  const styles = useStyles();
  return (
    <RowGroup>
      {renderTimes(rowCount, (index) => (
        <View key={index} style={styles.row}>
          {leading !== 'none' && (
            <SkeletonBlock width={44} height={44} radius={LEADING_RADII[leading]} />
          )}
          <View style={styles.rowLines}>
            <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} />
            <SkeletonBlock width="40%" height={10} />
          </View>
          {hasTrailing && <SkeletonBlock width={60} />}
        </View>
      ))}
    </RowGroup>
  );
}

export function SkeletonCard({ lineCount = 3 }) {
  return (
    <Card>
      <SkeletonBlock width="45%" height={20} />
      {renderTimes(lineCount, (index) => (
        <SkeletonBlock key={index} width={index === lineCount - 1 ? '65%' : '100%'} />
      ))}
    </Card>
  );
}

export function ListSkeleton({ hasSummary = false, summaryHeight, rowCount = 4, leading }) {
  return (
    <SkeletonGroup>
      {hasSummary && <SkeletonSummary height={summaryHeight} />}
      {hasSummary && <SkeletonHeading />}
      <SkeletonRows rowCount={rowCount} leading={leading} />
    </SkeletonGroup>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard />
      <SkeletonHeading />
      <SkeletonRows leading="circle" />
    </SkeletonGroup>
  );
}

export function FormSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {renderTimes(FORM_FIELD_COUNT, (index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" height={12} />
          <SkeletonBlock height={sizes.control} radius={radii.md} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.md },
  block: { backgroundColor: colors.border },
  tinted: { backgroundColor: colors.skeletonTint },
  heading: { marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  rowLines: { flex: 1, gap: spacing.sm },
  field: { gap: spacing.sm },
}));
