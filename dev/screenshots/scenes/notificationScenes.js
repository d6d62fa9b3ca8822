const INBOX_URL_PATTERN = /\/notifications(\?|$)/;

function openInbox({ navigate }) {
  return navigate('Inbox');
}

/** Sets the permission that dev/browser/push.js reports. */
function setPushPermission({ page }, permission) {
  return page.addInitScript(
    (value) => window.localStorage.setItem('preview.pushPermission', value),
    permission,
  );
}

export const notificationScenes = [
  { name: 'inbox', account: 'sita', show: openInbox },
  { name: 'inbox-landlord', account: 'landlord', show: openInbox },
  { name: 'inbox-empty', account: 'newcomer', show: openInbox },
  {
    name: 'inbox-loading',
    account: 'sita',
    prepare: ({ holdRequests }) => holdRequests(INBOX_URL_PATTERN),
    show: openInbox,
  },
  {
    name: 'inbox-error',
    account: 'sita',
    prepare: ({ failRequests }) => failRequests(INBOX_URL_PATTERN),
    show: openInbox,
  },
  {
    name: 'error-boundary',
    account: 'sita',
    prepare: ({ stubRequests }) => stubRequests(INBOX_URL_PATTERN, { items: [null] }),
    show: openInbox,
  },
  {
    name: 'inbox-push-blocked',
    account: 'hana',
    prepare: (context) => setPushPermission(context, 'blocked'),
    show: openInbox,
  },
  {
    name: 'push-prompt',
    account: 'sita',
    prepare: (context) => setPushPermission(context, 'requestable'),
    show: ({ page }) => page.getByRole('dialog').waitFor(),
  },
];
