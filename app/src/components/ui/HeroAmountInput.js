import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NUMERIC_FONT_FAMILIES } from '../../config/fonts';
import { sizes, spacing } from '../../config/theme';
import { useDirection } from '../../hooks/useDirection';
import { estimateAmountWidth } from '../../utils/estimateAmountWidth';
import { BaseInput } from './BaseInput';
import { FieldError } from './Field';
import { Text } from './Text';

const MAX_FONT_SIZE = 44;
const SYMBOL_SCALE = 0.64;

/** The large centred amount at the top of a form. It narrows its font as the text grows. */
export function HeroAmountInput({ label, symbol, value, placeholder = '0', error, ...inputProps }) {
  const isRightToLeft = useDirection() === 'rtl';
  const { width: windowWidth } = useWindowDimensions();
  const valueWidthInEm = estimateAmountWidth(value || placeholder);
  const totalWidthInEm = valueWidthInEm + estimateAmountWidth(symbol) * SYMBOL_SCALE;
  const fontSize = Math.min(MAX_FONT_SIZE, (windowWidth - 3 * spacing.screen) / totalWidthInEm);

  return (
    <View style={styles.container}>
      <View style={[styles.line, isRightToLeft && styles.reversed]}>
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
        <BaseInput
          aria-label={label}
          accessibilityHint={error}
          inputMode="decimal"
          allowFontScaling={false}
          value={value}
          placeholder={placeholder}
          {...inputProps}
          style={[styles.input, { fontSize, width: valueWidthInEm * fontSize + spacing.sm }]}
        />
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
});
