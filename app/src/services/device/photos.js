import { fitPhotoSize, MAX_PHOTO_BYTES } from '@hanjip/domain/photoLimits';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Android reports a HEIC file as either image/heic or image/heif.
const ACCEPTED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];
const JPEG_QUALITY = 0.8;
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

async function launchPicker({ source, selectionLimit }) {
  if (source === 'library') {
    // The system picker runs in its own process and needs no permission request.
    return ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
  }
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  return permission.granted ? ImagePicker.launchCameraAsync() : { isDenied: true };
}

/** iOS omits mimeType for an unknown extension; the decoder then decides. */
function hasAcceptedType(asset) {
  return !asset.mimeType || ACCEPTED_MIME_TYPES.includes(asset.mimeType);
}

/** Both native decoders apply the EXIF orientation, so the result is upright. */
async function convertToJpeg(asset) {
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    const size = fitPhotoSize(asset);
    const longestSide = asset.width > asset.height ? 'width' : 'height';
    if (size[longestSide] < asset[longestSide])
      context.resize({ [longestSide]: size[longestSide] });
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return jpeg;
  } finally {
    context.release();
  }
}

async function preparePhotos(assets, describeFile) {
  if (!assets.every(hasAcceptedType)) return { errorCode: 'photo_invalid' };

  const preparedPhotos = [];
  // One at a time, because a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of assets) {
    const { uri } = await convertToJpeg(asset);
    const { sizeBytes, formDataPart } = await describeFile(uri);
    if (sizeBytes > MAX_PHOTO_BYTES) return { errorCode: 'photo_too_large' };
    preparedPhotos.push({ uri, formDataPart });
  }
  return { photos: preparedPhotos };
}

/** `describeFile(uri)` returns the file's `sizeBytes` and the value to append to a FormData. */
export function createPhotosAdapter(describeFile) {
  return {
    /** Resolves `{ photos }`, which is empty when the user cancels, or `{ errorCode }`. */
    async pickPhotos({ source, selectionLimit }) {
      const denial = { errorCode: `${source}_denied` };
      try {
        const { isDenied, canceled, assets } = await launchPicker({ source, selectionLimit });
        if (isDenied) return denial;
        if (canceled) return { photos: [] };
        return await preparePhotos(assets.slice(0, selectionLimit), describeFile);
      } catch (error) {
        // Before Android 10 the picker also asks for the storage permission, and rejects.
        return error.code === PERMISSION_ERROR_CODE ? denial : { errorCode: 'picker_failed' };
      }
    },

    async clearCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}

export const photos = createPhotosAdapter((uri) => ({
  sizeBytes: new File(uri).size,
  formDataPart: { uri, name: 'photo.jpg', type: 'image/jpeg' },
}));
