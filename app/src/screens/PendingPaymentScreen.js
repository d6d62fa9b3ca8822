import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '../components/form';
import { EntryHeadline } from '../components/outbox/EntryHeadline';
import { OutboxActions } from '../components/outbox/OutboxActions';
import { OutboxBanner } from '../components/outbox/OutboxBanner';
import { Screen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { useOutboxEntry } from '../hooks/useOutboxEntries';
import { getSettlementLabel } from '../utils/payments';

/** A payment that is still in the outbox. The screen closes when it leaves. */
export function PendingPaymentScreen({ navigation, route }) {
  const { spaceId, entryId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const household = useHousehold(spaceId).data;
  const entry = useOutboxEntry(entryId);

  useEffect(() => {
    if (!entry) closeScreen();
  }, [entry, closeScreen]);
  if (!entry) return <Screen title={t('outbox.paymentTitle')} />;

  const payment = entry.operation.request;
  const openForm = () => navigation.navigate('RecordPayment', { spaceId, entryId });
  return (
    <Screen
      title={t('outbox.paymentTitle')}
      subtitle={household?.space.name}
      isScrollable
      footer={
        <OutboxActions
          entry={entry}
          editLabel={t('outbox.editPayment')}
          onEdit={household && openForm}
        />
      }
    >
      <OutboxBanner entry={entry} />
      <EntryHeadline
        title={household ? getSettlementLabel(t, household, payment) : t('outbox.paymentTitle')}
        amountMinor={payment.amountMinor}
        currency={payment.currency}
      />
    </Screen>
  );
}
