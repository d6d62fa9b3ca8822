import { getPeriod } from '@hanjip/domain/dates';
import { toExpenseInput } from '@hanjip/domain/expenses';
import { useTranslation } from 'react-i18next';

import { ExpenseForm } from '../components/expenses/ExpenseForm';
import { useTripConversion } from '../components/expenses/useTripConversion';
import { FormLoader, useCloseScreen } from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useLastSpaceId } from '../queries/deviceValues';
import { useExpenseQuery } from '../queries/expenses';
import { reportOutcome } from '../services/outboxFeedback';
import { enqueueOperation } from '../stores/outboxStore';
import { getDeviceDate } from '../utils/deviceDate';

/** Returns the input of `expense` for today, without the members who have left since. */
function toDuplicateInput(expense, { getMember, ownMember }) {
  const input = toExpenseInput(expense);
  const isCurrent = (memberId) => !getMember(memberId)?.leftAt;
  const isCurrentRow = ({ memberId }) => isCurrent(memberId);
  return {
    ...input,
    expenseDate: getDeviceDate(),
    payerMemberId: isCurrent(input.payerMemberId) ? input.payerMemberId : ownMember.id,
    payers: input.payers?.every(isCurrentRow) ? input.payers : null,
    participants: input.participants.filter(isCurrentRow),
    items: input.items?.map((item) => ({ ...item, memberIds: item.memberIds.filter(isCurrent) })),
  };
}

function DuplicateExpenseForm({ expenseId, ...formProps }) {
  const currentSpace = useCurrentSpace();
  const query = useExpenseQuery(currentSpace.space.id, expenseId);
  return (
    <FormLoader title={formProps.title} query={query}>
      {(expense) => <ExpenseForm {...formProps} input={toDuplicateInput(expense, currentSpace)} />}
    </FormLoader>
  );
}

export function AddExpenseScreen({ route }) {
  const { spaceId, duplicatedExpenseId, canSwitchSpace } = route.params;
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const closeScreen = useCloseScreen();
  const [, setLastSpaceId] = useLastSpaceId();
  const { space } = useCurrentSpace();
  const { rememberExpense } = useTripConversion(spaceId);

  function getConfirmation(period) {
    if (period === getPeriod(getDeviceDate())) return t('expenses.added');
    return t('expenses.addedToPeriod', { period: formatPeriod(period) });
  }

  async function saveExpense(request, photoChanges) {
    const target = { resourceType: 'expense', id: request.id, spaceId };
    const entry = await enqueueOperation(target, { type: 'save', request }, photoChanges);
    reportOutcome(entry, { storedMessage: getConfirmation(getPeriod(request.expenseDate)) });
    setLastSpaceId(spaceId);
    rememberExpense(request, space);
    closeScreen();
  }

  const formProps = { title: t('expenses.add'), onSubmit: saveExpense };
  return duplicatedExpenseId ? (
    <DuplicateExpenseForm {...formProps} expenseId={duplicatedExpenseId} />
  ) : (
    <ExpenseForm {...formProps} canSwitchSpace={canSwitchSpace} />
  );
}
