import { sumIntegers } from '@hanjip/domain/allocation';
import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '../components/expenses/CategoryTile';
import { useExpenseTexts } from '../components/expenses/useExpenseTexts';
import { calculateChangePercent } from '../components/insights/chartLayout';
import { SpendingChart } from '../components/insights/SpendingChart';
import { MemberAvatar } from '../components/members/MemberAvatar';
import {
  Amount,
  Badge,
  Banner,
  Card,
  EmptyState,
  ListRow,
  MonthSwitcher,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { useSpaceDate } from '../hooks/useSpaceDate';
import { useInsightsQuery } from '../queries/expenses';
import { isUnsynced } from '../utils/outboxEntries';

function ChangeBadge({ insights }) {
  const { t } = useTranslation();
  const { formatMonth, formatWholePercent } = useFormatters();
  const changePercent = calculateChangePercent(insights);
  if (changePercent === null) return null;

  const values = {
    percent: formatWholePercent(Math.abs(changePercent)),
    month: formatMonth(addPeriods(insights.period, -1)),
  };
  if (changePercent === 0) return <Badge icon="equal" label={t('insights.same', values)} />;
  if (changePercent > 0)
    return <Badge tone="warning" icon="arrow-up" label={t('insights.more', values)} />;
  return <Badge tone="success" icon="arrow-down" label={t('insights.less', values)} />;
}

function TotalCard({ insights, isOwn, onOpenExpenses }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatDateRange } = useExpenseTexts();
  const { period, fromDate, toDate, totalMinor } = insights;

  function getLabel() {
    if (!period) return `${t('insights.wholeTrip')} · ${formatDateRange(fromDate, toDate)}`;
    if (isOwn) return t('expenses.yourShare');
    return space.kind === 'property' ? t('expenses.houseTotal') : t('expenses.groupTotal');
  }

  return (
    <Card>
      <View>
        <Text variant="caption" color="textSecondary">
          {getLabel()}
        </Text>
        <View style={styles.total}>
          <Amount variant="headline" amountMinor={totalMinor} currency={space.currency} />
          <ChangeBadge insights={insights} />
        </View>
      </View>
      <SpendingChart insights={insights} onPress={onOpenExpenses} />
    </Card>
  );
}

function CategoryTotals({ categoryTotals, onOpenExpenses }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatWholePercent } = useFormatters();
  const spentMinor = sumIntegers(categoryTotals.map(({ totalMinor }) => Math.max(totalMinor, 0)));

  function formatPart(totalMinor) {
    if (totalMinor <= 0) return undefined;
    return formatWholePercent(Math.round((100 * totalMinor) / spentMinor));
  }

  return (
    <>
      <SectionHeader title={t('insights.byCategory')} />
      <RowGroup>
        {categoryTotals.map(({ category, totalMinor }) => (
          <ListRow
            key={category}
            isDense
            title={t(`categories.${category}`)}
            subtitle={formatPart(totalMinor)}
            leading={<CategoryTile category={category} size={36} />}
            trailing={<Amount amountMinor={totalMinor} currency={space.currency} align="end" />}
            onPress={() => onOpenExpenses({ category })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function PersonTotals({ people, onOpenExpenses }) {
  const { t } = useTranslation();
  const { space, getMember, getMemberLabel } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  return (
    <>
      <SectionHeader title={t('insights.byPerson')} />
      <RowGroup>
        {people.map(({ memberId, paidMinor, shareMinor }) => (
          <ListRow
            key={memberId}
            isDense
            title={getMemberLabel(memberId)}
            titleLines={2}
            subtitle={t('insights.paid', { amount: formatMoney(paidMinor, space.currency) })}
            leading={<MemberAvatar member={getMember(memberId)} size={36} />}
            trailing={
              <>
                <Amount amountMinor={shareMinor} currency={space.currency} align="end" />
                <Text variant="small" color="textSecondary" align="end">
                  {t('insights.share')}
                </Text>
              </>
            }
            onPress={() => onOpenExpenses({ memberId })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function InsightsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const currentPeriod = getPeriod(useSpaceDate(space));
  const [period, setPeriod] = useState(
    route.params.period ?? (space.kind === 'property' ? currentPeriod : undefined),
  );
  const [isOwn, setIsOwn] = useState(false);
  const query = useInsightsQuery(space.id, { period, isOwn });
  const hasPendingExpenses = useOutboxEntries(space.id).some(
    (entry) => entry.resourceType === 'expense' && isUnsynced(entry),
  );

  function renderInsights(insights) {
    const { fromDate, toDate, intervals, categoryTotals, people } = insights;
    if ([insights, ...intervals].every((range) => range.categoryTotals.length === 0)) {
      return (
        <EmptyState
          illustration="expenses"
          title={t('insights.emptyTitle')}
          message={isOwn ? t('insights.emptyOwnMessage') : t('insights.emptyMessage')}
          actionLabel={t('expenses.add')}
          actionIcon="plus"
          onAction={() => navigation.navigate('AddExpense', { spaceId: space.id })}
        />
      );
    }

    function openExpenses(selection) {
      const filter = { fromDate, toDate, ...(isOwn && { memberId: ownMember.id }), ...selection };
      navigation.navigate('ExpenseSearch', { spaceId: space.id, filter });
    }

    return (
      <>
        <TotalCard insights={insights} isOwn={isOwn} onOpenExpenses={openExpenses} />
        {categoryTotals.length > 0 && (
          <CategoryTotals categoryTotals={categoryTotals} onOpenExpenses={openExpenses} />
        )}
        {people.length > 0 && <PersonTotals people={people} onOpenExpenses={openExpenses} />}
      </>
    );
  }

  return (
    <Screen
      title={t('insights.title')}
      subtitle={space.name}
      isScrollable
      onRefresh={query.refetch}
    >
      <SegmentedControl
        variant="surface"
        label={t('insights.scope')}
        options={[
          { value: false, label: t('insights.everyone') },
          { value: true, label: t('insights.justMe') },
        ]}
        value={isOwn}
        onChange={setIsOwn}
      />
      {period && <MonthSwitcher period={period} onChange={setPeriod} style={styles.switcher} />}
      {hasPendingExpenses && <Banner tone="warning" message={t('insights.excludesPending')} />}
      <QueryState
        query={query}
        skeleton={<ListSkeleton hasSummary summaryHeight={290} rowCount={3} />}
      >
        {renderInsights}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { marginVertical: -spacing.sm },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
