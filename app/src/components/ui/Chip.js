import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  muted: {
    idle: { fill: 'surfaceMuted', border: 'surfaceMuted', color: 'text' },
    selected: { fill: 'primarySoft', border: 'primary', color: 'primaryDark' },
  },
  surface: {
    idle: { fill: 'surface', border: 'surface', color: 'text' },
    selected: { fill: 'primary', border: 'primary', color: 'onPrimary' },
  },
};

export function Chip({
  variant = 'muted',
  role = 'radio',
  label,
  icon,
  trailingIcon,
  isSelected = false,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const { fill, border, color } = APPEARANCES[variant][isSelected ? 'selected' : 'idle'];
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...pressableProps}
      style={[
        styles.chip,
        isNarrowWindow && styles.narrowChip,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon ? <Icon name={trailingIcon} size={16} color={color} /> : null}
    </Touchable>
  );
}

/** A wrapping row of buttons. Each of `actions` has the props of a Chip; falsy ones are skipped. */
export function ActionChips({ actions }) {
  return (
    <View style={styles.actions}>
      {actions.filter(Boolean).map((action) => (
        <Chip key={action.label} variant="surface" role="button" {...action} />
      ))}
    </View>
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
  narrowChip: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
