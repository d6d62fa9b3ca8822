import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { Amount, Card, IconButton, MonthSwitcher, Text } from '../ui';
import { CATEGORY_APPEARANCES } from './expenseCategories';

function CategoryBreakdown({ categoryTotals, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { tones } = useTheme();
  const getColorStyle = (category) => ({
    backgroundColor: tones[CATEGORY_APPEARANCES[category].tone].accent,
  });
  return (
    <>
      <View style={styles.bar}>
        {categoryTotals.map(({ category, totalMinor }) => (
          <View
            key={category}
            style={[styles.segment, getColorStyle(category), { flexGrow: Math.max(totalMinor, 0) }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {categoryTotals.map(({ category, totalMinor }) => (
          <View key={category} style={styles.legendItem}>
            <View style={[styles.dot, getColorStyle(category)]} />
            <Text variant="small" color="textSecondary">
              {t('expenses.categoryTotal', {
                category: t(`categories.${category}`),
                amount: formatMoney(totalMinor, currency),
              })}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

function MonthTotals({ space, totals }) {
  const { t } = useTranslation();
  const hasOwnShare = space.member.role !== 'landlord' || totals.ownShareMinor > 0;
  return (
    <View style={styles.totals}>
      <View style={styles.total}>
        <Text variant="caption" color="textSecondary">
          {space.kind === 'property' ? t('expenses.houseTotal') : t('expenses.groupTotal')}
        </Text>
        <Amount variant="headline" amountMinor={totals.totalMinor} currency={space.currency} />
      </View>
      {hasOwnShare && (
        <View style={styles.ownShare}>
          <Text variant="caption" color="textSecondary" align="end">
            {t('expenses.yourShare')}
          </Text>
          <Amount
            variant="heading"
            align="end"
            amountMinor={totals.ownShareMinor}
            currency={space.currency}
          />
        </View>
      )}
    </View>
  );
}

/** `totals` is undefined until the month has loaded. */
export function MonthSummary({ space, period, onChangePeriod, onSearch, totals }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.toolbar}>
        <MonthSwitcher period={period} onChange={onChangePeriod} style={styles.switcher} />
        <IconButton
          icon="magnify"
          variant="muted"
          label={t('expenses.search')}
          onPress={onSearch}
        />
      </View>
      {totals && <MonthTotals space={space} totals={totals} />}
      {totals?.totalMinor > 0 && (
        <CategoryBreakdown categoryTotals={totals.categoryTotals} currency={space.currency} />
      )}
      {totals?.pendingCount > 0 && (
        <Text variant="small" color="warning">
          {t('outbox.includesPending', { count: totals.pendingCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { flexBasis: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  toolbar: { flexDirection: 'row', gap: spacing.sm, marginVertical: -spacing.xs },
  switcher: { flex: 1, marginStart: -spacing.md },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.md },
  total: { flexGrow: 1 },
  ownShare: { flexGrow: 1 },
});
