import AsyncStorage from '@react-native-async-storage/async-storage';

// An uninstall on iOS deletes AsyncStorage and keeps the keychain, so a marker that only the keychain
// has is from an earlier installation.
const MARKER_KEY = 'hanjip.isInstalled';

/** Whether `session`, read from `secureStorage`, was stored before the app was last uninstalled. */
export async function isFromEarlierInstallation(session, secureStorage) {
  if (!secureStorage.survivesUninstall) return false;
  const keys = await AsyncStorage.getAllKeys();
  if (keys.includes(MARKER_KEY)) return false;
  if (await secureStorage.getItem(MARKER_KEY)) return true;
  // 1.0.0 wrote no marker. It wrote its query cache as soon as a session had a profile, and possibly
  // nothing before that.
  return Boolean(session.profile) && !keys.some((key) => key.startsWith('hanjip.'));
}

/** Writes the keychain's marker last, so that an interruption never looks like a reinstall. */
export async function markInstallation(secureStorage) {
  if (!secureStorage.survivesUninstall || (await AsyncStorage.getItem(MARKER_KEY))) return;
  await AsyncStorage.setItem(MARKER_KEY, 'true');
  await secureStorage.setItem(MARKER_KEY, 'true');
}
