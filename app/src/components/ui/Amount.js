import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import { NUMERIC_FONT_FAMILIES } from '../../config/fonts';
import { textVariants } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { estimateAmountWidth } from '../../utils/estimateAmountWidth';
import { getMaxFontScale, Text } from './Text';

const COUNT_DURATION_MS = 600;
const MIN_FONT_SIZE = 13;
// The part of the window's width that an amount may take before its font shrinks.
const WIDTH_RATIOS = { display: 0.74, headline: 0.48, title: 0.44 };
const DEFAULT_WIDTH_RATIO = 0.32;
const OWN_LINE_WIDTH_RATIO = 0.66;

/** The ratio grows with `fontScale`, because a row then moves its amount to a line of its own. */
function getWidthRatio(variant, fontScale) {
  const ratio = WIDTH_RATIOS[variant] ?? DEFAULT_WIDTH_RATIO;
  return Math.max(ratio, Math.min(ratio * fontScale, OWN_LINE_WIDTH_RATIO));
}

/** Returns the font size and the largest font scale with which `text` fits `availableWidth`. */
function fitFont(text, variant, availableWidth) {
  const fittedFontSize = Math.floor(availableWidth / estimateAmountWidth(text));
  const fontSize = Math.min(
    textVariants[variant].fontSize,
    Math.max(fittedFontSize, MIN_FONT_SIZE),
  );
  const maxFontScale = Math.min(Math.max(fittedFontSize / fontSize, 1), getMaxFontScale(variant));
  return { fontSize, maxFontScale };
}

function getSignColor(amountMinor) {
  if (amountMinor === 0) return 'textSecondary';
  return amountMinor > 0 ? 'success' : 'danger';
}

/** Returns an integer that counts to each new `target`, or `target` under reduced motion. */
function useCountingValue(target) {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(target);
  const valueRef = useRef(target);

  useEffect(() => {
    const startValue = valueRef.current;
    if (isMotionReduced || startValue === target) return undefined;

    const startTime = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = Math.min((performance.now() - startTime) / COUNT_DURATION_MS, 1);
      const easedProgress = Easing.out(Easing.cubic)(progress);
      valueRef.current = startValue + Math.round((target - startValue) * easedProgress);
      setValue(valueRef.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced, target]);

  return isMotionReduced ? target : value;
}

/** `reservedWidth` is the width of a sibling on the same line, in points. */
function StaticAmount({
  amountMinor,
  currency,
  variant = 'bodyStrong',
  color,
  isSigned = false,
  isColoredBySign = false,
  reservedWidth = 0,
  style,
  ...textProps
}) {
  const { formatMoney } = useFormatters();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const text = formatMoney(amountMinor, currency, { isSigned });
  const hasLatinDigits = /\d/.test(text);
  const availableWidth = windowWidth * getWidthRatio(variant, fontScale) - reservedWidth;
  const { fontSize, maxFontScale } = fitFont(text, variant, availableWidth);

  return (
    <Text
      variant={variant}
      color={isColoredBySign ? getSignColor(amountMinor) : color}
      isNumeric={hasLatinDigits}
      writingDirection="ltr"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[styles.shrinkable, { fontSize }, hasLatinDigits && styles[variant], style]}
    >
      {text}
    </Text>
  );
}

/** A screen reader gets only the final amount, which is transparent until the count ends. */
function CountingAmount({ amountMinor, style, ...amountProps }) {
  const countMinor = useCountingValue(amountMinor);
  const isCounting = countMinor !== amountMinor;

  return (
    <View style={styles.shrinkable}>
      {isCounting && (
        <StaticAmount {...amountProps} aria-hidden amountMinor={countMinor} style={style} />
      )}
      <StaticAmount
        {...amountProps}
        amountMinor={amountMinor}
        style={[style, isCounting && styles.finalAmount]}
      />
    </View>
  );
}

/** With `isAnimated`, the amount counts to each new value in the same currency. */
export function Amount({ isAnimated = false, ...amountProps }) {
  if (!isAnimated) return <StaticAmount {...amountProps} />;
  return <CountingAmount key={amountProps.currency} {...amountProps} />;
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  finalAmount: { position: 'absolute', color: 'transparent' },
  display: { letterSpacing: -1, lineHeight: 44 },
  headline: { fontFamily: NUMERIC_FONT_FAMILIES.bold, letterSpacing: -0.5, lineHeight: 34 },
});
