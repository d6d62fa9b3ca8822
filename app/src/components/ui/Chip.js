import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  muted: {
    idle: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted, color: 'text' },
    selected: {
      backgroundColor: colors.primarySoft,
      borderColor: colors.primary,
      color: 'primaryDark',
    },
  },
  surface: {
    idle: { backgroundColor: colors.surface, borderColor: colors.surface, color: 'text' },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary, color: 'onPrimary' },
  },
};

export function Chip({ variant = 'muted', label, icon, isSelected = false, ...pressableProps }) {
  const { color, ...chipColors } = APPEARANCES[variant][isSelected ? 'selected' : 'idle'];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...pressableProps}
      style={[styles.chip, chipColors]}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
