import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateLabel } from '../../hooks/useDateLabel';
import { SettlementSheet } from '../../modals/SettlementSheet';
import { getDeviceDate } from '../../utils/deviceDate';
import { getEntryRoute } from '../../utils/outboxEntries';
import { getSettlementLabel } from '../../utils/payments';
import { OutboxBadge } from '../outbox/OutboxBadge';
import { Amount, IconTile, ListRow } from '../ui';

export function SettlementRow({ household, settlement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDateLabel = useDateLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { outboxEntry, amountMinor, currency = household.space.currency } = settlement;

  return (
    <>
      <ListRow
        title={getSettlementLabel(t, household, settlement)}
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
        <SettlementSheet
          household={household}
          settlement={settlement}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
