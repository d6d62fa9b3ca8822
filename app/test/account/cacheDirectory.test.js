import { Directory, Paths } from 'expo-file-system';

import { cacheDirectory } from '../../src/services/device/cacheDirectory';

jest.mock('expo-file-system', () => ({
  Directory: class {},
  Paths: { cache: { list: jest.fn() } },
}));

function buildFile(name) {
  return { name, delete: jest.fn() };
}

function buildDirectory(name) {
  return Object.assign(new Directory(), buildFile(name));
}

test.each([
  [buildDirectory('ImagePicker'), 1],
  [buildDirectory('ImageManipulator'), 1],
  [buildDirectory('DocumentPicker'), 1],
  [buildDirectory('Print'), 1],
  [buildFile('Rent-statement-2027-Sita.pdf'), 1],
  [buildFile('Mapo-House-expenses.csv'), 1],
  [buildFile('ExponentAsset-1f2e.ttf'), 0],
  [buildDirectory('http-cache'), 0],
])('deletes %j %i times', async (entry, expectedCallCount) => {
  Paths.cache.list.mockReturnValue([entry]);

  await cacheDirectory.deleteUserFiles();

  expect(entry.delete).toHaveBeenCalledTimes(expectedCallCount);
});

test('continues after an entry that cannot be deleted', async () => {
  const [lockedFile, otherFile] = [buildFile('locked.csv'), buildFile('other.csv')];
  lockedFile.delete.mockImplementation(() => {
    throw new Error('Permission denied');
  });
  Paths.cache.list.mockReturnValue([lockedFile, otherFile]);

  await cacheDirectory.deleteUserFiles();

  expect(otherFile.delete).toHaveBeenCalled();
});
