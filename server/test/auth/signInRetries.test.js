import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createApiClient } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { generateEmail, signUp } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();

async function requestCode(email = generateEmail()) {
  assertStatus(await server.anonymous.post('/auth/codes', { email }), 202);
  const verificationCode = server.mailer.getVerificationCode(email);
  return { email, verificationCode, retryToken: randomUUID() };
}

function submitCode(credentials) {
  return server.anonymous.post('/auth/sessions', credentials);
}

/** Returns the credentials of a sign-in that the server has accepted. */
async function signInOnce(email) {
  const credentials = await requestCode(email);
  assertStatus(await submitCode(credentials), 201);
  return credentials;
}

function withWrongCode(credentials) {
  const verificationCode = credentials.verificationCode === '000000' ? '000001' : '000000';
  return { ...credentials, verificationCode };
}

function repeatSubmission(credentials, submissionCount) {
  return Promise.all(Array.from({ length: submissionCount }, () => submitCode(credentials)));
}

async function assertRefused(credentials) {
  assertError(await submitCode(credentials), 401, 'invalid_verification_code');
}

test('gives a working session to the phone that repeats its sign-in', async () => {
  const { email } = await signUp(server);
  const credentials = await signInOnce(email);

  const { token } = assertStatus(await submitCode(credentials), 201);

  assertStatus(await createApiClient(server.url, token).get('/profile'), 200);
});

test('refuses a used code with another retryToken', async () => {
  await assertRefused({ ...(await signInOnce()), retryToken: randomUUID() });
});

test('refuses a used code without a retryToken', async () => {
  await assertRefused({ ...(await signInOnce()), retryToken: undefined });
});

test('refuses the retryToken with a wrong code', async () => {
  await assertRefused(withWrongCode(await signInOnce()));
});

test('refuses a repeat after the code has expired', async () => {
  const credentials = await signInOnce();

  server.clock.set(new Date(server.clock.now().getTime() + 10 * 60_000).toISOString());

  await assertRefused(credentials);
});

test('accepts a repeat of a sign-in that succeeded on the last attempt', async () => {
  const credentials = await requestCode();
  await repeatSubmission(withWrongCode(credentials), 4);
  assertStatus(await submitCode(credentials), 201);

  assertStatus(await submitCode(credentials), 201);
});

test("does not spend the phone's retries on the attempts of others", async () => {
  const credentials = await signInOnce();

  await repeatSubmission({ ...credentials, retryToken: randomUUID() }, 5);

  assertStatus(await submitCode(credentials), 201);
});

test('accepts a new code from another phone', async () => {
  const { email } = await signInOnce();

  assertStatus(await submitCode(await requestCode(email)), 201);
});

test('keeps a newer code when an earlier, slow email fails', async () => {
  const email = generateEmail();
  let failMail;
  const slowMailer = { sendMail: () => new Promise((resolve, reject) => (failMail = reject)) };
  const slowInstance = await server.startInstance({ mailer: slowMailer });
  const slowRequest = Promise.resolve(slowInstance.anonymous.post('/auth/codes', { email }));
  await waitUntil(() => failMail);
  const credentials = await requestCode(email);

  failMail(new Error('SMTP timeout'));

  assertError(await slowRequest, 503, 'mail_unavailable');
  assertStatus(await submitCode(credentials), 201);
});
