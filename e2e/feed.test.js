import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProperty } from '../server/test/support/builders.js';
import { waitUntil } from '../server/test/support/waitUntil.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

test('acceptance check 12: only the landlord can post, and the tenant gets a push', async () => {
  const { space, landlord, tenants } = await createProperty(server);
  await tenants[0].put('/device-tokens', { platform: 'ios', token: 'tenant-phone' }).expect(204);
  const route = { name: 'Space', params: { spaceId: space.id, screen: 'Feed' } };
  const { page: landlordPage } = await openApp({ account: landlord, route });
  const { page: tenantPage } = await openApp({ account: tenants[0], route });
  await tenantPage.getByText('No announcements yet').waitFor();

  await landlordPage.getByRole('button', { name: 'New announcement' }).click();
  await landlordPage.getByRole('textbox', { name: 'Announcement' }).fill('No water on Friday');
  await landlordPage.getByRole('button', { name: 'Post announcement' }).click();

  await tenantPage.getByText('No water on Friday').waitFor();
  assert.equal(await tenantPage.getByRole('button', { name: /announcement/i }).count(), 0);
  const push = await waitUntil(() =>
    server.pushSender.sentMessages.find(({ deviceToken }) => deviceToken === 'tenant-phone'),
  );
  assert.match(push.body, /No water on Friday/);
});
