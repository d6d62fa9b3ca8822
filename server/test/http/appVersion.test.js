import assert from 'node:assert/strict';
import { test } from 'node:test';
import { API_MARKER_HEADER } from '@hanjip/domain/apiHeaders';
import { assertStatus } from '../support/assertions.js';
import { setUpTestServer } from '../support/testServer.js';

const STORE_URLS = {
  appStoreUrl: 'https://apps.example/hanjip',
  playStoreUrl: 'https://play.example/hanjip',
};

const server = setUpTestServer({ minAppVersion: '1.10.0', appLinks: STORE_URLS });

function getAsVersion(path, appVersion, instance = server) {
  return instance.anonymous.get(path).set('X-App-Version', appVersion);
}

for (const appVersion of ['1.9.9', '0.20.0', '1.9']) {
  test(`refuses version ${appVersion}`, async () => {
    const { error } = assertStatus(await getAsVersion('/health', appVersion), 426);

    assert.equal(error.code, 'update_required');
  });
}

for (const appVersion of ['1.10.0', '1.10.1', '2.0.0', 'unknown', '', '9'.repeat(300)]) {
  test(`serves version "${appVersion.slice(0, 10)}"`, async () => {
    assertStatus(await getAsVersion('/health', appVersion), 200);
  });
}

test('serves a request without the header', async () => {
  assertStatus(await server.anonymous.get('/health'), 200);
});

test('serves every version without minAppVersion', async () => {
  const instance = await server.startInstance({ minAppVersion: undefined });

  assertStatus(await getAsVersion('/health', '0.0.1', instance), 200);
});

test('refuses before authentication, whose 401 would sign the app out', async () => {
  assertStatus(await getAsVersion('/home', '1.1.0'), 426);
});

test('names the minimum version and the stores', async () => {
  const { body } = await getAsVersion('/home', '1.1.0');

  assert.deepEqual(body.error.details, { minAppVersion: '1.10.0', ...STORE_URLS });
});

test('marks the refusal as a response of the API', async () => {
  const { headers } = await getAsVersion('/home', '1.1.0');

  assert.equal(headers[API_MARKER_HEADER], '1');
});
