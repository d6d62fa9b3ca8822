import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { assertError } from '../support/assertions.js';
import { createFriendGroup } from '../support/builders.js';
import {
  createMaintenanceFixture,
  listMaintenanceNotifications,
} from '../support/maintenanceBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function createPhotos(widths) {
  const createPhoto = (width) =>
    sharp({ create: { width, height: 30, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();
  return Promise.all(widths.map(createPhoto));
}

async function countStoredFiles() {
  return (await readdir(server.uploadDirectory, { recursive: true })).length;
}

async function listTitles(user, path) {
  return (await user.get(path)).body.items.map(({ title }) => title);
}

describe('creating', () => {
  test('opens a request without photos', async () => {
    const { listPath, reporter } = await createMaintenanceFixture(server);
    const input = { id: randomUUID(), title: 'No heating', description: 'Since Monday' };

    const { body } = await reporter.post(listPath, input).expect(201);

    assert.equal(body.status, 'open');
    assert.equal(body.reporterMemberId, reporter.memberId);
    assert.equal(body.photoCount, 0);
  });

  test('serves three photos in upload order', async () => {
    const { landlord, createRequest } = await createMaintenanceFixture(server);
    const { requestPath } = await createRequest({ photos: await createPhotos([40, 50, 60]) });

    const widths = [];
    for (const photoIndex of [0, 1, 2]) {
      const { body } = await landlord.get(`${requestPath}/photos/${photoIndex}`);
      widths.push((await sharp(body).metadata()).width);
    }

    assert.deepEqual(widths, [40, 50, 60]);
  });

  test('does not find a photo beyond the last index', async () => {
    const { landlord, createRequest } = await createMaintenanceFixture(server);
    const { requestPath } = await createRequest({ photos: await createPhotos([40]) });

    assertError(await landlord.get(`${requestPath}/photos/1`), 404, 'photo_not_found');
  });

  test('refuses a fourth photo', async () => {
    const { postRequest } = await createMaintenanceFixture(server);
    const photos = await createPhotos([40, 40, 40, 40]);

    assertError(await postRequest({ photos }), 400, 'too_many_files');
  });

  test('stores no row and no file when one photo is not an image', async () => {
    const { listPath, reporter, postRequest } = await createMaintenanceFixture(server);
    const photos = [...(await createPhotos([40])), Buffer.from('not an image')];
    const expectedFileCount = await countStoredFiles();

    assertError(await postRequest({ photos }), 415, 'photo_invalid');

    assert.deepEqual(await listTitles(reporter, listPath), []);
    assert.equal(await countStoredFiles(), expectedFileCount);
  });

  test('stores no second row or file when the upload is retried', async () => {
    const { listPath, reporter, postRequest } = await createMaintenanceFixture(server);
    const upload = { id: randomUUID(), photos: await createPhotos([40]) };
    await postRequest(upload).expect(201);
    const expectedFileCount = await countStoredFiles();

    await postRequest(upload).expect(200);

    assert.deepEqual(await listTitles(reporter, listPath), ['Leak']);
    assert.equal(await countStoredFiles(), expectedFileCount);
  });

  test("refuses the id of another tenant's request", async () => {
    const { otherTenant, postRequest, createRequest } = await createMaintenanceFixture(server);
    const { id } = await createRequest();

    assertError(await postRequest({ id, user: otherTenant }), 409, 'id_conflict');
  });

  for (const [description, fields] of [
    ['a blank title', { title: ' ' }],
    ['a title of 81 characters', { title: 'a'.repeat(81) }],
    ['a blank description', { description: ' ' }],
    ['a description of 2,001 characters', { description: 'a'.repeat(2001) }],
  ]) {
    test(`refuses ${description}`, async () => {
      const { postRequest } = await createMaintenanceFixture(server);

      assertError(await postRequest(fields), 400, 'validation_failed');
    });
  }

  test('notifies the manager and no other tenant', async () => {
    const { landlord, otherTenant, createRequest } = await createMaintenanceFixture(server);

    const { id } = await createRequest();

    assert.deepEqual(await listMaintenanceNotifications(landlord), [
      { type: 'maintenance_created', params: { requestId: id, title: 'Leak' } },
    ]);
    assert.deepEqual(await listMaintenanceNotifications(otherTenant), []);
  });

  test('refuses maintenance in a friend group', async () => {
    const { path, members } = await createFriendGroup(server, { memberCount: 1 });
    const listPath = `${path}/maintenance-requests`;
    const input = { id: randomUUID(), title: 'Leak', description: 'Under the sink' };

    assertError(await members[0].get(listPath), 403, 'property_only');
    assertError(await members[0].post(listPath, input), 403, 'property_only');
  });
});

describe('listing', () => {
  test('orders requests of every status newest first', async () => {
    const { listPath, landlord, createRequest } = await createMaintenanceFixture(server);
    await createRequest({ title: 'First' });
    await (await createRequest({ title: 'Second' })).postUpdate({ status: 'closed' });
    await createRequest({ title: 'Third' });

    assert.deepEqual(await listTitles(landlord, listPath), ['Third', 'Second', 'First']);
  });

  test('filters by status', async () => {
    const { listPath, reporter, createRequest } = await createMaintenanceFixture(server);
    await (await createRequest({ title: 'Fixed' })).postUpdate({ status: 'resolved' });
    await createRequest({ title: 'Broken' });

    assert.deepEqual(await listTitles(reporter, `${listPath}?status=resolved`), ['Fixed']);
  });

  test('refuses an unknown status', async () => {
    const { listPath, reporter } = await createMaintenanceFixture(server);

    assertError(await reporter.get(`${listPath}?status=urgent`), 400, 'validation_failed');
  });

  test('continues the second page where the first ended', async () => {
    const { listPath, landlord, createRequest } = await createMaintenanceFixture(server);
    await (await createRequest({ title: 'Oldest' })).postUpdate({ status: 'closed' });
    for (let index = 0; index < 30; index += 1) await createRequest();

    const { nextCursor } = (await landlord.get(listPath)).body;

    assert.deepEqual(await listTitles(landlord, `${listPath}?cursor=${nextCursor}`), ['Oldest']);
  });
});

describe('visibility', () => {
  test('lists only their own requests to a tenant', async () => {
    const { listPath, otherTenant, createRequest } = await createMaintenanceFixture(server);
    await createRequest({ title: 'Theirs' });
    await createRequest({ title: 'Mine', user: otherTenant });

    assert.deepEqual(await listTitles(otherTenant, listPath), ['Mine']);
  });

  test('refuses a request and its photo to another tenant', async () => {
    const { otherTenant, createRequest } = await createMaintenanceFixture(server);
    const { requestPath } = await createRequest({ photos: await createPhotos([40]) });

    for (const path of [requestPath, `${requestPath}/photos/0`]) {
      assertError(await otherTenant.get(path), 403, 'forbidden');
    }
  });

  test("hides a request from another property's manager", async () => {
    const { listPath, landlord } = await createMaintenanceFixture(server);
    const { id } = await (await createMaintenanceFixture(server)).createRequest();

    assertError(await landlord.get(`${listPath}/${id}`), 404, 'maintenance_request_not_found');
  });

  test('publishes changes to the reporter and the manager only', async () => {
    const fixture = await createMaintenanceFixture(server);
    const users = [fixture.reporter, fixture.landlord, fixture.otherTenant];
    const sockets = await Promise.all(
      users.map((user) => connectSocket(server, user, fixture.space.id)),
    );

    await (await fixture.createRequest()).postUpdate({ status: 'resolved' });

    const eventLists = await Promise.all(sockets.map((socket) => socket.listEvents()));
    const eventCounts = eventLists.map(
      (events) => events.filter(({ type }) => type === 'maintenance.changed').length,
    );
    assert.deepEqual(eventCounts, [2, 2, 0]);
  });
});
