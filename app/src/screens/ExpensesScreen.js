import { getPeriod } from '@hanjip/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddExpenseButton } from '../components/expenses/AddExpenseButton';
import { ExpenseList } from '../components/expenses/ExpenseList';
import { PeriodSummary } from '../components/expenses/PeriodSummary';
import { ActionChips, EmptyState, Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useExpenseList } from '../queries/expenses';
import { getDeviceDate } from '../utils/deviceDate';

export function ExpensesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { space } = useCurrentSpace();
  // A trip is not kept by the month, so a friend group opens on all time.
  const [period, setPeriod] = useState(() =>
    space.kind === 'property' ? getPeriod(getDeviceDate()) : undefined,
  );
  const { query, expenses, totals } = useExpenseList({ period });
  const openScreen = (name, params) => navigation.navigate(name, { spaceId: space.id, ...params });

  const actions = [
    {
      label: t('common.search'),
      'aria-label': t('expenses.search'),
      icon: 'magnify',
      onPress: () => openScreen('ExpenseSearch'),
    },
    { label: t('expenses.billsChip'), icon: 'repeat', onPress: () => openScreen('Bills') },
    {
      label: t('insights.title'),
      icon: 'chart-bar',
      onPress: () => openScreen('Insights', { period }),
    },
  ];

  return (
    <Screen isTab floatingButton={<AddExpenseButton spaceId={space.id} />}>
      <ExpenseList
        query={query}
        expenses={expenses}
        isSingleMonth={Boolean(period)}
        header={
          <>
            <PeriodSummary
              period={period}
              onChangePeriod={setPeriod}
              totals={totals}
              isLoading={query.isLoading}
            />
            <ActionChips actions={actions} />
          </>
        }
        empty={
          <EmptyState
            illustration="expenses"
            title={
              period
                ? t('expenses.emptyTitle', { month: formatMonth(period) })
                : t('expenses.emptyAllTimeTitle')
            }
            message={t('expenses.emptyMessage')}
            isCompact
          />
        }
      />
    </Screen>
  );
}
