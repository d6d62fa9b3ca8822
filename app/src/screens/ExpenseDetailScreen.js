import { canChangeExpense } from '@hanjip/domain/ledgerPermissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ExpenseActions } from '../components/expenses/ExpenseActions';
import { ExpenseDifferences } from '../components/expenses/ExpenseDifferences';
import { ExpenseSummary } from '../components/expenses/ExpenseSummary';
import { EntryOverview } from '../components/outbox/EntryOverview';
import { OutboxActions } from '../components/outbox/OutboxActions';
import { OutboxBanner } from '../components/outbox/OutboxBanner';
import { CurrentSpaceProvider } from '../components/spaces/CurrentSpaceProvider';
import { Banner, Button, IconButton, QueryState, Screen, Text } from '../components/ui';
import { DetailSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useExpenseQuery, useRestoreExpenseMutation } from '../queries/expenses';
import { isConflict } from '../utils/outboxEntries';

function PendingExpense({ expense }) {
  const { stored, status, operation } = expense.outboxEntry;
  const hasTwoVersions = status === 'rejected' && stored && operation.type === 'save';

  return (
    <>
      <OutboxBanner entry={expense.outboxEntry} />
      {hasTwoVersions && <ExpenseDifferences own={expense} stored={stored} />}
      <ExpenseSummary expense={expense} />
    </>
  );
}

function StoredExpense({ expense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space, ownMember } = useCurrentSpace();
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
      <ExpenseSummary expense={expense} />
      {!expense.deletedAt && (
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('expenses.detail.duplicate')}
          onPress={() =>
            navigation.navigate('AddExpense', {
              spaceId: space.id,
              duplicatedExpenseId: expense.id,
            })
          }
        />
      )}
      {!canChangeExpense(ownMember, expense) && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('expenses.whoCanChange')}
        </Text>
      )}
    </>
  );
}

function ExpenseDetail({ spaceId, expenseId, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ownMember } = useCurrentSpace();
  const restoreMutation = useRestoreExpenseMutation(spaceId);
  const expense = query.data;
  const openForm = () => navigation.navigate('EditExpense', { spaceId, expenseId });
  const restoreExpense = () => restoreMutation.mutate(expenseId);

  const entry = expense?.outboxEntry;
  if (entry) {
    // In a conflict, the footer holds the choice between the versions instead of Edit.
    const hasEditInHeader = isConflict(entry) && entry.operation.type === 'save';
    return (
      <Screen
        title={t('expenses.detailTitle')}
        isScrollable
        actions={
          hasEditInHeader && (
            <IconButton icon="pencil-outline" label={t('expenses.edit')} onPress={openForm} />
          )
        }
        footer={<OutboxActions entry={entry} editLabel={t('expenses.edit')} onEdit={openForm} />}
      >
        <PendingExpense expense={expense} />
      </Screen>
    );
  }

  const canChange = Boolean(query.data) && canChangeExpense(ownMember, expense);
  return (
    <Screen
      title={t('expenses.detailTitle')}
      isScrollable
      onRefresh={query.refetch}
      actions={
        canChange &&
        !expense.deletedAt && (
          <ExpenseActions expense={expense} onEdit={openForm} onRestore={restoreExpense} />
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
        {() => <StoredExpense expense={expense} />}
      </QueryState>
    </Screen>
  );
}

export function ExpenseDetailScreen({ route }) {
  const { spaceId, expenseId } = route.params;
  const { t } = useTranslation();
  const query = useExpenseQuery(spaceId, expenseId);
  const entry = query.data?.outboxEntry;
  const title = t('expenses.detailTitle');

  return (
    <CurrentSpaceProvider
      spaceId={spaceId}
      fallback={entry && <EntryOverview screenTitle={title} entry={entry} resource={query.data} />}
    >
      <ExpenseDetail spaceId={spaceId} expenseId={expenseId} query={query} />
    </CurrentSpaceProvider>
  );
}
