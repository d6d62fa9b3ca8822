import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createPersonalInvite, joinSpace } from '../support/builders.js';
import { addDepositEntry } from '../support/depositBuilders.js';
import {
  changeTerms,
  createTenantAccount,
  getAccount,
  getPeriodCharge,
  settleMoveOut,
} from '../support/rentAccountBuilders.js';
import { postReceipt, verifyReceipt } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** A tenant who paid January by receipt, got a deposit of 1,000,000 back, and left. */
async function createPastHome(options) {
  const property = await createTenantAccount(server, {
    terms: { endDate: '2027-01-10' },
    ...options,
  });
  const { path: chargePath, tenancyId } = await getPeriodCharge(property, '2027-01');
  const receipt = await getBody(postReceipt({ ...property, chargePath }));
  await getBody(verifyReceipt(property, receipt));
  await addDepositEntry(property, property.tenant, { date: '2027-01-01' });
  await settleMoveOut(property);
  await getBody(property.tenant.delete(property.memberPath));
  const homePath = `/past-homes/${tenancyId}`;
  return { ...property, tenancyId, homePath, photoPath: `${homePath}/receipts/${receipt.id}/file` };
}

async function rejoin({ landlord, tenant, path }, inviteFields) {
  const { inviteCode } = await createPersonalInvite(landlord, path, inviteFields);
  await joinSpace(tenant, inviteCode);
}

const ENDINGS = {
  leaving: async () => {},
  'the deletion of the property': ({ landlord, path }) => getBody(landlord.delete(path)),
  "the deletion of the landlord's account": ({ landlord }) => getBody(landlord.delete('/profile')),
};

for (const [ending, applyEnding] of Object.entries(ENDINGS)) {
  test(`a former tenant reads their own records after ${ending}`, async () => {
    const home = await createPastHome();
    await applyEnding(home);

    const { charges, payments, deposit, moveOutSettlement } = await getBody(
      home.tenant.get(home.homePath),
    );

    assert.deepEqual(
      [charges.length, payments.length, deposit.refundedMinor, moveOutSettlement.refundMinor],
      [1, 1, 1_000_000, 1_000_000],
    );
    assertStatus(await home.tenant.get(home.photoPath), 200);
  });
}

test('lists the home by name', async () => {
  const { tenant } = await createPastHome();

  const [{ spaceName, endDate }] = await listItems(tenant, '/past-homes');

  assert.deepEqual([spaceName, endDate], ['Mapo House', '2027-01-10']);
});

test("a housemate reads neither a former tenant's account nor their receipt", async () => {
  const { tenants, homePath, photoPath } = await createPastHome({ tenantCount: 2 });

  assertError(await tenants[1].get(homePath), 404, 'tenancy_not_found');
  assertError(await tenants[1].get(photoPath), 404, 'tenancy_not_found');
});

test("a past home serves no receipt of another tenant's", async () => {
  const home = await createPastHome({ tenantCount: 2 });
  const tenant = home.tenants[1];
  const fields = { id: randomUUID(), memberId: tenant.memberId, period: '2027-01', amountMinor: 1 };
  await getBody(home.landlord.post(`${home.path}/rent-charges`, fields));
  const receipt = await getBody(
    postReceipt({ tenant, chargePath: `${home.path}/rent-charges/${fields.id}` }),
  );

  const response = await home.tenant.get(`${home.homePath}/receipts/${receipt.id}/file`);

  assertError(response, 404, 'receipt_not_found');
});

test("a returning tenant's account starts empty", async () => {
  const home = await createPastHome();

  await rejoin(home);

  const { charges, payments, deposit } = await getAccount(home);
  assert.deepEqual([charges, payments, deposit.paidMinor], [[], [], 0]);
});

test('a former tenant who returns as a landlord has no current tenancy', async () => {
  const home = await createPastHome();

  await rejoin(home, { role: 'landlord' });

  assert.deepEqual(await listItems(home.landlord, `${home.path}/tenancies`), []);
});

function postJanuaryCharge({ landlord, tenant, path }) {
  const fields = { memberId: tenant.memberId, period: '2027-01', amountMinor: 100_000 };
  return landlord.post(`${path}/rent-charges`, { id: randomUUID(), ...fields });
}

test('a month that the earlier end date voided can be charged to a returning tenant', async () => {
  const property = await createTenantAccount(server, { rentDay: 25 });
  await changeTerms(property, { endDate: '2027-01-10' });
  await getBody(property.tenant.delete(property.memberPath));
  await rejoin(property);

  assertStatus(await postJanuaryCharge(property), 201);

  assert.equal((await getAccount(property)).outstandingMinor, 100_000);
});

test('a month that the earlier tenancy paid cannot be charged again', async () => {
  const home = await createPastHome();
  await rejoin(home);

  assertError(await postJanuaryCharge(home), 409, 'charge_exists');
});

test("the manager reads a returning tenant's earlier tenancy", async () => {
  const { landlord, tenant, path, memberPath, tenancyId } = await createPastHome();
  await rejoin({ landlord, tenant, path });

  const account = await getBody(landlord.get(`${memberPath}/rent-account?tenancyId=${tenancyId}`));

  assert.equal(account.payments.length, 1);
});

test("a tenant cannot name a housemate's tenancy under their own id", async () => {
  const { path, tenants, tenancyId } = await createPastHome({ tenantCount: 2 });
  const accountPath = `${path}/members/${tenants[1].memberId}/rent-account`;

  assertError(
    await tenants[1].get(`${accountPath}?tenancyId=${tenancyId}`),
    404,
    'tenancy_not_found',
  );
});
