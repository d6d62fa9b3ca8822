import { TOTAL_BASIS_POINTS } from '@hanjip/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useDashboardQuery } from '../../queries/home';
import {
  Button,
  Card,
  CardHeading,
  Icon,
  IconTile,
  List,
  ProgressRing,
  QueryState,
  SummaryCard,
  SummaryLine,
  Text,
  Touchable,
} from '../ui';
import { SkeletonCard, SkeletonGroup, SkeletonHeading, SkeletonSummary } from '../ui/skeletons';
import { AttentionList } from './AttentionList';
import { sumByCurrency } from './currencyTotals';
import { PropertyNotes } from './PropertyNotes';
import { useAttentionItems } from './useAttentionItems';

function CollectionRing({ collectedMinor, chargedMinor }) {
  const { formatPercent } = useFormatters();
  // Whole percents, rounded down, so that 100% means that everything has arrived.
  const progress = Math.floor((collectedMinor * 100) / chargedMinor) / 100;
  return <ProgressRing progress={progress} label={formatPercent(progress * TOTAL_BASIS_POINTS)} />;
}

/** This month's rent across `properties`, with a line for each further currency. */
function CollectionSummary({ properties }) {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const [{ period, currency }] = properties;
  // Around the end of a month, properties in different time zones are in different periods.
  const label = properties.every((property) => property.period === period)
    ? t('dashboard.collectedInMonth', { month: formatMonth(period) })
    : t('dashboard.collectedThisMonth');
  const [mainTotal, ...otherTotals] = sumByCurrency(
    properties.filter((property) => property.chargedMinor > 0),
    ['collectedMinor', 'chargedMinor'],
  );

  if (!mainTotal) {
    const caption = t('dashboard.nothingCharged');
    return <SummaryCard label={label} amountMinor={0} currency={currency} caption={caption} />;
  }

  return (
    <SummaryCard
      label={label}
      amountMinor={mainTotal.collectedMinor}
      currency={mainTotal.currency}
      caption={t('dashboard.ofTotal', {
        amount: formatMoney(mainTotal.chargedMinor, mainTotal.currency),
      })}
      trailing={<CollectionRing {...mainTotal} />}
    >
      {otherTotals.map((total) => (
        <SummaryLine
          key={total.currency}
          label={total.currency}
          value={t('dashboard.otherCurrency', {
            collected: formatMoney(total.collectedMinor, total.currency),
            charged: formatMoney(total.chargedMinor, total.currency),
          })}
        />
      ))}
    </SummaryCard>
  );
}

function CountTile({ label, count, tone }) {
  const { tones } = useTheme();
  const { formatNumber } = useFormatters();
  const shownTone = count > 0 ? tone : 'neutral';
  return (
    <View style={[styles.tile, { backgroundColor: tones[shownTone].background }]}>
      <Text variant="title" color={shownTone}>
        {formatNumber(count)}
      </Text>
      <Text variant="small" color={shownTone}>
        {label}
      </Text>
    </View>
  );
}

function ChargeCounts({ property }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <CountTile label={t('dashboard.paid')} count={property.paidCount} tone="success" />
      <CountTile label={t('dashboard.pending')} count={property.pendingCount} tone="warning" />
      <CountTile label={t('dashboard.overdue')} count={property.overdueCount} tone="danger" />
    </View>
  );
}

function PropertyCard({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spaceId, name, tenantCount, paidCount, pendingCount, overdueCount } = property;

  return (
    <Card>
      <Touchable
        aria-label={t('dashboard.propertyLabel', { name, paidCount, pendingCount, overdueCount })}
        onPress={() => navigation.navigate('Space', { spaceId, screen: 'Rent' })}
        style={styles.overview}
      >
        <CardHeading
          leading={<IconTile icon="home-city-outline" />}
          title={name}
          subtitle={t('dashboard.tenantCount', { count: tenantCount })}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
        />
        <ChargeCounts property={property} />
      </Touchable>
      <PropertyNotes property={property} />
    </Card>
  );
}

function DashboardSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonSummary />
      <SkeletonHeading />
      <SkeletonCard lineCount={4} />
      <SkeletonCard lineCount={4} />
    </SkeletonGroup>
  );
}

export function DashboardView({ home, onRefresh, onCreateOrJoin }) {
  const { t } = useTranslation();
  const dashboardQuery = useDashboardQuery();
  const attentionItems = useAttentionItems({
    spaces: home.spaces,
    // Each property's card has its own line for this type.
    attentionItems: home.attentionItems.filter((item) => item.type !== 'rent_not_set'),
  });

  return (
    <QueryState query={dashboardQuery} skeleton={<DashboardSkeleton />}>
      {(properties) => (
        <List
          items={properties}
          getKey={(property) => property.spaceId}
          renderItem={(property) => <PropertyCard property={property} />}
          getSectionTitle={() => t('home.properties')}
          isJoined={false}
          onRefresh={() => Promise.all([dashboardQuery.refetch(), onRefresh()])}
          footer={
            <Button
              variant="text"
              icon="plus"
              label={t('home.createOrJoin')}
              onPress={onCreateOrJoin}
            />
          }
          header={
            <>
              {properties.length > 0 && <CollectionSummary properties={properties} />}
              <AttentionList items={attentionItems} />
            </>
          }
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  overview: { gap: spacing.md },
});
