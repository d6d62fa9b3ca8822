import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createProperty, generateEmail, signIn, signUp } from '../support/builders.js';
import { deliverQueuedEmails } from '../support/emailDelivery.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { holdLock, holdSpaceLock, waitForLockWaiters } from '../support/locks.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function requestChange(user, email = generateEmail()) {
  assertStatus(await user.post('/profile/email-codes', { email }), 202);
  return { email, verificationCode: server.mailer.getVerificationCode(email) };
}

async function requestSignIn(email) {
  assertStatus(await server.anonymous.post('/auth/codes', { email }), 202);
  return { email, verificationCode: server.mailer.getVerificationCode(email) };
}

async function changeEmail(user, email) {
  return assertStatus(await user.put('/profile/email', await requestChange(user, email)), 200);
}

/** Lists the messages to `email` that carry no code. */
async function listNotices(email) {
  await deliverQueuedEmails(server);
  return server.mailer.sentMessages.filter(
    ({ to, subject }) => to === email && !/\d{6}/.test(subject),
  );
}

test('opens the same account and its homes with the new address', async () => {
  const { space, tenants } = await createProperty(server);
  const { email } = await changeEmail(tenants[0]);

  const phone = await signIn(server, email);

  assert.deepEqual(phone.profile, { ...tenants[0].profile, email });
  assert.equal((await listItems(phone, '/spaces'))[0].id, space.id);
});

test('gives a later sign-in with the old address no profile', async () => {
  const user = await signUp(server);
  await changeEmail(user);

  assert.equal((await signIn(server, user.email)).profile, null);
});

test('keeps the other phones signed in', async () => {
  const user = await signUp(server);
  const otherPhone = await signIn(server, user.email);

  const profile = await changeEmail(user);

  assert.deepEqual(assertStatus(await otherPhone.get('/profile'), 200), profile);
});

test("notifies the old address in the profile's language, without the whole new address", async () => {
  const user = await signUp(server, { language: 'ko' });

  await changeEmail(user, 'sita.rai@example.org');

  const [notice] = await listNotices(user.email);
  assert.equal(notice.subject, '한집 계정 이메일이 변경됐어요');
  assert.match(notice.text, /s•••@example\.org/);
});

/** Returns the user, whose notice has failed once. */
async function changeEmailDuringOutage() {
  const user = await signUp(server);
  const change = await requestChange(user);
  server.mailer.setFailing(true);
  try {
    assertStatus(await user.put('/profile/email', change), 200);
    await deliverQueuedEmails(server);
  } finally {
    server.mailer.setFailing(false);
  }
  return user;
}

test('retries a notice that could not be sent', async () => {
  const user = await changeEmailDuringOutage();

  server.clock.advance({ minutes: 15 });

  assert.equal((await listNotices(user.email)).length, 1);
});

test('forgets the old address when its notice has failed for a day', async () => {
  const user = await changeEmailDuringOutage();
  server.clock.advance({ minutes: 24 * 60 });

  assert.deepEqual(await listNotices(user.email), []);
  assert.deepEqual(await listTablesContaining(server, user.email), []);
});

test('a refused notice delays no later email', async (context) => {
  const [refusedUser, otherUser] = [await signUp(server), await signUp(server)];
  const { sendMail } = server.mailer;
  context.mock.method(server.mailer, 'sendMail', (message) =>
    message.to === refusedUser.email ? Promise.reject(new Error('550')) : sendMail(message),
  );
  await changeEmail(refusedUser);
  server.clock.advance({ minutes: 1 });
  await changeEmail(otherUser);

  assert.equal((await listNotices(otherUser.email)).length, 1);
});

test('a deletion that waited during the change ends the sessions of the new address', async () => {
  const { space, tenants } = await createProperty(server);
  const releaseLock = await holdSpaceLock(server, space.id);
  const deletion = tenants[0].delete('/profile').then();
  await waitForLockWaiters(server, 1);
  await changeEmail(tenants[0]);

  await releaseLock();

  assertStatus(await deletion, 204);
  assertError(await tenants[0].get('/profile'), 401, 'unauthenticated');
});

test('two phones that change to different addresses at once do not deadlock', async () => {
  const user = await signUp(server);
  const changes = [await requestChange(user), await requestChange(user)];
  const releaseLock = await holdLock(server, (transaction) =>
    transaction.query('SELECT FROM profiles WHERE id = $1 FOR SHARE', [user.profile.id]),
  );
  const requests = changes.map((change) => user.put('/profile/email', change).then());
  await waitForLockWaiters(server, 2);

  await releaseLock();

  assert.ok((await Promise.all(requests)).every(({ status }) => status < 500));
});

test('answers parallel and later repeats with success, and sends one notice', async () => {
  const user = await signUp(server);
  const change = await requestChange(user);
  const submitChange = () => user.put('/profile/email', change);

  const responses = [
    ...(await Promise.all([submitChange(), submitChange()])),
    await submitChange(),
  ];

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 200],
  );
  assert.equal((await listNotices(user.email)).length, 1);
});

test('refuses a code for the current address', async () => {
  const user = await signUp(server);

  const response = await user.post('/profile/email-codes', { email: user.email.toUpperCase() });

  assertError(response, 409, 'email_unchanged');
});

test('does not reveal that an address has an account before its code is proven', async () => {
  const [user, otherUser] = [await signUp(server), await signUp(server)];
  const { email, verificationCode } = await requestChange(user, otherUser.email);
  const wrongCode = verificationCode === '000000' ? '000001' : '000000';

  const response = await user.put('/profile/email', { email, verificationCode: wrongCode });

  assertError(response, 400, 'invalid_email_change_code');
});

test('refuses an address that has an account, and changes neither account', async () => {
  const [user, otherUser] = [await signUp(server), await signUp(server)];

  const response = await user.put('/profile/email', await requestChange(user, otherUser.email));

  assertError(response, 409, 'email_taken');
  assert.deepEqual((await user.get('/profile')).body, user.profile);
  assert.deepEqual((await otherUser.get('/profile')).body, otherUser.profile);
});

test('ends a session of the new address that has no profile', async () => {
  const unfinishedSignUp = await signIn(server);

  await changeEmail(await signUp(server), unfinishedSignUp.email);

  assertError(await unfinishedSignUp.get('/profile'), 401, 'unauthenticated');
});

test('voids a pending sign-in code of the old address', async () => {
  const user = await signUp(server);
  const credentials = await requestSignIn(user.email);

  await changeEmail(user);

  assertStatus(await server.anonymous.post('/auth/sessions', credentials), 401);
});

test('voids a pending change to another address', async () => {
  const user = await signUp(server);
  const abandonedChange = await requestChange(user);

  await changeEmail(user);

  assertError(await user.put('/profile/email', abandonedChange), 400, 'invalid_email_change_code');
});

test('refuses the code that another account requested', async () => {
  const change = await requestChange(await signUp(server));
  const otherUser = await signUp(server);

  assertError(await otherUser.put('/profile/email', change), 400, 'invalid_email_change_code');
});

test('refuses a sign-in code for a change', async () => {
  const user = await signUp(server);

  const response = await user.put('/profile/email', await requestSignIn(generateEmail()));

  assertError(response, 400, 'invalid_email_change_code');
});

test('refuses the code of a change for a sign-in', async () => {
  const change = await requestChange(await signUp(server));

  assertStatus(await server.anonymous.post('/auth/sessions', change), 401);
});

test("counts the codes of a change toward the address's limit", async () => {
  const user = await signUp(server);
  const email = generateEmail();
  for (let requestCount = 0; requestCount < 7; requestCount += 1) await requestSignIn(email);

  assertError(await user.post('/profile/email-codes', { email }), 429, 'rate_limited');
});
