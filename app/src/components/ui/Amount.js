import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { NUMERIC_FONT_FAMILIES } from '../../config/fonts';
import { textVariants } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Text } from './Text';

const REFERENCE_WINDOW_WIDTH = 390;
const FULL_SIZE_CHARACTER_COUNT = 10;
const MIN_FONT_SIZE = 13;
const BIDI_CONTROL_PATTERN = /[\u200e\u200f\u2066-\u2069]/g;

/** Reduces the font size of a long amount, so that it leaves room for the text beside it. */
function calculateFontSize(baseFontSize, text, windowWidth) {
  const characterCount = text.replace(BIDI_CONTROL_PATTERN, '').length;
  const fittingCount = (FULL_SIZE_CHARACTER_COUNT * windowWidth) / REFERENCE_WINDOW_WIDTH;
  const fittedFontSize = Math.floor((baseFontSize * fittingCount) / characterCount);
  return Math.min(baseFontSize, Math.max(fittedFontSize, MIN_FONT_SIZE));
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

export function Amount({
  amountMinor,
  currency,
  variant = 'bodyStrong',
  color,
  isSigned = false,
  isColoredBySign = false,
  isAnimated = false,
  style,
  ...textProps
}) {
  const { formatMoney } = useFormatters();
  const { width: windowWidth } = useWindowDimensions();
  const text = formatMoney(amountMinor, currency, { isSigned });
  const hasLatinDigits = /\d/.test(text);
  const fontSize = calculateFontSize(textVariants[variant].fontSize, text, windowWidth);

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
