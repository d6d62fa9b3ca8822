import { getDepositStatus } from '@hanjip/domain/deposits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Amount, Text } from '../ui';

const OUTSTANDING_LABEL = { key: 'deposits.status.outstanding', color: 'warning' };
const LABELS_BY_STATUS = {
  not_set: { key: 'deposits.status.notSet' },
  unpaid: OUTSTANDING_LABEL,
  partly_paid: OUTSTANDING_LABEL,
  paid: { key: 'deposits.status.paidInFull', color: 'success' },
  returned: { key: 'deposits.status.returned' },
  partly_returned: { key: 'deposits.status.partlyReturned' },
  deducted: { key: 'deposits.status.deducted' },
};

/** Returns the state of `deposit` as a short `text`, with the `color` to show it in. */
export function useDepositStatus(deposit, currency) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (deposit.hasLeft) return { text: t('deposits.status.movedOut') };

  const { key, color } = LABELS_BY_STATUS[getDepositStatus(deposit)];
  const amount = formatMoney((deposit.agreedMinor ?? 0) - deposit.paidMinor, currency);
  return { text: t(key, { amount }), color };
}

function Figure({ label, amountMinor, currency }) {
  const { t } = useTranslation();
  return (
    <View style={styles.figure}>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      {amountMinor === null ? (
        <Text color="textSecondary">{t('deposits.notSet')}</Text>
      ) : (
        <Amount
          amountMinor={amountMinor}
          currency={currency}
          color={amountMinor === 0 ? 'textSecondary' : 'text'}
        />
      )}
    </View>
  );
}

export function DepositFigures({ deposit, currency }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('deposits.agreed'), amountMinor: deposit.agreedMinor },
    { label: t('deposits.paid'), amountMinor: deposit.paidMinor },
    { label: t('deposits.deducted'), amountMinor: deposit.deductedMinor },
    { label: t('deposits.refunded'), amountMinor: deposit.refundedMinor },
  ];
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} currency={currency} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { minWidth: '50%', alignItems: 'flex-start', paddingEnd: spacing.sm },
});
