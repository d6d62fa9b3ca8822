import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createProperty } from '../server/test/support/builders.js';
import { waitUntil } from '../server/test/support/waitUntil.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

function openTab(account, space, screen) {
  return openApp({ account, route: { name: 'Space', params: { spaceId: space.id, screen } } });
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Scrolls the inverted list to its oldest loaded message, which requests the next page. */
async function scrollUntilShown(page, text) {
  await waitUntil(async () => {
    await page
      .getByText(/^Message \d+$/)
      .last()
      .scrollIntoViewIfNeeded();
    return page.getByText(text, { exact: true }).count();
  });
}

test('two accounts chat live, and reading clears the unread badge', async () => {
  const { space, landlord, tenants } = await createProperty(server);
  const { page: landlordPage } = await openTab(landlord, space, 'Chat');
  const { page: tenantPage } = await openTab(tenants[0], space, 'Feed');

  await sendMessage(landlordPage, 'Is anyone home?');
  await tenantPage.getByRole('tab', { name: /^Chat, 1 unread/ }).click();
  await tenantPage.getByText('Is anyone home?').waitFor();
  await tenantPage.getByRole('tab', { name: 'Chat', exact: true }).waitFor();
  await sendMessage(tenantPage, 'Yes, come in');

  await landlordPage.getByText('Yes, come in').waitFor();
  const texts = await landlordPage.getByText(/Is anyone home|Yes, come in/).allTextContents();
  assert.deepEqual(texts, ['Yes, come in', 'Is anyone home?']);
});

test('a reconnect after more than a page of missed messages leaves no gap or duplicate', async () => {
  const { space, path, landlord, tenants } = await createProperty(server);
  const bodies = Array.from({ length: 35 }, (_, index) => `Message ${index + 1}`);
  const { page, setOffline } = await openTab(tenants[0], space, 'Chat');
  await sendMessage(page, bodies[0]);
  await waitUntil(async () => (await landlord.get(`${path}/messages`)).body.items.length);

  await setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('Draft');
  await page.getByText('You’re offline. Send this').waitFor();
  for (const body of bodies.slice(1)) {
    await landlord.post(`${path}/messages`, { id: randomUUID(), body }).expect(201);
  }
  await setOffline(false);
  await page.getByText('Message 35').waitFor();
  await scrollUntilShown(page, 'Message 1');

  assert.deepEqual(await page.getByText(/^Message \d+$/).allTextContents(), bodies.toReversed());
});

test("a manager opens a report from the inbox, and the message leaves the reporter's chat", async () => {
  const { space, path, landlord, tenants } = await createProperty(server, { tenantCount: 2 });
  await tenants[0].post(`${path}/messages`, { id: randomUUID(), body: 'Buy coins' }).expect(201);
  const { page: reporterPage } = await openTab(tenants[1], space, 'Chat');
  await reporterPage.getByText('Buy coins').click();
  await reporterPage.getByRole('button', { name: 'Report message' }).click();
  await reporterPage.getByRole('radio', { name: 'Spam or a scam' }).click();
  await reporterPage.getByRole('button', { name: 'Send report' }).click();
  await reporterPage.getByText('Message reported').waitFor();

  const { page: managerPage } = await openApp({ account: landlord, route: { name: 'Inbox' } });
  await managerPage.getByText('A chat message was reported').click();
  await managerPage.getByRole('button', { name: 'Delete for everyone' }).click();
  await managerPage.getByRole('button', { name: 'Delete message' }).click();

  await reporterPage.getByText('Say hello to the house').waitFor();
});
