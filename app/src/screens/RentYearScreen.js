import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumByCurrency } from '../components/home/currencyTotals';
import {
  Amount,
  Button,
  Card,
  Divider,
  EmptyState,
  IconButton,
  List,
  QueryState,
  Screen,
  SummaryCard,
  SummaryLine,
  Text,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { spacing } from '../config/theme';
import { useFormatters } from '../hooks/useFormatters';
import { useIsNarrowWindow } from '../hooks/useWindowSize';
import { useRentYearQuery } from '../queries/dashboard';
import { useShareExportMutation, useShareYearPaymentsMutation } from '../queries/exports';

function hasRecords({ chargedMinor, receivedMinor }) {
  return chargedMinor !== 0 || receivedMinor !== 0;
}

function YearSummary({ year, properties }) {
  const { t } = useTranslation();
  const { formatMoney, formatYear } = useFormatters();
  const [mainTotal, ...otherTotals] = sumByCurrency(properties, ['receivedMinor', 'chargedMinor']);
  const { receivedMinor, chargedMinor, currency } = mainTotal;

  return (
    <SummaryCard
      label={t('rentYear.receivedInYear', { year: formatYear(year) })}
      amountMinor={receivedMinor}
      currency={currency}
      caption={t('rentYear.chargedTotal', { amount: formatMoney(chargedMinor, currency) })}
    >
      {otherTotals.map((total) => (
        <SummaryLine
          key={total.currency}
          label={total.currency}
          value={formatMoney(total.receivedMinor, total.currency)}
        />
      ))}
    </SummaryCard>
  );
}

/** On a narrow window `label` takes a line of its own, which leaves room for both amounts. */
function TableRow({ label, charged, received, ...viewProps }) {
  const isStacked = useIsNarrowWindow();
  return (
    <View {...viewProps} style={!isStacked && styles.inlineRow}>
      <View style={!isStacked && styles.inlineLabel}>{label}</View>
      <View style={[styles.amounts, !isStacked && styles.inlineAmounts]}>
        <View style={styles.amountColumn}>{charged}</View>
        <View style={styles.amountColumn}>{received}</View>
      </View>
    </View>
  );
}

function TotalsRow({ label, totals, currency, variant = 'label' }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { chargedMinor, receivedMinor } = totals;
  const spokenText = t('rentYear.rowLabel', {
    label,
    charged: formatMoney(chargedMinor, currency),
    received: formatMoney(receivedMinor, currency),
  });
  const amountProps = { currency, variant };

  return (
    <TableRow
      accessible
      role="group"
      aria-label={spokenText}
      label={<Text variant={variant}>{label}</Text>}
      charged={<Amount {...amountProps} amountMinor={chargedMinor} color="textSecondary" />}
      received={<Amount {...amountProps} amountMinor={receivedMinor} />}
    />
  );
}

function PropertyYearCard({ property, year }) {
  const { t } = useTranslation();
  const { formatMoney, formatShortMonth } = useFormatters();
  const { spaceId, name, currency } = property;
  const exportMutation = useShareExportMutation({ id: spaceId, name }, 'rent-ledger');
  const unpaidMinor = property.chargedMinor - property.collectedMinor;
  const headingProps = { variant: 'small', color: 'textSecondary' };

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color={unpaidMinor > 0 ? 'warning' : 'success'}>
            {unpaidMinor > 0
              ? t('rentYear.unpaid', { amount: formatMoney(unpaidMinor, currency) })
              : t('rentYear.allPaid')}
          </Text>
        </View>
        <IconButton
          icon="share-variant-outline"
          variant="plain"
          label={t('rentYear.shareLedger', { name })}
          isDisabled={exportMutation.isPending}
          onPress={() => exportMutation.mutate({ year })}
        />
      </View>
      <TableRow
        aria-hidden
        charged={<Text {...headingProps}>{t('rentYear.charged')}</Text>}
        received={<Text {...headingProps}>{t('rentYear.received')}</Text>}
      />
      {property.months.filter(hasRecords).map((month) => (
        <TotalsRow
          key={month.period}
          label={formatShortMonth(month.period)}
          totals={month}
          currency={currency}
        />
      ))}
      <Divider />
      <TotalsRow
        label={t('rentYear.total')}
        totals={property}
        currency={currency}
        variant="labelStrong"
      />
    </Card>
  );
}

/** `route.params.year` is the current year, and the latest that can be shown. */
export function RentYearScreen({ route }) {
  const { t } = useTranslation();
  const { formatYear } = useFormatters();
  const currentYear = route.params.year;
  const [year, setYear] = useState(currentYear);
  const query = useRentYearQuery(year);
  const exportMutation = useShareYearPaymentsMutation();
  const properties = query.data?.items.filter((property) => property.months.some(hasRecords)) ?? [];
  const hasProperties = properties.length > 0;

  return (
    <Screen
      title={t('rentYear.title', { year: formatYear(year) })}
      actions={
        <>
          <IconButton
            icon="chevron-left"
            label={t('common.previousYear')}
            isDisabled={!query.data || year <= query.data.firstYear}
            onPress={() => setYear(year - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('common.nextYear')}
            isDisabled={year >= currentYear}
            onPress={() => setYear(year + 1)}
          />
        </>
      }
      footer={
        hasProperties && (
          <Button
            label={t('rentYear.sharePayments')}
            icon="share-variant-outline"
            isBusy={exportMutation.isPending}
            onPress={() => exportMutation.mutate({ year })}
          />
        )
      }
    >
      <List
        items={properties}
        getKey={(property) => property.spaceId}
        renderItem={(property) => <PropertyYearCard property={property} year={year} />}
        isJoined={false}
        query={query}
        header={hasProperties && <YearSummary year={year} properties={properties} />}
        footer={
          hasProperties && (
            <Text variant="caption" color="textSecondary">
              {t('rentYear.explanation')}
            </Text>
          )
        }
        empty={
          <QueryState query={query} skeleton={<ListSkeleton hasSummary />}>
            {() => (
              <EmptyState
                illustration="rent"
                title={t('rentYear.emptyTitle')}
                message={t('rentYear.emptyMessage')}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineLabel: { flex: 1 },
  amounts: { flexDirection: 'row', gap: spacing.sm },
  inlineAmounts: { width: '76%' },
  amountColumn: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
