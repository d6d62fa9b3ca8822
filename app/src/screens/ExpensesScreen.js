import { getPeriod } from '@hanjip/domain/dates';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddExpenseButton } from '../components/expenses/AddExpenseButton';
import { ExpenseRow } from '../components/expenses/ExpenseRow';
import { MonthSummary } from '../components/expenses/MonthSummary';
import { ListSkeleton } from '../components/skeletons';
import { EmptyState, List, QueryState, Screen } from '../components/ui';
import { useDateLabel } from '../hooks/useDateLabel';
import { useFormatters } from '../hooks/useFormatters';
import { useHousehold } from '../hooks/useHousehold';
import { useIsOnline } from '../hooks/useIsOnline';
import { useQueuedExpenses } from '../hooks/useQueuedExpenses';
import { useExpensesQuery } from '../queries/expenses';
import { getDeviceDate } from '../utils/deviceDate';
import { mergeQueuedExpenses } from '../utils/queuedExpenses';

export function ExpensesScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const getDateLabel = useDateLabel();
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState(() => getPeriod(getDeviceDate()));
  const household = useHousehold(spaceId).data;
  const expensesQuery = useExpensesQuery(spaceId, period);
  const queueEntries = useQueuedExpenses(spaceId);
  const month = expensesQuery.data;
  const expenses = useMemo(
    () => mergeQueuedExpenses({ storedExpenses: month?.items ?? [], queueEntries, period }),
    [month, queueEntries, period],
  );
  if (!household) return null;

  const queuedCount = expenses.filter((expense) => expense.queueEntry && !expense.isPinned).length;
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
        renderItem={(expense) => <ExpenseRow expense={expense} household={household} />}
        getSectionTitle={(expense) =>
          expense.isPinned ? t('expenses.notSynced') : getDateLabel(expense.expenseDate)
        }
        header={
          <MonthSummary
            space={household.space}
            period={period}
            onChangePeriod={setPeriod}
            onSearch={() => navigation.navigate('ExpenseSearch', { spaceId })}
            totals={month}
            queuedCount={isOnline ? 0 : queuedCount}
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
