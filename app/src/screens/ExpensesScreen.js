import { getPeriod } from '@hanjip/domain/dates';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddExpenseButton } from '../components/expenses/AddExpenseButton';
import { ExpenseRow } from '../components/expenses/ExpenseRow';
import { MonthSummary } from '../components/expenses/MonthSummary';
import { EmptyState, List, QueryState, Screen } from '../components/ui';
import { ListSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useDateLabel } from '../hooks/useDateLabel';
import { useFormatters } from '../hooks/useFormatters';
import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { useExpensesQuery } from '../queries/expenses';
import { getDeviceDate } from '../utils/deviceDate';
import { addTermsToMonth, listPendingTerms, mergePendingExpenses } from '../utils/pendingLedger';

export function ExpensesScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const getDateLabel = useDateLabel();
  const [period, setPeriod] = useState(() => getPeriod(getDeviceDate()));
  const { space, ownMember } = useCurrentSpace();
  const expensesQuery = useExpensesQuery(spaceId, period);
  const entries = useOutboxEntries(spaceId);
  const month = expensesQuery.data;
  const expenses = useMemo(
    () => mergePendingExpenses(month?.items ?? [], entries, period),
    [month, entries, period],
  );

  const terms = listPendingTerms(entries, {
    currency: space.currency,
    readAt: expensesQuery.dataUpdatedAt,
  });
  const totals = month && addTermsToMonth(month, terms, { period, ownMemberId: ownMember.id });
  const emptyState = (
    <EmptyState
      illustration="expenses"
      title={t('expenses.emptyTitle', { month: formatMonth(period) })}
      message={t('expenses.emptyMessage')}
      isCompact
    />
  );

  return (
    <Screen isTab floatingButton={<AddExpenseButton spaceId={spaceId} />}>
      <List
        query={expensesQuery}
        items={expenses}
        renderItem={(expense) => <ExpenseRow expense={expense} />}
        getSectionTitle={(expense) =>
          expense.isPinned ? t('expenses.notSynced') : getDateLabel(expense.expenseDate)
        }
        header={
          <MonthSummary
            space={space}
            period={period}
            onChangePeriod={setPeriod}
            onSearch={() => navigation.navigate('ExpenseSearch', { spaceId })}
            totals={totals}
          />
        }
        footer={
          <QueryState query={expensesQuery} skeleton={<ListSkeleton leading="tile" />}>
            {() => expenses.length === 0 && emptyState}
          </QueryState>
        }
      />
    </Screen>
  );
}
