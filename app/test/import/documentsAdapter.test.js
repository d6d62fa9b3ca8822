import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import { documents } from '../../src/services/device/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('a cancelled picker resolves null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickCsvFile()).toBeNull();
});

test('a picked file is uploaded from its cached copy', async () => {
  const asset = { uri: 'file:///cache/copy.csv', name: '우리집.csv', size: 491 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documents.pickCsvFile()).toEqual({
    name: '우리집.csv',
    sizeBytes: 491,
    formDataPart: { uri: asset.uri, name: 'import.csv', type: 'text/csv' },
  });
});

test('a shared file is written to the cache and passed to the share sheet', async () => {
  const file = { uri: 'file:///cache/rent.csv', create: jest.fn(), write: jest.fn() };
  File.mockReturnValue(file);
  const bytes = Uint8Array.of(1, 2);

  await documents.shareCsvFile({ fileName: 'rent.csv', bytes });

  expect(File).toHaveBeenCalledWith(Paths.cache, 'rent.csv');
  expect(file.write).toHaveBeenCalledWith(bytes);
  expect(Share.open).toHaveBeenCalledWith({ url: file.uri, type: 'text/csv', failOnCancel: false });
});
