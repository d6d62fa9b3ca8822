import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../src/services/navigationRef';
import { getQueryClient } from '../../src/stores/sessionStore';
import { expectText } from '../support/assertions';
import { addCleanup } from '../support/cleanups';
import { pressControl } from '../support/interactions';
import { waitForRequest } from '../support/requests';
import {
  CHANGES_ROUTE,
  CHAT_EVENT,
  PAGE_ROUTE,
  READ_ROUTE,
  renderChat,
  waitUntilAbsent,
} from './chatFixtures';
import { buildChanges, buildMessage } from './messageBuilders';

const STORED_MESSAGE_COUNT = 700;
const EARLIER_BUTTON = 'Show earlier messages';

/** Serves a conversation whose first page has 30 messages and whose second has all the others. */
function createConversation() {
  const messages = Array.from({ length: STORED_MESSAGE_COUNT }, (_, index) =>
    buildMessage(STORED_MESSAGE_COUNT - index),
  );
  const deletedIds = [];

  function getChanges({ query: { cursor } }) {
    if (!cursor) return buildChanges(messages.slice(0, 30), { hasEarlier: true });
    const lastSequenceNumber = messages.length;
    return buildChanges(messages.slice(0, lastSequenceNumber - Number(cursor)), {
      isReset: false,
      deletedIds,
      lastSequenceNumber,
      unreadCount: lastSequenceNumber - STORED_MESSAGE_COUNT,
      syncCursor: String(lastSequenceNumber),
    });
  }

  return {
    getChanges,
    getEarlierPage: ({ query }) => ({
      items: messages.filter(({ sequenceNumber }) => sequenceNumber < query.beforeSequenceNumber),
      nextCursor: null,
    }),
    addMessage: (body) => messages.unshift(buildMessage(messages.length + 1, { body })),
    deleteMessage: (body) => deletedIds.push(messages.find((message) => message.body === body).id),
  };
}

function waitUntilIdle() {
  return waitFor(() => expect(getQueryClient().isFetching()).toBe(0));
}

function getCachedText() {
  const queries = getQueryClient().getQueryCache().getAll();
  return JSON.stringify(queries.map(({ state }) => state.data));
}

/** Opens the chat and loads all of its messages. `listRequests` lists every later request. */
async function scrollBack() {
  const conversation = createConversation();
  const app = await renderChat({
    [CHANGES_ROUTE]: conversation.getChanges,
    [PAGE_ROUTE]: conversation.getEarlierPage,
  });
  fireEvent.press(screen.getByText(EARLIER_BUTTON));
  await waitUntilAbsent(EARLIER_BUTTON);
  await waitUntilIdle();
  const previousCount = app.api.getRequests().length;
  const listRequests = () => app.api.getRequests().slice(previousCount);
  return { ...app, ...conversation, listRequests };
}

/** The server also creates an inbox row for the first unread message. */
async function receiveMessage(chat, body) {
  chat.addMessage(body);
  await chat.api.emitEvent({ type: 'notification.created' });
  await chat.api.emitEvent(CHAT_EVENT);
  await screen.findByText(body);
  await waitUntilIdle();
}

test('a new message costs one request in all while the chat is open', async () => {
  const chat = await scrollBack();

  await receiveMessage(chat, 'New');

  expect(chat.listRequests()).toHaveLength(1);
});

test.each([
  ['opens another tab', () => pressControl('tab', 'Feed')],
  ['leaves the property', () => act(async () => navigationRef.goBack())],
  ['leaves the app', () => act(async () => focusManager.setFocused(false))],
])('new messages share one read receipt when the user %s', async (_name, leaveChat) => {
  addCleanup(() => focusManager.setFocused(undefined));
  const chat = await scrollBack();
  await receiveMessage(chat, 'First');
  await receiveMessage(chat, 'Second');

  await leaveChat();

  const { body } = await waitForRequest(chat.api, READ_ROUTE);
  expect(body).toEqual({ sequenceNumber: STORED_MESSAGE_COUNT + 2 });
});

test.each([
  [
    'a reconnect',
    async ({ setOnline }) => {
      await setOnline(false);
      await setOnline(true);
    },
  ],
  [
    'a return to the foreground',
    async () => {
      await act(async () => focusManager.setFocused(false));
      await act(async () => focusManager.setFocused(true));
    },
  ],
])('the history catches up with one request after %s', async (_name, triggerSync) => {
  const chat = await scrollBack();
  chat.addMessage('New');

  await triggerSync(chat);

  await screen.findByText('New');
  await waitUntilIdle();
  expect(chat.listRequests().filter(({ path }) => path.includes('/messages'))).toHaveLength(1);
  expect(getCachedText()).toContain('"Message 1"');
});

test('shows a message although later ones keep arriving during its request', async () => {
  const chat = await scrollBack();
  const responders = [];
  chat.api.setRoutes({
    [CHANGES_ROUTE](request) {
      const changes = chat.getChanges(request);
      return new Promise((resolve) => responders.push(() => resolve(changes)));
    },
  });
  chat.addMessage('First');
  await chat.api.emitEvent(CHAT_EVENT);
  await waitFor(() => expect(responders).toHaveLength(1));

  for (const body of ['Second', 'Third']) {
    chat.addMessage(body);
    await chat.api.emitEvent(CHAT_EVENT);
  }
  responders[0]();

  await expectText('First');
});

test('a deletion far back leaves the cache with one request', async () => {
  const chat = await scrollBack();
  expect(getCachedText()).toContain('"Message 5"');
  chat.deleteMessage('Message 5');

  await chat.api.emitEvent(CHAT_EVENT);

  await waitFor(() => expect(getCachedText().includes('"Message 5"')).toBe(false));
  expect(chat.listRequests()).toHaveLength(1);
});
