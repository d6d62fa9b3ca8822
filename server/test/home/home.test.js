import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { createFriendGroup, createProperty, signUp } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { createLedger } from '../support/ledgerBuilders.js';
import {
  createChargedProperty,
  createRentedProperty,
  postReceipt,
  rejectReceipt,
  runRentJobs,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function getHome(user) {
  return getBody(user.get('/home'));
}

async function getNextCharge(user) {
  return (await getHome(user)).spaces[0].nextCharge;
}

async function listAttentionTypes(user) {
  return (await getHome(user)).attentionItems.map((item) => item.type);
}

/** A friend group whose first member created and pays a bill that is due on the 15th. */
async function createGroupWithBill(amountMinor, splitMode = 'equal') {
  const group = await createFriendGroup(server);
  const [payer] = group.members;
  const request = {
    id: randomUUID(),
    title: 'Gas',
    amountMinor,
    category: 'utilities',
    dueDay: 15,
    payerMemberId: payer.memberId,
    splitMode,
    participants: group.members.map(({ memberId }) => ({ memberId, shareMinor: 15_000 })),
  };
  return { ...group, bill: await getBody(payer.post(`${group.path}/bills`, request)) };
}

test('is empty for a new account', async () => {
  assert.deepEqual(await getHome(await signUp(server)), {
    spaces: [],
    attentionItems: [],
    spacesWithMembers: [],
  });
});

test("lists a space with the user's net and the member count", async () => {
  const { space, members, addExpense } = await createLedger(server, { memberCount: 3 });
  await addExpense(members[0], members, { amountMinor: 9000 });

  const { spaces } = await getHome(members[1]);

  assert.deepEqual(spaces, [
    {
      id: space.id,
      kind: 'friend_group',
      name: space.name,
      icon: 'people',
      color: 'purple',
      currency: 'KRW',
      timeZone: 'Asia/Seoul',
      role: 'member',
      isManager: false,
      memberCount: 3,
      netMinor: -3000,
      unreadMessageCount: 0,
      isArchived: false,
      nextCharge: null,
    },
  ]);
});

test('omits a space that the user has left', async () => {
  const { members, removeMember } = await createLedger(server);
  await removeMember(members[1]);

  assert.deepEqual((await getHome(members[1])).spaces, []);
});

test('includes only the user’s spaces, with what their own routes return', async () => {
  const { tenants, path } = await createProperty(server, { tenantCount: 2 });
  await createFriendGroup(server);
  const [tenant] = tenants;
  const [space] = (await getBody(tenant.get('/spaces'))).items;
  const { items: members } = await getBody(tenant.get(`${path}/members`));

  assert.deepEqual((await getHome(tenant)).spacesWithMembers, [{ space, members }]);
});

test('gives the earliest unpaid charge as the next one', async () => {
  const { tenant, charge } = await createChargedProperty(server);
  await runRentJobs(server, '2027-02-10');

  assert.deepEqual(await getNextCharge(tenant), {
    id: charge.id,
    period: '2027-01',
    amountMinor: 500_000,
    outstandingMinor: 500_000,
    dueDate: '2027-01-25',
    status: 'pending',
    isOverdue: true,
  });
});

test("predicts next month's charge once this month's is paid", async () => {
  const { landlord, tenant, chargePath } = await createChargedProperty(server);
  await getBody(landlord.put(`${chargePath}/payment`));

  const { id, dueDate, amountMinor } = await getNextCharge(tenant);

  assert.deepEqual([id, dueDate, amountMinor], [null, '2027-02-25', 500_000]);
});

test('predicts no charge after the end date', async () => {
  const { tenant } = await createRentedProperty(server, { terms: { endDate: '2027-01-20' } });

  assert.equal(await getNextCharge(tenant), null);
});

test("shows a tenant nothing of another tenant's rent", async () => {
  const { tenants } = await createChargedProperty(server, { tenantCount: 2 });
  await setSeoulTime(server, '2027-01-26');

  const { spaces, attentionItems } = await getHome(tenants[1]);

  assert.deepEqual([spaces[0].nextCharge, attentionItems], [null, []]);
});

for (const [date, expectedTypes] of [
  ['2027-01-17', []],
  ['2027-01-18', ['rent_due']],
  ['2027-01-25', ['rent_due']],
  ['2027-01-26', ['rent_overdue']],
]) {
  test(`on ${date}, rent due on 25 January gives the items [${expectedTypes}]`, async () => {
    const { tenant } = await createChargedProperty(server);
    await setSeoulTime(server, date);

    assert.deepEqual(await listAttentionTypes(tenant), expectedTypes);
  });
}

test('asks the tenant for nothing while their receipt awaits review', async () => {
  const property = await createChargedProperty(server, { date: '2027-01-24' });
  await getBody(postReceipt(property));

  assert.deepEqual(await listAttentionTypes(property.tenant), []);
});

test('lists a rejected receipt for the tenant', async () => {
  const property = await createChargedProperty(server);
  await getBody(rejectReceipt(property, await getBody(postReceipt(property))));

  assert.deepEqual(await listAttentionTypes(property.tenant), ['rent_rejected']);
});

test('asks the manager to review a receipt', async () => {
  const property = await createChargedProperty(server);
  await getBody(postReceipt(property));

  const { attentionItems } = await getHome(property.landlord);

  const expectedIds = { spaceId: property.space.id, chargeId: property.charge.id };
  assert.deepEqual(attentionItems, [
    { type: 'receipts_to_review', receiptCount: 1, ...expectedIds },
  ]);
});

test('asks the manager to set the rent of new tenants', async () => {
  const { space, landlord, tenants } = await createProperty(server, { tenantCount: 2 });

  const { attentionItems } = await getHome(landlord);

  assert.deepEqual(attentionItems, [
    { type: 'rent_not_set', spaceId: space.id, tenantCount: 2, memberId: tenants[0].memberId },
  ]);
});

test('asks only the payer for the amount of a variable bill', async () => {
  const { space, members, bill } = await createGroupWithBill(null);
  await setSeoulTime(server, '2027-03-15');
  await server.runDueJobs();

  const { attentionItems } = await getHome(members[0]);

  const expectedBill = { spaceId: space.id, billId: bill.id, title: 'Gas', period: '2027-03' };
  assert.deepEqual(attentionItems, [{ type: 'bill_amount_needed', ...expectedBill }]);
  assert.deepEqual(await listAttentionTypes(members[1]), []);
});

test('lists a paused bill for its creator', async () => {
  const { path, members } = await createGroupWithBill(30_000, 'custom');
  await getBody(members[0].delete(`${path}/members/${members[1].memberId}`));

  assert.deepEqual(await listAttentionTypes(members[0]), ['bill_paused']);
});
