import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NUMERIC_FONT_FAMILIES } from '../../config/fonts';
import { radii, sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useDirection } from '../../hooks/useLanguage';
import { getTextAlignmentStyle, getWritingDirection } from '../../utils/writingDirection';
import { BaseInput } from './BaseInput';
import { Field, useFieldBoxStyles } from './Field';
import { Icon } from './Icon';
import { TextSlot, useTextStyle } from './Text';

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  prefix,
  suffix,
  hint,
  error,
  hasCounter = false,
  isNumeric = false,
  isLeftToRight = isNumeric,
  size = 'large',
  align = size === 'small' ? 'end' : 'start',
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const fieldBoxStyles = useFieldBoxStyles();
  const { formatNumber } = useFormatters();
  const layoutDirection = useDirection();
  const { fontFamily, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline, editable } = inputProps;
  const isSmall = size === 'small';
  // A number keeps its currency symbol on the left and its percent sign on the right.
  const boxDirection = isNumeric && (prefix || suffix) ? 'ltr' : layoutDirection;

  const counter =
    hasCounter &&
    t('common.characterCount', {
      length: formatNumber(value.length),
      maxLength: formatNumber(maxLength),
    });

  return (
    <Field
      label={!isLabelHidden && label}
      hint={hint}
      error={error}
      counter={counter}
      style={style}
    >
      <View
        style={[
          fieldBoxStyles.box,
          boxDirection !== layoutDirection && styles.reversedBox,
          isSmall && styles.smallBox,
          isFocused && fieldBoxStyles.focused,
          Boolean(error) && fieldBoxStyles.invalid,
          editable === false && fieldBoxStyles.disabled,
        ]}
      >
        {icon ? <Icon name={icon} color="textSecondary" /> : null}
        <TextSlot content={prefix} variant="bodyStrong" color="textSecondary" isNumeric />
        <BaseInput
          aria-label={label}
          accessibilityHint={error || hint}
          onFocusChange={setIsFocused}
          {...inputProps}
          style={[
            styles.input,
            { fontFamily: isNumeric ? NUMERIC_FONT_FAMILIES.semibold : fontFamily, fontSize },
            getTextAlignmentStyle(
              align,
              boxDirection,
              isLeftToRight ? 'ltr' : getWritingDirection(value, layoutDirection),
            ),
            multiline && styles.multilineInput,
          ]}
        />
        <TextSlot content={suffix} variant="labelStrong" color="textSecondary" />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  reversedBox: { flexDirection: 'row-reverse' },
  smallBox: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  input: { flex: 1, alignSelf: 'stretch' },
  multilineInput: {
    minHeight: 120,
    maxHeight: 220,
    paddingVertical: spacing.lg,
    textAlignVertical: 'top',
  },
});
