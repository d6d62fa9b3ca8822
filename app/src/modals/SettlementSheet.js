import { useTranslation } from 'react-i18next';

import { Amount, Button, DetailRow, RowGroup, Text } from '../components/ui';
import { useFormatters } from '../hooks/useFormatters';
import { useUndoSettlementMutation } from '../queries/settlements';
import { getDeviceDate } from '../utils/deviceDate';
import { canChangePayment, getSettlementLabel } from '../utils/payments';
import { Sheet } from './Sheet';

export function SettlementSheet({ household, settlement, onClose }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { space } = household;
  const undoMutation = useUndoSettlementMutation(space.id);

  return (
    <Sheet isOpen onClose={onClose} title={getSettlementLabel(t, household, settlement)}>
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
          value={household.getMemberLabel(settlement.recordedByMemberId)}
        />
      </RowGroup>
      {canChangePayment(household, settlement) && (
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
