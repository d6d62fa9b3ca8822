import { Text as NativeText, StyleSheet } from 'react-native';

import { NUMERIC_FONT_FAMILIES } from '../../config/fonts';
import { getColor, textVariants } from '../../config/theme';
import { useDirection } from '../../hooks/useDirection';
import { useTextStyle } from '../../hooks/useTextStyle';
import { getTextAlignmentStyle } from '../../utils/textAlignment';
import { getWritingDirection, markWritingDirection } from '../../utils/writingDirection';

const WON_AMOUNT_PATTERN = /(₩\d+(?:,\d+)*)/;
const LARGE_FONT_SIZE = 20;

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

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  language,
  writingDirection,
  isNumeric = false,
  style,
  children,
  ...textProps
}) {
  const layoutDirection = useDirection();
  const textStyle = useTextStyle(variant, language);
  const { fontSize, weight } = textVariants[variant];
  const baseDirection = writingDirection ?? getWritingDirection(children, layoutDirection);
  const content = markWritingDirection(children, baseDirection);

  return (
    <NativeText
      maxFontSizeMultiplier={fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      {...textProps}
      style={[
        styles.text,
        textStyle,
        getTextAlignmentStyle(align, layoutDirection, baseDirection),
        { color: getColor(color) },
        isNumeric && [styles.numeric, { fontFamily: NUMERIC_FONT_FAMILIES[weight] }],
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
