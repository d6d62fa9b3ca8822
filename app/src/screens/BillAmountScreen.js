import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseForm } from '../components/expenses/ExpenseForm';
import { Banner, EmptyState, FormScreen } from '../components/ui';
import { FormLoader, useCloseScreen } from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import {
  useRecordBillExpenseMutation,
  useSkipBillPeriodMutation,
  useWaitingPeriodQuery,
} from '../queries/bills';
import { showSuccess } from '../services/feedback';
import { enqueuePhotoChanges } from '../stores/outboxStore';
import { removeDepartedMembers } from '../utils/bills';

/** Names the month whose amount is being entered, and offers to skip it. */
function BillPeriodBanner({ bill, period, currency }) {
  const { t } = useTranslation();
  const { formatMoney, formatPeriod } = useFormatters();
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const skipMutation = useSkipBillPeriodMutation(bill.spaceId, bill.id, period);
  const month = formatPeriod(period);
  const lastAmount = bill.lastAmountMinor && formatMoney(bill.lastAmountMinor, currency);

  return (
    <>
      <Banner
        tone="success"
        icon="repeat"
        title={t('bills.billForMonth', { month })}
        message={lastAmount && t('bills.lastAmountWas', { amount: lastAmount })}
        actionLabel={t('bills.skip')}
        onAction={() => setIsConfirmingSkip(true)}
      />
      <ConfirmSheet
        icon="skip-next-outline"
        isOpen={isConfirmingSkip}
        onClose={() => setIsConfirmingSkip(false)}
        title={t('bills.skipTitle', { month })}
        message={t('bills.skipMessage', { title: bill.title })}
        confirmLabel={t('bills.confirmSkip')}
        isBusy={skipMutation.isPending || skipMutation.isSuccess}
        onConfirm={() => skipMutation.mutate()}
      />
    </>
  );
}

function createExpenseDraft(bill, dueDate, currentSpace) {
  const split = removeDepartedMembers(bill, currentSpace);
  const { title, category } = bill;
  return { ...split, title, category, expenseDate: dueDate };
}

export function BillAmountScreen({ route }) {
  const { spaceId, billId, period } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { formatMoney, formatPeriod } = useFormatters();
  const currentSpace = useCurrentSpace();
  const query = useWaitingPeriodQuery(spaceId, billId, period);
  const recordMutation = useRecordBillExpenseMutation(spaceId, billId, period);
  const title = t('bills.enterAmount');

  async function saveExpense(request, photoChanges) {
    const expense = await recordMutation.mutateAsync(request);
    await enqueuePhotoChanges({ spaceId, expenseId: expense.id }, photoChanges);
    showSuccess(t('expenses.added'));
    closeScreen();
  }

  function openExpense({ id: expenseId }) {
    closeScreen({ nextAction: StackActions.replace('ExpenseDetail', { spaceId, expenseId }) });
  }

  function renderForm(currentSpace, amountRequest) {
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
        input={createExpenseDraft(bill, dueDate, currentSpace)}
        banner={
          <BillPeriodBanner bill={bill} period={period} currency={currentSpace.space.currency} />
        }
        onSubmit={saveExpense}
      />
    );
  }

  return (
    <FormLoader title={title} query={query}>
      {(amountRequest) => (
        <>
          {renderForm(currentSpace, amountRequest)}
          <AlreadySavedSheet
            mutation={recordMutation}
            listFields={(expense) => [
              [t('expenses.title'), expense.title],
              [t('expenses.amount'), formatMoney(expense.amountMinor, currentSpace.space.currency)],
            ]}
            onAction={openExpense}
          />
        </>
      )}
    </FormLoader>
  );
}
