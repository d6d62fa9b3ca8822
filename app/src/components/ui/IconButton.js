import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../config/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BACKGROUND_COLORS = {
  surface: colors.surface,
  muted: colors.surfaceMuted,
  plain: colors.transparent,
  primary: colors.primary,
};

export function IconButton({
  icon,
  label,
  variant = 'surface',
  hasBadge = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      {...pressableProps}
      style={[
        styles.button,
        { backgroundColor: BACKGROUND_COLORS[variant] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={variant === 'primary' ? 'onPrimary' : 'text'} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: 9,
    end: 9,
    width: 13,
    height: 13,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.notification,
  },
});
