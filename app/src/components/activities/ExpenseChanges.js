import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge, Text } from '../ui';

/** Lists what an edit changed, with the previous amount and title. */
export function ExpenseChanges({ details, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasChanged = (field) => details.changedFields.includes(field);
  // Shares always follow a new amount, so they alone do not mean a new split.
  const hasNewSplit =
    hasChanged('splitMode') || (hasChanged('shares') && !hasChanged('amountMinor'));
  const previousAmount = formatMoney(details.previousAmountMinor, currency);
  const labels = [
    hasChanged('amountMinor') && t('activity.previousAmount', { amount: previousAmount }),
    hasChanged('expenseDate') && t('activity.newDate'),
    hasChanged('category') && t('activity.newCategory'),
    hasChanged('payerMemberId') && t('activity.newPayer'),
    hasNewSplit && t('activity.newSplit'),
  ].filter(Boolean);

  return (
    <>
      {details.previousTitle !== details.title && (
        <Text variant="caption" color="textSecondary">
          {t('activity.previousTitle', { title: details.previousTitle })}
        </Text>
      )}
      {labels.length > 0 && (
        <View style={styles.badges}>
          {labels.map((label) => (
            <Badge key={label} label={label} tone="info" />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
});
