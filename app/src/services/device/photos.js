import { fitPhotoSize, MAX_PHOTO_BYTES } from '@hanjip/domain/photoLimits';
import { Directory, File, Paths } from 'expo-file-system';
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

async function readImageSize(uri) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    image.release();
    return { width, height };
  } finally {
    context.release();
  }
}

/**
 * getPendingResultAsync has no result after Android has killed the process, because Expo stores
 * the request only in onDestroy. The picker creates an empty file before it opens the camera, and
 * the camera app fills that file when the user accepts the photo.
 */
async function listCapturedAssets(launchedAt) {
  const file = new Directory(Paths.cache, 'ImagePicker')
    .list()
    .find(({ size, lastModified }) => size > 0 && lastModified >= launchedAt);
  return file ? [{ uri: file.uri, ...(await readImageSize(file.uri)) }] : [];
}

async function listInterruptedAssets({ source, launchedAt }) {
  if (source === 'camera') return listCapturedAssets(launchedAt);
  const result = await ImagePicker.getPendingResultAsync();
  return result?.assets ?? [];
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

    /** Resolves the usable photos of a pickPhotos call during which Android stopped the app. */
    async recoverPhotos({ source, selectionLimit, launchedAt }) {
      try {
        const assets = await listInterruptedAssets({ source, launchedAt });
        const { photos } = await preparePhotos(assets.slice(0, selectionLimit), describeFile);
        return photos ?? [];
      } catch {
        // The form is still reopened, and says that it has no photo.
        return [];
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
