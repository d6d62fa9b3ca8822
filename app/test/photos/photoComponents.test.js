import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import { Photo } from '../../src/components/photos/Photo';
import { PhotoPicker } from '../../src/components/photos/PhotoPicker';
import { usePhotoUpload } from '../../src/hooks/usePhotoUpload';
import { apiClient } from '../../src/services/apiClient';
import { startSession } from '../../src/services/session';
import { buildProfile } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderComponent } from '../support/renderComponent';

const PATH = '/spaces/1/receipts/2/file';

async function pickWithResult(result) {
  const onPick = jest.fn();
  await renderComponent(<PhotoPicker pickPhotos={async () => result} onPick={onPick} />);
  await pressButton('Take photo');
  return onPick;
}

function getImageSource() {
  return screen.UNSAFE_getByType(Image).props.source;
}

describe('PhotoPicker', () => {
  test('calls its callback after photos were picked', async () => {
    const photos = [{ uri: 'file:///a.jpg' }];

    expect(await pickWithResult({ photos })).toHaveBeenCalledTimes(1);
  });

  test('does not call its callback when the user cancels', async () => {
    expect(await pickWithResult({ photos: [] })).not.toHaveBeenCalled();
  });

  test('explains a denied permission', async () => {
    await pickWithResult({ errorCode: 'camera_denied' });

    expect(screen.getByText(/needs your camera/)).toBeOnTheScreen();
  });

  test('links to the system settings after a denied permission', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await pickWithResult({ errorCode: 'camera_denied' });

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('shows the reason for a refused photo', async () => {
    await pickWithResult({ errorCode: 'photo_too_large' });

    expect(screen.getByText(/still over 10 MB/)).toBeOnTheScreen();
  });
});

describe('Photo', () => {
  test('requests a stored photo with the session token', async () => {
    const { api } = await renderComponent(<Photo path={PATH} label="Receipt" />);

    expect(getImageSource()).toMatchObject({
      uri: `${api.url}/api${PATH}`,
      headers: { Authorization: expect.stringMatching(/^Bearer ./) },
    });
  });

  test('uses another cache key for another account', async () => {
    await renderComponent(<Photo path={PATH} label="Receipt" />);
    const firstCacheKey = getImageSource().cacheKey;

    await act(() => startSession({ token: 'other-token', profile: buildProfile() }));

    expect(getImageSource().cacheKey).not.toBe(firstCacheKey);
  });

  test('loads again when a failed photo is pressed', async () => {
    await renderComponent(<Photo path={PATH} label="Receipt" />);
    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    await pressButton('Receipt didn’t load. Try again');

    expect(getImageSource().uri).toContain(PATH);
  });

  test('opens the full-screen viewer', async () => {
    await renderComponent(<Photo photo={{ uri: 'file:///a.jpg' }} label="Receipt" />);

    await pressButton('Receipt');

    expect(screen.getByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
  });

  test('closes the full-screen viewer', async () => {
    await renderComponent(<Photo photo={{ uri: 'file:///a.jpg' }} label="Receipt" />);
    await pressButton('Receipt');

    await pressButton('Close');

    expect(screen.queryByText('Pinch or double-tap to zoom')).toBeNull();
  });
});

describe('usePhotoUpload', () => {
  /** Starts an upload that never completes, and returns the axios configuration that it used. */
  function startPendingUpload() {
    const post = jest
      .spyOn(apiClient, 'post')
      .mockImplementation(
        (path, formData, { signal }) =>
          new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
      );
    const { result } = renderHook(() => usePhotoUpload());
    let upload;
    act(() => {
      upload = result.current.uploadPhotos({
        path: '/',
        fields: {},
        fieldName: 'file',
        photos: [],
      });
    });
    return { result, upload, config: post.mock.lastCall[2] };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  test('reports progress', () => {
    const { result, config } = startPendingUpload();

    act(() => config.onUploadProgress({ progress: 0.4 }));

    expect(result.current.progress).toBe(0.4);
  });

  test('continues past the request timeout while it makes progress', () => {
    const { config } = startPendingUpload();

    jest.advanceTimersByTime(apiClient.defaults.timeout - 1);
    act(() => config.onUploadProgress({ progress: 0.4 }));
    jest.advanceTimersByTime(apiClient.defaults.timeout - 1);

    expect(config.signal.aborted).toBe(false);
  });

  test('fails as a connection error when it stalls', async () => {
    const { upload } = startPendingUpload();

    jest.advanceTimersByTime(apiClient.defaults.timeout);

    await expect(upload).rejects.toMatchObject({ code: 'connection_failed' });
  });
});
