import { randomUUID } from 'node:crypto';
import { createStateScenes } from '../sceneBuilders.js';
import { fillField, openTab, pressButton, waitForText } from '../sceneSteps.js';

async function sendMessage(context, text) {
  await fillField(context, 'chat.messageLabel', text);
  await pressButton(context, 'chat.send');
}

async function sendFailingMessage(context) {
  await openTab(context, 'Chat');
  await context.page.getByText('I can let them in').waitFor();
  await context.page.route('**/messages', (route) => route.fulfill({ status: 502 }));
  await sendMessage(context, 'Thank you!');
  await waitForText(context, 'chat.notSent');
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
      await accounts.stressLandlord.api.post(`/spaces/${spaces.stress.id}/messages`, {
        id: randomUUID(),
        body: `https://example.com/${'long'.repeat(25)}`,
      });
      await openTab(context, 'Chat', 'stress');
      await sendMessage(context, 'شکریہ، میں کل صبح دس بجے گھر پر ہوں گی اور دروازہ کھول دوں گی۔');
    },
  },
  ...createStateScenes('chat', '/messages', (context, key) => openTab(context, 'Chat', key)),
];
