import { TOTAL_BASIS_POINTS } from '@hanjip/domain/money';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { ProgressRing, SummaryCard, SummaryLine } from '../ui';
import { sumByCurrency } from './currencyTotals';

function CollectionRing({ collectedMinor, chargedMinor }) {
  const { formatPercent } = useFormatters();
  // Whole percents, rounded down, so that 100% means that everything has arrived.
  const progress = Math.floor((collectedMinor * 100) / chargedMinor) / 100;
  return <ProgressRing progress={progress} label={formatPercent(progress * TOTAL_BASIS_POINTS)} />;
}

/** This month's rent across `properties`, with a line for each further currency. */
export function CollectionSummary({ properties }) {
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
