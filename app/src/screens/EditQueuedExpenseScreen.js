import { createExpenseSchema } from '@hanjip/domain/schemas/expenseSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseForm } from '../components/expenses/ExpenseForm';
import { QueueStatusBanner } from '../components/expenses/QueueStatusBanner';
import { FormLoader } from '../components/form';
import { useHousehold } from '../hooks/useHousehold';
import { useQueuedExpenses } from '../hooks/useQueuedExpenses';
import { showSuccess } from '../services/feedback';
import { replaceQueuedExpense } from '../stores/expenseQueueStore';
import { toQueuedExpense } from '../utils/queuedExpenses';

export function EditQueuedExpenseScreen({ navigation, route }) {
  const { spaceId, expenseId } = route.params;
  const { t } = useTranslation();
  const householdQuery = useHousehold(spaceId);
  const entries = useQueuedExpenses(spaceId);
  // The entry leaves the queue if it syncs while this form is open; saving then says so.
  const [entry] = useState(() => entries.find(({ request }) => request.id === expenseId));

  async function saveExpense(request) {
    await replaceQueuedExpense(request);
    showSuccess(t('expenses.updated'));
    navigation.goBack();
  }

  return (
    <FormLoader title={t('expenses.edit')} query={householdQuery}>
      {(household) => (
        <ExpenseForm
          title={t('expenses.edit')}
          household={household}
          expense={toQueuedExpense(entry)}
          schema={createExpenseSchema}
          identity={{ id: expenseId }}
          banner={entry.rejection && <QueueStatusBanner entry={entry} />}
          onSubmit={saveExpense}
        />
      )}
    </FormLoader>
  );
}
