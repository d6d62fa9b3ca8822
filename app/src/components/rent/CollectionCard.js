import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Amount, Card, MonthSwitcher, ProgressBar, Text } from '../ui';
import { summarizeCollection } from './rentOverview';

function CollectionFigures({ charges, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { collectedMinor, expectedMinor, paidCount, chargeCount } = summarizeCollection(charges);

  if (chargeCount === 0) {
    return (
      <Text color="textSecondary" align="center" style={styles.figures}>
        {t('rent.noChargesInMonth')}
      </Text>
    );
  }
  return (
    <View style={styles.figures}>
      <View>
        <Text variant="caption" color="textSecondary">
          {t('rent.collected')}
        </Text>
        <Amount amountMinor={collectedMinor} currency={currency} variant="headline" isAnimated />
      </View>
      <ProgressBar progress={collectedMinor / expectedMinor} height={10} />
      <View style={styles.legend}>
        <Text variant="caption" color="textSecondary">
          {t('rent.paidCount', { paidCount, count: chargeCount })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('rent.expected', { amount: formatMoney(expectedMinor, currency) })}
        </Text>
      </View>
    </View>
  );
}

/** The month switcher, with that month's totals once `charges` has loaded. */
export function CollectionCard({ charges, currency, ...switcherProps }) {
  return (
    <Card padding={spacing.xs} style={styles.card}>
      <MonthSwitcher {...switcherProps} />
      {charges && <CollectionFigures charges={charges} currency={currency} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  figures: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
