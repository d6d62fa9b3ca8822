import { fillField, pressButton, waitForText } from '../sceneSteps.js';

const NEW_EMAIL = 'mira@hanjip.test';

function openVerifyCode({ navigate }) {
  return navigate('VerifyCode', { email: NEW_EMAIL });
}

export const accountScenes = [
  { name: 'account-welcome', async show() {} },
  { name: 'account-welcome-invited', path: '/join/K7M4QX9P' },
  { name: 'account-sign-in', show: ({ navigate }) => navigate('SignIn') },
  {
    name: 'account-sign-in-invalid',
    async show(context) {
      await context.navigate('SignIn');
      await fillField(context, 'signIn.email', 'mira@');
      await pressButton(context, 'signIn.sendCode');
    },
  },
  {
    name: 'account-sign-in-offline',
    async show(context) {
      await context.navigate('SignIn');
      await fillField(context, 'signIn.email', NEW_EMAIL);
      await context.setOffline(true);
      await pressButton(context, 'signIn.sendCode');
    },
  },
  {
    name: 'account-verify-code-unconfirmed',
    show: ({ navigate }) => navigate('VerifyCode', { email: NEW_EMAIL, isMailUnconfirmed: true }),
  },
  {
    name: 'account-verify-code',
    async show(context) {
      await openVerifyCode(context);
      await fillField(context, 'verifyCode.code', '4829');
    },
  },
  {
    name: 'account-verify-code-wrong',
    async show(context) {
      await openVerifyCode(context);
      await fillField(context, 'verifyCode.code', '482916');
    },
  },
  {
    name: 'account-verify-code-offline',
    async show(context) {
      await openVerifyCode(context);
      await context.setOffline(true);
      await fillField(context, 'verifyCode.code', '482916');
    },
  },
  {
    name: 'account-create-profile',
    async show(context) {
      await context.stubRequests('/auth/sessions', { token: 'first-session', profile: null });
      await openVerifyCode(context);
      await fillField(context, 'verifyCode.code', '482916');
      await fillField(context, 'settings.displayName', 'Mira');
    },
  },
  { name: 'account-settings', account: 'sita', show: ({ navigate }) => navigate('Settings') },
  {
    name: 'account-settings-name',
    account: 'stressTenant',
    async show(context) {
      await context.navigate('Settings');
      await pressButton(context, 'settings.editName');
    },
  },
  {
    name: 'account-sign-out-unsent',
    account: 'sita',
    async show(context) {
      await context.navigate('Space', { spaceId: context.demo.spaces.mapo.id, screen: 'Expenses' });
      await pressButton(context, 'expenses.add');
      await fillField(context, 'expenses.amount', '12000');
      await fillField(context, 'expenses.title', 'Dish soap');
      await context.setOffline(true);
      await pressButton(context, 'expenses.save');
      await context.waitUntilSettled();
      await context.navigate('Settings');
      await pressButton(context, 'settings.signOut');
    },
  },
  {
    name: 'account-delete-blocked',
    account: 'minjun',
    show: ({ navigate }) => navigate('DeleteAccount'),
  },
  {
    name: 'account-delete',
    account: 'newcomer',
    show: ({ navigate }) => navigate('DeleteAccount'),
  },
  {
    name: 'account-delete-confirm',
    account: 'newcomer',
    async show(context) {
      await context.navigate('DeleteAccount');
      await pressButton(context, 'deleteAccount.submit');
    },
  },
  {
    name: 'account-delete-loading',
    account: 'newcomer',
    async show({ holdRequests, navigate }) {
      await holdRequests('/deletion-blockers');
      await navigate('DeleteAccount');
    },
  },
  {
    name: 'account-delete-error',
    account: 'newcomer',
    async show(context) {
      await context.failRequests('/deletion-blockers');
      await context.navigate('DeleteAccount');
      await waitForText(context, 'common.loadFailed');
    },
  },
  {
    name: 'account-delete-offline',
    account: 'newcomer',
    async show({ setOffline, navigate }) {
      await setOffline(true);
      await navigate('DeleteAccount');
    },
  },
];
