import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { radii } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { clampProgress } from '../../utils/clampProgress';
import { Text } from './Text';

export const PROGRESS_RING_SIZE = 80;
const STROKE_WIDTH = 9;

export function ProgressRing({ progress, label }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const radius = (PROGRESS_RING_SIZE - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = clampProgress(progress) * circumference;
  const circleProps = {
    cx: PROGRESS_RING_SIZE / 2,
    cy: PROGRESS_RING_SIZE / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={PROGRESS_RING_SIZE} height={PROGRESS_RING_SIZE}>
          <Circle {...circleProps} stroke={colors.onDarkOverlay} />
          {arcLength > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant="heading" color="onDark" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

/** Without `label` the bar is decorative, and screen readers skip it. */
export function ProgressBar({ progress, color = 'primary', label, height = 6, style }) {
  const styles = useStyles();
  const { getColor } = useTheme();
  const percentage = Math.round(clampProgress(progress) * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percentage,
  };

  return (
    <View {...accessibilityProps} style={[styles.track, { height }, style]}>
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: getColor(color) }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: PROGRESS_RING_SIZE,
    height: PROGRESS_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { borderRadius: radii.pill },
}));
