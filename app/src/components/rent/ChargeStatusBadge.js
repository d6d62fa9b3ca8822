import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';

const APPEARANCES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  submitted: { tone: 'info', icon: 'file-eye-outline' },
  paid: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  voided: { tone: 'neutral', icon: 'cancel' },
};

/** Returns the `label`, `tone` and `icon` of the charge's status. Overdue takes precedence. */
function getChargeStatusAppearance(charge, t) {
  const state = charge.isOverdue ? 'overdue' : charge.status;
  return { label: t(`rent.status.${state}`), ...APPEARANCES[state] };
}

export function isPartlyPaid(charge) {
  return isChargeUnpaid(charge) && charge.paidMinor > 0;
}

/** Returns the `label` and `color` of a row's status, which is what is left of a partly paid charge. */
export function describeChargeStatus(charge, currency, { t, formatMoney }) {
  const { label, tone: color } = getChargeStatusAppearance(charge, t);
  if (!isPartlyPaid(charge)) return { label, color };
  const amount = formatMoney(charge.outstandingMinor, currency);
  return { label: t('rentAccount.amountLeft', { amount }), color };
}

export function ChargeStatusBadge({ charge }) {
  const { t } = useTranslation();
  return <Badge {...getChargeStatusAppearance(charge, t)} />;
}
