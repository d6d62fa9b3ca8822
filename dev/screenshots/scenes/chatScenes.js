import { randomUUID } from 'node:crypto';
import { createRequestScenes, createStateScenes } from '../sceneBuilders.js';
import { fillField, openScreen, openTab, pressButton, waitForText } from '../sceneSteps.js';

const OWN_TEXT = 'I can let them in';
const OTHER_TEXT = 'There’s a parcel for you by the door, Sita';

async function sendMessage(context, text) {
  await fillField(context, 'chat.messageLabel', text);
  await pressButton(context, 'chat.send');
}

async function sendFailingMessage(context) {
  await openTab(context, 'Chat');
  await context.page.getByText(OWN_TEXT).waitFor();
  await context.page.route('**/messages', (route) => route.fulfill({ status: 502 }));
  await sendMessage(context, 'Thank you!');
  await waitForText(context, 'chat.notSent');
}

/** Returns a scene's `show` that opens the menu of a message, and then the action `actionKey`. */
function createShowForMessage(text, actionKey, values) {
  return async (context) => {
    await openTab(context, 'Chat');
    await context.page.getByText(text).click();
    if (actionKey) await pressButton(context, actionKey, { values });
  };
}

/** Returns the `id` and the API `path` of the new message. */
async function postMessage(account, space, body) {
  const id = randomUUID();
  await account.api.post(`/spaces/${space.id}/messages`, { id, body });
  return { id, path: `/spaces/${space.id}/messages/${id}` };
}

async function openReport(context) {
  const { accounts, spaces } = context.demo;
  const body = 'Cheap phone plans for students! Send me a photo of your passport and bank card.';
  const { id, path } = await postMessage(accounts.minjun, spaces.mapo, body);
  await accounts.sita.api.put(`${path}/report`, { reason: 'spam' });
  await openScreen(context, 'MessageReport', 'mapo', { messageId: id });
  await context.page.getByText(body).waitFor();
}

function openBlockedPeople({ navigate }) {
  return navigate('BlockedPeople');
}

export const chatScenes = [
  { name: 'chat-conversation', account: 'sita', show: (context) => openTab(context, 'Chat') },
  { name: 'chat-failed', account: 'sita', show: sendFailingMessage },
  {
    name: 'chat-retry',
    account: 'sita',
    async show(context) {
      await sendFailingMessage(context);
      await context.page.getByText(await context.translate('chat.notSent')).click();
    },
  },
  {
    name: 'chat-offline',
    account: 'sita',
    async show(context) {
      await openTab(context, 'Chat');
      await fillField(context, 'chat.messageLabel', 'I’m on the subway');
      await context.setOffline(true);
    },
  },
  {
    name: 'chat-stress',
    account: 'stressTenant',
    async show(context) {
      const { accounts, spaces } = context.demo;
      const link = `https://example.com/${'long'.repeat(25)}`;
      await postMessage(accounts.stressLandlord, spaces.stress, link);
      await openTab(context, 'Chat', 'stress');
      await sendMessage(context, 'شکریہ، میں کل صبح دس بجے گھر پر ہوں گی اور دروازہ کھول دوں گی۔');
    },
  },
  { name: 'chat-actions', account: 'landlord', show: createShowForMessage(OTHER_TEXT) },
  {
    name: 'chat-delete',
    account: 'sita',
    show: createShowForMessage(OWN_TEXT, 'chat.deleteForEveryone'),
  },
  {
    name: 'chat-report',
    account: 'sita',
    async show(context) {
      await createShowForMessage(OTHER_TEXT, 'chat.report.action')(context);
      await pressButton(context, 'chat.report.reasons.spam', { role: 'radio' });
    },
  },
  {
    name: 'chat-block',
    account: 'sita',
    show: createShowForMessage(OTHER_TEXT, 'chat.block.action', { name: 'Minjun' }),
  },
  { name: 'chat-reported', account: 'landlord', show: openReport },
  {
    name: 'chat-reported-deleted',
    account: 'landlord',
    async show(context) {
      await openReport(context);
      await pressButton(context, 'chat.deleteForEveryone');
      await pressButton(context, 'chat.deleteMessage');
      await waitForText(context, 'errors.message_not_found');
    },
  },
  { name: 'chat-blocked-empty', account: 'sita', show: openBlockedPeople },
  {
    name: 'chat-blocked',
    account: 'ayesha',
    async show({ demo: { accounts, spaces }, navigate }) {
      const { path } = await postMessage(accounts.minjun, spaces.mapo, 'Who took my yoghurt?');
      await accounts.ayesha.api.put(`${path}/author-block`);
      await navigate('BlockedPeople');
    },
  },
  ...createRequestScenes('chat-reported', 'landlord', /\/report$/, (context) =>
    openScreen(context, 'MessageReport', 'mapo', { messageId: randomUUID() }),
  ),
  ...createRequestScenes('chat-blocked', 'sita', '/blocks', openBlockedPeople),
  ...createStateScenes('chat', '/messages/changes', (context, key) =>
    openTab(context, 'Chat', key),
  ),
];
