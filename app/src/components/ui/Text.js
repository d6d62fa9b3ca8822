import { PixelRatio, Platform, StyleSheet, Text as NativeText } from 'react-native';

import {
  NUMERIC_FONT_FAMILIES,
  TALL_FONT_HEIGHT_RATIOS,
  TYPEFACES_BY_LANGUAGE,
} from '../../config/fonts';
import { textVariants } from '../../config/theme';
import { useDirection, useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import {
  getTextAlignmentStyle,
  getWritingDirection,
  markWritingDirection,
} from '../../utils/writingDirection';

// The digits are optional: Bengali and Nepali amounts use their own digits beside the won sign.
const WON_AMOUNT_PATTERN = /(₩(?:\d+(?:,\d+)*)?)/;
const LARGE_FONT_SIZE = 20;

/** Returns the font of a text variant for `language`, which defaults to the app's language. */
export function useTextStyle(variant, language) {
  const appLanguage = useLanguage();
  const { families, lineHeightRatio } = TYPEFACES_BY_LANGUAGE[language ?? appLanguage];
  const { fontSize, weight } = textVariants[variant];
  return {
    fontFamily: families[weight],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}

/** Renders a prop that accepts either a string, which gets `textProps`, or a ready element. */
export function TextSlot({ content, ...textProps }) {
  if (typeof content !== 'string' && typeof content !== 'number') return content ?? null;
  return content === '' ? null : <Text {...textProps}>{content}</Text>;
}

export function getMaxFontScale(variant) {
  return textVariants[variant].fontSize >= LARGE_FONT_SIZE ? 1.4 : 2;
}

/** Sets each won amount of a string in the numeric font, which has a glyph for the won sign. */
function applyNumericFont(content, weight) {
  if (typeof content !== 'string' || !WON_AMOUNT_PATTERN.test(content)) return content;

  return content.split(WON_AMOUNT_PATTERN).map((segment, index) =>
    WON_AMOUNT_PATTERN.test(segment) ? (
      <NativeText key={index} style={{ fontFamily: NUMERIC_FONT_FAMILIES[weight] }}>
        {segment}
      </NativeText>
    ) : (
      segment
    ),
  );
}

function getFontScale(maxFontScale) {
  return Math.min(PixelRatio.getFontScale(), maxFontScale);
}

/**
 * `adjustsFontSizeToFit` on iOS shrinks text to 4 points when layout rounds its box to just under
 * a fixed `lineHeight`, because no font size then fits. One spare point prevents that.
 */
function getFittingStyle(style, maxFontScale) {
  return { minHeight: StyleSheet.flatten(style).lineHeight * getFontScale(maxFontScale) + 1 };
}

/**
 * Android centres a font that is taller than its line. iOS takes the whole excess from the top,
 * which raises the text by half of it, so this lowers it again.
 */
function getCenteringStyle(style, maxFontScale) {
  const { fontFamily, fontSize, lineHeight } = StyleSheet.flatten(style);
  const excessHeight = fontSize * (TALL_FONT_HEIGHT_RATIOS[fontFamily] ?? 0) - lineHeight;
  return excessHeight > 0 && { top: (excessHeight / 2) * getFontScale(maxFontScale) };
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  language,
  writingDirection,
  isNumeric = false,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  children,
  ...textProps
}) {
  const { getColor } = useTheme();
  const layoutDirection = useDirection();
  const textStyle = useTextStyle(variant, language);
  const { weight } = textVariants[variant];
  const baseDirection = writingDirection ?? getWritingDirection(children, layoutDirection);
  const content = markWritingDirection(children, baseDirection);
  const fontStyle = [
    textStyle,
    isNumeric && [styles.numeric, { fontFamily: NUMERIC_FONT_FAMILIES[weight] }],
  ];
  const needsCentering = Platform.OS === 'ios' && textStyle.fontFamily in TALL_FONT_HEIGHT_RATIOS;
  const maxFontScale = textProps.allowFontScaling === false ? 1 : maxFontSizeMultiplier;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        styles.text,
        fontStyle,
        getTextAlignmentStyle(align, layoutDirection, baseDirection),
        { color: getColor(color) },
        textProps.adjustsFontSizeToFit && getFittingStyle([fontStyle, style], maxFontScale),
        needsCentering && getCenteringStyle([fontStyle, style], maxFontScale),
        style,
      ]}
    >
      {isNumeric ? content : applyNumericFont(content, weight)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  numeric: { fontVariant: ['tabular-nums'] },
});
