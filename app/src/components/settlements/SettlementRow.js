import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Sheet } from '../../modals/Sheet';
import { useUndoSettlementMutation } from '../../queries/settlements';
import { getDeviceDate } from '../../utils/deviceDate';
import { getEntryRoute } from '../../utils/outboxEntries';
import { OutboxBadge } from '../outbox/OutboxBadge';
import { Amount, Button, DetailRow, IconTile, ListRow, RowGroup, Text } from '../ui';
import { canUserChangeSettlement, getSettlementLabel } from './settlementLabels';

/** A settlement that version 1.0.0 cached or queued has no `settlementDate`. */
function getSettlementDate({ settlementDate, settledAt }) {
  return settlementDate ?? getDeviceDate(settledAt);
}

/** A settlement from a statement lacks `recordedByMemberId`. */
export function SettlementSheet({ settlement, onClose }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { formatFullDate } = useFormatters();
  const { space } = currentSpace;
  const undoMutation = useUndoSettlementMutation(space.id);

  return (
    <Sheet isOpen onClose={onClose} title={getSettlementLabel(t, currentSpace, settlement)}>
      <RowGroup variant="outlined">
        <DetailRow
          label={t('settlements.amount')}
          value={<Amount amountMinor={settlement.amountMinor} currency={space.currency} />}
        />
        <DetailRow
          label={t('settlements.date')}
          value={formatFullDate(getSettlementDate(settlement))}
        />
        {settlement.note && <DetailRow label={t('settlements.note')} value={settlement.note} />}
        {settlement.recordedByMemberId && (
          <DetailRow
            label={t('settlements.recordedBy')}
            value={currentSpace.getMemberLabel(settlement.recordedByMemberId)}
          />
        )}
      </RowGroup>
      {canUserChangeSettlement(currentSpace, settlement) && (
        <>
          <Text variant="caption" color="textSecondary">
            {t('settlements.undoMessage')}
          </Text>
          <Button
            label={t('settlements.undo')}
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { outboxEntry, amountMinor, currency = currentSpace.space.currency } = settlement;

  return (
    <>
      <ListRow
        title={getSettlementLabel(t, currentSpace, settlement)}
        subtitle={
          settlement.note && (
            <Text variant="small" color="textSecondary" numberOfLines={2}>
              {settlement.note}
            </Text>
          )
        }
        date={getSettlementDate(settlement)}
        leading={<IconTile icon="cash-check" size={36} />}
        isDense
        trailing={<Amount amountMinor={amountMinor} currency={currency} />}
        onPress={() =>
          outboxEntry ? navigation.navigate(...getEntryRoute(outboxEntry)) : setIsSheetOpen(true)
        }
      >
        {outboxEntry && <OutboxBadge entry={outboxEntry} />}
      </ListRow>
      {isSheetOpen && (
        <SettlementSheet settlement={settlement} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
