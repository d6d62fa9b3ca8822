import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createProperty } from '../server/test/support/builders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

const PHOTO = { width: 40, height: 30, channels: 3, background: 'teal' };

async function reportProblem(page, title) {
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('textbox', { name: 'What needs fixing?' }).fill(title);
  await page.getByRole('textbox', { name: 'Details' }).fill('It drips all night');
  const buffer = await sharp({ create: PHOTO }).jpeg().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await chooser).setFiles({ name: 'tap.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await page.getByRole('button', { name: 'Send request' }).click();
}

async function updateRequest(page, status, note) {
  await page.getByRole('button', { name: 'Update request' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: status }).click();
  await page.getByRole('textbox', { name: 'Note for the tenant' }).fill(note);
  await page.getByRole('button', { name: 'Save update' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

function getPhotoWidth(page) {
  const image = page.getByRole('button', { name: 'Photo 1' }).locator('img');
  return image.evaluate((element) => element.decode().then(() => element.naturalWidth));
}

test('a maintenance request goes from a photo to resolved', async () => {
  const { space, landlord, tenants } = await createProperty(server);
  const route = { name: 'Maintenance', params: { spaceId: space.id } };
  const { page: landlordPage } = await openApp({ account: landlord, route });
  const { page: tenantPage } = await openApp({ account: tenants[0], route });

  await reportProblem(tenantPage, 'Leaking tap');
  await landlordPage.getByText('Leaking tap').click();
  assert.equal(await getPhotoWidth(landlordPage), PHOTO.width);
  await updateRequest(landlordPage, 'In progress', 'The plumber comes on Friday');
  await updateRequest(landlordPage, 'Resolved', 'The washer is replaced');

  await tenantPage.getByText('Marked as resolved').waitFor();
  const notes = await tenantPage.getByText(/^The (plumber|washer)/).allTextContents();
  assert.deepEqual(notes, ['The washer is replaced', 'The plumber comes on Friday']);
});
