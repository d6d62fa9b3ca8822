import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useDateLabel } from '../../hooks/useDateLabel';
import { getDeviceDate } from '../../utils/deviceDate';
import { getEntryRoute } from '../../utils/outboxEntries';
import { OutboxBadge } from '../outbox/OutboxBadge';
import { Amount, IconTile, ListRow } from '../ui';
import { getSettlementLabel } from './settlementLabels';
import { SettlementSheet } from './SettlementSheet';

export function SettlementRow({ settlement }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const navigation = useNavigation();
  const getDateLabel = useDateLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { outboxEntry, amountMinor, currency = currentSpace.space.currency } = settlement;

  return (
    <>
      <ListRow
        title={getSettlementLabel(t, currentSpace, settlement)}
        subtitle={
          outboxEntry ? (
            <OutboxBadge entry={outboxEntry} />
          ) : (
            getDateLabel(getDeviceDate(settlement.settledAt))
          )
        }
        leading={<IconTile icon="cash-check" size={40} />}
        trailing={<Amount amountMinor={amountMinor} currency={currency} />}
        onPress={() =>
          outboxEntry ? navigation.navigate(...getEntryRoute(outboxEntry)) : setIsSheetOpen(true)
        }
      />
      {isSheetOpen && (
        <SettlementSheet settlement={settlement} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
