import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Sheet } from '../../modals/Sheet';
import { useUndoSettlementMutation } from '../../queries/settlements';
import { getDeviceDate } from '../../utils/deviceDate';
import { Amount, Button, DetailRow, RowGroup, Text } from '../ui';
import { canChangePayment, getSettlementLabel } from './settlementLabels';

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
