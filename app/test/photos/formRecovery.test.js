import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildExpense,
  CREATE_ROUTE,
  openExpensesTab,
  space,
  UPDATE_ROUTE,
} from '../expenses/expenseFixtures';
import { buildCharge, createRentRoutes } from '../rent/rentFixtures';
import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { listRequestBodies, waitForRequest } from '../support/requests';
import { createErrorReply, createReply } from '../support/startApiStub';

const REPORT_ROUTE = 'POST /spaces/:spaceId/maintenance-requests';
const UPLOAD_ROUTE = 'POST /spaces/:spaceId/expenses/:expenseId/photos';
const RECOVERED_TEXT = 'Hanjip restarted. Your form and photo are back.';
const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/;
const DRAFT_KEY = 'hanjip.sessionValue.photoFormDraft';
const DAY_MS = 24 * 60 * 60 * 1000;

/** Opens a camera that never returns, as when the system stops the app behind it. */
async function openCamera({ adapters: { photos } }) {
  photos.pickPhotos.mockClear().mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Take photo');
  await waitFor(() => expect(photos.pickPhotos).toHaveBeenCalled());
}

async function restartBehindCamera(app) {
  await openCamera(app);
  await app.restart();
  await screen.findByText(RECOVERED_TEXT);
}

async function fillMaintenanceForm() {
  const property = buildProperty('tenant');
  const app = await renderApp({
    route: { name: 'MaintenanceForm', params: { spaceId: property.space.id } },
    routes: { ...property.routes, [REPORT_ROUTE]: createErrorReply(500, 'unexpected_code') },
  });
  await enterText('What needs fixing?', 'Broken window');
  await enterText('Details', 'In the kitchen');
  return app;
}

/** The start reads the draft before Home has the server's response. */
async function expectNoRecovery(app) {
  app.adapters.photos.recoverPhotos.mockClear();
  await app.restart();
  await screen.findByRole('button', { name: 'Settings' });
  expect(app.adapters.photos.recoverPhotos).not.toHaveBeenCalled();
}

test('does not reopen a form whose camera returned', async () => {
  const app = await fillMaintenanceForm();
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Photo 1' });

  await expectNoRecovery(app);
});

if (Platform.OS === 'android') {
  describe('after Android stopped the app behind the camera', () => {
    test('reopens a maintenance request with its text and both photos', async () => {
      const app = await fillMaintenanceForm();
      await pressButton('Choose from library');
      await screen.findByRole('button', { name: 'Photo 1' });

      await restartBehindCamera(app);

      expect(screen.getByDisplayValue('Broken window')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
    });

    test('reopens a receipt with its photo', async () => {
      const property = buildProperty('tenant');
      const charge = buildCharge(property.tenant);
      const app = await renderApp({
        route: {
          name: 'ReceiptUpload',
          params: { spaceId: property.space.id, chargeId: charge.id },
        },
        routes: { ...property.routes, ...createRentRoutes({ charges: [charge] }) },
      });

      await restartBehindCamera(app);

      expect(screen.getByLabelText('Receipt preview')).toBeOnTheScreen();
    });

    test('saves a reopened expense with what was typed and its photo', async () => {
      const app = await openExpensesTab({ routes: { [UPLOAD_ROUTE]: createReply(201, {}) } });
      await pressButton('Add expense');
      await enterText('Amount', '10000');
      await enterText('Title', 'Rice');
      await pressButton('Add a photo');
      await restartBehindCamera(app);

      await pressButton('Save expense');

      const { body } = await waitForRequest(app.api, CREATE_ROUTE);
      expect(body).toMatchObject({ title: 'Rice', amountMinor: 10_000 });
      expect((await waitForRequest(app.api, UPLOAD_ROUTE)).path).toContain(body.id);
    });

    test('bases a reopened edit on the version that its form started from', async () => {
      const expense = buildExpense();
      const app = await openExpensesTab({
        expenses: [expense],
        routes: { [UPDATE_ROUTE]: expense, [UPLOAD_ROUTE]: createReply(201, {}) },
      });
      await app.navigate('EditExpense', { spaceId: space.id, expenseId: expense.id });
      await enterText('Title', 'Power');
      await pressButton('Add a photo');
      await openCamera(app);
      expense.version = 2;
      await app.restart();
      await screen.findByText(RECOVERED_TEXT);

      await pressButton('Save expense');

      await waitForRequest(app.api, UPLOAD_ROUTE);
      expect(listRequestBodies(app.api, UPDATE_ROUTE)).toMatchObject([{ version: 1 }]);
    });

    test('keeps the id of a request that may already be stored', async () => {
      const app = await fillMaintenanceForm();
      await pressButton('Send request');
      await screen.findByText('Something went wrong. Please try again.');
      await restartBehindCamera(app);

      await pressButton('Send request');

      await screen.findByText('Something went wrong. Please try again.');
      const [firstId, secondId] = listRequestBodies(app.api, REPORT_ROUTE).map(
        (body) => JSON.stringify(body).match(UUID_PATTERN)[0],
      );
      expect(secondId).toBe(firstId);
    });

    test('asks before discarding the reopened form', async () => {
      const app = await fillMaintenanceForm();
      await restartBehindCamera(app);

      await pressButton('Close');

      await waitFor(() =>
        expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen(),
      );
    });

    test('reopens the form and says so when there is no photo', async () => {
      const app = await fillMaintenanceForm();
      app.adapters.photos.recoverPhotos.mockResolvedValue([]);
      await openCamera(app);

      await app.restart();

      await screen.findByText('Hanjip restarted. Your form is back, but no photo was added.');
      expect(screen.getByDisplayValue('Broken window')).toBeOnTheScreen();
    });

    test('reopens a form only once', async () => {
      const app = await fillMaintenanceForm();
      await restartBehindCamera(app);

      await expectNoRecovery(app);
    });

    test('does not reopen a form a day later', async () => {
      const app = await fillMaintenanceForm();
      await openCamera(app);
      await AsyncStorage.mergeItem(DRAFT_KEY, JSON.stringify({ launchedAt: Date.now() - DAY_MS }));

      await expectNoRecovery(app);
    });
  });
}
