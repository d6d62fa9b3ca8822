import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import {
  buildParticipants,
  createBillProperty,
  listReminderTypes,
  runJobsAt,
} from '../support/billBuilders.js';
import { addGuest } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('an equal bill', () => {
  async function createEqualBill() {
    const property = await createBillProperty(server);
    const bill = await property.createBill({ participants: buildParticipants(property.tenants) });
    return { ...property, bill, leaver: property.tenants[2] };
  }

  test('is for the others in March and April when a tenancy ends on 15 March', async () => {
    const { leaver, setMoveDates, listShares } = await createEqualBill();
    await setMoveDates(leaver, { endDate: '2027-03-15' });

    await runJobsAt(server, '2027-04-25T00:05');

    const expectedShares = [16_500, 16_500, 0];
    assert.deepEqual(await listShares(), [expectedShares, expectedShares]);
  });

  test('includes a tenant whose end date is the due date', async () => {
    const { leaver, setMoveDates, listShares } = await createEqualBill();
    await setMoveDates(leaver, { endDate: '2027-03-25' });

    await runJobsAt(server, '2027-03-25T00:05');

    assert.deepEqual(await listShares(), [[11_000, 11_000, 11_000]]);
  });

  test('goes on without a member who has left', async () => {
    const { leaver, leave, listShares } = await createEqualBill();
    await leave(leaver);

    await runJobsAt(server, '2027-03-25T00:05');

    assert.deepEqual(await listShares(), [[16_500, 16_500, 0]]);
  });

  test('does not remind a tenant who moves out before the due date', async () => {
    const { leaver, setMoveDates } = await createEqualBill();
    await setMoveDates(leaver, { endDate: '2027-03-24' });

    await runJobsAt(server, '2027-03-22T09:05');

    assert.deepEqual(await listReminderTypes(leaver), []);
  });

  test('lists who shares the next due date', async () => {
    const { tenants, leaver, setMoveDates, listBills } = await createEqualBill();
    await setMoveDates(leaver, { endDate: '2027-03-15' });

    const [{ nextSplit }] = await listBills();

    assert.deepEqual(nextSplit.participants, buildParticipants(tenants.slice(0, 2)));
  });

  for (const [action, getPath] of [
    ['leaving', ({ path, leaver }) => `${path}/members/${leaver.memberId}`],
    ['deleting the account', () => '/profile'],
  ]) {
    test(`is billed with a member who tries ${action} on the due day, before the job`, async () => {
      const property = await createEqualBill();
      await setSeoulTime(server, '2027-03-25', '00:01');

      const { error } = assertStatus(await property.leaver.delete(getPath(property)), 409);

      assert.equal(error.details.blockers[0].amountMinor, -11_000);
      assert.deepEqual(await property.listShares(), [[11_000, 11_000, 11_000]]);
    });
  }
});

describe('a bill by shares', () => {
  async function createSharesBill() {
    const property = await createBillProperty(server);
    const participants = buildParticipants(property.tenants, { weight: [2, 1, 1] });
    const bill = await property.createBill({ splitMode: 'shares', participants });
    return { ...property, bill };
  }

  test('is split by its weights', async () => {
    const { listShares } = await createSharesBill();

    await runJobsAt(server, '2027-03-25T00:05');

    assert.deepEqual(await listShares(), [[16_500, 8250, 8250]]);
  });

  test('keeps the weights of the others when a member leaves', async () => {
    const { tenants, leave, listShares } = await createSharesBill();
    await leave(tenants[2]);

    await runJobsAt(server, '2027-03-25T00:05');

    assert.deepEqual(await listShares(), [[22_000, 11_000, 0]]);
  });

  test('keeps its weights in an edit that omits them', async () => {
    const { bill, tenants, updateBill } = await createSharesBill();

    const edited = await getBody(updateBill(bill, { participants: buildParticipants(tenants) }));

    assert.deepEqual(edited.participants, bill.participants);
  });

  test('refuses an edit that adds a participant without a weight', async () => {
    const { bill, landlord, updateBill } = await createSharesBill();
    const participants = [...bill.participants, ...buildParticipants([landlord])];

    assertError(await updateBill(bill, { participants }), 400, 'validation_failed');
  });
});

describe('a bill by days', () => {
  async function createDaysBill(fields) {
    const property = await createBillProperty(server);
    const participants = buildParticipants(property.tenants);
    const bill = await property.createBill({ splitMode: 'days', participants, ...fields });
    return { ...property, bill };
  }

  test('covers the previous due date to the day before this one', async () => {
    const { listExpenses } = await createDaysBill();

    await runJobsAt(server, '2027-03-25T00:05');

    const [{ periodStartDate, periodEndDate }] = await listExpenses();
    assert.deepEqual([periodStartDate, periodEndDate], ['2027-02-25', '2027-03-24']);
  });

  test('gives those who moved in or out only their days', async () => {
    const { tenants, setMoveDates, listShares } = await createDaysBill({ amountMinor: 52_000 });
    await setMoveDates(tenants[1], { startDate: '2027-03-20' });
    await setMoveDates(tenants[2], { endDate: '2027-03-15' });

    await runJobsAt(server, '2027-04-25T00:05');

    assert.deepEqual(await listShares(), [
      [28_000, 5000, 19_000],
      [26_000, 26_000, 0],
    ]);
  });

  test('covers each day once when the due day moves', async () => {
    const { bill, updateBill, listExpenses } = await createDaysBill();
    await runJobsAt(server, '2027-04-10T09:00');

    await getBody(updateBill(bill, { dueDay: 5 }));
    await runJobsAt(server, '2027-05-05T00:05');

    const expenses = await listExpenses();
    assert.deepEqual(
      expenses.map(({ periodStartDate, periodEndDate }) => [periodStartDate, periodEndDate]),
      [
        ['2027-04-10', '2027-05-04'],
        ['2027-03-25', '2027-04-09'],
        ['2027-02-25', '2027-03-24'],
      ],
    );
  });

  test("offers a variable month's days, which save as its expense", async () => {
    const property = await createDaysBill({ amountMinor: null });
    const { bill, path, payer, tenants, buildExpense, setMoveDates, listBills } = property;
    await setMoveDates(tenants[2], { endDate: '2027-03-15' });
    await runJobsAt(server, '2027-03-25T00:05');

    const [{ split }] = (await listBills())[0].waitingPeriods;
    const input = buildExpense({ ...split, amountMinor: 75_000 });
    await getBody(payer.post(`${path}/bills/${bill.id}/periods/2027-03/expense`, input));

    assert.deepEqual(await property.listShares(), [[28_000, 28_000, 19_000]]);
  });
});

describe('a bill for everyone living here', () => {
  const EVERYONE = { isForEveryone: true, participants: [], amountMinor: 36_000 };

  test('is for the tenants and a guest added since, and not for the landlord', async () => {
    const { space, payer, tenants, createBill, listExpenses } = await createBillProperty(server);
    await createBill(EVERYONE);
    const guest = await addGuest(payer, space);

    await runJobsAt(server, '2027-03-25T00:05');

    const [{ shares }] = await listExpenses();
    const expectedIds = [...tenants.map(({ memberId }) => memberId), guest.id];
    assert.deepEqual(
      shares.map(({ memberId }) => memberId),
      expectedIds,
    );
  });

  test('includes a tenant from the first due date after moving in', async () => {
    const { tenants, createBill, setMoveDates, listShares } = await createBillProperty(server);
    await createBill(EVERYONE);
    await setMoveDates(tenants[2], { startDate: '2027-04-01' });

    await runJobsAt(server, '2027-04-25T00:05');

    assert.deepEqual(await listShares(), [
      [18_000, 18_000, 0],
      [12_000, 12_000, 12_000],
    ]);
  });

  test('by shares gives one share to anyone without a weight', async () => {
    const { payer, createBill, listShares } = await createBillProperty(server);
    const participants = buildParticipants([payer], { weight: [2] });
    await createBill({ ...EVERYONE, splitMode: 'shares', participants });

    await runJobsAt(server, '2027-03-25T00:05');

    assert.deepEqual(await listShares(), [[18_000, 9000, 9000]]);
  });

  test('by shares can be saved again as it was listed', async () => {
    const { createBill, updateBill } = await createBillProperty(server);
    const bill = await createBill({ ...EVERYONE, splitMode: 'shares' });

    assertStatus(await updateBill(bill), 200);
  });

  test('reminds every resident', async () => {
    const { nonParticipant, createBill } = await createBillProperty(server);
    await createBill(EVERYONE);

    await runJobsAt(server, '2027-03-22T09:05');

    assert.deepEqual(await listReminderTypes(nonParticipant), ['bill_due_soon']);
  });

  test('stays for everyone in an edit that omits isForEveryone', async () => {
    const { createBill, updateBill } = await createBillProperty(server);
    const bill = await createBill(EVERYONE);

    const edited = await getBody(updateBill(bill, { isForEveryone: undefined }));

    assert.equal(edited.isForEveryone, true);
  });

  test('cannot be split by percentage', async () => {
    const { path, payer, buildBill } = await createBillProperty(server);
    const input = buildBill({ ...EVERYONE, splitMode: 'percent' });

    const { error } = assertStatus(await payer.post(`${path}/bills`, input), 400);

    assert.equal(error.details.issues[0].code, 'bill_everyone_not_allowed');
  });
});
