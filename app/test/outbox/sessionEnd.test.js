import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { endSession, signOut, startSession } from '../../src/services/session';
import { addExpense, openExpensesTab, space } from '../expenses/expenseFixtures';
import { expectText } from '../support/assertions';
import { buildProfile } from '../support/builders';
import { createErrorReply } from '../support/startApiStub';
import {
  failFirstCreate,
  getSentTitles,
  queueExpensesOffline,
  waitForSentTitles,
} from './outboxFixtures';

describe('after the session expires', () => {
  async function expireSessionWithOutbox() {
    const app = await openExpensesTab(failFirstCreate(createErrorReply(401, 'unauthenticated')));
    await addExpense({ title: 'Rice' });
    await screen.findByText('You’ve been signed out. Sign in again to continue.');
    return app;
  }

  test('sends the outbox at the same account’s next sign-in', async () => {
    const { api, profile } = await expireSessionWithOutbox();
    await act(() => startSession({ token: 'second-token', profile }));

    await waitForSentTitles(api, ['Rice', 'Rice']);
  });

  test('hides the outbox from another account', async () => {
    const { api, navigate } = await expireSessionWithOutbox();
    await act(() => startSession({ token: 'other-token', profile: buildProfile() }));
    await navigate('Space', { spaceId: space.id, screen: 'Expenses' });

    await expectText(/No expenses in/);
    expect(getSentTitles(api)).toEqual(['Rice']);
  });
});

test('signing out removes the outbox and the cache from the device', async () => {
  await queueExpensesOffline(['Rice']);
  await act(() => endSession());

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('signing out removes the outbox when the server has already ended the session', async () => {
  const { api, profile } = await queueExpensesOffline(['Rice']);
  api.setReachable(true);
  api.setRoutes({ 'DELETE /auth/sessions/current': createErrorReply(401, 'unauthenticated') });
  await act(() => signOut());

  expect(await AsyncStorage.getItem(`hanjip.expenseQueue.${profile.id}`)).toBeNull();
});
