import { updateExpenseSchema } from '@hanjip/domain/schemas/expenseSchemas';
import { useTranslation } from 'react-i18next';

import { ExpenseForm } from '../components/expenses/ExpenseForm';
import { FormLoader } from '../components/form';
import { Banner } from '../components/ui';
import { useEditedVersion } from '../hooks/useEditedVersion';
import { useHousehold } from '../hooks/useHousehold';
import { combineQueries } from '../queries/combineQueries';
import { useExpenseQuery, useUpdateExpenseMutation } from '../queries/expenses';
import { showSuccess } from '../services/feedback';

function EditExpenseForm({ household, initialExpense, onSaved }) {
  const { t } = useTranslation();
  const {
    resource: expense,
    hasConflict,
    handleSaveError,
  } = useEditedVersion(initialExpense, {
    conflictCode: 'expense_version_conflict',
    detailsKey: 'expense',
  });
  const updateMutation = useUpdateExpenseMutation(household.space.id, expense.id);

  async function saveExpense(request) {
    await updateMutation.mutateAsync(request, { onError: handleSaveError });
    showSuccess(t('expenses.updated'));
    onSaved();
  }

  return (
    <ExpenseForm
      key={expense.version}
      title={t('expenses.edit')}
      household={household}
      expense={expense}
      schema={updateExpenseSchema}
      identity={{ version: expense.version }}
      banner={
        hasConflict && (
          <Banner
            tone="warning"
            title={t('expenses.conflictTitle')}
            message={t('expenses.conflictMessage')}
          />
        )
      }
      onSubmit={saveExpense}
    />
  );
}

export function EditExpenseScreen({ navigation, route }) {
  const { spaceId, expenseId } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(useHousehold(spaceId), useExpenseQuery(spaceId, expenseId));

  return (
    <FormLoader title={t('expenses.edit')} query={query}>
      {([household, expense]) => (
        <EditExpenseForm
          household={household}
          initialExpense={expense}
          onSaved={navigation.goBack}
        />
      )}
    </FormLoader>
  );
}
