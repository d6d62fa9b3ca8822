import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'radio',
  style,
  ...pressableProps
}) {
  const color = isSelected ? 'primaryDark' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...pressableProps}
      style={[styles.chip, isSelected && styles.selected, style]}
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
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  label: { flexShrink: 1 },
});
