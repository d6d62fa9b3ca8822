import { View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getLabelColor(isSelected) {
  return isSelected ? 'onPrimary' : 'textSecondary';
}

/**
 * Segments are equally wide unless `isSizedByLabels`; with large text they wrap onto further rows.
 * An option can have a `trailingIcon`, and the `language` of its label.
 */
export function SegmentedControl({
  options,
  value,
  onChange,
  label,
  variant = 'muted',
  isSizedByLabels = false,
  style,
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, styles[variant], isLargeText && styles.wrappingTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = getLabelColor(isSelected);
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSizedByLabels || isLargeText ? styles.labelWidth : styles.equalWidth,
              isLargeText && styles.paddedSegment,
              isSelected && styles.selected,
            ]}
          >
            <Text
              language={option.language}
              variant="labelStrong"
              color={color}
              style={styles.label}
              align="center"
            >
              {option.label}
            </Text>
            {option.trailingIcon && <Icon name={option.trailingIcon} size={16} color={color} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.md },
  wrappingTrack: { flexWrap: 'wrap' },
  muted: { backgroundColor: colors.surfaceMuted },
  surface: { backgroundColor: colors.surface },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md - 3,
  },
  paddedSegment: { paddingHorizontal: spacing.md },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.primary },
}));
