import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getHome } from '../../src/features/home/homeService.js';
import { createResource, getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { createFriendGroup, createProperty } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getSpaceCard(user) {
  const { spaces } = await getBody(user.get('/home'));
  return spaces[0];
}

async function getAppearance(user) {
  const { icon, color } = await getSpaceCard(user);
  return { icon, color };
}

test('a property has the default icon and colour of its kind', async () => {
  const { landlord } = await createProperty(server);

  assert.deepEqual(await getAppearance(landlord), { icon: 'home', color: 'green' });
});

test('a space has the icon and colour chosen at its creation', async () => {
  const { members } = await createFriendGroup(server, { icon: 'flight', color: 'teal' });

  assert.deepEqual(await getAppearance(members[1]), { icon: 'flight', color: 'teal' });
});

test('a change of colour keeps the icon', async () => {
  const { path, members } = await createFriendGroup(server, { icon: 'flight' });

  await members[0].patch(path, { color: 'pink' }).expect(200);

  assert.deepEqual(await getAppearance(members[1]), { icon: 'flight', color: 'pink' });
});

test('a colour outside the set is refused', async () => {
  const { path, members } = await createFriendGroup(server);

  assertError(await members[0].patch(path, { color: '#ff0000' }), 400, 'validation_failed');
});

test("a card counts the messages after the user's read position", async () => {
  const { path, landlord, tenants } = await createProperty(server);
  for (const body of ['One', 'Two', 'Three']) {
    await createResource(landlord, `${path}/messages`, { body });
  }
  await tenants[0].put(`${path}/messages/read-position`, { sequenceNumber: 1 }).expect(204);

  assert.equal((await getSpaceCard(tenants[0])).unreadMessageCount, 2);
});

test('Home sends as many queries for three spaces as for one', async (context) => {
  const { landlord } = await createProperty(server);
  async function countQueries() {
    const query = context.mock.fn((statement) => server.pool.query(statement));
    await getHome({ ...server.context, pool: { query } }, landlord.profile.id);
    return query.mock.callCount();
  }
  const expectedCount = await countQueries();

  await createResource(landlord, '/spaces', { kind: 'property', name: 'Sinchon Flat' });
  await createResource(landlord, '/spaces', { kind: 'friend_group', name: 'Osaka' });

  assert.equal(await countQueries(), expectedCount);
});
