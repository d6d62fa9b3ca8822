import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NUMERIC_FONT_FAMILIES } from '../../config/fonts';
import { radii, sizes, spacing, textVariants } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { getAmountInputMode, regroupAmountInput } from '../../utils/amountInput';
import { MemberAvatar } from '../members/MemberAvatar';
import { Badge, BaseInput, Checkbox, FieldError, Icon, Text, TextField, Touchable } from '../ui';

const NUMBER_FIELD_PROPS = {
  size: 'small',
  isLabelHidden: true,
  isNumeric: true,
  selectTextOnFocus: true,
};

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

function WeightStepper({ label, text, placeholder, weight, maxWeight, onChangeText }) {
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
        value={text ?? placeholder}
        placeholder={placeholder}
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

function PercentInput({ label, text = '', placeholder, onChangeText }) {
  const styles = useStyles();
  return (
    <TextField
      {...NUMBER_FIELD_PROPS}
      label={label}
      value={text}
      placeholder={placeholder}
      suffix="%"
      inputMode="decimal"
      onChangeText={onChangeText}
      style={styles.percentInput}
    />
  );
}

export function AmountInput({ label, text = '', placeholder, currency, onChangeText, style }) {
  const styles = useStyles();
  return (
    <TextField
      {...NUMBER_FIELD_PROPS}
      label={label}
      value={text}
      placeholder={placeholder}
      inputMode={getAmountInputMode(currency)}
      onChangeText={(nextText) => onChangeText(regroupAmountInput(nextText, text, currency))}
      style={style ?? styles.amountInput}
    />
  );
}

const INPUTS_BY_FIELD = {
  basisPoints: PercentInput,
  shareMinor: AmountInput,
  weight: WeightStepper,
};

const MemberSummary = memo(function MemberSummary({ member, name, caption }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.memberSummary}>
      <MemberAvatar member={member} size={36} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
        {member.leftAt && <Badge label={t('split.hasLeft')} tone="warning" />}
      </View>
    </View>
  );
});

/**
 * One member of a split or of several payers. Its props are primitive or stable, so that a keystroke
 * renders only the rows that it changes.
 *
 * @param inputField The participant field that the row's input edits; without it, `trailingText` shows.
 * @param onToggle Without it the row has no checkbox.
 * @param inputProps `label`, `text`, `placeholder`, `currency`, `weight` and `maxWeight`.
 */
export const SplitRow = memo(function SplitRow({
  member,
  name,
  caption,
  trailingText,
  isIncluded,
  inputField,
  error,
  onToggle,
  onChangeText,
  ...inputProps
}) {
  const styles = useStyles();
  const Input = INPUTS_BY_FIELD[inputField];
  const memberSummary = <MemberSummary member={member} name={name} caption={caption} />;

  return (
    <View>
      <View style={styles.row}>
        {onToggle ? (
          <Checkbox
            label={name}
            isChecked={isIncluded}
            onChange={(isChecked) => onToggle([member.id], isChecked)}
            style={styles.checkbox}
          >
            {memberSummary}
          </Checkbox>
        ) : (
          memberSummary
        )}
        {Input && <Input {...inputProps} onChangeText={(text) => onChangeText(member.id, text)} />}
        {trailingText ? (
          <Text variant="bodyStrong" isNumeric>
            {trailingText}
          </Text>
        ) : null}
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 52 },
  checkbox: { flex: 1 },
  memberSummary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, paddingVertical: spacing.xs },
  percentInput: { width: 96 },
  amountInput: { width: 132 },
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
