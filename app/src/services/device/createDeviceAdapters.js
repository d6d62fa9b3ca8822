import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { nativeApplicationVersion } from 'expo-application';
import { AccessibilityInfo, Appearance, I18nManager } from 'react-native';

import { cacheDirectory } from './cacheDirectory';
import { deviceInfo } from './deviceInfo';
import { documents } from './documents';
import { photoFiles } from './photoFiles';
import { photos } from './photos';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

// The root `direction` style mirrors the layout. With this on, Android marks each right-to-left
// node as swapped under a root that is not, and then reconfigures the whole tree on every commit.
I18nManager.swapLeftAndRightInRTL(false);

export function createDeviceAdapters({ apiUrl }) {
  if (!/^https?:\/\//.test(apiUrl ?? '')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL; received "${apiUrl}".`);
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    appVersion: nativeApplicationVersion,
    deviceInfo,
    WebSocket,
    SheetTextInput: BottomSheetTextInput,
    setColorScheme: Appearance.setColorScheme,
    setScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    secureStorage,
    sharing,
    photos,
    photoFiles,
    documents,
    cacheDirectory,
    push,
  };
}
