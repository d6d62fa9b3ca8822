import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import Share from 'react-native-share';

import { documents } from '../../src/services/device/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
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

test('a printed statement gets its file name before it is shared', async () => {
  const printedFile = { move: jest.fn() };
  const namedFile = { uri: 'file:///cache/statement.pdf' };
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1f2e.pdf' });
  File.mockImplementation((_location, fileName) => (fileName ? namedFile : printedFile));

  await documents.sharePdfFile({ fileName: 'statement.pdf', html: '<p>Rent</p>' });

  expect(printedFile.move).toHaveBeenCalledWith(namedFile, { overwrite: true });
  expect(Share.open).toHaveBeenLastCalledWith({
    url: namedFile.uri,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test("prints a PDF at 100%, whatever the phone's font size", async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/random.pdf' });
  File.mockImplementation(() => ({ move: jest.fn() }));

  await documents.sharePdfFile({ fileName: 'Statement.pdf', html: '<p>Rent</p>' });

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});
