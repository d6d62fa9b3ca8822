import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';
import { STATUS_APPEARANCE } from './statusAppearance';

export function MaintenanceStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`maintenance.status.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
