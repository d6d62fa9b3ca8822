import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getQueryClient } from '../../src/stores/sessionStore';
import { CHANGES_ROUTE, CHAT_EVENT, PAGE_ROUTE, renderChat, waitUntilAbsent } from './chatFixtures';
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

/** Opens the chat and loads all of its messages. `countRequests` counts the reads of it from then on. */
async function scrollBack() {
  const conversation = createConversation();
  const app = await renderChat({
    [CHANGES_ROUTE]: conversation.getChanges,
    [PAGE_ROUTE]: conversation.getEarlierPage,
  });
  fireEvent.press(screen.getByText(EARLIER_BUTTON));
  await waitUntilAbsent(EARLIER_BUTTON);
  await waitUntilIdle();
  const listRequests = () => app.api.getRequests('GET /spaces/:spaceId/messages.*');
  const previousCount = listRequests().length;
  return { ...app, ...conversation, countRequests: () => listRequests().length - previousCount };
}

test.each([
  ['its event', ({ api }) => api.emitEvent(CHAT_EVENT)],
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
])('a new message costs one request after %s', async (_name, triggerSync) => {
  const chat = await scrollBack();
  chat.addMessage('New');

  await triggerSync(chat);

  await screen.findByText('New');
  await waitUntilIdle();
  expect(chat.countRequests()).toBe(1);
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

  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('a deletion far back leaves the cache with one request', async () => {
  const chat = await scrollBack();
  expect(getCachedText()).toContain('"Message 5"');
  chat.deleteMessage('Message 5');

  await chat.api.emitEvent(CHAT_EVENT);

  await waitFor(() => expect(getCachedText().includes('"Message 5"')).toBe(false));
  expect(chat.countRequests()).toBe(1);
});
