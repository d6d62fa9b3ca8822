import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertStatus } from '../support/assertions.js';
import { generateEmail } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer({ trustProxy: 1 });

const OWNER_ADDRESS = '192.0.2.1';
const STRANGER_ADDRESS = '198.51.100.1';

/** Sends the requests of a 1.0.0 app for `email` from `ipAddress`. */
function createCaller(email, ipAddress) {
  const post = (path, body) =>
    server.anonymous.post(path, { email, ...body }).set('X-Forwarded-For', ipAddress);
  const submitCode = (verificationCode) => post('/auth/sessions', { verificationCode });
  const sendCodeRequest = () => post('/auth/codes');
  return {
    submitCode,
    sendCodeRequest,
    sendCodeRequests: (count) => Promise.all(Array.from({ length: count }, sendCodeRequest)),
    async requestCode() {
      assertStatus(await sendCodeRequest(), 202);
      return server.mailer.getVerificationCode(email);
    },
    submitWrongCodes(count) {
      const wrongCode = findWrongCode(email);
      return Promise.all(Array.from({ length: count }, () => submitCode(wrongCode)));
    },
  };
}

function listMessages(email) {
  return server.mailer.sentMessages.filter(({ to }) => to === email);
}

function findWrongCode(email) {
  const subjects = listMessages(email).map(({ subject }) => subject);
  return ['000000', '000001', '000002'].find((code) => !subjects.join().includes(code));
}

function createCallers() {
  const email = generateEmail();
  const owner = createCaller(email, OWNER_ADDRESS);
  return { email, owner, stranger: createCaller(email, STRANGER_ADDRESS) };
}

/** Requests 30 codes in parallel, each from its own address. */
function requestCodesFromManyAddresses(email) {
  const addresses = Array.from({ length: 30 }, (_, index) => `203.0.113.${index + 1}`);
  return Promise.all(addresses.map((address) => createCaller(email, address).sendCodeRequest()));
}

test('signs the owner in after five codes and five guesses from the same address', async () => {
  const { email, owner } = createCallers();
  const stranger = createCaller(email, OWNER_ADDRESS);
  await stranger.sendCodeRequests(5);
  await stranger.submitWrongCodes(5);

  assertStatus(await owner.submitCode(await owner.requestCode()), 201);
});

test('signs the owner in while a stranger keeps requesting and guessing', async () => {
  const { owner, stranger } = createCallers();
  await stranger.sendCodeRequests(20);
  await stranger.submitWrongCodes(10);
  const verificationCode = await owner.requestCode();

  await stranger.sendCodeRequests(5);
  await stranger.submitWrongCodes(10);

  assertStatus(await owner.submitCode(verificationCode), 201);
});

test('leaves the owner a code after two addresses have used all of theirs', async () => {
  const { email, owner, stranger } = createCallers();
  await stranger.sendCodeRequests(10);
  await createCaller(email, '198.51.100.2').sendCodeRequests(10);

  assertStatus(await owner.sendCodeRequest(), 202);
});

test("keeps the owner's code when a stranger requests a newer one", async () => {
  const { owner, stranger } = createCallers();
  const verificationCode = await owner.requestCode();

  await stranger.requestCode();

  assertStatus(await owner.submitCode(verificationCode), 201);
});

test('accepts a code from another address than the one that requested it', async () => {
  const { email, owner } = createCallers();
  const verificationCode = await owner.requestCode();

  assertStatus(await createCaller(email, '2001:db8::1').submitCode(verificationCode), 201);
});

test('gives a code five attempts from all addresses together', async () => {
  const { owner, stranger } = createCallers();
  const verificationCode = await owner.requestCode();
  await stranger.submitWrongCodes(3);
  await owner.submitWrongCodes(2);

  assertError(await owner.submitCode(verificationCode), 401, 'invalid_verification_code');
});

test('sends one mailbox 19 codes, however many addresses ask', async () => {
  const email = generateEmail();

  await requestCodesFromManyAddresses(email);

  assert.equal(listMessages(email).length, 19);
});

test('counts a code until an hour after it has expired', async () => {
  const { email, owner } = createCallers();
  await requestCodesFromManyAddresses(email);
  server.clock.advance({ minutes: 69 });

  const response = await owner.sendCodeRequest();

  assertError(response, 429, 'rate_limited');
  assert.equal(response.body.error.details.retryAfterSeconds, 60);
});

test('sends a code again once the earlier requests have left the window', async () => {
  const { email, owner } = createCallers();
  await requestCodesFromManyAddresses(email);
  server.clock.advance({ minutes: 70 });

  assertStatus(await owner.sendCodeRequest(), 202);
});

test('counts a code that was guessed at before its email failed', async () => {
  const { email, stranger } = createCallers();
  let failMail;
  const mailer = { sendMail: () => new Promise((resolve, reject) => (failMail = reject)) };
  const instance = await server.startInstance({ mailer });
  const slowRequest = Promise.resolve(instance.anonymous.post('/auth/codes', { email }));
  await waitUntil(() => failMail);
  await stranger.submitWrongCodes(1);
  failMail(new Error('SMTP timeout'));
  await slowRequest;

  await requestCodesFromManyAddresses(email);

  assert.equal(listMessages(email).length, 18);
});

test('the clean-up deletes the requests that have left the window', async () => {
  await createCallers().owner.requestCode();
  server.clock.advance({ days: 1 });

  await server.runDueJobs();

  assert.equal((await server.pool.query('SELECT FROM code_requests')).rowCount, 0);
});
