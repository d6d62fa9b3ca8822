import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createTemporaryDatabase } from '../../../dev/databases.js';
import { createApiClient, getBody } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { startScript, waitForServerUrl } from '../support/productionServer.js';

const REFUSED_EMAIL = 'refused@example.com';

const receivedMessages = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, session, callback) {
    callback(address === REFUSED_EMAIL ? new Error('Mailbox unavailable') : undefined);
  },
  async onData(stream, session, callback) {
    receivedMessages.push(await simpleParser(stream));
    callback();
  },
});
let database;
let environment;
let serverScript;
let client;

async function requestCode(email) {
  assertStatus(await client.post('/auth/codes', { email }), 202);
  const message = receivedMessages.findLast(({ to }) => to.text === email);
  return { message, verificationCode: message.subject.match(/\d{6}/)[0] };
}

before(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  database = await createTemporaryDatabase();
  environment = {
    DATABASE_URL: database.databaseUrl,
    PORT: '0',
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    MAIL_FROM: 'sign-in@example.com',
    AUTH_SECRET: 'a'.repeat(32),
    UPLOAD_DIRECTORY: await mkdtemp(join(tmpdir(), 'hanjip-uploads-')),
  };
  const migration = startScript('migrate.js', environment);
  assert.equal(await migration.exitCode, 0, migration.output);
  serverScript = startScript('index.js', environment);
  client = createApiClient(await waitForServerUrl(serverScript));
});

after(async () => {
  serverScript?.child.kill('SIGKILL');
  smtpServer.close();
  await database.drop();
  await rm(environment.UPLOAD_DIRECTORY, { recursive: true });
});

test('emails the code in the subject and the body', async () => {
  const { message, verificationCode } = await requestCode('sita@example.com');

  assert.ok(message.text.includes(verificationCode));
});

test('sends the email from MAIL_FROM', async () => {
  const { message } = await requestCode('ayesha@example.com');

  assert.equal(message.from.text, 'sign-in@example.com');
});

test('signs in with the emailed code', async () => {
  const email = 'hana@example.com';
  const { verificationCode } = await requestCode(email);

  assertStatus(await client.post('/auth/sessions', { email, verificationCode }), 201);
});

test('logs neither the code nor the token of a sign-in', async () => {
  const email = 'minjun@example.com';
  const { verificationCode } = await requestCode(email);

  const { token } = await getBody(client.post('/auth/sessions', { email, verificationCode }));

  assert.doesNotMatch(serverScript.output, new RegExp(`\\b${verificationCode}\\b|${token}`));
});

test('answers 503 when the SMTP server refuses the message', async () => {
  const response = await client.post('/auth/codes', { email: REFUSED_EMAIL });

  assertError(response, 503, 'mail_unavailable');
});

test('logs that it runs without a push sender', () => {
  assert.match(serverScript.output, /PUSH_SENDER_MODULE is not set/);
});

test('names PUSH_SENDER_MODULE when the module does not load', async () => {
  const modulePath = join(environment.UPLOAD_DIRECTORY, 'missing.js');

  const script = startScript('index.js', { ...environment, PUSH_SENDER_MODULE: modulePath });

  assert.equal(await script.exitCode, 1);
  assert.match(script.output, /PUSH_SENDER_MODULE is not usable/);
});

test('refuses to start on a database that is not migrated', async (context) => {
  const emptyDatabase = await createTemporaryDatabase();
  context.after(emptyDatabase.drop);

  const script = startScript('index.js', {
    ...environment,
    DATABASE_URL: emptyDatabase.databaseUrl,
  });

  assert.equal(await script.exitCode, 1);
  assert.match(script.output, /npm run migrate/);
});
