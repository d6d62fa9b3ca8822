import { useTranslation } from 'react-i18next';

import { describeAttentionItems } from '../utils/attentionItems';
import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';
import { useQueuedExpenses } from './useQueuedExpenses';

/** Describes the server's attention items, and the queued expenses that the server refused. */
export function useAttentionItems({ spaces, attentionItems }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useCurrentTime();
  const rejectedExpenseItems = useQueuedExpenses()
    .filter((entry) => entry.rejection)
    .map(({ spaceId, request }) => ({
      type: 'expense_rejected',
      spaceId,
      expenseId: request.id,
      title: request.title,
    }));

  const items = [...attentionItems, ...rejectedExpenseItems];
  return describeAttentionItems(items, { spaces, now, t, formatters });
}
