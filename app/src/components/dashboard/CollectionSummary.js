import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { sumByCurrency } from '../home/currencyTotals';
import { SUMMARY_TRAILING_WIDTH, SummaryCard, SummaryLine } from '../ui';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

/** One bar per month, as high as its charges and filled as far as they were collected. */
function CollectionBars({ collections, isFullWidth }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney, formatMonth } = useFormatters();
  const maxChargedMinor = Math.max(...collections.map(({ chargedMinor }) => chargedMinor), 1);
  const getHeight = (amountMinor) => (amountMinor / maxChargedMinor) * CHART_HEIGHT;

  function describeMonth({ period, currency, collectedMinor, chargedMinor }) {
    const collected = formatMoney(collectedMinor, currency);
    const charged = formatMoney(chargedMinor, currency);
    return `${formatMonth(period)}: ${t('dashboard.otherCurrency', { collected, charged })}`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={collections.map(describeMonth).join('. ')}
      style={[styles.chart, isFullWidth ? styles.fullWidthChart : styles.trailingChart]}
    >
      {collections.map(({ period, collectedMinor, chargedMinor }) => (
        <View key={period} style={[styles.bar, { height: getHeight(chargedMinor) }]}>
          <View style={[styles.fill, { height: getHeight(collectedMinor) }]} />
        </View>
      ))}
    </View>
  );
}

/** This month's rent across `properties`, with a line for each further currency. */
export function CollectionSummary({ properties, collections }) {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const [{ period, currency }] = properties;
  // Around the end of a month, properties in different time zones are in different periods.
  const label = properties.every((property) => property.period === period)
    ? t('dashboard.collectedInMonth', { month: formatMonth(period) })
    : t('dashboard.collectedThisMonth');
  const [mainTotal = { currency, collectedMinor: 0, chargedMinor: 0 }, ...otherTotals] =
    sumByCurrency(
      properties.filter((property) => property.chargedMinor > 0),
      ['collectedMinor', 'chargedMinor'],
    );
  const mainCollections = collections.filter((month) => month.currency === mainTotal.currency);
  const chart = mainCollections.some((month) => month.chargedMinor > 0) && (
    <CollectionBars collections={mainCollections} isFullWidth={isNarrowWindow} />
  );

  return (
    <SummaryCard
      label={label}
      amountMinor={mainTotal.collectedMinor}
      currency={mainTotal.currency}
      caption={
        mainTotal.chargedMinor > 0
          ? t('dashboard.ofTotal', {
              amount: formatMoney(mainTotal.chargedMinor, mainTotal.currency),
            })
          : t('dashboard.nothingCharged')
      }
      trailing={!isNarrowWindow && chart}
    >
      {isNarrowWindow && chart}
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

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  trailingChart: { width: SUMMARY_TRAILING_WIDTH, alignSelf: 'flex-end', gap: spacing.xs },
  fullWidthChart: { gap: spacing.lg },
  bar: {
    flex: 1,
    minHeight: MIN_BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 4,
    backgroundColor: colors.onDarkOverlay,
  },
  fill: { borderRadius: 4, backgroundColor: colors.primary },
}));
