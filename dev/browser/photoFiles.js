function getKeyPrefix(profileId) {
  return `hanjip.outboxPhotos.${profileId}.`;
}

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function getUri(profileId, photoId) {
  return window.localStorage.getItem(getKeyPrefix(profileId) + photoId);
}

/** A browser has no document directory, so the files are data URLs in local storage. */
export const photoFiles = {
  getUri,

  async saveFile(profileId, photoId, sourceUri) {
    const dataUrl = await readAsDataUrl(await fetchBlob(sourceUri));
    window.localStorage.setItem(getKeyPrefix(profileId) + photoId, dataUrl);
  },

  async getFormDataPart(profileId, photoId) {
    const uri = getUri(profileId, photoId);
    return uri && new File([await fetchBlob(uri)], 'photo.jpg', { type: 'image/jpeg' });
  },

  async deleteFile(profileId, photoId) {
    window.localStorage.removeItem(getKeyPrefix(profileId) + photoId);
  },

  async deleteAllFiles(profileId) {
    Object.keys(window.localStorage)
      .filter((key) => key.startsWith(getKeyPrefix(profileId)))
      .forEach((key) => window.localStorage.removeItem(key));
  },
};
