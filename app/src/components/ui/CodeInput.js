import { normalizeDigits } from '@hanjip/domain/money';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useDirection } from '../../hooks/useLanguage';
import { createThemedStyles } from '../../hooks/useTheme';
import { BaseInput } from './BaseInput';
import { Field } from './Field';
import { Text } from './Text';

const NUMERIC_INPUT_PROPS = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  textContentType: 'oneTimeCode',
};
const ALPHANUMERIC_INPUT_PROPS = {
  // Each platform's Latin keyboard. The default one would type Hangul or Devanagari.
  keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
  autoCapitalize: 'characters',
  autoComplete: 'off',
};

function extractDigits(text) {
  return normalizeDigits(text).replace(/\D/g, '');
}

/**
 * One box per character, under a single invisible input so that paste and autofill work. The input
 * has no `maxLength`, which would truncate pasted text before `normalizeText` finds the code in it.
 */
export function CodeInput({
  label,
  length,
  value,
  onChangeText,
  isNumeric = false,
  normalizeText = extractDigits,
  error,
  ...inputProps
}) {
  const styles = useStyles();
  const isRightToLeft = useDirection() === 'rtl';
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? value.length : -1;
  const rowStyle = [styles.row, isRightToLeft && styles.reversed];

  function handleChangeText(text) {
    // Text typed or pasted after a complete, refused code replaces that code.
    const isReplacement =
      Boolean(error) && value.length === length && text !== value && text.startsWith(value);
    onChangeText(normalizeText(isReplacement ? text.slice(length) : text).slice(0, length));
  }

  function renderBox(index) {
    return (
      <View
        key={index}
        style={[
          styles.box,
          index < value.length && styles.filledBox,
          index === activeIndex && styles.activeBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        <Text
          variant="title"
          color={error ? 'danger' : 'primaryDark'}
          align="center"
          isNumeric
          maxFontSizeMultiplier={1.2}
        >
          {value[index]}
        </Text>
      </View>
    );
  }

  const indexes = Array.from({ length }, (_, index) => index);

  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={[rowStyle, styles.groups]}>
          <View style={[rowStyle, styles.group]}>
            {indexes.slice(0, length / 2).map(renderBox)}
          </View>
          <View style={[rowStyle, styles.group]}>{indexes.slice(length / 2).map(renderBox)}</View>
        </View>
        <BaseInput
          aria-label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={handleChangeText}
          onFocusChange={setIsFocused}
          autoCorrect={false}
          caretHidden
          {...(isNumeric ? NUMERIC_INPUT_PROPS : ALPHANUMERIC_INPUT_PROPS)}
          {...inputProps}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row' },
  reversed: { flexDirection: 'row-reverse' },
  groups: { gap: spacing.lg },
  group: { flex: 1, gap: 5 },
  box: {
    flex: 1,
    height: sizes.control,
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInput,
  },
  filledBox: { borderColor: tones.success.border, backgroundColor: colors.primaryFaint },
  activeBox: { borderColor: colors.primaryDark, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.danger, backgroundColor: colors.surface },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.transparent },
}));
