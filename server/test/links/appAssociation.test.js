import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { setUpTestServer } from '../support/testServer.js';

const IOS_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

const server = setUpTestServer();

async function getFile(path, appLinks) {
  const { url } = await server.startInstance({ appLinks });
  const { body } = await supertest(url).get(path).expect(200).expect('Content-Type', /json/);
  return body;
}

for (const path of [IOS_PATH, ANDROID_PATH]) {
  test(`${path} is absent without configuration`, async () => {
    await supertest(server.url).get(path).expect(404);
  });
}

test('lets the iOS app open only invite links', async () => {
  const file = await getFile(IOS_PATH, { iosAppId: 'ABCDE12345.app.hanjip.mobile' });

  assert.deepEqual(file.applinks.details, [
    { appIDs: ['ABCDE12345.app.hanjip.mobile'], components: [{ '/': '/join/*' }] },
  ]);
});

test('names the Android package and its certificates', async () => {
  const [statement] = await getFile(ANDROID_PATH, {
    androidPackage: 'app.hanjip.mobile',
    androidCertificateFingerprints: ['AB:CD'],
  });

  assert.deepEqual(statement, {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: 'app.hanjip.mobile',
      sha256_cert_fingerprints: ['AB:CD'],
    },
  });
});
