import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import {
  addGuest,
  createFriendGroup,
  createPersonalInvite,
  createProperty,
} from '../support/builders.js';
import { addDebt } from '../support/ledgerBuilders.js';
import { putTenancy } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const BANK_DETAILS = {
  bankName: '신한은행',
  accountNumber: '110-123-456',
  accountHolder: '김지우',
};

test('changes the given settings and keeps the others', async () => {
  const { path, landlord } = await createProperty(server);
  const { body: originalSpace } = await landlord.get(path);
  const changes = { name: 'Sinchon Flat', reminderLeadDays: 0, timeZone: 'Asia/Dhaka' };

  assertStatus(await landlord.patch(path, changes), 200);

  assert.deepEqual((await landlord.get(path)).body, { ...originalSpace, ...changes });
});

test('refuses a change from a tenant', async () => {
  const { path, tenants } = await createProperty(server);

  assertError(await tenants[0].patch(path, { name: 'Mine' }), 403, 'forbidden');
});

test('shows the bank details to a tenant', async () => {
  const { path, landlord, tenants } = await createProperty(server);

  await landlord.patch(path, { bankDetails: BANK_DETAILS });

  assert.deepEqual((await tenants[0].get(path)).body.bankDetails, BANK_DETAILS);
});

test('removes the bank details when they are set to null', async () => {
  const { path, landlord } = await createProperty(server);
  await landlord.patch(path, { bankDetails: BANK_DETAILS });

  await landlord.patch(path, { bankDetails: null });

  assert.equal((await landlord.get(path)).body.bankDetails, null);
});

test('refuses a rent day for a friend group', async () => {
  const { path, members } = await createFriendGroup(server);

  assertError(await members[0].patch(path, { rentDay: 5 }), 403, 'property_only');
});

test('moves a pending charge to the new rent day', async () => {
  const { path, landlord, tenants } = await createProperty(server, { rentDay: 25 });
  await getBody(putTenancy({ path, landlord }, tenants[0], { monthlyRentMinor: 450_000 }));

  await landlord.patch(path, { rentDay: 28 });

  const [charge] = await listItems(landlord, `${path}/rent-charges`);
  assert.equal(charge.dueDate, '2027-03-28');
});

test('changes the currency while the space holds no amount', async () => {
  const { path, landlord } = await createProperty(server);

  assert.equal((await landlord.patch(path, { currency: 'USD' })).body.currency, 'USD');
});

const AMOUNT_WRITES = {
  'an expense': ({ path, landlord, tenants }) =>
    addDebt(landlord, path, { debtorMemberId: tenants[0].memberId }),
  'an agreed deposit': ({ path, landlord, tenants }) =>
    getBody(
      putTenancy({ path, landlord }, tenants[0], {
        monthlyRentMinor: null,
        depositAgreedMinor: 1000,
      }),
    ),
  'an invite with a rent': ({ path, landlord }) =>
    createPersonalInvite(landlord, path, { monthlyRentMinor: 450_000 }),
};

for (const [description, writeAmount] of Object.entries(AMOUNT_WRITES)) {
  test(`fixes the currency once the space holds ${description}`, async () => {
    const property = await createProperty(server);
    await writeAmount(property);

    const response = await property.landlord.patch(property.path, { currency: 'USD' });

    assertError(response, 409, 'currency_locked');
  });
}

test('deletes a space that has only guests and former members, with its history', async () => {
  const { space, path, landlord, tenants } = await createProperty(server);
  const guest = await addGuest(landlord, space);
  await addDebt(landlord, path, { debtorMemberId: guest.id });
  await createPersonalInvite(landlord, path, { guestMemberId: guest.id });
  await tenants[0].delete(`${path}/members/${tenants[0].memberId}`);

  assertStatus(await landlord.delete(path), 204);

  assert.deepEqual(await listItems(landlord, '/spaces'), []);
});

test('refuses to delete a space that has another member with an account', async () => {
  const { path, landlord } = await createProperty(server);

  assertError(await landlord.delete(path), 409, 'space_has_members');
});

test('refuses a deletion from a member who is not the manager', async () => {
  const { path, members } = await createFriendGroup(server);

  assertError(await members[1].delete(path), 403, 'forbidden');
});
