import { View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ options, value, onChange, label, variant = 'muted', style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, styles[variant], style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="labelStrong"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.md },
  muted: { backgroundColor: colors.surfaceMuted },
  surface: { backgroundColor: colors.surface },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md - 3,
  },
  selected: { backgroundColor: colors.primary },
}));
