import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache directory, so photos that wait for their upload are documents.
// Their paths are built on each use, because iOS moves the app's container on an update.

function getDirectory(profileId) {
  return new Directory(Paths.document, 'outboxPhotos', profileId);
}

function getFile(profileId, photoId) {
  return new File(getDirectory(profileId), `${photoId}.jpg`);
}

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

export const photoFiles = {
  async saveFile(profileId, photoId, sourceUri) {
    getDirectory(profileId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(getFile(profileId, photoId), { overwrite: true });
  },

  getUri: (profileId, photoId) => getFile(profileId, photoId).uri,

  /** Resolves the value to append to a FormData, or null if the file is missing. */
  async getFormDataPart(profileId, photoId) {
    const { exists, uri } = getFile(profileId, photoId);
    return exists ? { uri, name: 'photo.jpg', type: 'image/jpeg' } : null;
  },

  deleteFile: async (profileId, photoId) => deleteIfPresent(getFile(profileId, photoId)),

  deleteAllFiles: async (profileId) => deleteIfPresent(getDirectory(profileId)),
};
