import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Amount, Text } from '../ui';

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
