import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launchBrowser } from '../dev/preview/launchBrowser.js';
import { createProperty } from '../server/test/support/builders.js';
import { setUpTestServer } from '../server/test/support/testServer.js';

const VIEWPORT = { width: 320, height: 640 };

const server = setUpTestServer({
  appLinks: { appStoreUrl: 'https://apps.example/1', playStoreUrl: 'https://play.example/1' },
});
let browser;

before(async () => {
  browser = await launchBrowser();
});

after(() => browser?.close());

async function openInvitePage({ name = 'Mapo House', ...pageOptions } = {}) {
  const { space } = await createProperty(server, { name, tenantCount: 0 });
  const page = await browser.newPage({ viewport: VIEWPORT, locale: 'en-US', ...pageOptions });
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.goto(`${server.url}/join/${space.inviteCode}`);
  return { page, requestedUrls };
}

test('shows markup in the name of the space as text', async () => {
  const name = '<img src=x><b>Mapo</b>';

  const { page } = await openInvitePage({ name });

  assert.equal(await page.locator('h1 bdi').textContent(), name);
});

test('requests nothing but the document', async () => {
  const { page, requestedUrls } = await openInvitePage();

  assert.deepEqual(requestedUrls, [page.url()]);
});

test("loads both weights of the app's typeface", async () => {
  const { page } = await openInvitePage();

  const statuses = await page.evaluate(async () =>
    [...(await window.document.fonts.ready)].map((font) => font.status),
  );

  assert.deepEqual(statuses, ['loaded', 'loaded']);
});

test('fits a long name on a small phone', async () => {
  const { page } = await openInvitePage({ name: 'W'.repeat(40) });

  assert.equal(await page.locator('html').evaluate((root) => root.scrollWidth), VIEWPORT.width);
});

test('follows the dark theme of the phone', async () => {
  const { page } = await openInvitePage({ colorScheme: 'dark' });

  const backgroundColor = await page
    .locator('body')
    .evaluate((body) => body.computedStyleMap().get('background-color').toString());

  assert.equal(backgroundColor, 'rgb(11, 21, 18)');
});

test('switches to Urdu, right to left', async () => {
  const { page } = await openInvitePage();

  await page.getByRole('link', { name: 'اردو' }).click();

  await page.getByRole('link', { name: 'Hanjip میں کھولیں' }).waitFor();
  assert.equal(await page.locator('html').getAttribute('dir'), 'rtl');
});
