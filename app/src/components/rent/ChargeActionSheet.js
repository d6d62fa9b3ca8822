import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useChargeActionMutation } from '../../queries/charges';
import { showSuccess } from '../../services/feedback';
import { useCloseSheet } from '../ui/form';
import { CHARGE_ACTION_APPEARANCES } from './chargeActions';

const DESTRUCTIVE_ACTIONS = ['undoPayment', 'void'];

/** Confirms and runs `action`: markPaid, undoPayment, void or restore. */
export function ChargeActionSheet({ action, charge, onClose }) {
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const closeSheet = useCloseSheet(onClose);
  const { formatMoney, formatPeriod } = useFormatters();
  const mutation = useChargeActionMutation({
    spaceId: space.id,
    chargeId: charge.id,
    action,
    onSuccess() {
      showSuccess(t(`rent.actions.${action}.done`));
      closeSheet();
    },
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon={CHARGE_ACTION_APPEARANCES[action].icon}
      title={t(`rent.actions.${action}.question`)}
      message={t(`rent.actions.${action}.consequence`, {
        name: getMemberName(charge.memberId),
        amount: formatMoney(charge.amountMinor, space.currency),
        month: formatPeriod(charge.period),
      })}
      confirmLabel={t(`rent.actions.${action}.confirm`)}
      isDestructive={DESTRUCTIVE_ACTIONS.includes(action)}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate()}
    />
  );
}
