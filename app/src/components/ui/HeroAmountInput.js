import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NUMERIC_FONT_FAMILIES } from '../../config/fonts';
import { sizes, spacing } from '../../config/theme';
import { useDirection } from '../../hooks/useLanguage';
import { estimateAmountWidth } from '../../utils/estimateAmountWidth';
import { BaseInput } from './BaseInput';
import { FieldError } from './Field';
import { Text } from './Text';

const MAX_FONT_SIZE = 44;
const SYMBOL_SCALE = 0.64;
const EXPRESSION_FONT_SIZE = 15;

/**
 * The large centred amount at the top of a form. It narrows its font as the text grows.
 *
 * @param leading A control, `leadingWidth` points wide, in place of `symbol`.
 * @param result The value of a typed expression. It takes the large font, above the input.
 */
export function HeroAmountInput({
  label,
  symbol = '',
  leading,
  leadingWidth = 0,
  value,
  result,
  placeholder = '0',
  error,
  ...inputProps
}) {
  const isRightToLeft = useDirection() === 'rtl';
  const { width: windowWidth } = useWindowDimensions();
  const availableWidth = windowWidth - 3 * spacing.screen - leadingWidth;
  const valueWidthInEm = estimateAmountWidth(value || placeholder);
  const totalWidthInEm =
    (result ? estimateAmountWidth(result) : valueWidthInEm) +
    estimateAmountWidth(symbol) * SYMBOL_SCALE;
  const fontSize = Math.min(MAX_FONT_SIZE, availableWidth / totalWidthInEm);
  const inputFontSize = result ? EXPRESSION_FONT_SIZE : fontSize;
  const inputWidth = Math.min(valueWidthInEm * inputFontSize, availableWidth) + spacing.sm;

  return (
    <View style={styles.container}>
      <View style={[styles.line, isRightToLeft && styles.reversed]}>
        {leading ?? (
          <Text
            aria-hidden
            variant="display"
            color="textSecondary"
            isNumeric
            allowFontScaling={false}
            style={{ fontSize: fontSize * SYMBOL_SCALE }}
          >
            {symbol}
          </Text>
        )}
        <View style={styles.container}>
          {result ? (
            <Text
              variant="display"
              isNumeric
              allowFontScaling={false}
              style={[styles.result, { fontSize }]}
            >
              {result}
            </Text>
          ) : null}
          <BaseInput
            aria-label={label}
            accessibilityHint={error}
            inputMode="decimal"
            allowFontScaling={false}
            value={value}
            placeholder={placeholder}
            {...inputProps}
            style={[
              styles.input,
              Boolean(result) && styles.expression,
              { fontSize: inputFontSize, width: inputWidth },
            ]}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  reversed: { flexDirection: 'row-reverse' },
  input: {
    minWidth: sizes.touchTarget,
    height: 64,
    fontFamily: NUMERIC_FONT_FAMILIES.bold,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    writingDirection: 'ltr',
  },
  result: { lineHeight: 52 },
  expression: { height: 28, fontFamily: NUMERIC_FONT_FAMILIES.medium },
});
