import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

// The token stays on this device: it is left out of backups and device transfers.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
  survivesUninstall: Platform.OS === 'ios',
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
