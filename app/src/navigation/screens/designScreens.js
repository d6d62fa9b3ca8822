import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';

export const DESIGN_SCREENS = {
  Settings: SettingsScreen,
  DeleteAccount: DeleteAccountScreen,
};
