import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';

/** Marks a row or total as unsynced. Without an `entry` it reads "Pending sync". */
export function OutboxBadge({ entry }) {
  const { t } = useTranslation();
  if (entry?.status === 'rejected') {
    return <Badge tone="danger" icon="alert-circle-outline" label={t('expenses.needsAttention')} />;
  }
  if (entry?.operation.type === 'delete') {
    return <Badge tone="warning" icon="trash-can-outline" label={t('outbox.pendingDeletion')} />;
  }
  return <Badge tone="warning" icon="cloud-upload-outline" label={t('expenses.pendingSync')} />;
}
