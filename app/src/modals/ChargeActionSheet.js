import { useTranslation } from 'react-i18next';

import { useCloseSheet } from '../components/form';
import { CHARGE_ACTION_APPEARANCES } from '../config/chargeActions';
import { useFormatters } from '../hooks/useFormatters';
import { useChargeActionMutation } from '../queries/charges';
import { showSuccess } from '../services/feedback';
import { ConfirmSheet } from './ConfirmSheet';

const DESTRUCTIVE_ACTIONS = ['undoPayment', 'void'];

/** Confirms and runs `action`: markPaid, undoPayment, void or restore. */
export function ChargeActionSheet({ action, household, charge, onClose }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet(onClose);
  const { formatMoney, formatPeriod } = useFormatters();
  const mutation = useChargeActionMutation({
    spaceId: household.space.id,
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
        name: household.getMemberName(charge.memberId),
        amount: formatMoney(charge.amountMinor, household.space.currency),
        month: formatPeriod(charge.period),
      })}
      confirmLabel={t(`rent.actions.${action}.confirm`)}
      isDestructive={DESTRUCTIVE_ACTIONS.includes(action)}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate()}
    />
  );
}
