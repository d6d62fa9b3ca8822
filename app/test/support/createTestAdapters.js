import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { WebSocket } from 'ws';

import { createFakeDocuments } from './fakeDocuments';
import { createFakePhotoFiles, createFakePhotos } from './fakePhotos';
import { createFakePush } from './fakePush';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** @param overrides Methods to replace, by adapter: `{ sharing: { shareText } }`. */
export function createTestAdapters(apiUrl, overrides = {}) {
  const adapters = {
    apiUrl,
    appVersion: '1.2.3',
    deviceInfo: { name: 'iPhone 15', platform: 'ios' },
    WebSocket,
    SheetTextInput: BottomSheetTextInput,
    setColorScheme: jest.fn(),
    setScreenReaderFocus: jest.fn(),
    secureStorage: createMemoryStorage(),
    sharing: { shareText: jest.fn(async () => {}) },
    photos: createFakePhotos(),
    photoFiles: createFakePhotoFiles(),
    documents: createFakeDocuments(),
    cacheDirectory: { deleteUserFiles: jest.fn(async () => {}) },
    push: createFakePush(),
  };
  for (const [name, methods] of Object.entries(overrides)) {
    Object.assign(adapters[name], methods);
  }
  return adapters;
}
