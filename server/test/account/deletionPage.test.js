import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import supertest from 'supertest';
import { getBody } from '../support/apiClient.js';
import { assertStatus } from '../support/assertions.js';
import { createFriendGroup, generateEmail, signUp } from '../support/builders.js';
import { openDeletionPage } from '../support/deletionPageClient.js';
import { createLedger } from '../support/ledgerBuilders.js';
import { createChargedProperty } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const ACKNOWLEDGED = { isAcknowledged: 'true' };

const server = setUpTestServer();

const getHeading = (tab) => tab.text.match(/<h1>(.*)<\/h1>/)[1];
const getError = (tab) => tab.text.match(/role="alert">([^<]*)/)[1];
const listMessages = (email) => server.mailer.sentMessages.filter(({ to }) => to === email);
const getCodeField = (email) => ({ verificationCode: server.mailer.getVerificationCode(email) });

function getWrongCodeField(email) {
  const isZero = getCodeField(email).verificationCode === '000000';
  return { verificationCode: isZero ? '111111' : '000000' };
}

async function requestCode(email, language) {
  const tab = await openDeletionPage(server, language);
  await tab.submit('requestCode', { email });
  return tab;
}

async function verifyEmail(email) {
  const tab = await requestCode(email);
  await tab.submit('verifyCode', getCodeField(email));
  return tab;
}

async function assertAccountExists(user) {
  assertStatus(await user.get('/profile'), 200);
}

describe('requesting a code', () => {
  test('sends an email that names its purpose', async () => {
    const email = generateEmail();

    await requestCode(email);

    assert.match(listMessages(email)[0].subject, /code to delete your Hanjip account/);
  });

  test('shows the same page whether or not the email has an account', async () => {
    const user = await signUp(server);
    const maskIds = ({ text }) => text.replace(/[\da-f]{8}-[\da-f-]{27}/g, 'ID');

    const tabs = [await requestCode(user.email), await requestCode(generateEmail())];

    assert.equal(maskIds(tabs[0]), maskIds(tabs[1]));
  });

  test('sends one email for a double submit and a reload', async () => {
    const email = generateEmail();
    const tab = await openDeletionPage(server);

    await Promise.all([tab.post('requestCode', { email }), tab.submit('requestCode', { email })]);
    await tab.reload();

    assert.equal(listMessages(email).length, 1);
  });

  test('sends another email for "Send a new code"', async () => {
    const email = generateEmail();
    const tab = await requestCode(email);

    await tab.submit('requestCode');

    assert.equal(listMessages(email).length, 2);
  });

  test('keeps an invalid address in its field, as text', async () => {
    const tab = await requestCode('"><b>sita');

    assert.match(getError(tab), /Enter an email address/);
    assert.ok(tab.text.includes('value="&quot;&gt;&lt;b&gt;sita"'));
  });

  test('says that the email was not sent', async (testContext) => {
    server.mailer.setFailing(true);
    testContext.after(() => server.mailer.setFailing(false));

    const tab = await requestCode(generateEmail());

    assert.match(getError(tab), /couldn’t send the email/);
  });

  test('shares its limit with sign-in codes', async () => {
    const instance = await server.startInstance({ limits: { signInCodesPerEmailPerHour: 1 } });
    const email = generateEmail();
    assertStatus(await instance.anonymous.post('/auth/codes', { email }), 202);
    const tab = await openDeletionPage(instance);

    await tab.submit('requestCode', { email });

    assert.match(getError(tab), /Too many codes/);
  });
});

describe('entering the code', () => {
  test('deletes nothing yet', async () => {
    const user = await signUp(server);

    const tab = await verifyEmail(user.email);

    assert.equal(getHeading(tab), 'Delete your account?');
    await assertAccountExists(user);
  });

  test('accepts a double submit', async () => {
    const { email } = await signUp(server);
    const tab = await requestCode(email);

    await tab.post('verifyCode', getCodeField(email));
    await tab.submit('verifyCode', getCodeField(email));

    assert.equal(getHeading(tab), 'Delete your account?');
  });

  test('refuses the right code after five wrong ones', async () => {
    const { email } = await signUp(server);
    const tab = await requestCode(email);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await tab.submit('verifyCode', getWrongCodeField(email));
    }

    await tab.submit('verifyCode', getCodeField(email));

    assert.match(getError(tab), /wrong or has expired/);
  });

  test('tells the owner of an address that it has no account', async () => {
    assert.equal(getHeading(await verifyEmail(generateEmail())), 'No account uses this email');
  });

  test('lists a debt with its space', async () => {
    const { space, members, setNets } = await createLedger(server, { memberCount: 2 });
    await setNets([4000, -4000]);

    const tab = await verifyEmail(members[1].email);

    assert.match(tab.text, new RegExp(`${space.name}[^]*Pay the ₩4,000 you owe`));
  });

  test('names the tenancy that stays, with its unpaid rent', async () => {
    const { tenant } = await createChargedProperty(server);

    const tab = await verifyEmail(tenant.email);

    assert.match(tab.text, /Your tenancy at Mapo House[^]*of rent unpaid/);
  });
});

describe('confirming', () => {
  test('deletes the account', async () => {
    const user = await signUp(server);
    const tab = await verifyEmail(user.email);

    await tab.submit('confirmDeletion', ACKNOWLEDGED);

    assert.equal(getHeading(tab), 'Your account is deleted');
    assertStatus(await user.get('/profile'), 401);
  });

  test('accepts a double submit', async () => {
    const { tenant } = await createChargedProperty(server);
    const tab = await verifyEmail(tenant.email);

    await Promise.all([
      tab.post('confirmDeletion', ACKNOWLEDGED),
      tab.submit('confirmDeletion', ACKNOWLEDGED),
    ]);

    assert.equal(getHeading(tab), 'Your account is deleted');
  });

  test('needs the acknowledgement', async () => {
    const user = await signUp(server);
    const tab = await verifyEmail(user.email);

    await tab.submit('confirmDeletion');

    await assertAccountExists(user);
  });

  test('shows a blocker that arose after the page was loaded', async () => {
    const { members, setNets } = await createLedger(server, { memberCount: 2 });
    const tab = await verifyEmail(members[1].email);
    await setNets([4000, -4000]);

    await tab.submit('confirmDeletion', ACKNOWLEDGED);

    assert.equal(getHeading(tab), 'You can’t delete your account yet');
  });

  test('offers no confirmation to the only manager of other members', async () => {
    const { members } = await createFriendGroup(server);

    const tab = await verifyEmail(members[0].email);

    assert.ok(!tab.text.includes('confirmDeletion'));
  });

  test('is refused 30 minutes after the verification', async () => {
    const user = await signUp(server);
    const tab = await verifyEmail(user.email);
    server.clock.advance({ minutes: 30 });

    await tab.submit('confirmDeletion', ACKNOWLEDGED);

    assert.match(getError(tab), /timed out/);
    await assertAccountExists(user);
  });

  test('is refused after the account has changed its email', async () => {
    const user = await signUp(server);
    const tab = await verifyEmail(user.email);
    const email = generateEmail();
    await getBody(user.post('/profile/email-codes', { email }));
    await getBody(user.put('/profile/email', { email, ...getCodeField(email) }));

    await tab.submit('confirmDeletion', ACKNOWLEDGED);

    assert.match(getError(tab), /nothing was deleted/);
    await assertAccountExists(user);
  });

  test('does not delete the account that another tab verified', async () => {
    const [user, otherUser] = [await signUp(server), await signUp(server)];
    const tab = await verifyEmail(user.email);
    tab.cookie = (await verifyEmail(otherUser.email)).cookie;

    await tab.submit('confirmDeletion', ACKNOWLEDGED);

    await assertAccountExists(otherUser);
  });

  test('ignores a cookie that was edited', async () => {
    const user = await signUp(server);
    const tab = await verifyEmail(user.email);
    tab.cookie = tab.cookie.replace('expiryTimeMs%22%3A', 'expiryTimeMs%22%3A9');

    await tab.submit('confirmDeletion', ACKNOWLEDGED);

    await assertAccountExists(user);
  });
});

test('answers a malformed form with a page', async () => {
  await supertest(server.url)
    .post('/delete-account')
    .send('action=x')
    .expect(400, /Try again/);
});
