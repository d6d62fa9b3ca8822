import { getPeriod } from '@hanjip/domain/dates';
import { createExpenseSchema } from '@hanjip/domain/schemas/expenseSchemas';
import { useTranslation } from 'react-i18next';

import { ExpenseForm } from '../components/expenses/ExpenseForm';
import { FormLoader } from '../components/form';
import { useClientId } from '../hooks/useClientId';
import { useFormatters } from '../hooks/useFormatters';
import { useHousehold } from '../hooks/useHousehold';
import { useIsOnline } from '../hooks/useIsOnline';
import { showSuccess } from '../services/feedback';
import { enqueueExpense } from '../stores/expenseQueueStore';
import { getDeviceDate } from '../utils/deviceDate';

export function AddExpenseScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const isOnline = useIsOnline();
  const id = useClientId();
  const householdQuery = useHousehold(spaceId);

  function getConfirmation(period) {
    if (!isOnline) return t('expenses.queued');
    if (period === getPeriod(getDeviceDate())) return t('expenses.added');
    return t('expenses.addedToPeriod', { period: formatPeriod(period) });
  }

  async function saveExpense(request) {
    await enqueueExpense(spaceId, request);
    showSuccess(getConfirmation(getPeriod(request.expenseDate)));
    navigation.goBack();
  }

  return (
    <FormLoader title={t('expenses.add')} query={householdQuery}>
      {(household) => (
        <ExpenseForm
          title={t('expenses.add')}
          household={household}
          schema={createExpenseSchema}
          identity={{ id }}
          onSubmit={saveExpense}
        />
      )}
    </FormLoader>
  );
}
