import { toExpenseInput } from '@hanjip/domain/expenses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseForm } from '../components/expenses/ExpenseForm';
import { OutboxBanner } from '../components/outbox/OutboxBanner';
import { FormLoader, useCloseScreen } from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useEditedOutboxEntry } from '../hooks/useOutboxEntries';
import { useExpenseQuery } from '../queries/expenses';
import { reportOutcome } from '../services/outboxFeedback';
import { enqueueOperation } from '../stores/outboxStore';
import { CONFLICT_ERROR_CODES } from '../utils/outboxEntries';

/** Amounts that were typed in another currency mean nothing in `currency`, so they start empty. */
function toInputInCurrency(expense, currency) {
  const input = toExpenseInput(expense);
  if ((expense.currency ?? currency) === currency) return input;
  return {
    ...input,
    amountMinor: null,
    original: null,
    participants: input.participants.map((participant) => ({ ...participant, shareMinor: null })),
    payers: input.payers?.map((payer) => ({ ...payer, paidMinor: null })),
    items: input.items?.map((item) => ({ ...item, amountMinor: null })),
  };
}

function EditExpenseForm({ latestExpense, baseExpense = latestExpense, entry }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const closeScreen = useCloseScreen();
  // The edit is based on the version that the form started from, whatever is fetched later.
  const [expense] = useState(baseExpense);
  const { id: spaceId, currency } = space;

  async function saveExpense(request, photoChanges) {
    const target = entry ?? { resourceType: 'expense', id: expense.id, spaceId, stored: expense };
    const queuedEntry = await enqueueOperation(target, { type: 'save', request }, photoChanges);
    // The detail screen explains a conflict, and a toast would cover that.
    reportOutcome(queuedEntry, {
      storedMessage: t('expenses.updated'),
      handledErrorCodes: CONFLICT_ERROR_CODES,
    });
    closeScreen();
  }

  return (
    <ExpenseForm
      title={t('expenses.edit')}
      input={toInputInCurrency(expense, currency)}
      expense={latestExpense}
      banner={entry?.status === 'rejected' && <OutboxBanner entry={entry} />}
      recoveryParams={{ baseExpense: expense }}
      onSubmit={saveExpense}
    />
  );
}

export function EditExpenseScreen({ route }) {
  const { spaceId, expenseId, baseExpense } = route.params;
  const { t } = useTranslation();
  const entry = useEditedOutboxEntry(expenseId);
  const query = useExpenseQuery(spaceId, expenseId);

  return (
    <FormLoader title={t('expenses.edit')} query={query}>
      {(expense) => (
        <EditExpenseForm latestExpense={expense} baseExpense={baseExpense} entry={entry} />
      )}
    </FormLoader>
  );
}
