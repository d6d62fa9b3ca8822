/** An 8 x 8 white JPEG. */
const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAj/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKpAB//Z';

const RECOVERED_URI = 'file:///cache/recovered.jpg';
const RECOVERED_PHOTO = { uri: RECOVERED_URI, formDataPart: { uri: RECOVERED_URI } };

function createJpegFile() {
  return new File([Buffer.from(JPEG_BASE64, 'base64')], 'photo.jpg', { type: 'image/jpeg' });
}

/** A photos adapter whose picker returns one new photo on each call. */
export function createFakePhotos() {
  let photoCount = 0;
  return {
    pickPhotos: jest.fn(async () => {
      photoCount += 1;
      return {
        photos: [{ uri: `file:///cache/photo-${photoCount}.jpg`, formDataPart: createJpegFile() }],
      };
    }),
    recoverPhotos: jest.fn(async () => [RECOVERED_PHOTO]),
    clearCache: jest.fn(async () => {}),
  };
}

/** A photoFiles adapter for one account. `savedIds` holds the ids of the files that exist. */
export function createFakePhotoFiles() {
  const savedIds = new Set();
  return {
    savedIds,
    saveFile: async (_profileId, photoId) => void savedIds.add(photoId),
    getUri: (_profileId, photoId) => `file:///documents/${photoId}.jpg`,
    getFormDataPart: async (_profileId, photoId) =>
      savedIds.has(photoId) ? createJpegFile() : null,
    deleteFile: async (_profileId, photoId) => void savedIds.delete(photoId),
    deleteAllFiles: async () => savedIds.clear(),
  };
}
