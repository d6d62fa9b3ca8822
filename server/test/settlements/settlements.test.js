import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { assertError } from '../support/assertions.js';
import { buildSettlement, createLedger } from '../support/ledgerBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('recording a settlement', () => {
  test('moves any amount from the receiver’s net to the sender’s', async () => {
    const { path, members, getNets } = await createLedger(server);

    await members[1].post(`${path}/settlements`, buildSettlement(members[1], members[2], 700));

    assert.deepEqual(await getNets(), [0, 700, -700]);
  });

  test('is refused to a member who is neither side nor the manager', async () => {
    const { path, members } = await createLedger(server);

    const response = await members[2].post(
      `${path}/settlements`,
      buildSettlement(members[0], members[1], 700),
    );

    assertError(response, 403, 'forbidden');
  });

  test('is open to every member when one side is a guest', async () => {
    const { path, members, addNamedGuest } = await createLedger(server);
    const guest = await addNamedGuest('Rafi');

    const response = await members[2].post(
      `${path}/settlements`,
      buildSettlement(guest, members[1], 700),
    );

    assert.equal(response.status, 201);
  });

  test('needs two different members', async () => {
    const { path, members } = await createLedger(server, { memberCount: 1 });

    const response = await members[0].post(
      `${path}/settlements`,
      buildSettlement(members[0], members[0], 700),
    );

    assertError(response, 400, 'validation_failed');
  });

  test('is not repeated by a retry that arrives after an undo', async () => {
    const { path, members, getNets } = await createLedger(server, { memberCount: 2 });
    const request = buildSettlement(members[0], members[1], 700);
    await members[0].post(`${path}/settlements`, request);
    await members[1].delete(`${path}/settlements/${request.id}`);

    const response = await members[0].post(`${path}/settlements`, request);

    assert.equal(response.status, 200);
    assert.deepEqual(await getNets(), [0, 0]);
  });

  test('publishes settlement.changed', async () => {
    const { space, members, addSettlement } = await createLedger(server);
    const socket = await connectSocket(server, members[2], space.id);

    await addSettlement(members[0], members[1], 700);

    assert.equal((await socket.waitForEvent('settlement.changed')).spaceId, space.id);
  });

  test('notifies the other side', async () => {
    const { members, addSettlement } = await createLedger(server, { memberCount: 2 });

    await addSettlement(members[0], members[1], 700);

    const { body } = await members[1].get('/notifications');
    assert.deepEqual(
      body.items.map(({ type }) => type),
      ['settlement_recorded'],
    );
  });
});

describe('undoing a settlement', () => {
  test('removes it from the list', async () => {
    const { path, members, addSettlement } = await createLedger(server);
    const settlement = await addSettlement(members[1], members[2], 700);

    await members[2].delete(`${path}/settlements/${settlement.id}`);

    assert.deepEqual((await members[0].get(`${path}/settlements`)).body.items, []);
  });

  test('is refused to a member who is neither side nor the manager', async () => {
    const { path, members, addSettlement } = await createLedger(server);
    const settlement = await addSettlement(members[0], members[1], 700);

    assertError(await members[2].delete(`${path}/settlements/${settlement.id}`), 403, 'forbidden');
  });

  test('is refused once one side has left', async () => {
    const { path, members, setNets, addSettlement, removeMember } = await createLedger(server);
    await setNets([700, -700]);
    const settlement = await addSettlement(members[1], members[0], 700);
    await removeMember(members[1]);

    const response = await members[0].delete(`${path}/settlements/${settlement.id}`);

    assertError(response, 409, 'member_departed');
  });
});

test('lists settlements newest first across pages', async () => {
  const { path, members, addSettlement } = await createLedger(server, { memberCount: 2 });
  for (let amountMinor = 1; amountMinor <= 22; amountMinor += 1) {
    await addSettlement(members[0], members[1], amountMinor);
  }
  const { body: firstPage } = await members[0].get(`${path}/settlements`);

  const { body } = await members[0]
    .get(`${path}/settlements`)
    .query({ cursor: firstPage.nextCursor });

  assert.deepEqual(
    body.items.map(({ amountMinor }) => amountMinor),
    [2, 1],
  );
});
