import { randomUUID } from 'node:crypto';
import { drawMaintenancePhotos } from '../../demo/drawMaintenancePhotos.js';

function openTab({ demo, navigate }, screen, spaceKey = 'mapo') {
  return navigate('Space', { spaceId: demo.spaces[spaceKey].id, screen });
}

function openScreen({ demo, navigate }, name, spaceKey = 'mapo') {
  return navigate(name, { spaceId: demo.spaces[spaceKey].id });
}

async function pressButton({ page, translate }, key, values) {
  const name = await translate(key, values);
  await page.getByRole('button', { name, exact: true }).first().click();
}

async function fillField({ page, translate }, key, text) {
  await page.getByRole('textbox', { name: await translate(key), exact: true }).fill(text);
}

async function sendMessage(context, text) {
  await fillField(context, 'chat.messageLabel', text);
  await pressButton(context, 'chat.send');
}

async function sendFailingMessage(context) {
  await openTab(context, 'Chat');
  await context.page.getByText('I can let them in').waitFor();
  await context.page.route('**/messages', (route) => route.fulfill({ status: 502 }));
  await sendMessage(context, 'Thank you!');
  await context.page.getByText(await context.translate('chat.notSent')).waitFor();
}

async function openLeakRequest(context) {
  await openScreen(context, 'Maintenance');
  await context.page.getByText('Kitchen sink is leaking').click();
}

/** Returns the empty, loading and error scenes of the screen that `open` shows. */
function createStateScenes(name, path, open) {
  return [
    { name: `${name}-empty`, account: 'arjun', show: (context) => open(context, 'sinchon') },
    ...Object.entries({ loading: 'holdRequests', error: 'failRequests' }).map(
      ([state, method]) => ({
        name: `${name}-${state}`,
        account: 'sita',
        async show(context) {
          await context[method](path);
          await open(context);
        },
      }),
    ),
  ];
}

const feedScenes = [
  { name: 'feed-tenant', account: 'sita', show: (context) => openTab(context, 'Feed') },
  { name: 'feed-manager', account: 'landlord', show: (context) => openTab(context, 'Feed') },
  {
    name: 'feed-menu',
    account: 'landlord',
    async show(context) {
      await openTab(context, 'Feed');
      await pressButton(context, 'feed.options');
    },
  },
  {
    name: 'feed-delete',
    account: 'landlord',
    async show(context) {
      await openTab(context, 'Feed');
      await pressButton(context, 'feed.options');
      await pressButton(context, 'common.delete');
    },
  },
  {
    name: 'feed-form',
    account: 'landlord',
    async show(context) {
      await openScreen(context, 'AnnouncementForm');
      await fillField(context, 'feed.announcement', 'The water is off on Monday from 10 to 12.');
    },
  },
  ...createStateScenes('feed', '/announcements', (context, key) => openTab(context, 'Feed', key)),
];

const chatScenes = [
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

const maintenanceScenes = [
  {
    name: 'maintenance-tenant',
    account: 'sita',
    show: (context) => openScreen(context, 'Maintenance'),
  },
  {
    name: 'maintenance-manager',
    account: 'landlord',
    show: (context) => openScreen(context, 'Maintenance'),
  },
  {
    name: 'maintenance-no-match',
    account: 'sita',
    async show(context) {
      await openScreen(context, 'Maintenance');
      const name = await context.translate('maintenance.status.open');
      await context.page.getByRole('radio', { name }).click();
    },
  },
  { name: 'maintenance-detail', account: 'sita', show: openLeakRequest },
  {
    name: 'maintenance-photo',
    account: 'sita',
    async show(context) {
      await openLeakRequest(context);
      await pressButton(context, 'maintenance.photoLabel', { position: 1 });
    },
  },
  {
    name: 'maintenance-update',
    account: 'landlord',
    async show(context) {
      await openLeakRequest(context);
      await pressButton(context, 'maintenance.update');
    },
  },
  {
    name: 'maintenance-form-errors',
    account: 'sita',
    async show(context) {
      await openScreen(context, 'MaintenanceForm');
      await pressButton(context, 'maintenance.send');
    },
  },
  {
    name: 'maintenance-form-photo',
    account: 'sita',
    async show(context) {
      await openScreen(context, 'MaintenanceForm');
      await fillField(context, 'maintenance.titleLabel', 'Bathroom tap drips');
      await fillField(context, 'maintenance.descriptionLabel', 'It started on Sunday.');
      const [photo] = await drawMaintenancePhotos(['tap']);
      const buffer = Buffer.from(await photo.arrayBuffer());
      const chooser = context.page.waitForEvent('filechooser');
      await pressButton(context, 'photos.chooseFromLibrary');
      await (await chooser).setFiles({ name: 'tap.jpg', mimeType: photo.type, buffer });
      const name = await context.translate('maintenance.removePhoto', { position: 1 });
      await context.page.getByRole('button', { name }).waitFor();
    },
  },
  ...createStateScenes('maintenance', '/maintenance-requests', (context, key) =>
    openScreen(context, 'Maintenance', key),
  ),
];

export const communityScenes = [...feedScenes, ...chatScenes, ...maintenanceScenes];
