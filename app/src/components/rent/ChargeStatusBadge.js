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
export function getChargeStatusAppearance(charge, t) {
  const state = charge.isOverdue ? 'overdue' : charge.status;
  return { label: t(`rent.status.${state}`), ...APPEARANCES[state] };
}

export function ChargeStatusBadge({ charge }) {
  const { t } = useTranslation();
  return <Badge {...getChargeStatusAppearance(charge, t)} />;
}
