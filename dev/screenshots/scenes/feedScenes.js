import { createStateScenes } from '../sceneBuilders.js';
import { fillField, openScreen, openTab, pressButton } from '../sceneSteps.js';

async function openNewestPostMenu({ page, translate }) {
  await page
    .getByRole('button', { name: await translate('feed.options') })
    .first()
    .click();
}

export const feedScenes = [
  { name: 'feed-tenant', account: 'sita', show: (context) => openTab(context, 'Feed') },
  { name: 'feed-manager', account: 'landlord', show: (context) => openTab(context, 'Feed') },
  {
    name: 'feed-menu',
    account: 'landlord',
    async show(context) {
      await openTab(context, 'Feed');
      await openNewestPostMenu(context);
    },
  },
  {
    name: 'feed-delete',
    account: 'landlord',
    async show(context) {
      await openTab(context, 'Feed');
      await openNewestPostMenu(context);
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
