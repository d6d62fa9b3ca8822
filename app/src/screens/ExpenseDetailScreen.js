import { canChangeExpense } from '@hanjip/domain/ledgerPermissions';
import { useTranslation } from 'react-i18next';

import { ExpenseActions } from '../components/expenses/ExpenseActions';
import { ExpenseSummary } from '../components/expenses/ExpenseSummary';
import { ExpenseVersions } from '../components/expenses/ExpenseVersions';
import { EntryHeadline } from '../components/outbox/EntryHeadline';
import { OutboxActions } from '../components/outbox/OutboxActions';
import { OutboxBanner } from '../components/outbox/OutboxBanner';
import { DetailSkeleton } from '../components/skeletons';
import { Banner, Button, IconButton, QueryState, Screen, Text } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { combineQueries } from '../queries/combineQueries';
import { useExpenseQuery, useRestoreExpenseMutation } from '../queries/expenses';
import { isConflict } from '../utils/outboxEntries';

function PendingExpense({ expense, household }) {
  const { stored, status, operation } = expense.outboxEntry;
  const hasTwoVersions = status === 'rejected' && stored && operation.type === 'save';

  function renderExpense() {
    if (!household) return <EntryHeadline {...expense} />;
    if (hasTwoVersions)
      return <ExpenseVersions household={household} own={expense} stored={stored} />;
    return <ExpenseSummary expense={expense} household={household} />;
  }

  return (
    <>
      <OutboxBanner entry={expense.outboxEntry} />
      {renderExpense()}
    </>
  );
}

function StoredExpense({ expense, household }) {
  const { t } = useTranslation();
  return (
    <>
      {expense.deletedAt && (
        <Banner
          tone="warning"
          icon="trash-can-outline"
          title={t('expenses.deletedTitle')}
          message={t('expenses.deletedMessage')}
        />
      )}
      <ExpenseSummary expense={expense} household={household} />
      {!canChangeExpense(household.ownMember, expense) && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('expenses.whoCanChange')}
        </Text>
      )}
    </>
  );
}

export function ExpenseDetailScreen({ navigation, route }) {
  const { spaceId, expenseId } = route.params;
  const { t } = useTranslation();
  const householdQuery = useHousehold(spaceId);
  const expenseQuery = useExpenseQuery(spaceId, expenseId);
  const restoreMutation = useRestoreExpenseMutation(spaceId);
  const query = combineQueries(householdQuery, expenseQuery);
  const household = householdQuery.data;
  const expense = expenseQuery.data;
  const openForm = () => navigation.navigate('EditExpense', { spaceId, expenseId });
  const restoreExpense = () => restoreMutation.mutate(expenseId);

  const entry = expense?.outboxEntry;
  if (entry) {
    // In a conflict, the footer holds the choice between the versions instead of Edit.
    const hasEditInHeader = household && isConflict(entry) && entry.operation.type === 'save';
    return (
      <Screen
        title={t('expenses.detailTitle')}
        isScrollable
        actions={
          hasEditInHeader && (
            <IconButton icon="pencil-outline" label={t('expenses.edit')} onPress={openForm} />
          )
        }
        footer={
          <OutboxActions
            entry={entry}
            editLabel={t('expenses.edit')}
            onEdit={household && openForm}
          />
        }
      >
        <PendingExpense expense={expense} household={household} />
      </Screen>
    );
  }

  const canChange = Boolean(query.data) && canChangeExpense(household.ownMember, expense);
  return (
    <Screen
      title={t('expenses.detailTitle')}
      isScrollable
      onRefresh={query.refetch}
      actions={
        canChange &&
        !expense.deletedAt && (
          <ExpenseActions
            expense={expense}
            space={household.space}
            onEdit={openForm}
            onRestore={restoreExpense}
          />
        )
      }
      footer={
        canChange &&
        expense.deletedAt && (
          <Button
            label={t('expenses.restore')}
            icon="restore"
            isBusy={restoreMutation.isPending}
            onPress={restoreExpense}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <StoredExpense expense={expense} household={household} />}
      </QueryState>
    </Screen>
  );
}
