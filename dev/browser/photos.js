import { createPhotosAdapter } from '@hanjip/app/src/services/device/photos';

/** The picker and the manipulator run in a browser; expo-file-system's File does not. */
export const photos = createPhotosAdapter(async (uri) => {
  const blob = await (await fetch(uri)).blob();
  return {
    sizeBytes: blob.size,
    formDataPart: new File([blob], 'photo.jpg', { type: blob.type }),
  };
});
