import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateLabel } from '../../hooks/useDateLabel';
import { SettlementSheet } from '../../modals/SettlementSheet';
import { getDeviceDate } from '../../utils/deviceDate';
import { getSettlementLabel } from '../../utils/payments';
import { Amount, IconTile, ListRow } from '../ui';

export function SettlementRow({ household, settlement }) {
  const { t } = useTranslation();
  const getDateLabel = useDateLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={getSettlementLabel(t, household, settlement)}
        subtitle={getDateLabel(getDeviceDate(settlement.settledAt))}
        leading={<IconTile icon="cash-check" size={40} />}
        trailing={
          <Amount amountMinor={settlement.amountMinor} currency={household.space.currency} />
        }
        onPress={() => setIsSheetOpen(true)}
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
