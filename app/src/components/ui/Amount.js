import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { NUMERIC_FONT_FAMILIES } from '../../config/fonts';
import { textVariants } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { estimateAmountWidth } from '../../utils/estimateAmountWidth';
import { Text } from './Text';

const MIN_FONT_SIZE = 13;
// The part of the window's width that an amount may take before its font shrinks.
const WIDTH_RATIOS = { display: 0.74, headline: 0.48, title: 0.44 };
const DEFAULT_WIDTH_RATIO = 0.32;

function calculateFontSize(text, variant, availableWidth) {
  const fittedFontSize = Math.floor(availableWidth / estimateAmountWidth(text));
  return Math.min(textVariants[variant].fontSize, Math.max(fittedFontSize, MIN_FONT_SIZE));
}

function getSignColor(amountMinor) {
  if (amountMinor === 0) return 'textSecondary';
  return amountMinor > 0 ? 'success' : 'danger';
}

/** Slides its children in whenever `value` changes. Reanimated skips this under reduced motion. */
function ChangeTransition({ value, children }) {
  const progress = useSharedValue(1);
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (previousValueRef.current === value) return;
    previousValueRef.current = value;
    progress.set(0);
    progress.set(withTiming(1, { duration: 350 }));
  }, [progress, value]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.2 + 0.8 * progress.get(),
    transform: [{ translateY: 10 * (1 - progress.get()) }],
  }));

  return <Animated.View style={[styles.shrinkable, animatedStyle]}>{children}</Animated.View>;
}

/** `reservedWidth` is the width of a sibling on the same line, in points. */
export function Amount({
  amountMinor,
  currency,
  variant = 'bodyStrong',
  color,
  isSigned = false,
  isColoredBySign = false,
  isAnimated = false,
  reservedWidth = 0,
  style,
  ...textProps
}) {
  const { formatMoney } = useFormatters();
  const { width: windowWidth } = useWindowDimensions();
  const text = formatMoney(amountMinor, currency, { isSigned });
  const hasLatinDigits = /\d/.test(text);
  const availableWidth =
    windowWidth * (WIDTH_RATIOS[variant] ?? DEFAULT_WIDTH_RATIO) - reservedWidth;
  const fontSize = calculateFontSize(text, variant, availableWidth);

  const amountText = (
    <Text
      variant={variant}
      color={isColoredBySign ? getSignColor(amountMinor) : color}
      isNumeric={hasLatinDigits}
      writingDirection="ltr"
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
      style={[styles.shrinkable, { fontSize }, hasLatinDigits && styles[variant], style]}
    >
      {text}
    </Text>
  );

  return isAnimated ? <ChangeTransition value={text}>{amountText}</ChangeTransition> : amountText;
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  display: { letterSpacing: -1, lineHeight: 44 },
  headline: { fontFamily: NUMERIC_FONT_FAMILIES.bold, letterSpacing: -0.5, lineHeight: 34 },
});
