import { createExpenseSchema } from '@hanjip/domain/schemas/expenseSchemas';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BillPeriodBanner } from '../components/bills/BillPeriodBanner';
import { ExpenseForm } from '../components/expenses/ExpenseForm';
import { AlreadySavedSheet, FormLoader, useCloseScreen } from '../components/form';
import { EmptyState, FormScreen } from '../components/ui';
import { useFormatters } from '../hooks/useFormatters';
import { useHousehold } from '../hooks/useHousehold';
import { useAmountRequestQuery, useRecordBillExpenseMutation } from '../queries/bills';
import { combineQueries } from '../queries/combineQueries';
import { showSuccess } from '../services/feedback';
import { removeDepartedMembers } from '../utils/bills';

function createExpenseDraft(bill, dueDate, household) {
  const { participants, ...split } = removeDepartedMembers(bill, household);
  const { title, category } = bill;
  return { ...split, title, category, expenseDate: dueDate, shares: participants };
}

export function BillAmountScreen({ route }) {
  const { spaceId, billId, period } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { formatMoney, formatPeriod } = useFormatters();
  const query = combineQueries(
    useHousehold(spaceId),
    useAmountRequestQuery(spaceId, billId, period),
  );
  const recordMutation = useRecordBillExpenseMutation(spaceId, billId, period);
  const title = t('bills.enterAmount');

  async function saveExpense(request) {
    await recordMutation.mutateAsync(request);
    showSuccess(t('expenses.added'));
    closeScreen();
  }

  function openExpense({ id: expenseId }) {
    closeScreen({ nextAction: StackActions.replace('ExpenseDetail', { spaceId, expenseId }) });
  }

  function renderForm(household, amountRequest) {
    if (!amountRequest) {
      return (
        <FormScreen title={title}>
          <EmptyState
            illustration="bills"
            title={t('bills.settledTitle')}
            message={t('bills.settledMessage', { month: formatPeriod(period) })}
            actionLabel={t('common.done')}
            onAction={() => closeScreen()}
          />
        </FormScreen>
      );
    }
    const { bill, dueDate } = amountRequest;
    return (
      <ExpenseForm
        title={title}
        household={household}
        expense={createExpenseDraft(bill, dueDate, household)}
        schema={createExpenseSchema}
        banner={
          <BillPeriodBanner bill={bill} period={period} currency={household.space.currency} />
        }
        onSubmit={saveExpense}
      />
    );
  }

  return (
    <FormLoader title={title} query={query}>
      {([household, amountRequest]) => (
        <>
          {renderForm(household, amountRequest)}
          <AlreadySavedSheet
            mutation={recordMutation}
            listFields={(expense) => [
              [t('expenses.title'), expense.title],
              [t('expenses.amount'), formatMoney(expense.amountMinor, household.space.currency)],
            ]}
            onAction={openExpense}
          />
        </>
      )}
    </FormLoader>
  );
}
