import { fillField, pressButton, waitForText } from '../sceneSteps.js';

const NEW_EMAIL = 'mira@hanjip.test';
const OTHER_SESSIONS = [
  { deviceName: 'Galaxy S24', platform: 'android', lastUsedAt: '2027-01-09T03:00:00Z' },
  { deviceName: 'iPhone SE (3rd generation)', platform: 'ios', lastUsedAt: '2026-12-28T03:00:00Z' },
  { deviceName: null, platform: null, lastUsedAt: '2026-11-20T03:00:00Z' },
];

function openVerifyCode({ navigate }) {
  return navigate('VerifyCode', { email: NEW_EMAIL });
}

async function requestEmailChange(context, email = NEW_EMAIL) {
  await context.navigate('ChangeEmail');
  await fillField(context, 'changeEmail.newEmail', email);
  await pressButton(context, 'signIn.sendCode');
}

async function openPhones({ stubRequests, navigate }, otherSessions) {
  const sessions = [{ isCurrent: true }, ...otherSessions];
  const items = sessions.map((session, index) => ({ id: String(index), ...session }));
  await stubRequests('/auth/sessions', { items, nextCursor: null });
  await navigate('SignedInPhones');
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
    name: 'account-change-email',
    account: 'sita',
    show: ({ navigate }) => navigate('ChangeEmail'),
  },
  {
    name: 'account-change-email-unchanged',
    account: 'sita',
    show: (context) => requestEmailChange(context, context.demo.accounts.sita.email),
  },
  {
    name: 'account-change-email-wrong-code',
    account: 'sita',
    async show(context) {
      await requestEmailChange(context);
      await fillField(context, 'verifyCode.code', '482916');
    },
  },
  {
    name: 'account-change-email-taken',
    account: 'sita',
    async show(context) {
      const { email } = context.demo.accounts.minjun;
      await requestEmailChange(context, email);
      await waitForText(context, 'verifyCode.title');
      await fillField(context, 'verifyCode.code', context.mailer.getVerificationCode(email));
    },
  },
  {
    name: 'account-phones',
    account: 'sita',
    show: (context) => openPhones(context, OTHER_SESSIONS),
  },
  { name: 'account-phones-only', account: 'sita', show: (context) => openPhones(context, []) },
  {
    name: 'account-phones-confirm',
    account: 'sita',
    async show(context) {
      await openPhones(context, OTHER_SESSIONS);
      await pressButton(context, 'phones.signOutLabel', { values: { name: 'Galaxy S24' } });
    },
  },
  {
    name: 'account-phones-loading',
    account: 'sita',
    async show({ holdRequests, navigate }) {
      await holdRequests('/auth/sessions');
      await navigate('SignedInPhones');
    },
  },
  {
    name: 'account-phones-error',
    account: 'sita',
    async show(context) {
      await context.failRequests('/auth/sessions');
      await context.navigate('SignedInPhones');
      await waitForText(context, 'common.loadFailed');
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
