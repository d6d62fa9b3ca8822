import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@hanjip/domain/photoLimits';
import sharp from 'sharp';
import { deleteOrphanedPhotos } from '../../src/features/photos/orphanedPhotos.js';
import { withStoredPhotos } from '../../src/features/photos/photoStorage.js';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import {
  createChargedProperty,
  getCharge,
  postReceipt,
  RECEIPT_JPEG,
} from '../support/rentBuilders.js';
import { setUpTestServer, startTestServer } from '../support/testServer.js';

const server = setUpTestServer();

beforeEach(async () => {
  await rm(server.uploadDirectory, { recursive: true, force: true });
  await mkdir(server.uploadDirectory);
});

function listFileNames() {
  return readdir(server.uploadDirectory);
}

async function backdateFiles() {
  for (const fileName of await listFileNames()) {
    await utimes(path.join(server.uploadDirectory, fileName), 0, 0);
  }
  await server.pool.query(
    `UPDATE unreferenced_photos SET delete_after = delete_after - interval '1 hour'`,
  );
}

function startUpload({ tenant, chargePath }) {
  return tenant.post(`${chargePath}/receipts`).field('id', randomUUID());
}

test('stores an upload under a name of its own', async () => {
  const property = await createChargedProperty(server);

  await startUpload(property).attach('file', RECEIPT_JPEG, 'my-receipt.png').expect(201);

  assert.match((await listFileNames()).join(), /^[0-9a-f-]{36}\.jpg$/);
});

test('serves a photo as a JPEG that no HTTP cache may keep', async () => {
  const property = await createChargedProperty(server);
  const receipt = await getBody(postReceipt(property));

  const response = await property.landlord.get(`${property.path}/receipts/${receipt.id}/file`);

  assert.equal(response.headers['cache-control'], 'no-store');
  assert.equal(response.headers['content-type'], 'image/jpeg');
  assert.equal((await sharp(response.body).metadata()).format, 'jpeg');
});

test('answers 404 for a photo whose file is missing', async () => {
  const property = await createChargedProperty(server);
  const receipt = await getBody(postReceipt(property));
  await rm(server.uploadDirectory, { recursive: true });

  const response = await property.tenant.get(`${property.path}/receipts/${receipt.id}/file`);

  assertError(response, 404, 'photo_not_found');
});

test('keeps one file when an upload is repeated', async () => {
  const property = await createChargedProperty(server);
  const id = randomUUID();

  await postReceipt(property, { id }).expect(201);
  await postReceipt(property, { id }).expect(200);

  assert.equal((await listFileNames()).length, 1);
});

test('leaves no file when the transaction fails', async () => {
  const failure = new Error('The transaction failed.');

  const result = withStoredPhotos(server.context, [{ buffer: RECEIPT_JPEG }], () =>
    Promise.reject(failure),
  );

  await assert.rejects(result, failure);
  assert.deepEqual(await listFileNames(), []);
});

test('leaves no file when a later file of the request is invalid', async () => {
  const files = [{ buffer: RECEIPT_JPEG }, { buffer: Buffer.from('text') }];

  const result = withStoredPhotos(server.context, files, assert.fail);

  await assert.rejects(result, { code: 'photo_invalid' });
  assert.deepEqual(await listFileNames(), []);
});

/** A file in place of the directory is unwritable for root too, unlike a permission bit. */
async function makeDirectoryUnwritable() {
  await rm(server.uploadDirectory, { recursive: true });
  await writeFile(server.uploadDirectory, '');
}

test('stores a repeated upload once the directory is writable again', async () => {
  const property = await createChargedProperty(server);
  const id = randomUUID();
  await makeDirectoryUnwritable();
  await postReceipt(property, { id }).expect(503);
  await rm(server.uploadDirectory);

  await postReceipt(property, { id }).expect(201);

  await property.landlord.get(`${property.path}/receipts/${id}/file`).expect(200);
});

test('answers 503 and stores no receipt when the directory is unwritable', async () => {
  const property = await createChargedProperty(server);
  await makeDirectoryUnwritable();

  const response = await postReceipt(property);

  assertError(response, 503, 'photo_storage_unavailable');
  assert.deepEqual((await getCharge(property)).receipts, []);
});

test('refuses a file one byte over the size limit', async () => {
  const property = await createChargedProperty(server);

  const response = await postReceipt(property, { file: Buffer.alloc(MAX_PHOTO_BYTES + 1) });

  assertError(response, 413, 'file_too_large');
});

test('refuses a request without a file', async () => {
  const property = await createChargedProperty(server);

  assertError(await startUpload(property), 400, 'file_required');
});

test('refuses more files than the route takes', async () => {
  const property = await createChargedProperty(server);

  const response = await postReceipt(property).attach('file', RECEIPT_JPEG, 'b.jpg');

  assertError(response, 400, 'too_many_files');
});

test('refuses a truncated multipart body', async () => {
  const property = await createChargedProperty(server);

  const response = await property.tenant
    .post(`${property.chargePath}/receipts`)
    .type('multipart/form-data; boundary=part')
    .send('--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc');

  assertError(response, 400, 'multipart_invalid');
});

test('the due jobs delete the photos of a deleted space', async () => {
  const property = await createChargedProperty(server);
  await getBody(postReceipt(property));
  await server.pool.query('DELETE FROM spaces WHERE id = $1', [property.space.id]);
  await backdateFiles();

  await server.runDueJobs();

  assert.deepEqual(await listFileNames(), []);
});

test('the clean-up keeps receipts and maintenance photos', async () => {
  const property = await createChargedProperty(server);
  await getBody(postReceipt(property));
  await property.tenant
    .post(`${property.path}/maintenance-requests`)
    .field({ id: randomUUID(), title: 'Leak', description: 'Under the sink' })
    .attach('photos', RECEIPT_JPEG, 'a.jpg')
    .expect(201);
  await backdateFiles();

  await deleteOrphanedPhotos(server.context);

  assert.equal((await listFileNames()).length, 2);
});

test('the clean-up keeps the photos of another database', async (context) => {
  await getBody(postReceipt(await createChargedProperty(server)));
  await backdateFiles();
  const otherServer = await startTestServer({ uploadDirectory: server.uploadDirectory });
  context.after(otherServer.stop);

  await otherServer.runDueJobs();

  assert.equal((await listFileNames()).length, 1);
});

test('the clean-up keeps a photo whose deletion was rolled back', async () => {
  await getBody(postReceipt(await createChargedProperty(server)));
  await server.pool.query('BEGIN; DELETE FROM receipts; ROLLBACK');

  await deleteOrphanedPhotos(server.context);

  assert.equal((await listFileNames()).length, 1);
});

/** Writes a file whose transaction never ends, as when the process crashes before the commit. */
function abandonUpload() {
  return new Promise((resolve) => {
    withStoredPhotos(
      server.context,
      [{ buffer: RECEIPT_JPEG }],
      () => new Promise(() => resolve()),
    );
  });
}

test('the clean-up keeps a recent upload, whose transaction may be open', async () => {
  await abandonUpload();

  await deleteOrphanedPhotos(server.context);

  assert.equal((await listFileNames()).length, 1);
});

test('the clean-up deletes an upload that was abandoned an hour ago', async () => {
  await abandonUpload();
  await backdateFiles();

  await deleteOrphanedPhotos(server.context);

  assert.deepEqual(await listFileNames(), []);
});

test('the clean-up keeps a file that the server did not name', async () => {
  await writeFile(path.join(server.uploadDirectory, 'notes.txt'), '');
  await backdateFiles();

  await deleteOrphanedPhotos(server.context);

  assert.deepEqual(await listFileNames(), ['notes.txt']);
});
