import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import { endSession, saveProfile, startSession } from '../../src/services/session';
import { setServerReachable } from '../../src/stores/connectionStore';
import { getQueryClient, useSessionStore } from '../../src/stores/sessionStore';
import { calculateBackoffDelay } from '../../src/utils/backoff';
import { buildExpense, openExpensesTab, space } from '../expenses/expenseFixtures';
import { buildProfile } from '../support/builders';

jest.mock('../../src/utils/backoff', () => ({ calculateBackoffDelay: jest.fn() }));

function signInAsOtherAccount() {
  const profile = buildProfile({ displayName: 'Minjun' });
  return act(() => startSession({ token: 'other-token', profile }));
}

beforeEach(() => calculateBackoffDelay.mockReturnValue(60_000));

describe('after signing out', () => {
  test('a late response does not reach the next account’s cache', async () => {
    await openExpensesTab();
    const previousQueryClient = getQueryClient();
    await act(() => endSession());
    await signInAsOtherAccount();
    previousQueryClient.setQueryData(['late'], buildExpense());

    expect(getQueryClient().getQueryData(['late'])).toBeUndefined();
  });

  test('a late profile does not replace the next account’s', async () => {
    const { profile } = await openExpensesTab();
    await act(() => endSession());
    await signInAsOtherAccount();
    await act(() => saveProfile(profile));

    expect(useSessionStore.getState().profile.displayName).toBe('Minjun');
  });

  test('a profile that was being stored does not sign the account in again', async () => {
    const { adapters, profile } = await openExpensesTab();
    adapters.secureStorage.setItem = () => endSession();
    await act(() => saveProfile(profile));

    expect(useSessionStore.getState().token).toBeNull();
  });

  test('an open bank details form is replaced by Welcome', async () => {
    const { navigate, getCurrentRoute } = await openExpensesTab({
      routes: { 'GET /own-bank-details': { items: [], nextCursor: null } },
    });
    await navigate('BankDetails', { spaceId: space.id });
    await screen.findByLabelText('Account number');
    await act(() => endSession());

    expect(getCurrentRoute().name).toBe('Welcome');
  });
});

describe('the realtime socket', () => {
  async function openWithSocketSpy() {
    const app = await openExpensesTab();
    await app.api.emitEvent({ type: 'space.changed', spaceId: space.id });
    return { ...app, send: jest.spyOn(WebSocket.prototype, 'send') };
  }

  function waitForAuthentication(send) {
    return waitFor(() =>
      expect(send).toHaveBeenCalledWith(expect.stringContaining('"authenticate"')),
    );
  }

  afterEach(() => WebSocket.prototype.send.mockRestore());

  test('is replaced when the phone changes from Wi-Fi to mobile data', async () => {
    const { send } = await openWithSocketSpy();
    const [reportNetwork] = NetInfo.addEventListener.mock.lastCall;
    await act(async () => reportNetwork({ isConnected: true, type: 'cellular' }));

    await waitForAuthentication(send);
  });

  test('opens without a backoff delay when the network returns', async () => {
    const { send, setOnline } = await openWithSocketSpy();
    await setOnline(false);
    await act(async () => setServerReachable(false));
    await setOnline(true);

    await waitForAuthentication(send);
  });
});
