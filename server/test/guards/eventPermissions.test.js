import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { joinSpace } from '../support/builders.js';
import { connectSocket, openSocket } from '../support/socketClient.js';
import { setUpRouteFixture } from './routeFixture.js';
import { buildRequest, sendRequest } from './routeRequests.js';
import { MEMBERS, ROUTES } from './routeTable.js';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);
// Matches `type: 'a.b'`, `'type', 'a.b'` in SQL, and `buildTenantEvent('a.b'`.
const EVENT_TYPE_LITERAL = /(?<=(?:type: |type', |Event\()')\w+\.\w+(?=')/g;

const SPACE = '/spaces/:spaceId';
const TENANT_AND_MANAGER = ['tenant', 'manager'];

/** `[event type, a route that publishes it when the manager calls it, its recipients]` */
const EVENTS = [
  ['space.changed', `PATCH ${SPACE}`, MEMBERS],
  ['member.changed', `POST ${SPACE}/guests`, MEMBERS],
  ['invite.changed', `POST ${SPACE}/invites`, MEMBERS],
  ['expense.changed', `POST ${SPACE}/expenses`, MEMBERS],
  ['settlement.changed', `POST ${SPACE}/settlements`, MEMBERS],
  ['bill.changed', `POST ${SPACE}/bills`, MEMBERS],
  ['announcement.created', `POST ${SPACE}/announcements`, MEMBERS],
  ['announcement.changed', `PUT ${SPACE}/announcements/:announcementId`, MEMBERS],
  ['chat.message', `POST ${SPACE}/messages`, MEMBERS],
  ['tenancy.changed', `PUT ${SPACE}/members/:memberId/tenancy`, TENANT_AND_MANAGER],
  ['charge.changed', `POST ${SPACE}/receipts/:receiptId/decision`, TENANT_AND_MANAGER],
  ['deposit.changed', `POST ${SPACE}/members/:memberId/deposit/entries`, TENANT_AND_MANAGER],
  [
    'maintenance.changed',
    `POST ${SPACE}/maintenance-requests/:requestId/updates`,
    TENANT_AND_MANAGER,
  ],
  ['membership.changed', `PUT ${SPACE}/manager`, TENANT_AND_MANAGER],
  ['notification.created', `POST ${SPACE}/receipts/:receiptId/decision`, ['tenant']],
];

const fixture = setUpRouteFixture();

async function listSourceEventTypes() {
  const fileNames = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const sources = await Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith('.js'))
      .map((fileName) => readFile(new URL(fileName, SOURCE_DIRECTORY), 'utf8')),
  );
  return sources.flatMap((source) => source.match(EVENT_TYPE_LITERAL) ?? []);
}

/** The former member's socket joins the space while they are a member, and stays open. */
async function connectFormerMember({ server, space, actors }) {
  const { spaceId, formerMemberId } = space.ids;
  await joinSpace(actors.formerMember, space.inviteCode);
  const socket = await connectSocket(server, actors.formerMember, spaceId);
  await getBody(actors.formerMember.delete(`/spaces/${spaceId}/members/${formerMemberId}`));
  return socket;
}

async function connectNonMember({ server, space }, user, ownSpaceId) {
  const socket = await connectSocket(server, user, ownSpaceId);
  socket.send({ type: 'join', spaceId: space.ids.spaceId });
  await socket.waitForEvent('error');
  return socket;
}

/** Returns a socket for each actor that has asked to join the space, and has no frame pending. */
async function connectActors() {
  const { server, space, foreignSpace, actors } = fixture;
  const formerMember = await connectFormerMember(fixture);
  const entries = await Promise.all(
    Object.entries({
      tenant: connectSocket(server, actors.tenant, space.ids.spaceId),
      otherTenant: connectSocket(server, actors.otherTenant, space.ids.spaceId),
      manager: connectSocket(server, actors.manager, space.ids.spaceId),
      nonMember: connectNonMember(fixture, actors.nonMember),
      foreignManager: connectNonMember(fixture, actors.foreignManager, foreignSpace.ids.spaceId),
      formerMember,
    }).map(async ([actorName, connection]) => {
      const socket = await connection;
      await socket.listEvents();
      socket.frames.length = 0;
      return [actorName, socket];
    }),
  );
  return Object.fromEntries(entries);
}

async function listDeliveries(sockets, type) {
  const deliveries = await Promise.all(
    Object.entries(sockets).map(async ([actorName, socket]) => {
      const events = await socket.listEvents();
      return events.filter((event) => event.type === type).map((event) => [actorName, event]);
    }),
  );
  return Object.fromEntries(deliveries.flat());
}

test('the table lists every event type in the source', async () => {
  const tableTypes = new Set(EVENTS.map(([type]) => type));

  assert.deepEqual(tableTypes, new Set(await listSourceEventTypes()));
});

for (const [type, routeName, recipients] of EVENTS) {
  test(`${type} reaches only ${recipients.join(', ')}`, async (context) => {
    const { server, space, actors } = fixture;
    const sockets = await connectActors();
    const signedOutSocket = await openSocket(server);
    context.after(() =>
      [signedOutSocket, ...Object.values(sockets)].forEach(({ close }) => close()),
    );
    const route = ROUTES.find(({ name }) => name === routeName);

    await sendRequest(server, actors.manager, buildRequest(route, space.ids));

    const expectedEvent = { type, spaceId: space.ids.spaceId };
    const expectedDeliveries = recipients.map((actorName) => [actorName, expectedEvent]);
    assert.deepEqual(await listDeliveries(sockets, type), Object.fromEntries(expectedDeliveries));
    assert.deepEqual(signedOutSocket.frames, []);
  });
}
