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

export function ChargeStatusBadge({ charge }) {
  const { t } = useTranslation();
  const state = charge.isOverdue ? 'overdue' : charge.status;
  return <Badge label={t(`rent.status.${state}`)} {...APPEARANCES[state]} />;
}
