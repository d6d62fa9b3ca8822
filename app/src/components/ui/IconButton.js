import { View } from 'react-native';

import { radii, sizes } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { copyToClipboard } from '../../services/clipboard';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const FILLS = {
  surface: 'surface',
  muted: 'surfaceMuted',
  plain: 'transparent',
  primary: 'primary',
};

export function CopyButton({ text, label, variant }) {
  return (
    <IconButton
      icon="content-copy"
      variant={variant}
      label={label}
      onPress={() => copyToClipboard(text)}
    />
  );
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  hasBadge = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      {...pressableProps}
      style={[
        styles.button,
        { backgroundColor: colors[FILLS[variant]] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={variant === 'primary' ? 'onPrimary' : 'text'} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
}));
