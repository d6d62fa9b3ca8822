import { sumAmounts } from '@hanjip/domain/rentCharges';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useWording } from '../../hooks/useFormatters';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useChargeActionMutation } from '../../queries/charges';
import { showSuccess } from '../../services/feedback';
import { Banner } from '../ui';
import { useCloseSheet } from '../ui/form';
import { UndoEffects } from './RentRecordSheets';

/** The icon and tone of each action that a manager can take on a rent charge. */
export const CHARGE_ACTION_APPEARANCES = {
  markPaid: { icon: 'cash-check', tone: 'success' },
  undoPayment: { icon: 'undo', tone: 'warning' },
  restore: { icon: 'restore', tone: 'success' },
  correct: { icon: 'pencil-outline', tone: 'info' },
  void: { icon: 'cancel', tone: 'danger' },
};

const DESTRUCTIVE_ACTIONS = ['undoPayment', 'void'];

/**
 * Confirms and runs `action`: markPaid, undoPayment, void or restore. `ownPayments` are the payments
 * of `account` that undoPayment reverses.
 */
export function ChargeActionSheet({ action, account, charge, ownPayments, onClose }) {
  const { t, formatMoney, formatPeriod } = useWording();
  const { space, getMemberName } = useCurrentSpace();
  const closeSheet = useCloseSheet(onClose);
  const [paymentId] = useState(() => randomUUID());
  const { currency } = space;
  const amountsByAction = {
    markPaid: charge.outstandingMinor,
    undoPayment: sumAmounts(ownPayments),
  };
  const amountMinor = amountsByAction[action] ?? charge.amountMinor;
  const request = action === 'markPaid' ? { paymentId, amountMinor, currency } : undefined;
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
        amount: formatMoney(amountMinor, currency),
        month: formatPeriod(charge.period),
      })}
      confirmLabel={t(`rent.actions.${action}.confirm`)}
      isDestructive={DESTRUCTIVE_ACTIONS.includes(action)}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate(request)}
    >
      {action === 'undoPayment' && <UndoEffects account={account} payments={ownPayments} />}
      {action === 'void' && charge.paidMinor > 0 && (
        <Banner
          icon="cash-refund"
          message={t('rentAccount.becomesCredit', {
            amount: formatMoney(charge.paidMinor, currency),
          })}
        />
      )}
    </ConfirmSheet>
  );
}
