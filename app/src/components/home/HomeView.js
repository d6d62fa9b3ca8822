import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { List, SectionHeader, SummaryCard, SummaryLine } from '../ui';
import { AttentionList } from './AttentionList';
import { sumByCurrency } from './currencyTotals';
import { SpaceCard } from './SpaceCard';
import { useAttentionItems } from './useAttentionItems';

/** The user's net across `spaces`: one currency as the main amount, and a line for each other. */
function OverallBalanceSummary({ spaces }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const name = useProfile().displayName;
  const unsettledSpaces = spaces.filter((space) => space.netMinor !== 0);
  const [mainTotal, ...otherTotals] = sumByCurrency(unsettledSpaces, ['netMinor']).filter(
    (total) => total.netMinor !== 0,
  );

  if (!mainTotal) {
    const isSettled = unsettledSpaces.length === 0;
    return (
      <SummaryCard
        label={t('home.summary.greeting', { name })}
        title={isSettled ? t('home.summary.settled') : t('home.summary.even')}
        caption={isSettled ? t('home.summary.settledCaption') : t('home.summary.evenCaption')}
      />
    );
  }

  return (
    <SummaryCard
      label={t(mainTotal.netMinor > 0 ? 'home.summary.getBack' : 'home.summary.owe', { name })}
      isOwing={mainTotal.netMinor < 0}
      amountMinor={Math.abs(mainTotal.netMinor)}
      currency={mainTotal.currency}
      caption={t('home.summary.groupCount', { count: mainTotal.itemCount })}
    >
      {otherTotals.map(({ currency, netMinor }) => (
        <SummaryLine
          key={currency}
          label={t(netMinor > 0 ? 'home.summary.getBackInCurrency' : 'home.summary.oweInCurrency', {
            currency,
          })}
          value={formatMoney(Math.abs(netMinor), currency)}
        />
      ))}
    </SummaryCard>
  );
}

export function HomeView({ home, onRefresh }) {
  const { t } = useTranslation();
  const attentionItems = useAttentionItems(home);
  const properties = home.spaces.filter((space) => space.kind === 'property');
  const friendGroups = home.spaces.filter((space) => space.kind === 'friend_group');

  return (
    <List
      items={[...properties, ...friendGroups]}
      renderItem={(space) => <SpaceCard space={space} />}
      getSectionTitle={(space) =>
        space.kind === 'property' ? t('home.properties') : t('home.friendGroups')
      }
      isJoined={false}
      onRefresh={onRefresh}
      header={
        <>
          <OverallBalanceSummary spaces={home.spaces} />
          {attentionItems.length > 0 && <SectionHeader title={t('home.attention.title')} />}
          <AttentionList items={attentionItems} />
        </>
      }
    />
  );
}
