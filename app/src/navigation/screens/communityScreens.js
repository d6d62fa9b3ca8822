import { AnnouncementFormScreen } from '../../screens/AnnouncementFormScreen';
import { MaintenanceDetailScreen } from '../../screens/MaintenanceDetailScreen';
import { MaintenanceFormScreen } from '../../screens/MaintenanceFormScreen';
import { MaintenanceScreen } from '../../screens/MaintenanceScreen';

export const COMMUNITY_SCREENS = {
  AnnouncementForm: AnnouncementFormScreen,
  Maintenance: MaintenanceScreen,
  MaintenanceDetail: MaintenanceDetailScreen,
  MaintenanceForm: MaintenanceFormScreen,
};
