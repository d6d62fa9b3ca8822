import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, getColor, radii, sizes, spacing, tones } from '../../config/theme';
import { usePendingAction } from '../../hooks/usePendingAction';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: 'onPrimary' },
  secondary: { backgroundColor: colors.primarySoft, color: 'primaryDark' },
  neutral: { backgroundColor: colors.surfaceMuted, color: 'text' },
  danger: { backgroundColor: colors.danger, color: 'onDark' },
  dangerSoft: { backgroundColor: tones.danger.background, color: 'danger' },
  text: { backgroundColor: colors.transparent, color: 'primaryDark' },
  dangerText: { backgroundColor: colors.transparent, color: 'danger' },
  onDark: { backgroundColor: colors.onDarkOverlay, color: 'onDark' },
};

function getAppearance(variant, isDisabled) {
  const appearance = VARIANTS[variant];
  if (!isDisabled) return appearance;
  const isFilled = appearance.backgroundColor !== colors.transparent;
  return { backgroundColor: isFilled ? colors.border : colors.transparent, color: 'textSecondary' };
}

/** While a promise returned by `onPress` is pending, the button is busy and ignores presses. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { isPending, runAction } = usePendingAction(onPress);
  const isInProgress = isBusy || isPending;
  const { backgroundColor, color } = getAppearance(variant, isDisabled && !isInProgress);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isInProgress}
      disabled={isDisabled || isInProgress}
      onPress={runAction}
      {...pressableProps}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      <View style={[styles.content, isInProgress && styles.hidden]}>
        {icon ? <Icon name={icon} size={20} color={color} /> : null}
        <Text
          variant={size === 'large' ? 'heading' : 'bodyStrong'}
          color={color}
          align="center"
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
  large: { minHeight: sizes.control, borderRadius: radii.md, paddingHorizontal: spacing.xl },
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
