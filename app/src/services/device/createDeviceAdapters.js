import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { documents } from './documents';
import { photos } from './photos';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createDeviceAdapters({ apiUrl }) {
  if (!/^https?:\/\//.test(apiUrl ?? '')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL; received "${apiUrl}".`);
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    WebSocket,
    SheetTextInput: BottomSheetTextInput,
    secureStorage,
    sharing,
    photos,
    documents,
    push,
  };
}
