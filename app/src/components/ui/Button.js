import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', color: 'onPrimary' },
  secondary: { fill: 'primarySoft', color: 'primaryDark' },
  neutral: { fill: 'surfaceMuted', color: 'text' },
  danger: { fill: 'dangerFill', color: 'onDark' },
  dangerSoft: { fill: 'dangerSoft', color: 'danger' },
  text: { fill: 'transparent', color: 'primaryDark' },
  dangerText: { fill: 'transparent', color: 'danger' },
  onDark: { fill: 'onDarkOverlay', color: 'onDark' },
};

function getAppearance(variant, isDisabled) {
  const appearance = VARIANTS[variant];
  if (!isDisabled) return appearance;
  return {
    fill: appearance.fill === 'transparent' ? 'transparent' : 'border',
    color: 'textSecondary',
  };
}

/**
 * While a promise returned by `onPress` is pending, the button is busy and ignores presses.
 * With `isSingleLine` the label shrinks instead of wrapping.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isSingleLine = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { colors, getColor } = useTheme();
  const { isPending, runAction } = usePendingAction(onPress);
  const isLargeText = useIsLargeText();
  const isInProgress = isBusy || isPending;
  const { fill, color } = getAppearance(variant, isDisabled && !isInProgress);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isInProgress}
      disabled={isDisabled || isInProgress}
      onPress={runAction}
      {...pressableProps}
      style={[styles.button, styles[size], { backgroundColor: colors[fill] }, style]}
    >
      <View style={[styles.content, isInProgress && styles.hidden]}>
        {icon && !isLargeText ? <Icon name={icon} size={20} color={color} /> : null}
        <Text
          variant={size === 'large' ? 'heading' : 'bodyStrong'}
          color={color}
          align="center"
          numberOfLines={isSingleLine ? 1 : undefined}
          adjustsFontSizeToFit={isSingleLine}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isInProgress && (
        <ActivityIndicator aria-hidden color={getColor(color)} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacing.xs },
  large: {
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    paddingHorizontal: spacing.xl,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.sm, paddingHorizontal: spacing.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
