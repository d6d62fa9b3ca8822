import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { NUMERIC_FONT_FAMILIES } from '../../config/fonts';
import { radii, sizes, textVariants } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { getAmountInputProps } from '../../utils/amountInput';
import { BaseInput, Icon, TextField, Touchable } from '../ui';

const PERCENT_INPUT_WIDTH = 96;
const AMOUNT_INPUT_WIDTH = 132;
const MAX_FONT_SCALE = 1.5;

export const NUMBER_FIELD_PROPS = {
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  size: 'small',
  isLabelHidden: true,
  isNumeric: true,
  selectTextOnFocus: true,
};

/** Returns the style of an input that holds as many digits at any font scale as `width` does at 1. */
export function useScaledWidthStyle(width) {
  const { fontScale } = useWindowDimensions();
  return { width: width * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE) };
}

function StepButton({ icon, label, isDisabled, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.step, isDisabled && styles.disabledStep]}
    >
      <Icon name={icon} size={20} color="primaryDark" />
    </Touchable>
  );
}

export function WeightStepper({ label, text, weight, maxWeight, onChangeText }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        label={t('split.decrease', { label })}
        isDisabled={weight === 0}
        onPress={() => onChangeText(String(weight - 1))}
      />
      <BaseInput
        aria-label={label}
        value={text ?? String(weight)}
        placeholder={String(weight)}
        inputMode="numeric"
        maxFontSizeMultiplier={1.3}
        selectTextOnFocus
        onChangeText={onChangeText}
        style={styles.weightInput}
      />
      <StepButton
        icon="plus"
        label={t('split.increase', { label })}
        isDisabled={weight >= maxWeight}
        onPress={() => onChangeText(String(weight + 1))}
      />
    </View>
  );
}

export function PercentInput({ label, text = '', placeholder, onChangeText }) {
  const widthStyle = useScaledWidthStyle(PERCENT_INPUT_WIDTH);
  return (
    <TextField
      {...NUMBER_FIELD_PROPS}
      label={label}
      value={text}
      placeholder={placeholder}
      suffix="%"
      inputMode="decimal"
      onChangeText={onChangeText}
      style={widthStyle}
    />
  );
}

export function AmountInput({ label, text = '', placeholder, currency, onChangeText, style }) {
  const widthStyle = useScaledWidthStyle(AMOUNT_INPUT_WIDTH);
  return (
    <TextField
      {...NUMBER_FIELD_PROPS}
      label={label}
      placeholder={placeholder}
      {...getAmountInputProps(text, currency, onChangeText)}
      style={style ?? widthStyle}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', borderRadius: radii.sm, backgroundColor: colors.surfaceMuted },
  step: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabledStep: { opacity: 0.35 },
  weightInput: {
    width: sizes.touchTarget,
    fontFamily: NUMERIC_FONT_FAMILIES.semibold,
    fontSize: textVariants.body.fontSize,
    textAlign: 'center',
  },
}));
