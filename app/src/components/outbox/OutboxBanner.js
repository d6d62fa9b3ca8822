import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage, isConnectionError } from '../../services/apiErrors';
import { isConflict } from '../../utils/outboxEntries';
import { Banner } from '../ui';

function RejectionBanner({ entry }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { error, stored, operation } = entry;

  function getMessage() {
    if (isConflict(entry)) {
      if (operation.type === 'delete') return t('outbox.deletionConflictMessage');
      return stored.deletedAt ? t('outbox.deletedConflictMessage') : t('outbox.conflictMessage');
    }
    if (error.code === 'forbidden' && entry.resourceType === 'settlement') {
      return t('outbox.forbiddenSettlementMessage');
    }
    if (error.code !== 'currency_changed') return getErrorMessage(error);
    return t('outbox.currencyChangedMessage', {
      amount: formatMoney(operation.request.amountMinor, operation.request.currency),
      currency: error.details.spaceCurrency,
    });
  }

  function getTitle() {
    if (stored || operation.type !== 'save') return t('outbox.rejectedChangeTitle');
    return entry.resourceType === 'expense'
      ? t('expenses.rejectedTitle')
      : t('outbox.rejectedSettlementTitle');
  }

  return <Banner tone="danger" title={getTitle()} message={getMessage()} />;
}

/** Says why `entry` is not on the server yet. */
export function OutboxBanner({ entry }) {
  const { t } = useTranslation();
  if (entry.status === 'rejected') return <RejectionBanner entry={entry} />;

  const hasServerError = entry.status === 'failed' && !isConnectionError(entry.error);
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={
        entry.operation.type === 'delete' ? t('outbox.pendingDeletion') : t('expenses.pendingTitle')
      }
      message={hasServerError ? t('outbox.serverErrorMessage') : t('outbox.pendingMessage')}
    />
  );
}
