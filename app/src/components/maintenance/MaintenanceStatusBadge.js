import { useTranslation } from 'react-i18next';

import { MAINTENANCE_STATUS_APPEARANCES } from '../../config/maintenanceStatuses';
import { Badge } from '../ui';

export function MaintenanceStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`maintenance.status.${status}`)} {...MAINTENANCE_STATUS_APPEARANCES[status]} />
  );
}
