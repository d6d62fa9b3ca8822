import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '../../src/services/session';
import { discardOutboxEntry, useOutboxStore } from '../../src/stores/outboxStore';
import {
  addPhotoEntries,
  isWaitingForRemoval,
  mergePhotoChanges,
} from '../../src/utils/outboxPhotos';
import { buildExpense, CREATE_ROUTE, openExpensesTab, space } from '../expenses/expenseFixtures';
import { enterText, pressButton } from '../support/interactions';
import { waitForRequest } from '../support/requests';
import { createErrorReply, createReply } from '../support/startApiStub';

const UPLOAD_ROUTE = 'POST /spaces/:spaceId/expenses/:expenseId/photos';

async function saveExpenseWithPhotoOffline(routes) {
  const app = await openExpensesTab({ routes });
  await app.setOnline(false);
  await pressButton('Add expense');
  await enterText('Amount', '10000');
  await enterText('Title', 'Rice');
  await pressButton('Add a photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Photo 1' });
  await pressButton('Save expense');
  await screen.findByText('Saved on this phone. Not synced yet.');
  const { savedIds } = app.adapters.photoFiles;
  expect(savedIds.size).toBe(1);
  return { ...app, savedIds, expenseId: useOutboxStore.getState().entries[0].id };
}

test('a photo persists across a restart, uploads after its expense and is then deleted locally', async () => {
  const app = await saveExpenseWithPhotoOffline({ [UPLOAD_ROUTE]: createReply(201, {}) });
  await app.restart();
  await app.setOnline(true);

  await waitForRequest(app.api, CREATE_ROUTE);
  expect((await waitForRequest(app.api, UPLOAD_ROUTE)).path).toContain(app.expenseId);
  await app.restart();
  await waitFor(() => expect(app.savedIds.size).toBe(0));
});

test('a refused photo needs attention until it is removed', async () => {
  const app = await saveExpenseWithPhotoOffline({
    [UPLOAD_ROUTE]: createErrorReply(400, 'photo_invalid'),
    'GET /spaces/:spaceId/expenses/:expenseId': ({ params }) =>
      buildExpense({ id: params.expenseId }),
  });
  await app.setOnline(true);
  await app.navigate('ExpenseDetail', { spaceId: space.id, expenseId: app.expenseId });
  await screen.findByText('Photo 1 wasn’t uploaded');
  await pressButton('Remove photo 1');

  await waitFor(() => expect(app.savedIds.size).toBe(0));
});

test('discarding an expense deletes its photo', async () => {
  const { expenseId, savedIds } = await saveExpenseWithPhotoOffline();
  await act(() => discardOutboxEntry(expenseId));

  expect(savedIds.size).toBe(0);
});

test('signing out deletes a pending photo', async () => {
  const { savedIds } = await saveExpenseWithPhotoOffline();
  await act(signOut);

  expect(savedIds.size).toBe(0);
});

test('removing a photo that is still to be added cancels it', () => {
  const entry = { photoChanges: { addedIds: ['pending'], removedIds: [] } };

  const { photoChanges } = mergePhotoChanges(entry, {
    addedIds: [],
    removedIds: ['pending', 'stored'],
  });

  expect(photoChanges).toEqual({ addedIds: [], removedIds: ['stored'] });
});

test('an upload waits for the removal that frees its slot', () => {
  const entries = addPhotoEntries(
    [],
    { expenseId: 'expense' },
    { addedIds: ['new'], removedIds: ['old'] },
  );

  const dueIds = entries
    .filter((entry) => !isWaitingForRemoval(entry, entries))
    .map(({ id }) => id);

  expect(dueIds).toEqual(['old']);
});
