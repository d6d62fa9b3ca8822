import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertStatus } from '../support/assertions.js';
import { generateEmail, signIn, signUp } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function requestCode(email = generateEmail()) {
  assertStatus(await server.anonymous.post('/auth/codes', { email }), 202);
  return { email, verificationCode: server.mailer.getVerificationCode(email) };
}

function submitCode(credentials) {
  return server.anonymous.post('/auth/sessions', credentials);
}

function submitWrongCodes({ email, verificationCode }, guessCount) {
  const wrongCode = verificationCode === '000000' ? '000001' : '000000';
  const submitGuess = () => submitCode({ email, verificationCode: wrongCode });
  return Promise.all(Array.from({ length: guessCount }, submitGuess));
}

test('returns a 256-bit token and no profile on the first sign-in', async () => {
  const { token, profile } = await signIn(server);

  assert.equal(Buffer.from(token, 'base64url').length, 32);
  assert.equal(profile, null);
});

test('returns the profile on a later sign-in', async () => {
  const user = await signUp(server);

  assert.deepEqual((await signIn(server, user.email)).profile, user.profile);
});

test('trims and lower-cases the email', async () => {
  await server.anonymous.post('/auth/codes', { email: ' Sita@Example.COM ' });
  const verificationCode = server.mailer.getVerificationCode('sita@example.com');

  assertStatus(await submitCode({ email: 'SITA@example.com', verificationCode }), 201);
});

test('rejects a malformed email', async () => {
  const response = await server.anonymous.post('/auth/codes', { email: 'sita@' });

  assertError(response, 400, 'validation_failed');
});

test('answers a code request alike with and without an account', async () => {
  const { email } = await signUp(server);

  const knownEmailResponse = await server.anonymous.post('/auth/codes', { email });
  const unknownEmailResponse = await server.anonymous.post('/auth/codes', {
    email: generateEmail(),
  });

  assert.deepEqual(
    [knownEmailResponse.status, knownEmailResponse.text],
    [unknownEmailResponse.status, unknownEmailResponse.text],
  );
});

test('rejects a wrong code', async () => {
  const [response] = await submitWrongCodes(await requestCode(), 1);

  assertError(response, 401, 'invalid_verification_code');
});

test('accepts a code one second before ten minutes have passed', async () => {
  const credentials = await requestCode();
  server.clock.advance({ minutes: 9, seconds: 59 });

  assertStatus(await submitCode(credentials), 201);
});

test('rejects a code after ten minutes', async () => {
  const credentials = await requestCode();
  server.clock.advance({ minutes: 10 });

  assertError(await submitCode(credentials), 401, 'invalid_verification_code');
});

test('accepts a code once when it is submitted twice in parallel', async () => {
  const credentials = await requestCode();

  const responses = await Promise.all([submitCode(credentials), submitCode(credentials)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 401]);
});

test('voids a code when a newer one is requested', async () => {
  const olderCredentials = await requestCode();
  await requestCode(olderCredentials.email);

  assertError(await submitCode(olderCredentials), 401, 'invalid_verification_code');
});

test('accepts the right code on the fifth attempt', async () => {
  const credentials = await requestCode();
  await submitWrongCodes(credentials, 4);

  assertStatus(await submitCode(credentials), 201);
});

test('rejects the right code on the sixth attempt', async () => {
  const credentials = await requestCode();
  await submitWrongCodes(credentials, 5);

  assertError(await submitCode(credentials), 401, 'invalid_verification_code');
});

test('uses five attempts for fifty parallel guesses', async () => {
  const credentials = await requestCode();

  await submitWrongCodes(credentials, 50);

  const sql = 'SELECT attempt_count FROM verification_codes WHERE email = $1';
  const { rows } = await server.pool.query(sql, [credentials.email]);
  assert.deepEqual(rows, [{ attempt_count: 5 }]);
});

test('stores neither the code nor the token in clear text', async () => {
  const { email, token } = await signIn(server);
  const { verificationCode } = await requestCode(email);

  const { rows } = await server.pool.query(
    `SELECT code_hmac, token_hash FROM verification_codes JOIN sessions ON auth_subject = email
     WHERE email = $1`,
    [email],
  );

  assert.notEqual(rows[0].code_hmac, verificationCode);
  assert.notEqual(rows[0].token_hash, token);
});

test('reports an SMTP outage as mail_unavailable', async (context) => {
  server.mailer.setFailing(true);
  context.after(() => server.mailer.setFailing(false));

  const response = await server.anonymous.post('/auth/codes', { email: generateEmail() });

  assertError(response, 503, 'mail_unavailable');
});

test('does not count requests during an SMTP outage against the email', async () => {
  const email = generateEmail();
  server.mailer.setFailing(true);
  for (let requestCount = 0; requestCount < 5; requestCount += 1) {
    await server.anonymous.post('/auth/codes', { email });
  }
  server.mailer.setFailing(false);

  assertStatus(await server.anonymous.post('/auth/codes', { email }), 202);
});
