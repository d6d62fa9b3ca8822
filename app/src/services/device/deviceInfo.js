import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';

// iOS reports every phone's own name as "iPhone". Android's model is a part number, like SM-S918N.
const name = Platform.OS === 'ios' ? modelName : (deviceName ?? modelName);

/** How this phone appears among the account's signed-in phones. */
export const deviceInfo = { name, platform: Platform.OS };
