import { MAX_PHOTO_BYTES, MAX_PHOTO_DIMENSION } from '@hanjip/domain/photoLimits';
import { Directory, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photos } from '../../src/services/device/photos';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const JPEG_URI = 'file:///cache/converted.jpg';
const MEGABYTE = 1024 * 1024;

/** Makes the library return one asset, whose JPEG has `fullSizeBytes` until it is resized. */
function stubPickedAsset({ fullSizeBytes = MEGABYTE, resizedBytes = MEGABYTE, ...overrides } = {}) {
  const asset = { uri: 'file:///a', mimeType: 'image/jpeg', width: 800, height: 600, ...overrides };
  const image = {
    width: asset.width,
    height: asset.height,
    saveAsync: jest.fn(async () => ({ uri: JPEG_URI })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockImplementation(() => ({
    size: context.resize.mock.calls.length > 0 ? resizedBytes : fullSizeBytes,
  }));
  return { context, image };
}

function pickPhoto(source = 'library') {
  return photos.pickPhotos({ source, selectionLimit: 1 });
}

test('downscales a 3 MB HEIC that is 12 MB as a JPEG, and accepts it', async () => {
  const { image } = stubPickedAsset({
    mimeType: 'image/heic',
    width: 8064,
    height: 6048,
    fileSize: 3 * MEGABYTE,
    fullSizeBytes: 12 * MEGABYTE,
  });

  const result = await pickPhoto();

  const formDataPart = { uri: JPEG_URI, name: 'photo.jpg', type: 'image/jpeg' };
  expect(result).toEqual({ photos: [{ uri: JPEG_URI, formDataPart }] });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('downscales a portrait photo by its height', async () => {
  const { context } = stubPickedAsset({ width: 3024, height: 4032 });

  await pickPhoto();

  expect(context.resize).toHaveBeenCalledWith({ height: MAX_PHOTO_DIMENSION });
});

test('keeps the width of a long screenshot', async () => {
  const { context } = stubPickedAsset({ width: 1080, height: 7000 });

  await pickPhoto();

  expect(context.resize).not.toHaveBeenCalled();
});

test('does not enlarge a small photo', async () => {
  const { context } = stubPickedAsset({ width: 800, height: 600 });

  await pickPhoto();

  expect(context.resize).not.toHaveBeenCalled();
});

test('refuses a photo that is still over 10 MB after downscaling', async () => {
  stubPickedAsset({ width: 8064, height: 6048, resizedBytes: MAX_PHOTO_BYTES + 1 });

  expect(await pickPhoto()).toEqual({ errorCode: 'photo_too_large' });
});

test('refuses a type other than JPEG, PNG and HEIC', async () => {
  stubPickedAsset({ mimeType: 'image/gif' });

  expect(await pickPhoto()).toEqual({ errorCode: 'photo_invalid' });
});

test('reports a file that cannot be decoded', async () => {
  const { context } = stubPickedAsset();
  context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  expect(await pickPhoto()).toEqual({ errorCode: 'picker_failed' });
});

test('returns no photos when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toEqual({ photos: [] });
});

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhoto('camera')).toEqual({ errorCode: 'camera_denied' });
});

test('reports a permission that the picker itself was refused', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await pickPhoto('camera')).toEqual({ errorCode: 'camera_denied' });
});

describe('after Android stopped the app behind the picker', () => {
  const LAUNCHED_AT = 1_000_000;
  const capturedFile = {
    uri: 'file:///captured.jpg',
    size: MEGABYTE,
    lastModified: LAUNCHED_AT + 1,
  };

  function stubPickerFiles(files) {
    Directory.mockImplementation(() => ({ list: () => files }));
  }

  function recoverPhotos(source = 'camera') {
    return photos.recoverPhotos({ source, selectionLimit: 1, launchedAt: LAUNCHED_AT });
  }

  test('converts the file that the camera wrote', async () => {
    stubPickedAsset();
    stubPickerFiles([capturedFile]);

    expect(await recoverPhotos()).toMatchObject([{ uri: JPEG_URI }]);
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(capturedFile.uri);
  });

  test('downscales the file that the camera wrote', async () => {
    const { context } = stubPickedAsset({ width: 3024, height: 4032 });
    stubPickerFiles([capturedFile]);

    await recoverPhotos();

    expect(context.resize).toHaveBeenCalledWith({ height: MAX_PHOTO_DIMENSION });
  });

  test('ignores a photo from before the camera opened', async () => {
    stubPickedAsset();
    stubPickerFiles([{ ...capturedFile, lastModified: LAUNCHED_AT - 1 }]);

    expect(await recoverPhotos()).toEqual([]);
  });

  test('ignores the empty file of a cancelled camera', async () => {
    stubPickedAsset();
    stubPickerFiles([{ ...capturedFile, size: 0 }]);

    expect(await recoverPhotos()).toEqual([]);
  });

  test('has no photo when the file cannot be decoded', async () => {
    stubPickedAsset().context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));
    stubPickerFiles([capturedFile]);

    expect(await recoverPhotos()).toEqual([]);
  });

  test('converts the pending result of the library', async () => {
    stubPickedAsset();
    const assets = [{ uri: 'file:///a', width: 800, height: 600 }];
    ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets });

    expect(await recoverPhotos('library')).toMatchObject([{ uri: JPEG_URI }]);
  });

  test('has no photo when the library has no pending result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);

    expect(await recoverPhotos('library')).toEqual([]);
  });
});
