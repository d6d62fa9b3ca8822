import { fillField, openTab, pressButton, waitForText } from '../sceneSteps.js';

const STORE_URLS = {
  appStoreUrl: 'https://apps.example/hanjip',
  playStoreUrl: 'https://play.example/hanjip',
};

function requireUpdate({ stubRequests }, storeUrls) {
  const details = { minAppVersion: '1.4.0', ...storeUrls };
  const error = { code: 'update_required', message: 'Forced by a screenshot scene', details };
  return stubRequests('/api/', { error }, 426);
}

export const versionScenes = [
  {
    name: 'version-about',
    account: 'sita',
    async show({ navigate, page, translate, waitUntilSettled }) {
      await navigate('Settings');
      await waitUntilSettled();
      await page.getByText(await translate('about.title')).hover();
      await page.mouse.wheel(0, 1000);
    },
  },
  {
    name: 'version-update',
    account: 'sita',
    async show(context) {
      await requireUpdate(context, STORE_URLS);
      await context.navigate('Inbox');
      await waitForText(context, 'update.message');
    },
  },
  {
    name: 'version-update-unsent',
    account: 'sita',
    async show(context) {
      await openTab(context, 'Expenses');
      await pressButton(context, 'expenses.add');
      await fillField(context, 'expenses.amount', '12000');
      await fillField(context, 'expenses.title', 'Dish soap');
      await context.waitUntilSettled();
      await requireUpdate(context, STORE_URLS);
      await pressButton(context, 'expenses.save');
      await waitForText(context, 'update.message');
    },
  },
  {
    name: 'version-update-signed-out-without-store',
    async show(context) {
      await requireUpdate(context, {});
      await context.navigate('SignIn');
      await fillField(context, 'signIn.email', 'mira@hanjip.test');
      await pressButton(context, 'signIn.sendCode');
      await waitForText(context, 'update.messageWithoutStore');
    },
  },
];
