/** An 8 x 8 white JPEG. */
const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAj/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKpAB//Z';

/** A photos adapter whose picker returns one new photo on each call. */
export function createFakePhotos() {
  let photoCount = 0;
  return {
    pickPhotos: jest.fn(async () => {
      photoCount += 1;
      const file = new File([Buffer.from(JPEG_BASE64, 'base64')], 'photo.jpg', {
        type: 'image/jpeg',
      });
      return { photos: [{ uri: `file:///cache/photo-${photoCount}.jpg`, formDataPart: file }] };
    }),
    clearCache: jest.fn(async () => {}),
  };
}
