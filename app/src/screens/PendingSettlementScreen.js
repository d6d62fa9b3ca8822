import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryOverview } from '../components/outbox/EntryOverview';
import { getSettlementLabel } from '../components/settlements/settlementLabels';
import { CurrentSpaceProvider } from '../components/spaces/CurrentSpaceProvider';
import { Screen } from '../components/ui';
import { useCloseScreen } from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useOutboxEntry } from '../hooks/useOutboxEntries';

function EditableSettlement({ entry, onEdit }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const settlement = entry.operation.request;
  return (
    <EntryOverview
      screenTitle={t('outbox.settlementTitle')}
      subtitle={currentSpace.space.name}
      entry={entry}
      resource={{ ...settlement, title: getSettlementLabel(t, currentSpace, settlement) }}
      editLabel={t('outbox.editSettlement')}
      onEdit={onEdit}
    />
  );
}

/** A settlement that is still in the outbox. The screen closes when it leaves. */
export function PendingSettlementScreen({ navigation, route }) {
  const { spaceId, entryId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const entry = useOutboxEntry(entryId);
  const title = t('outbox.settlementTitle');

  useEffect(() => {
    if (!entry) closeScreen();
  }, [entry, closeScreen]);
  if (!entry) return <Screen title={title} />;

  const openForm = () => navigation.navigate('RecordSettlement', { spaceId, entryId });
  return (
    <CurrentSpaceProvider
      spaceId={spaceId}
      fallback={
        <EntryOverview screenTitle={title} entry={entry} resource={entry.operation.request} />
      }
    >
      <EditableSettlement entry={entry} onEdit={openForm} />
    </CurrentSpaceProvider>
  );
}
