import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertError } from '../support/assertions.js';
import { createFriendGroup, createProperty, joinSpace, signUp } from '../support/builders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createChat() {
  const { space, path, landlord, tenants } = await createProperty(server, { tenantCount: 1 });
  const chatPath = `${path}/messages`;
  return {
    space,
    landlord,
    tenant: tenants[0],
    sendMessage: (user, body, id = randomUUID()) => user.post(chatPath, { id, body }),
    getPage: async (user, cursor) => (await user.get(chatPath).query({ cursor })).body,
    getUnreadCount: async (user) => (await user.get(`${chatPath}/unread-count`)).body.unreadCount,
    markRead: (user, sequenceNumber) => user.put(`${chatPath}/read-position`, { sequenceNumber }),
  };
}

function sendMessages(chat, user, messageCount) {
  return Promise.all(Array.from({ length: messageCount }, () => chat.sendMessage(user, 'Hello')));
}

async function addLaterTenant(space) {
  server.clock.advance({ minutes: 1 });
  return joinSpace(await signUp(server), space.inviteCode);
}

function listBodies(page) {
  return page.items.map(({ body }) => body);
}

describe('sending', () => {
  test('stores a message with its author and time', async () => {
    const { landlord, tenant, sendMessage, getPage } = await createChat();
    const id = randomUUID();

    await sendMessage(tenant, ' नमस्ते ', id).expect(201);

    const createdAt = server.clock.now().toISOString();
    assert.deepEqual((await getPage(landlord)).items, [
      { id, sequenceNumber: 1, authorMemberId: tenant.memberId, body: 'नमस्ते', createdAt },
    ]);
  });

  test('numbers concurrent messages without a gap or a duplicate', async () => {
    const chat = await createChat();

    await Promise.all([sendMessages(chat, chat.landlord, 10), sendMessages(chat, chat.tenant, 10)]);

    const { items } = await chat.getPage(chat.tenant);
    const expectedNumbers = Array.from({ length: 20 }, (_, index) => 20 - index);
    assert.deepEqual(
      items.map(({ sequenceNumber }) => sequenceNumber),
      expectedNumbers,
    );
  });

  test('never dates a message before the previous one', async () => {
    const { tenant, sendMessage } = await createChat();
    server.clock.advance({ minutes: 5 });
    const { body: firstMessage } = await sendMessage(tenant, 'First');
    server.clock.advance({ minutes: -1 });

    const { body: secondMessage } = await sendMessage(tenant, 'Second');

    assert.equal(secondMessage.createdAt, firstMessage.createdAt);
  });

  test('stores a retried message once', async () => {
    const { tenant, sendMessage, getPage } = await createChat();
    const { body: message } = await sendMessage(tenant, 'Once');

    await sendMessage(tenant, 'Once', message.id).expect(200);

    assert.deepEqual(listBodies(await getPage(tenant)), ['Once']);
  });

  test("refuses the id of another member's message", async () => {
    const { landlord, tenant, sendMessage } = await createChat();
    const { body: message } = await sendMessage(tenant, 'Mine');

    assertError(await sendMessage(landlord, 'Mine', message.id), 409, 'id_conflict');
  });

  test('refuses blank text', async () => {
    const { tenant, sendMessage } = await createChat();

    assertError(await sendMessage(tenant, ' '), 400, 'validation_failed');
  });

  test('refuses 2,001 characters', async () => {
    const { tenant, sendMessage } = await createChat();

    assertError(await sendMessage(tenant, 'a'.repeat(2001)), 400, 'validation_failed');
  });

  test('publishes chat.message, and a notification for the first unread one', async () => {
    const { space, landlord, tenant, sendMessage } = await createChat();
    const socket = await connectSocket(server, tenant, space.id);

    await sendMessage(landlord, 'Hello');
    await sendMessage(landlord, 'Anyone home?');

    assert.deepEqual(await socket.listEvents(), [
      { type: 'chat.message', spaceId: space.id },
      { type: 'notification.created', spaceId: space.id },
      { type: 'chat.message', spaceId: space.id },
    ]);
  });

  test('refuses chat in a friend group', async () => {
    const { path, members } = await createFriendGroup(server, { memberCount: 1 });
    const input = { id: randomUUID(), body: 'Hi' };

    assertError(await members[0].get(`${path}/messages`), 403, 'property_only');
    assertError(await members[0].post(`${path}/messages`, input), 403, 'property_only');
  });
});

describe('history', () => {
  test('continues the second page where the first ended, despite a new message', async () => {
    const chat = await createChat();
    await sendMessages(chat, chat.landlord, 32);
    const firstPage = await chat.getPage(chat.tenant);
    await chat.sendMessage(chat.landlord, 'Sent between the pages');

    const secondPage = await chat.getPage(chat.tenant, firstPage.nextCursor);

    assert.deepEqual(
      secondPage.items.map(({ sequenceNumber }) => sequenceNumber),
      [2, 1],
    );
    assert.equal(secondPage.nextCursor, null);
  });

  test("starts at the member's join", async () => {
    const chat = await createChat();
    await sendMessages(chat, chat.landlord, 31);
    const laterTenant = await addLaterTenant(chat.space);
    await chat.sendMessage(chat.landlord, 'Welcome');

    const page = await chat.getPage(laterTenant);

    assert.deepEqual(listBodies(page), ['Welcome']);
    assert.equal(page.nextCursor, null);
  });

  test('hides from a rejoined member what was sent during their absence', async () => {
    const { space, landlord, tenant, sendMessage, getPage } = await createChat();
    await tenant.delete(`/spaces/${space.id}/members/${tenant.memberId}`).expect(204);
    await sendMessage(landlord, 'Sent during the absence');
    server.clock.advance({ minutes: 1 });

    await joinSpace(tenant, space.inviteCode);

    assert.deepEqual(listBodies(await getPage(tenant)), []);
  });
});

describe('unread count', () => {
  test('counts the messages after the read position', async () => {
    const chat = await createChat();
    await sendMessages(chat, chat.landlord, 3);

    await chat.markRead(chat.tenant, 1).expect(204);

    assert.equal(await chat.getUnreadCount(chat.tenant), 2);
  });

  test('is 0 for the sender of the newest message', async () => {
    const { landlord, tenant, sendMessage, getUnreadCount } = await createChat();
    await sendMessage(landlord, 'Question');

    await sendMessage(tenant, 'Answer');

    assert.equal(await getUnreadCount(tenant), 0);
  });

  test('excludes messages from before the join', async () => {
    const { space, landlord, sendMessage, getUnreadCount } = await createChat();
    await sendMessage(landlord, 'Before');
    const laterTenant = await addLaterTenant(space);
    await sendMessage(landlord, 'After');

    assert.equal(await getUnreadCount(laterTenant), 1);
  });

  test('does not grow when an older position arrives late', async () => {
    const chat = await createChat();
    await sendMessages(chat, chat.landlord, 3);
    await chat.markRead(chat.tenant, 3);

    await chat.markRead(chat.tenant, 1);

    assert.equal(await chat.getUnreadCount(chat.tenant), 0);
  });

  test('counts a message sent after a position beyond the newest one', async () => {
    const { landlord, tenant, sendMessage, markRead, getUnreadCount } = await createChat();
    await sendMessage(landlord, 'First');
    await markRead(tenant, 500);

    await sendMessage(landlord, 'Second');

    assert.equal(await getUnreadCount(tenant), 1);
  });

  test('stops at 100', async () => {
    const chat = await createChat();

    await sendMessages(chat, chat.landlord, 101);

    assert.equal(await chat.getUnreadCount(chat.tenant), 100);
  });
});
