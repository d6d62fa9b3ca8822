import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatInviteCode } from '@hanjip/domain/inviteCodes';
import { LANGUAGES } from '@hanjip/domain/languages';
import supertest from 'supertest';
import { assertError } from '../support/assertions.js';
import { createPersonalInvite, createProperty, joinSpace, signUp } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const UNKNOWN_CODE = 'K7M4QX9P';
const APP_STORE_URL = 'https://apps.example/hanjip';

const server = setUpTestServer({ appLinks: { appStoreUrl: APP_STORE_URL } });

function getPage(inviteCode, instance = server) {
  return supertest(instance.url).get(`/join/${inviteCode}`);
}

async function createInviteCode(spaceFields) {
  const { space } = await createProperty(server, { tenantCount: 0, ...spaceFields });
  return space.inviteCode;
}

/** Returns a server instance that allows one failed invite attempt, with none counted yet. */
async function startLimitedInstance() {
  await server.pool.query('DELETE FROM rate_limits');
  return server.startInstance({ limits: { failedInvitesPerIpPerHour: 1 } });
}

test('shows the code and a link into the app', async () => {
  const inviteCode = await createInviteCode();

  const { text } = await getPage(inviteCode).expect(200).expect('Content-Type', /html/);

  assert.ok(text.includes(formatInviteCode(inviteCode)));
  assert.ok(text.includes(`href="hanjip://join/${inviteCode}"`));
});

test('gives messengers a title with the name of the space', async () => {
  const { text } = await getPage(await createInviteCode({ name: 'Mapo House' }));

  assert.match(text, /property="og:title" content="Join Mapo House on Hanjip"/);
});

test('links only to the configured stores', async () => {
  const { text } = await getPage(await createInviteCode());

  assert.deepEqual(text.match(/(?<=")https?:[^"]+/g), [APP_STORE_URL]);
});

test('escapes markup in the name of the space', async () => {
  const { text } = await getPage(await createInviteCode({ name: '"><b>Mapo</b>' }));

  assert.ok(text.includes('&quot;&gt;&lt;b&gt;Mapo&lt;/b&gt;'));
  assert.ok(!text.includes('<b>'));
});

test('shows neither the rent nor the members of a personal invite', async () => {
  const { landlord, path } = await createProperty(server);
  const { inviteCode } = await createPersonalInvite(landlord, path, { monthlyRentMinor: 987_987 });

  const { text } = await getPage(inviteCode).expect(200);

  assert.doesNotMatch(text, /987,?987/);
  assert.ok(!text.includes(landlord.profile.displayName));
});

test('accepts a code in lower case with its hyphen', async () => {
  await getPage(formatInviteCode(await createInviteCode()).toLowerCase()).expect(200);
});

test('forbids caching, indexing, referrers and subresources for any code', async () => {
  for (const inviteCode of [await createInviteCode(), UNKNOWN_CODE]) {
    await getPage(inviteCode)
      .expect('Cache-Control', 'no-store')
      .expect('X-Robots-Tag', /noindex/)
      .expect('Referrer-Policy', 'no-referrer')
      .expect('Content-Security-Policy', /^default-src 'none'/);
  }
});

for (const language of LANGUAGES) {
  test(`follows the browser's language ${language}`, async () => {
    await getPage(UNKNOWN_CODE)
      .set('Accept-Language', `fr-FR,${language}-XX;q=0.9`)
      .expect('Content-Language', language);
  });
}

test('falls back to English for unsupported languages', async () => {
  await getPage(`${UNKNOWN_CODE}?lang=de`)
    .set('Accept-Language', 'fr')
    .expect('Content-Language', 'en');
});

test('says to ask for a new link when the code has expired', async () => {
  const inviteCode = await createInviteCode({ name: 'Mapo House' });
  server.clock.set('2028-01-01T00:00:00.000Z');

  const { text } = await getPage(inviteCode).expect(410);

  assert.match(text, /This invite has expired/);
  assert.doesNotMatch(text, /Mapo House/);
});

test('answers a used code like an unknown one', async () => {
  const { landlord, path } = await createProperty(server);
  const { inviteCode } = await createPersonalInvite(landlord, path);
  await joinSpace(await signUp(server), inviteCode);

  const { text } = await getPage(inviteCode).expect(404);

  assert.equal(text, (await getPage(UNKNOWN_CODE)).text);
});

for (const inviteCode of ['%E0%A4', '%00', 'A'.repeat(4000)]) {
  test(`explains the malformed code ${inviteCode.slice(0, 8)}`, async () => {
    const { text } = await getPage(inviteCode);

    assert.match(text, /This invite doesn’t work/);
  });
}

test('counts an unknown code toward the limit that Join shares', async () => {
  const user = await signUp(server);
  const instance = await startLimitedInstance();
  await getPage(UNKNOWN_CODE, instance).expect(404);

  const response = await supertest(instance.url)
    .post('/api/invites/preview')
    .auth(user.token, { type: 'bearer' })
    .send({ inviteCode: UNKNOWN_CODE });

  assertError(response, 429, 'rate_limited');
});

test('refuses a valid code once the limit is reached', async () => {
  const inviteCode = await createInviteCode();
  const instance = await startLimitedInstance();
  await getPage(UNKNOWN_CODE, instance);

  await getPage(inviteCode, instance).expect(429, /Too many tries/);
});

test('does not count a valid code toward the limit', async () => {
  const inviteCode = await createInviteCode();
  const instance = await startLimitedInstance();
  await getPage(inviteCode, instance);

  await getPage(inviteCode, instance).expect(200);
});

test('keeps the code out of the log of a failed request', async (context) => {
  await server.pool.query('ALTER TABLE personal_invites RENAME TO hidden_invites');
  context.after(() => server.pool.query('ALTER TABLE hidden_invites RENAME TO personal_invites'));

  await getPage(UNKNOWN_CODE).expect(500, /Open the link again/);

  const log = server.logLines.join('');
  assert.match(log, /"path":"\/join"/);
  assert.ok(!log.includes(UNKNOWN_CODE));
});
