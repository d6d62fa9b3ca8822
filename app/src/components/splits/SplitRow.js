import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getAmountInputMode, regroupAmountInput } from '../../utils/amountInput';
import { MemberAvatar } from '../members/MemberAvatar';
import { Badge, Checkbox, FieldError, Text, TextField } from '../ui';

function ShareInput({ splitMode, name, text, currency, onChangeText }) {
  const { t } = useTranslation();
  const modeProps =
    splitMode === 'percent'
      ? {
          label: t('split.percentOf', { name }),
          suffix: '%',
          inputMode: 'decimal',
          onChangeText: (percentText) => onChangeText({ percentText }),
          style: styles.percentInput,
        }
      : {
          label: t('split.shareOf', { name }),
          inputMode: getAmountInputMode(currency),
          onChangeText: (nextText) =>
            onChangeText({ shareText: regroupAmountInput(nextText, text, currency) }),
          style: styles.shareInput,
        };
  return (
    <TextField
      value={text}
      placeholder="0"
      size="small"
      isLabelHidden
      isNumeric
      selectTextOnFocus
      {...modeProps}
    />
  );
}

/** Memoised on primitive props, so that a keystroke re-renders only the rows that it changes. */
export const SplitRow = memo(function SplitRow({
  member,
  name,
  currency,
  splitMode,
  isIncluded,
  text,
  shareMinor,
  errorCode,
  onToggle,
  onChangeText,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <View>
      <View style={styles.row}>
        <Checkbox
          label={name}
          isChecked={isIncluded}
          onChange={(isChecked) => onToggle([member.id], isChecked)}
          style={styles.checkbox}
        >
          <View style={styles.member}>
            <MemberAvatar member={member} size={36} />
            <View style={styles.labels}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {name}
              </Text>
              {(!isIncluded || (splitMode !== 'custom' && shareMinor > 0)) && (
                <Text variant="caption" color="textSecondary">
                  {isIncluded ? formatMoney(shareMinor, currency) : t('split.notIncluded')}
                </Text>
              )}
            </View>
            {member.leftAt && <Badge label={t('split.hasLeft')} tone="warning" />}
          </View>
        </Checkbox>
        {isIncluded && splitMode !== 'equal' && (
          <ShareInput
            splitMode={splitMode}
            name={name}
            text={text}
            currency={currency}
            onChangeText={(changes) => onChangeText(member.id, changes)}
          />
        )}
      </View>
      {errorCode && <FieldError message={t(`errors.${errorCode}`, { currency })} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 52 },
  checkbox: { flex: 1 },
  member: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, paddingVertical: spacing.xs },
  percentInput: { width: 96 },
  shareInput: { width: 132 },
});
