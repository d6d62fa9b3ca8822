import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';
import { MAINTENANCE_STATUS_APPEARANCES } from './maintenanceStatuses';

export function MaintenanceStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`maintenance.status.${status}`)} {...MAINTENANCE_STATUS_APPEARANCES[status]} />
  );
}
