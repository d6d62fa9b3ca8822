import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useDateLabel } from '../../hooks/useDateLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { Sheet } from '../../modals/Sheet';
import { useUndoSettlementMutation } from '../../queries/settlements';
import { getDeviceDate } from '../../utils/deviceDate';
import { getEntryRoute } from '../../utils/outboxEntries';
import { OutboxBadge } from '../outbox/OutboxBadge';
import { Amount, Button, DetailRow, IconTile, ListRow, RowGroup, Text } from '../ui';
import { canChangePayment, getSettlementLabel } from './settlementLabels';

function SettlementSheet({ settlement, onClose }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { formatFullDate } = useFormatters();
  const { space } = currentSpace;
  const undoMutation = useUndoSettlementMutation(space.id);

  return (
    <Sheet isOpen onClose={onClose} title={getSettlementLabel(t, currentSpace, settlement)}>
      <RowGroup variant="outlined">
        <DetailRow
          label={t('payments.amount')}
          value={<Amount amountMinor={settlement.amountMinor} currency={space.currency} />}
        />
        <DetailRow
          label={t('payments.date')}
          value={formatFullDate(getDeviceDate(settlement.settledAt))}
        />
        <DetailRow
          label={t('payments.recordedBy')}
          value={currentSpace.getMemberLabel(settlement.recordedByMemberId)}
        />
      </RowGroup>
      {canChangePayment(currentSpace, settlement) && (
        <>
          <Text variant="caption" color="textSecondary">
            {t('payments.undoMessage')}
          </Text>
          <Button
            label={t('payments.undo')}
            icon="undo"
            variant="dangerSoft"
            isBusy={undoMutation.isPending}
            onPress={() => undoMutation.mutate(settlement.id, { onSuccess: onClose })}
          />
        </>
      )}
    </Sheet>
  );
}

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
