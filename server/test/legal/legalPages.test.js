import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@hanjip/domain/languages';
import supertest from 'supertest';
import { getBody } from '../support/apiClient.js';
import { signUp } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const operator = { name: 'Kim & <Lee> Homes', email: 'help@homes.example' };

const server = setUpTestServer({ operator });

async function getPageText(path) {
  const { text } = await supertest(server.url).get(path).expect(200).expect('Content-Type', /html/);
  return text;
}

for (const path of ['/privacy', '/terms']) {
  for (const language of LANGUAGES) {
    test(`${path} names the operator, as text, in ${language}`, async () => {
      const text = await getPageText(`${path}?lang=${language}`);

      assert.ok(text.includes(`<html lang="${language}"`));
      assert.match(text, /<p class="lead">[^<]*Kim &amp; &lt;Lee&gt; Homes/);
    });
  }

  test(`${path} links to the operator's address`, async () => {
    assert.ok((await getPageText(path)).includes('href="mailto:help@homes.example"'));
  });

  test(`${path} links to the deletion page in its own language`, async () => {
    assert.ok((await getPageText(`${path}?lang=ne`)).includes('href="/delete-account?lang=ne"'));
  });
}

test('answers with a page past the request limit', async () => {
  const instance = await server.startInstance({ limits: { requestsPerMinute: 1 } });
  await supertest(instance.url).get('/privacy').expect(200);

  await supertest(instance.url)
    .get('/privacy')
    .expect(429, /Try again/);
});

test('gives the app the operator', async () => {
  const user = await signUp(server);

  assert.deepEqual(await getBody(user.get('/operator')), operator);
});
