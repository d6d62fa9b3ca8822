import { Directory, Paths } from 'expo-file-system';

/** Where expo-image-picker, expo-image-manipulator and expo-document-picker write their copies. */
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];
/** expo-asset copies the app's own fonts and images to the top level under this prefix. */
const ASSET_FILE_PREFIX = 'ExponentAsset-';

/** Exports are top-level files, and on iOS picked photos can be too. */
function isUserContent(entry) {
  return entry instanceof Directory
    ? PICKER_DIRECTORY_NAMES.includes(entry.name)
    : !entry.name.startsWith(ASSET_FILE_PREFIX);
}

export const cacheDirectory = {
  /** Deletes picked photos, picked import files and exports. One failure does not stop the rest. */
  async deleteUserFiles() {
    const entries = Paths.cache.list().filter(isUserContent);
    await Promise.allSettled(entries.map(async (entry) => entry.delete()));
  },
};
