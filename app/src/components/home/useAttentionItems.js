import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useRejectedEntries } from '../../hooks/useOutboxEntries';
import { describeAttentionItems } from './attentionItems';

/** Describes the server's attention items, and the outbox entries that the server refused. */
export function useAttentionItems({ spaces, attentionItems }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useCurrentTime();
  const rejectedItems = useRejectedEntries().map((entry) => ({
    type: 'entry_rejected',
    spaceId: entry.spaceId,
    entry,
  }));

  // These come first, because a collapsed list must not hide money that was not saved.
  const items = [...rejectedItems, ...attentionItems];
  return describeAttentionItems(items, { spaces, now, t, formatters });
}
