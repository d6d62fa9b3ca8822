import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { createResource, getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createFriendGroup, createProperty } from '../support/builders.js';
import { buildExpense, buildSettlement } from '../support/ledgerBuilders.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

/** Stores an expense or a bill of `creator`, which `manager` may edit too. */
async function createVersionedResource(resourceType) {
  const { space, path, members } = await createFriendGroup(server, { memberCount: 2 });
  const [manager, creator] = members;
  const fields = buildExpense(creator, members, { dueDay: 25, currency: 'KRW' });
  const listPath = `${path}/${resourceType}s`;
  const resourcePath = `${listPath}/${fields.id}`;
  await createResource(creator, listPath, fields);
  return {
    space,
    resourcePath,
    manager,
    creator,
    sendCreate: (user, changes) => user.post(listPath, { ...fields, ...changes }),
    sendEdit: (user, changes) => user.put(resourcePath, { ...fields, version: 1, ...changes }),
  };
}

for (const resourceType of ['expense', 'bill']) {
  function assertConflict(response, { hasOnlyOwnEdits }) {
    assertError(response, 409, `${resourceType}_version_conflict`);
    assert.equal(response.body.error.details.hasOnlyOwnEdits, hasOnlyOwnEdits);
  }

  describe(`a repeated ${resourceType} create`, () => {
    test('returns the resource as edited since', async () => {
      const { manager, creator, sendCreate, sendEdit } =
        await createVersionedResource(resourceType);
      const edited = await getBody(sendEdit(manager, { title: 'Edited' }));

      assert.deepEqual(assertStatus(await sendCreate(creator), 200), edited);
    });

    test('with other content reports the edit since', async () => {
      const { manager, creator, sendCreate, sendEdit } =
        await createVersionedResource(resourceType);
      const stored = await getBody(sendEdit(manager, { title: 'Edited' }));

      const response = await sendCreate(creator, { amountMinor: 900 });

      assert.deepEqual(response.body.error.details, { stored, isEdited: true });
    });
  });

  describe(`a retried ${resourceType} edit`, () => {
    test('succeeds without a new version', async () => {
      const { creator, sendEdit } = await createVersionedResource(resourceType);
      const edited = await getBody(sendEdit(creator, { title: 'First' }));

      assert.deepEqual(assertStatus(await sendEdit(creator, { title: 'First' }), 200), edited);
    });

    test("keeps another member's later edit", async () => {
      const { manager, creator, sendEdit } = await createVersionedResource(resourceType);
      await getBody(sendEdit(creator, { title: 'First' }));
      const laterEdit = await getBody(sendEdit(manager, { title: 'Later', version: 2 }));

      assert.deepEqual(assertStatus(await sendEdit(creator, { title: 'First' }), 200), laterEdit);
    });

    test('succeeds after a deletion', async () => {
      const { resourcePath, creator, sendEdit } = await createVersionedResource(resourceType);
      await getBody(sendEdit(creator, { title: 'First' }));
      await getBody(creator.delete(resourcePath));

      assertStatus(await sendEdit(creator, { title: 'First' }), 200);
    });
  });

  describe(`a corrected ${resourceType} edit on the old version`, () => {
    const editId = randomUUID();

    test('has only own edits if nobody else has edited', async () => {
      const { creator, sendEdit } = await createVersionedResource(resourceType);
      await getBody(sendEdit(creator, { title: 'First', editId }));

      const response = await sendEdit(creator, { title: 'Corrected', editId });

      assertConflict(response, { hasOnlyOwnEdits: true });
    });

    test("reports another member's edit in between", async () => {
      const { manager, creator, sendEdit } = await createVersionedResource(resourceType);
      await getBody(sendEdit(creator, { title: 'First', editId }));
      await getBody(sendEdit(manager, { title: 'Later', version: 2 }));

      const response = await sendEdit(creator, { title: 'Corrected', editId });

      assertConflict(response, { hasOnlyOwnEdits: false });
    });

    test("reports the same member's edit under another editId", async () => {
      const { creator, sendEdit } = await createVersionedResource(resourceType);
      await getBody(sendEdit(creator, { title: 'Second phone', editId: randomUUID() }));

      const response = await sendEdit(creator, { title: 'Corrected', editId });

      assertConflict(response, { hasOnlyOwnEdits: false });
    });

    test('is not a retry when it reverts a saved correction', async () => {
      const { creator, sendEdit } = await createVersionedResource(resourceType);
      await getBody(sendEdit(creator, { title: 'First', editId }));
      await getBody(sendEdit(creator, { title: 'Corrected', version: 2, editId }));

      const response = await sendEdit(creator, { title: 'First', editId });

      assertConflict(response, { hasOnlyOwnEdits: true });
    });
  });
}

test('a repeated create succeeds after the currency of the space has changed', async () => {
  const { space, creator, sendCreate } = await createVersionedResource('expense');
  await server.pool.query("UPDATE spaces SET currency = 'USD' WHERE id = $1", [space.id]);

  assertStatus(await sendCreate(creator), 200);
});

test("another member's create with the same id does not receive the stored resource", async () => {
  const { path, landlord, tenants } = await createProperty(server);
  const { id } = await createResource(tenants[0], `${path}/guests`, { name: 'Rafi' });

  assertError(await landlord.post(`${path}/guests`, { id, name: 'Tom' }), 409, 'id_conflict');
});

test('a repeated create does not restore a deleted announcement', async () => {
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });
  const listPath = `${path}/announcements`;
  const { id, body } = await createResource(landlord, listPath, { body: 'No water' });
  await getBody(landlord.delete(`${listPath}/${id}`));

  assertError(await landlord.post(listPath, { id, body }), 409, 'resource_deleted');
  assert.deepEqual(await listItems(landlord, listPath), []);
});

test('the write records of a space are deleted with it', async () => {
  const { space, path, members } = await createFriendGroup(server, { memberCount: 1 });
  const [manager] = members;
  const fields = buildExpense(manager, members);
  await createResource(manager, `${path}/expenses`, fields);
  await getBody(manager.put(`${path}/expenses/${fields.id}`, { ...fields, version: 1 }));

  await getBody(manager.delete(path));

  const { rowCount } = await server.pool.query(
    `SELECT FROM create_records WHERE space_id = $1
     UNION ALL SELECT FROM edit_records WHERE space_id = $1`,
    [space.id],
  );
  assert.equal(rowCount, 0);
});

for (const [resourceType, buildRequest] of [
  ['expense', (members) => buildExpense(members[0], members)],
  ['settlement', (members) => buildSettlement(...members, 9000)],
]) {
  test(`a create that arrives after the deletion of its ${resourceType} is not stored`, async () => {
    const { path, members } = await createFriendGroup(server, { memberCount: 2 });
    const [user] = members;
    const request = buildRequest(members);
    const listPath = `${path}/${resourceType}s`;
    assertStatus(await user.delete(`${listPath}/${request.id}?cancelsCreate=true`), 204);

    assertError(await user.post(listPath, request), 409, 'resource_deleted');

    assert.deepEqual(await listItems(user, listPath), []);
  });
}

describe('after an unchanged expense edit with cancelsAttempts', () => {
  async function cancelAttempts() {
    const resource = await createVersionedResource('expense');
    assertStatus(await resource.sendEdit(resource.creator, { cancelsAttempts: true }), 200);
    return resource;
  }

  test('an edit that arrives late is a conflict', async () => {
    const { creator, sendEdit } = await cancelAttempts();

    assertError(await sendEdit(creator, { title: 'Late' }), 409, 'expense_version_conflict');
  });

  test('a deletion that arrives late is a conflict', async () => {
    const { creator, resourcePath } = await cancelAttempts();

    assertError(await creator.delete(`${resourcePath}?version=1`), 409, 'expense_version_conflict');
  });
});
