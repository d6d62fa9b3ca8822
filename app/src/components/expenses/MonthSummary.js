import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Amount, Card, IconButton, MonthSwitcher, Text } from '../ui';
import { CategoryBreakdown } from './CategoryBreakdown';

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
  toolbar: { flexDirection: 'row', gap: spacing.sm, marginVertical: -spacing.xs },
  switcher: { flex: 1, marginStart: -spacing.md },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.md },
  total: { flexGrow: 1 },
  ownShare: { flexGrow: 1 },
});
