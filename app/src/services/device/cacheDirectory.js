import { Directory, Paths } from 'expo-file-system';

/** Where expo-image-picker, expo-image-manipulator, expo-document-picker and expo-print write. */
const USER_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];
/** expo-asset copies the app's own fonts and images to the top level under this prefix. */
const ASSET_FILE_PREFIX = 'ExponentAsset-';

/** Exports and statements are top-level files, and on iOS picked photos can be too. */
function isUserContent(entry) {
  return entry instanceof Directory
    ? USER_DIRECTORY_NAMES.includes(entry.name)
    : !entry.name.startsWith(ASSET_FILE_PREFIX);
}

export const cacheDirectory = {
  /** Deletes picked files, exports and statements. One failure does not stop the rest. */
  async deleteUserFiles() {
    const entries = Paths.cache.list().filter(isUserContent);
    await Promise.allSettled(entries.map(async (entry) => entry.delete()));
  },
};
