import { addCalendarDays } from '@hanjip/domain/dates';
import { getExchangeRate } from '@hanjip/domain/exchangeRates';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useOutboxEntries } from '../../hooks/useOutboxEntries';
import { useExpenseSuggestions } from '../../queries/expenseSuggestions';
import { getDeviceDate } from '../../utils/deviceDate';

function isNewExpense({ resourceType, operation, stored }) {
  return resourceType === 'expense' && operation.type === 'save' && !stored;
}

/**
 * Returns `{ currency, rate }` of the user's last expense in a friend group, queued ones included,
 * if it is in another currency and dated yesterday or later. Otherwise returns null.
 */
export function findTripConversion({ space, ownMember, recentExpenses, entries, today }) {
  const lastExpense =
    entries.findLast(isNewExpense)?.operation.request ??
    recentExpenses.find(({ createdByMemberId }) => createdByMemberId === ownMember.id);

  if (space.kind !== 'friend_group' || !lastExpense?.original) return null;
  if (lastExpense.expenseDate < addCalendarDays(today, -1)) return null;
  return {
    currency: lastExpense.original.currency,
    rate: getExchangeRate(lastExpense, space.currency),
  };
}

export function useTripConversion() {
  const { space, ownMember } = useCurrentSpace();
  const { recentExpenses } = useExpenseSuggestions(space.id);
  const entries = useOutboxEntries(space.id);
  return findTripConversion({ space, ownMember, recentExpenses, entries, today: getDeviceDate() });
}
