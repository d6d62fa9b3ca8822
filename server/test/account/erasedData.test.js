import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { createResource, getBody } from '../support/apiClient.js';
import { createProperty, joinSpace, signUp } from '../support/builders.js';
import { buildExpense, buildSettlement } from '../support/ledgerBuilders.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { createMaintenanceFixture } from '../support/maintenanceBuilders.js';
import { RECEIPT_JPEG } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const BANK_DETAILS = { bankName: 'Shinhan', accountNumber: '110-123', accountHolder: 'Kim' };

const server = setUpTestServer();

/** Creates a property whose creator entered the account for rent and transferred to `manager`. */
async function createTransferredProperty() {
  const { space, path, landlord, tenants } = await createProperty(server, { tenantCount: 2 });
  const [manager, tenant] = tenants;

  const saveRentAccount = (user, bankDetails) => getBody(user.patch(path, { bankDetails }));
  const transferManagement = (user, { memberId }) =>
    getBody(user.put(`${path}/manager`, { memberId }));
  await saveRentAccount(landlord, BANK_DETAILS);
  await transferManagement(landlord, manager);

  return {
    creator: landlord,
    manager,
    tenant,
    saveRentAccount,
    transferManagement,
    getRentAccount: async () => (await getBody(tenant.get(path))).bankDetails,
    clearAuthor: () =>
      server.pool.query('UPDATE spaces SET bank_details_entered_by = NULL WHERE id = $1', [
        space.id,
      ]),
  };
}

function deleteAccount(user) {
  return getBody(user.delete('/profile'));
}

test('erases the account for rent that a former manager entered', async () => {
  const { creator, getRentAccount } = await createTransferredProperty();

  await deleteAccount(creator);

  assert.equal(await getRentAccount(), null);
});

test('erases the account for rent that the next manager saved unchanged', async () => {
  const { creator, manager, saveRentAccount, getRentAccount } = await createTransferredProperty();
  await saveRentAccount(manager, BANK_DETAILS);

  await deleteAccount(creator);

  assert.equal(await getRentAccount(), null);
});

test('keeps an account for rent that the next manager entered', async () => {
  const { creator, manager, saveRentAccount, getRentAccount } = await createTransferredProperty();
  const bankDetails = { ...BANK_DETAILS, accountNumber: '220-456' };
  await saveRentAccount(manager, bankDetails);

  await deleteAccount(creator);

  assert.deepEqual(await getRentAccount(), bankDetails);
});

test('erases an account for rent of an unknown author with the creator of the property', async () => {
  const { creator, clearAuthor, getRentAccount } = await createTransferredProperty();
  await clearAuthor();

  await deleteAccount(creator);

  assert.equal(await getRentAccount(), null);
});

test('keeps an account for rent of an unknown author when another member is deleted', async () => {
  const { manager, tenant, transferManagement, clearAuthor, getRentAccount } =
    await createTransferredProperty();
  await transferManagement(manager, tenant);
  await clearAuthor();

  await deleteAccount(manager);

  assert.deepEqual(await getRentAccount(), BANK_DETAILS);
});

test("removes the photos from the user's maintenance request", async () => {
  const { reporter, createRequest } = await createMaintenanceFixture(server);
  const request = await createRequest({ photos: [RECEIPT_JPEG] });

  await deleteAccount(reporter);

  assert.equal((await request.getDetail()).photoCount, 0);
});

test("deletes the files of only the user's maintenance photos", async () => {
  const { reporter, otherTenant, createRequest } = await createMaintenanceFixture(server);
  await createRequest({ user: otherTenant, photos: [RECEIPT_JPEG] });
  const expectedFileNames = await readdir(server.uploadDirectory);
  await createRequest({ photos: [RECEIPT_JPEG, RECEIPT_JPEG] });

  await deleteAccount(reporter);

  assert.deepEqual(await readdir(server.uploadDirectory), expectedFileNames);
});

test('leaves the name, email and bank details in no table', async () => {
  const name = 'zephyrine';
  const { space, path, landlord } = await createProperty(server);
  const account = await signUp(server, { displayName: name, email: `${name}@example.com` });
  const user = await joinSpace(account, space.inviteCode);
  await getBody(user.put(`${path}/own-bank-details`, { ...BANK_DETAILS, accountHolder: name }));
  await createResource(user, `${path}/expenses`, buildExpense(user, [landlord]));
  await getBody(landlord.post(`${path}/settlement-plan`));
  await createResource(user, `${path}/settlements`, buildSettlement(landlord, user, 9000));
  await createResource(user, `${path}/messages`, { body: 'Hello' });
  assert.notDeepEqual(await listTablesContaining(server, name), []);

  await deleteAccount(user);

  assert.deepEqual(await listTablesContaining(server, name), []);
});
