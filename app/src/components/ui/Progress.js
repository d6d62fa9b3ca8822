import { View } from 'react-native';

import { radii } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

/** Without `label` the bar is decorative, and screen readers skip it. */
export function ProgressBar({ progress, color = 'primary', label, height = 6, style }) {
  const styles = useStyles();
  const { getColor } = useTheme();
  // 0 / 0 is NaN, which counts as 0.
  const percentage = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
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
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { borderRadius: radii.pill },
}));
