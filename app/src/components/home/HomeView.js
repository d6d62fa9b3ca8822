import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { Button, List, SectionHeader, SummaryCard, SummaryLine } from '../ui';
import { AttentionList } from './AttentionList';
import { sumByCurrency } from './currencyTotals';
import { SpaceCard } from './SpaceCard';
import { getDueRentMinor, useAttentionItems } from './useAttentionItems';

const RENT_ITEM_TYPES = ['rent_due', 'rent_overdue', 'rent_rejected'];

/** The spaces that are not archived: properties first, then friend groups. */
export function listActiveSpaces(spaces) {
  return ['property', 'friend_group'].flatMap((kind) =>
    spaces.filter((space) => space.kind === kind && !space.isArchived),
  );
}

function describeSpaces(spaces, t) {
  return spaces.length === 1
    ? t('home.summary.inSpace', { name: spaces[0].name })
    : t('home.summary.acrossSpaces', { number: spaces.length });
}

/** Returns the rent that needs attention in its main currency, with its `spaces`, or null. */
function summarizeDueRent({ spaces, attentionItems }) {
  const dueRents = spaces.flatMap((space) =>
    attentionItems
      .filter(({ type, spaceId }) => RENT_ITEM_TYPES.includes(type) && spaceId === space.id)
      .map((item) => ({ space, currency: space.currency, amountMinor: getDueRentMinor(item) })),
  );
  const [total] = sumByCurrency(dueRents, ['amountMinor']);
  if (!total) return null;
  const countedRents = dueRents.filter(({ currency }) => currency === total.currency);
  return { ...total, spaces: [...new Set(countedRents.map(({ space }) => space))] };
}

/**
 * The user's net across their spaces: one currency as the main amount, and a line for each other.
 * Without a net it shows the rent that is due, so that it never says "settled" above that.
 */
function OverallBalanceSummary({ home }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const name = useProfile().displayName;
  const unsettledSpaces = home.spaces.filter((space) => space.netMinor !== 0);
  const [mainTotal, ...otherTotals] = sumByCurrency(unsettledSpaces, ['netMinor']).filter(
    (total) => total.netMinor !== 0,
  );
  const dueRent = summarizeDueRent(home);

  if (!mainTotal && dueRent) {
    return (
      <SummaryCard
        label={t('home.summary.rentDue', { name })}
        isOwing
        amountMinor={dueRent.amountMinor}
        currency={dueRent.currency}
        caption={describeSpaces(dueRent.spaces, t)}
      />
    );
  }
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

  const mainSpaces = unsettledSpaces.filter(({ currency }) => currency === mainTotal.currency);

  return (
    <SummaryCard
      label={t(mainTotal.netMinor > 0 ? 'home.summary.getBack' : 'home.summary.owe')}
      isOwing={mainTotal.netMinor < 0}
      amountMinor={Math.abs(mainTotal.netMinor)}
      currency={mainTotal.currency}
      caption={describeSpaces(mainSpaces, t)}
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

function ArchivedSpaces({ spaces }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        label={t('home.archived', { number: spaces.length })}
        aria-expanded={isExpanded}
        icon={isExpanded ? 'chevron-up' : 'archive-outline'}
        variant="text"
        size="small"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.archiveButton}
      />
      {isExpanded && spaces.map((space) => <SpaceCard key={space.id} space={space} />)}
    </>
  );
}

export function HomeView({ home, onRefresh, onCreateOrJoin }) {
  const { t } = useTranslation();
  const attentionItems = useAttentionItems(home);
  const archivedSpaces = home.spaces.filter((space) => space.isArchived);

  return (
    <List
      items={listActiveSpaces(home.spaces)}
      renderItem={(space) => <SpaceCard space={space} />}
      isJoined={false}
      onRefresh={onRefresh}
      header={
        <>
          <OverallBalanceSummary home={home} />
          {attentionItems.length > 0 && <SectionHeader title={t('home.attention.title')} />}
          <AttentionList items={attentionItems} />
          <SectionHeader
            title={t('home.spaces')}
            actionLabel={t('home.new')}
            actionProps={{ icon: 'plus', 'aria-label': t('home.createOrJoin') }}
            onAction={onCreateOrJoin}
          />
        </>
      }
      footer={archivedSpaces.length > 0 && <ArchivedSpaces spaces={archivedSpaces} />}
    />
  );
}

const styles = StyleSheet.create({
  // The floating button covers the other side.
  archiveButton: { alignSelf: 'flex-start' },
});
