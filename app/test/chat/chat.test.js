import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startOfToday, startOfTomorrow, subMinutes } from 'date-fns';

import { expectText } from '../support/assertions';
import { pressButton } from '../support/interactions';
import { createReply, PENDING_REPLY } from '../support/startApiStub';
import {
  CHANGES_ROUTE,
  CHAT_EVENT,
  READ_ROUTE,
  renderChat,
  space,
  tenant,
  waitUntilAbsent,
} from './chatFixtures';
import { buildChanges, buildMessage } from './messageBuilders';

const SEND_ROUTE = 'POST /spaces/:spaceId/messages';
const NOT_SENT_TEXT = 'Not sent. Tap to retry.';

function sendMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function renderFailedMessage(text) {
  const app = await renderChat({ [SEND_ROUTE]: createReply(502) });
  sendMessage(text);
  await screen.findByText(NOT_SENT_TEXT);
  return { ...app, request: app.api.getRequests(SEND_ROUTE)[0].body };
}

async function chooseFailedMessageAction(name) {
  fireEvent.press(screen.getByText(NOT_SENT_TEXT));
  await pressButton(name);
}

/** A request without a response makes the app replace its socket, which ends the offline banner. */
async function emitAfterReconnect(api, event) {
  await waitUntilAbsent(/^You’re offline/);
  await api.emitEvent(event);
}

describe('history', () => {
  test('names the sender once for consecutive messages', async () => {
    await renderChat({ [CHANGES_ROUTE]: buildChanges([buildMessage(2), buildMessage(1)]) });

    expect(screen.getAllByText('Jiyoung')).toHaveLength(1);
  });

  test('shows one separator a day, regardless of the gaps between messages', async () => {
    const messages = [0, 60, 300].map((minuteCount, index) =>
      buildMessage(3 - index, { createdAt: subMinutes(startOfToday(), minuteCount).toISOString() }),
    );

    await renderChat({ [CHANGES_ROUTE]: buildChanges(messages) });

    expect(screen.getAllByText('Today')).toHaveLength(1);
    expect(screen.getAllByText('Yesterday')).toHaveLength(1);
  });
});

describe('sending', () => {
  test('shows a message as sending until the server responds', async () => {
    await renderChat({ [SEND_ROUTE]: PENDING_REPLY });

    sendMessage('Hello');

    await expectText('Sending');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('retries a failed message with the same id', async () => {
    const { api, request } = await renderFailedMessage('Hello');
    api.setRoutes({ [SEND_ROUTE]: createReply(201, buildMessage(1, request)) });

    await chooseFailedMessageAction('Send again');

    await waitFor(() => expect(api.getRequests(SEND_ROUTE)[1]?.body).toEqual(request));
    expect(screen.queryByText(NOT_SENT_TEXT)).toBeNull();
  });

  test('deletes a failed message', async () => {
    await renderFailedMessage('Hello');

    await chooseFailedMessageAction('Delete message');

    await expectText('Say hello to the house');
  });

  test('shows a message once when only its response was lost', async () => {
    const { api, request } = await renderFailedMessage('Hello');
    const storedMessage = buildMessage(1, { ...request, authorMemberId: tenant.id });
    api.setRoutes({ [CHANGES_ROUTE]: buildChanges([storedMessage]) });

    await emitAfterReconnect(api, CHAT_EVENT);

    await waitUntilAbsent(NOT_SENT_TEXT);
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  test('repeats no separator when a failed message is older than the newest day', async () => {
    const { api } = await renderFailedMessage('Hello');
    const nextDayMessage = buildMessage(2, { createdAt: startOfTomorrow().toISOString() });
    api.setRoutes({ [CHANGES_ROUTE]: buildChanges([nextDayMessage, buildMessage(1)]) });

    await emitAfterReconnect(api, CHAT_EVENT);

    await screen.findByText('Message 2');
    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  test('keeps a failed message after leaving the property screen', async () => {
    const { navigate } = await renderFailedMessage('Hello');
    await pressButton('Back');
    await waitUntilAbsent('Hello');

    await navigate('Space', { spaceId: space.id, screen: 'Chat' });

    await expectText(NOT_SENT_TEXT);
  });

  async function restartInChat({ restart, navigate }) {
    await restart();
    await navigate('Space', { spaceId: space.id, screen: 'Chat' });
    await screen.findByLabelText('Message');
  }

  test('retries a failed message after a restart', async () => {
    const app = await renderFailedMessage('Hello');
    app.api.setRoutes({ [SEND_ROUTE]: createReply(201, buildMessage(1, app.request)) });
    await restartInChat(app);

    await chooseFailedMessageAction('Send again');

    await waitFor(() => expect(app.api.getRequests(SEND_ROUTE)[1]?.body).toEqual(app.request));
  });

  test('marks a message as failed if a restart interrupted it', async () => {
    const app = await renderChat({ [SEND_ROUTE]: PENDING_REPLY });
    sendMessage('Hello');
    await screen.findByText('Sending');

    await restartInChat(app);

    expect(screen.getByText(NOT_SENT_TEXT)).toBeOnTheScreen();
  });

  test('does not restore a deleted message after a restart', async () => {
    const app = await renderFailedMessage('Hello');
    await chooseFailedMessageAction('Delete message');

    await restartInChat(app);

    expect(screen.getByText('Say hello to the house')).toBeOnTheScreen();
  });

  test('removes a failed message from storage at sign-out', async () => {
    const { api, navigate, profile } = await renderFailedMessage('Hello');
    const storageKey = `hanjip.outgoingMessages.${profile.id}`;
    expect(await AsyncStorage.getItem(storageKey)).toContain('Hello');
    api.setRoutes({ 'DELETE /auth/sessions/current': createReply(204) });
    await navigate('Settings');

    await pressButton('Sign out');

    await waitFor(async () => expect(await AsyncStorage.getItem(storageKey)).toBeNull());
  });

  test('keeps an over-long draft and names the limit', async () => {
    await renderChat();
    const text = 'a'.repeat(2001);

    sendMessage(text);

    await expectText('Use at most 2,000 characters.');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  });

  test('keeps the draft while offline', async () => {
    const { setOnline } = await renderChat();
    await setOnline(false);

    sendMessage('Hello');

    await expectText(/^You’re offline\. Send this/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });
});

describe('unread messages', () => {
  const unreadRoutes = {
    [CHANGES_ROUTE]: buildChanges([buildMessage(2), buildMessage(1)], { unreadCount: 2 }),
  };

  test('marks the newest message read while the chat is shown', async () => {
    const { api } = await renderChat(unreadRoutes);

    await waitFor(() =>
      expect(api.getRequests(READ_ROUTE)).toMatchObject([{ body: { sequenceNumber: 2 } }]),
    );
  });

  async function receiveMessagesOnFeedTab() {
    const { api } = await renderChat();
    fireEvent.press(screen.getByRole('tab', { name: 'Feed' }));
    api.setRoutes(unreadRoutes);
    await api.emitEvent(CHAT_EVENT);
    return api;
  }

  test('shows the count on the tab', async () => {
    await receiveMessagesOnFeedTab();

    await waitFor(() =>
      expect(screen.getByRole('tab', { name: /^Chat, 2 unread/ })).toBeOnTheScreen(),
    );
  });

  test('marks nothing read from another tab', async () => {
    const api = await receiveMessagesOnFeedTab();

    await screen.findByRole('tab', { name: /^Chat, 2 unread/ });
    await screen.findByText('Message 2', { hidden: true });

    expect(api.getRequests(READ_ROUTE)).toEqual([]);
  });
});
