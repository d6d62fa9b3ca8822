import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentForm } from '../components/settlements/PaymentForm';
import { FormLoader } from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useEditedOutboxEntry } from '../hooks/useOutboxEntries';
import { useBalancesQuery } from '../queries/balances';

/**
 * An amount in another currency is typed again. Saving a payment whose transfer someone else has
 * settled records a second payment, which names no transfer.
 */
function getEntryPrefill({ operation: { request }, error }, currency) {
  return {
    ...request,
    amountMinor: request.currency === currency ? request.amountMinor : undefined,
    transferId: error?.code === 'transfer_already_settled' ? undefined : request.transferId,
    isTransferOutdated: error?.code === 'transfer_outdated',
  };
}

/** Records a payment, or corrects the outbox entry `entryId`. The other params prefill the form. */
export function RecordPaymentScreen({ route }) {
  const { spaceId, entryId, ...prefill } = route.params;
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const entry = useEditedOutboxEntry(entryId);
  const balancesQuery = useBalancesQuery(spaceId, { excludedEntryId: entryId });
  // Balances only improve the form, so it opens without them offline or after a failed read.
  const { isLoading, failureCount } = balancesQuery;
  const canOpen = !isLoading || failureCount > 0;
  const [isReady, setIsReady] = useState(canOpen);
  if (canOpen && !isReady) setIsReady(true);
  if (!canOpen && !isReady)
    return <FormLoader title={t('payments.record')} query={balancesQuery} />;

  return (
    <PaymentForm
      balances={balancesQuery.data}
      prefill={entry ? getEntryPrefill(entry, space.currency) : prefill}
      entry={entry}
    />
  );
}
