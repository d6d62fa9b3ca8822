import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertError } from '../support/assertions.js';
import { createFriendGroup, createProperty } from '../support/builders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createFeed() {
  const { space, path, landlord, tenants } = await createProperty(server, { tenantCount: 1 });
  const feedPath = `${path}/announcements`;
  return {
    space,
    feedPath,
    landlord,
    tenant: tenants[0],
    postAnnouncement: (body, id = randomUUID()) => landlord.post(feedPath, { id, body }),
    listBodies: async () => (await tenants[0].get(feedPath)).body.items.map(({ body }) => body),
  };
}

async function countPostNotifications(user) {
  const { body } = await user.get('/notifications');
  return body.items.filter(({ type }) => type === 'announcement_posted').length;
}

test('stores a post with its author, time and trimmed text', async () => {
  const { landlord, postAnnouncement } = await createFeed();

  const { status, body } = await postAnnouncement('  No water on Friday\nfrom 10:00 ');

  assert.equal(status, 201);
  assert.equal(body.body, 'No water on Friday\nfrom 10:00');
  assert.equal(body.authorMemberId, landlord.memberId);
  assert.equal(body.createdAt, server.clock.now().toISOString());
});

test('lists posts newest first', async () => {
  const { postAnnouncement, listBodies } = await createFeed();
  await postAnnouncement('First');
  await postAnnouncement('Second');

  assert.deepEqual(await listBodies(), ['Second', 'First']);
});

test('continues the second page where the first ended, despite a new post', async () => {
  const { feedPath, tenant, postAnnouncement } = await createFeed();
  for (let index = 0; index < 31; index += 1) await postAnnouncement(`Post ${index}`);
  const { body: firstPage } = await tenant.get(feedPath);
  await postAnnouncement('Posted between the pages');

  const { body: secondPage } = await tenant.get(feedPath).query({ cursor: firstPage.nextCursor });

  assert.deepEqual(
    secondPage.items.map(({ body }) => body),
    ['Post 0'],
  );
  assert.equal(secondPage.nextCursor, null);
});

test('refuses a malformed cursor', async () => {
  const { feedPath, tenant } = await createFeed();

  assertError(await tenant.get(`${feedPath}?cursor=malformed`), 400, 'validation_failed');
});

test('accepts 2,000 characters', async () => {
  const { postAnnouncement } = await createFeed();

  assert.equal((await postAnnouncement('가'.repeat(2000))).status, 201);
});

for (const [description, body] of [
  ['blank text', ' \n '],
  ['2,001 characters', 'a'.repeat(2001)],
  ['a NUL character', 'a\0b'],
]) {
  test(`refuses ${description}`, async () => {
    const { postAnnouncement } = await createFeed();

    assertError(await postAnnouncement(body), 400, 'validation_failed');
  });
}

test('stores and notifies once when a post is repeated', async () => {
  const { tenant, postAnnouncement, listBodies } = await createFeed();
  const id = randomUUID();

  const responses = await Promise.all([postAnnouncement('Once', id), postAnnouncement('Once', id)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
  assert.deepEqual(await listBodies(), ['Once']);
  assert.equal(await countPostNotifications(tenant), 1);
});

test("refuses the id of another property's post", async () => {
  const [feed, otherFeed] = await Promise.all([createFeed(), createFeed()]);
  const { body: otherPost } = await otherFeed.postAnnouncement('Private');

  assertError(await feed.postAnnouncement('Mine', otherPost.id), 409, 'id_conflict');
});

test('refuses a post, an edit and a deletion from a tenant', async () => {
  const { feedPath, tenant, postAnnouncement } = await createFeed();
  const { body: post } = await postAnnouncement('Original');

  assertError(await tenant.post(feedPath, { id: randomUUID(), body: 'Hi' }), 403, 'forbidden');
  assertError(await tenant.put(`${feedPath}/${post.id}`, { body: 'Hi' }), 403, 'forbidden');
  assertError(await tenant.delete(`${feedPath}/${post.id}`), 403, 'forbidden');
});

test('marks a post as edited when its text changes', async () => {
  const { feedPath, landlord, postAnnouncement } = await createFeed();
  const { body: post } = await postAnnouncement('Friday');
  server.clock.advance({ hours: 1 });

  const { body } = await landlord.put(`${feedPath}/${post.id}`, { body: 'Saturday' });

  assert.deepEqual(body, { ...post, body: 'Saturday', editedAt: server.clock.now().toISOString() });
});

test('does not mark a post as edited when its text is saved unchanged', async () => {
  const { feedPath, landlord, postAnnouncement } = await createFeed();
  const { body: post } = await postAnnouncement('Friday');

  const { body } = await landlord.put(`${feedPath}/${post.id}`, { body: 'Friday' });

  assert.equal(body.editedAt, null);
});

test('replaces the text of an edited post in the inbox', async () => {
  const { feedPath, landlord, tenant, postAnnouncement } = await createFeed();
  const { body: post } = await postAnnouncement('Door code 4821');

  await landlord.put(`${feedPath}/${post.id}`, { body: 'Ask me for the code' }).expect(200);

  const { text } = await tenant.get('/notifications');
  assert.match(text, /Ask me for the code/);
  assert.doesNotMatch(text, /Door code/);
});

test('removes a deleted post from the feed and the inbox', async () => {
  const { feedPath, landlord, tenant, postAnnouncement, listBodies } = await createFeed();
  const { body: post } = await postAnnouncement('Wrong house');

  await landlord.delete(`${feedPath}/${post.id}`).expect(204);

  assert.deepEqual(await listBodies(), []);
  assert.equal(await countPostNotifications(tenant), 0);
});

test("does not find another property's post", async () => {
  const [{ feedPath, landlord }, otherFeed] = await Promise.all([createFeed(), createFeed()]);
  const postPath = `${feedPath}/${(await otherFeed.postAnnouncement('Private')).body.id}`;

  assertError(await landlord.put(postPath, { body: 'Hi' }), 404, 'announcement_not_found');
  assertError(await landlord.delete(postPath), 404, 'announcement_not_found');
});

test('publishes an event for a post, an edit and a deletion', async () => {
  const { space, feedPath, landlord, tenant, postAnnouncement } = await createFeed();
  const socket = await connectSocket(server, tenant, space.id);

  const { body: post } = await postAnnouncement('Friday');
  await landlord.put(`${feedPath}/${post.id}`, { body: 'Saturday' });
  await landlord.delete(`${feedPath}/${post.id}`);

  const types = (await socket.listEvents()).map(({ type }) => type);
  assert.deepEqual(
    types.filter((type) => type.startsWith('announcement.')),
    ['announcement.created', 'announcement.changed', 'announcement.changed'],
  );
});

test('refuses the feed in a friend group', async () => {
  const { path, members } = await createFriendGroup(server, { memberCount: 1 });
  const input = { id: randomUUID(), body: 'Hi' };

  assertError(await members[0].get(`${path}/announcements`), 403, 'property_only');
  assertError(await members[0].post(`${path}/announcements`, input), 403, 'property_only');
});
