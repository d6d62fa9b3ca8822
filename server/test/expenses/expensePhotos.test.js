import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { getBody } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { buildEdit, createLedger } from '../support/ledgerBuilders.js';
import { RECEIPT_JPEG } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createExpense() {
  const { path, members, addExpense } = await createLedger(server, { memberCount: 2 });
  const [user, housemate] = members;
  const expense = await addExpense(user, members);
  const expensePath = `${path}/expenses/${expense.id}`;
  const photosPath = `${expensePath}/photos`;
  return {
    user,
    housemate,
    expense,
    expensePath,
    photosPath,
    postPhoto: (id = randomUUID()) =>
      user.post(photosPath).field('id', id).attach('file', RECEIPT_JPEG, 'photo.jpg'),
    getPhotoIds: async () => (await getBody(user.get(expensePath))).photoIds,
  };
}

async function countFiles() {
  return (await readdir(server.uploadDirectory)).length;
}

test('a housemate sees a photo', async () => {
  const { housemate, photosPath, postPhoto } = await createExpense();
  const { id } = assertStatus(await postPhoto(), 201);

  const response = await housemate.get(`${photosPath}/${id}`);

  assert.equal(response.type, 'image/jpeg');
});

test('a repeated upload stores one photo', async () => {
  const { postPhoto, getPhotoIds } = await createExpense();
  const { id } = await getBody(postPhoto());
  const expectedFileCount = await countFiles();

  assertStatus(await postPhoto(id), 200);

  assert.deepEqual([await getPhotoIds(), await countFiles()], [[id], expectedFileCount]);
});

test('an edit from before an upload applies, and keeps the photo', async () => {
  const { user, expense, expensePath, postPhoto } = await createExpense();
  const { id } = await getBody(postPhoto());

  const edited = await getBody(user.put(expensePath, buildEdit(expense, { title: 'Rice' })));

  assert.deepEqual(edited.photoIds, [id]);
});

test('a fourth photo is refused', async () => {
  const { postPhoto } = await createExpense();
  await Promise.all([postPhoto(), postPhoto(), postPhoto()].map(getBody));

  assertError(await postPhoto(), 409, 'expense_photo_limit_reached');
});

test('a deleted expense takes a queued photo', async () => {
  const { user, expensePath, postPhoto } = await createExpense();
  await getBody(user.delete(expensePath));

  assertStatus(await postPhoto(), 201);
});

test('removing a photo deletes its file', async () => {
  const { user, photosPath, postPhoto, getPhotoIds } = await createExpense();
  const { id } = await getBody(postPhoto());
  const expectedFileCount = (await countFiles()) - 1;

  assertStatus(await user.delete(`${photosPath}/${id}`), 204);

  assert.deepEqual([await getPhotoIds(), await countFiles()], [[], expectedFileCount]);
});

test('a repeated removal succeeds', async () => {
  const { user, photosPath, postPhoto } = await createExpense();
  const { id } = await getBody(postPhoto());
  await getBody(user.delete(`${photosPath}/${id}`));

  assertStatus(await user.delete(`${photosPath}/${id}`), 204);
});

test('a late retry does not bring back a removed photo', async () => {
  const { user, photosPath, postPhoto } = await createExpense();
  const { id } = await getBody(postPhoto());
  await getBody(user.delete(`${photosPath}/${id}`));

  assertError(await postPhoto(id), 409, 'resource_deleted');
});

test('an upload that arrives after the removal of its photo is not stored', async () => {
  const { user, photosPath, postPhoto, getPhotoIds } = await createExpense();
  const id = randomUUID();
  assertStatus(await user.delete(`${photosPath}/${id}?cancelsCreate=true`), 204);

  assertError(await postPhoto(id), 409, 'resource_deleted');

  assert.deepEqual(await getPhotoIds(), []);
});
