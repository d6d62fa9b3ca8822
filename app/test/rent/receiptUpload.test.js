import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { expectText } from '../support/assertions';
import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/startApiStub';
import { buildCharge, buildPaidCharge, createRentRoutes } from './rentFixtures';

describe('uploading a receipt', () => {
  const UPLOAD_ROUTE = 'POST /spaces/:spaceId/rent-charges/:chargeId/receipts';
  const ID_FIELD_PATTERN = /name="id"\s+([\w-]+)/;
  const STORAGE_FAILURE = createErrorReply(503, 'photo_storage_unavailable');

  async function openUploadForm({ uploadReply = {}, createCharge = buildCharge } = {}) {
    const { space, tenant, routes } = buildProperty('tenant');
    const charge = createCharge(tenant);
    return renderApp({
      route: { name: 'ReceiptUpload', params: { spaceId: space.id, chargeId: charge.id } },
      routes: {
        ...routes,
        ...createRentRoutes({ charges: [charge] }),
        [UPLOAD_ROUTE]: uploadReply,
      },
    });
  }

  async function sendPhoto() {
    await pressButton('Take photo');
    await screen.findByLabelText('Receipt preview');
    await pressButton('Send receipt');
  }

  function listUploadedIds(api) {
    return api.getRequests(UPLOAD_ROUTE).map((request) => request.body.match(ID_FIELD_PATTERN)[1]);
  }

  test('nothing can be sent before a photo is chosen', async () => {
    await openUploadForm();

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Send receipt' })).toBeDisabled(),
    );
  });

  test('a successful upload closes the form', async () => {
    const { getCurrentRoute } = await openUploadForm();

    await sendPhoto();

    await screen.findByText('Receipt sent');
    expect(getCurrentRoute().name).toBe('Home');
  });

  test('the progress shows until the server responds', async () => {
    let finishUpload;
    const pendingReply = new Promise((resolve) => (finishUpload = resolve));
    await openUploadForm({ uploadReply: () => pendingReply });

    await sendPhoto();

    await expectText(/^Uploading/);
    finishUpload({});
    await screen.findByText('Receipt sent');
  });

  test('a failed upload keeps the preview', async () => {
    await openUploadForm({ uploadReply: STORAGE_FAILURE });

    await sendPhoto();

    await screen.findByText('The receipt wasn’t sent.');
    expect(screen.getByLabelText('Receipt preview')).toBeOnTheScreen();
  });

  test('a retry repeats the id of the failed upload', async () => {
    const { api } = await openUploadForm({ uploadReply: STORAGE_FAILURE });
    await sendPhoto();
    await screen.findByText('The receipt wasn’t sent.');

    api.setRoutes({ [UPLOAD_ROUTE]: {} });
    await pressButton('Retry');

    await screen.findByText('Receipt sent');
    const [firstId, secondId] = listUploadedIds(api);
    expect(secondId).toBe(firstId);
  });

  test('another photo after a failure gets a new id', async () => {
    const { api } = await openUploadForm({ uploadReply: STORAGE_FAILURE });
    await sendPhoto();
    await screen.findByText('The receipt wasn’t sent.');

    api.setRoutes({ [UPLOAD_ROUTE]: {} });
    await sendPhoto();

    await screen.findByText('Receipt sent');
    expect(new Set(listUploadedIds(api)).size).toBe(2);
  });

  test('a changed amount after a failure gets a new id', async () => {
    const { api } = await openUploadForm({ uploadReply: STORAGE_FAILURE });
    await sendPhoto();
    await screen.findByText('The receipt wasn’t sent.');

    api.setRoutes({ [UPLOAD_ROUTE]: {} });
    await enterText('Amount', '200000');
    await pressButton('Retry');

    await screen.findByText('Receipt sent');
    expect(new Set(listUploadedIds(api)).size).toBe(2);
  });

  test('without a connection the form states that sending needs one', async () => {
    const { setOnline } = await openUploadForm();
    await screen.findByRole('button', { name: 'Take photo' });

    await setOnline(false);

    await expectText('Sending a receipt needs a connection.');
  });

  test('denied camera access links to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { adapters } = await openUploadForm();
    adapters.photos.pickPhotos.mockResolvedValue({ errorCode: 'camera_denied' });

    await pressButton('Take photo');
    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('a photo over the size limit is refused before any upload', async () => {
    const { adapters } = await openUploadForm();
    adapters.photos.pickPhotos.mockResolvedValue({ errorCode: 'photo_too_large' });

    await pressButton('Choose from library');

    await screen.findByText(/10 MB/);
    expect(screen.getByRole('button', { name: 'Send receipt' })).toBeDisabled();
  });

  test('closing with an unsent photo asks first', async () => {
    await openUploadForm();
    await pressButton('Take photo');
    await screen.findByLabelText('Receipt preview');

    await pressButton('Close');

    await expectText('Discard your changes?');
  });

  test('a paid charge accepts no receipt', async () => {
    await openUploadForm({ createCharge: buildPaidCharge });

    await expectText(/no receipt is needed/);
  });
});
