import appConfig from '@hanjip/app/app.json';
import { TextInput } from 'react-native';
import { documents } from './documents';
import { photoFiles } from './photoFiles';
import { photos } from './photos';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/** `apiUrl` names the LAN address for phones; a browser reaches the API on the preview's host. */
function replaceHostname(apiUrl) {
  const url = new URL(apiUrl);
  url.hostname = window.location.hostname;
  return url.origin;
}

export function createBrowserAdapters({ apiUrl }) {
  return {
    // An automated page sets window.hanjipApiUrl, so that one bundle serves many test servers.
    apiUrl: window.hanjipApiUrl ?? replaceHostname(apiUrl),
    appVersion: appConfig.expo.version,
    deviceInfo: { name: 'Browser preview' },
    WebSocket: window.WebSocket,
    // BottomSheetTextInput throws on blur in a browser.
    SheetTextInput: TextInput,
    // react-native-web has neither Appearance.setColorScheme nor sendAccessibilityEvent.
    setColorScheme: () => {},
    setScreenReaderFocus: () => {},
    secureStorage,
    sharing,
    photos,
    photoFiles,
    documents,
    // A browser keeps picked files in memory.
    cacheDirectory: { deleteUserFiles: async () => {} },
    push,
  };
}
