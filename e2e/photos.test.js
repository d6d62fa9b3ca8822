import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { getBody } from '../server/test/support/apiClient.js';
import { createChargedProperty, postReceipt } from '../server/test/support/rentBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

async function openChargeRoute({ space, charge }, account, routeName) {
  const route = { name: routeName, params: { spaceId: space.id, chargeId: charge.id } };
  return (await openApp({ account, route })).page;
}

/** Opens the charge's receipt full screen as the landlord, and returns the loaded image. */
async function openReceiptViewer(property) {
  const page = await openChargeRoute(property, property.landlord, 'ChargeDetail');
  const thumbnail = page.getByRole('button', { name: 'Receipt photo' });
  // The viewer's layout depends on the aspect ratio, which is known once the thumbnail has loaded.
  await thumbnail.waitFor();
  await thumbnail.getByLabel('Loading').waitFor({ state: 'detached' });
  await thumbnail.click();
  const image = page.getByRole('dialog').getByRole('img', { name: 'Receipt photo' });
  await image.evaluate((element) => element.decode());
  return { page, image };
}

test('a large photo with EXIF orientation 6 reaches the landlord shrunk and upright', async () => {
  const property = await createChargedProperty(server);
  const buffer = await sharp({
    create: { width: 3200, height: 2400, channels: 3, background: 'red' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const page = await openChargeRoute(property, property.tenant, 'ReceiptUpload');

  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await chooser).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
  const upload = page.waitForResponse((response) => response.status() === 201);
  await page.getByRole('button', { name: 'Send receipt' }).click();
  await upload;

  const { image } = await openReceiptViewer(property);
  const size = await image.evaluate((element) => [element.naturalWidth, element.naturalHeight]);
  assert.deepEqual(size, [1920, 2560]);
});

test('a long screenshot opens at the width of the screen', async () => {
  const property = await createChargedProperty(server);
  const file = await sharp({
    create: { width: 1080, height: 6000, channels: 3, background: 'red' },
  })
    .jpeg()
    .toBuffer();
  await getBody(postReceipt(property, { file }));

  const { page, image } = await openReceiptViewer(property);

  await page.waitForFunction(
    ([element, width]) => element.getBoundingClientRect().height > 5 * width,
    [await image.elementHandle(), page.viewportSize().width],
  );
  assert.equal(await image.evaluate((element) => element.naturalWidth), 1080);
});

test('a double tap zooms the full-screen photo to three times its size', async () => {
  const property = await createChargedProperty(server);
  await getBody(postReceipt(property));
  const { page, image } = await openReceiptViewer(property);
  const expectedWidth = page.viewportSize().width * 3;

  await image.dblclick();

  await page.waitForFunction(
    ([element, width]) => Math.round(element.getBoundingClientRect().width) === width,
    [await image.elementHandle(), expectedWidth],
  );
});
