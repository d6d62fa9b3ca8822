import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { addDepositEntry } from '../support/depositBuilders.js';
import {
  addRentPayment,
  changeTerms,
  createTenantAccount,
  getAccount,
  getMoveOut,
  postMoveOut,
  settleMoveOut,
} from '../support/rentAccountBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function addEntry(property, fields) {
  return addDepositEntry(property, property.tenant, { date: '2027-01-01', ...fields });
}

describe('a move-out on 10 February with half of January left and a deduction', () => {
  async function createMoveOut() {
    const moveOutPart = { endDate: '2027-02-10', amountMinor: 107_143 };
    const property = await createTenantAccount(server, {
      terms: { endDate: '2027-02-10', moveOutPart },
    });
    await addRentPayment(property, { amountMinor: 250_000 });
    await addEntry(property, { amountMinor: 5_000_000 });
    await addEntry(property, { type: 'deduction', amountMinor: 120_000 });
    return property;
  }

  test('returns 4,522,857', async () => {
    const { refundMinor, rentFromDepositMinor } = await getMoveOut(await createMoveOut());

    assert.deepEqual([refundMinor, rentFromDepositMinor], [4_522_857, 357_143]);
  });

  test('is settled by paying the rent from the deposit and refunding the rest', async () => {
    const property = await createMoveOut();

    await settleMoveOut(property);

    const { outstandingMinor, deposit } = await getAccount(property);
    assert.deepEqual(
      [outstandingMinor, deposit.heldMinor, deposit.refundedMinor],
      [0, 0, 4_522_857],
    );
  });

  test('keeps its figure in the settlement', async () => {
    const property = await createMoveOut();

    await settleMoveOut(property);

    const { isClear, settlement } = await getMoveOut(property);
    assert.deepEqual([isClear, settlement.refundMinor], [true, 4_522_857]);
  });

  test('lets the tenant leave once settled, and keeps the end date', async () => {
    const property = await createMoveOut();
    await settleMoveOut(property);

    assertStatus(await property.tenant.delete(property.memberPath), 204);

    assert.equal((await getAccount(property)).tenancy.endDate, '2027-02-10');
  });

  test('is not settled if the figure has changed since it was shown', async () => {
    const property = await createMoveOut();
    await addRentPayment(property, { amountMinor: 1 });

    assertError(await postMoveOut(property, { refundMinor: 4_522_857 }), 409, 'move_out_changed');
  });

  test('is not settled a second time from another phone', async () => {
    const property = await createMoveOut();
    await settleMoveOut(property);

    assertError(await postMoveOut(property, { refundMinor: 4_522_857 }), 409, 'move_out_changed');
  });
});

describe('an end date of 20 March, set on 6 February with February paid', () => {
  async function createPaidUpAccount() {
    const property = await createTenantAccount(server, { date: '2027-02-01', today: '2027-02-06' });
    await addRentPayment(property, { amountMinor: 500_000 });
    await changeTerms(property, { endDate: '2027-03-20' });
    return property;
  }

  test('lists 5 March and is not all clear', async () => {
    const { upcomingCharges, isClear } = await getMoveOut(await createPaidUpAccount());

    assert.deepEqual(
      [upcomingCharges.map(({ dueDate }) => dueDate), isClear],
      [['2027-03-05'], false],
    );
  });

  test('keeps the tenant from leaving', async () => {
    const { tenant, memberPath } = await createPaidUpAccount();

    const response = await tenant.delete(memberPath);

    assertError(response, 409, 'departure_blocked');
    assert.deepEqual(response.body.error.details.blockers, [
      { code: 'upcoming_rent', amountMinor: 500_000 },
    ]);
  });

  test('is settled from credit before the deposit', async () => {
    const property = await createPaidUpAccount();
    await addRentPayment(property, { amountMinor: 600_000 });
    await addEntry(property, { amountMinor: 1_000_000 });

    await settleMoveOut(property);

    const { refunds, deposit } = await getAccount(property);
    assert.deepEqual([refunds[0].amountMinor, deposit.refundedMinor], [100_000, 1_000_000]);
  });

  test('leaves a shortfall owed after settling', async () => {
    const property = await createPaidUpAccount();
    await addEntry(property, { amountMinor: 200_000 });

    await settleMoveOut(property);

    assert.equal((await getAccount(property)).outstandingMinor, 300_000);
  });
});

describe('credit', () => {
  async function createAccountInCredit() {
    const property = await createTenantAccount(server, { terms: { endDate: '2027-01-31' } });
    await addRentPayment(property, { amountMinor: 600_000 });
    return property;
  }

  test('is shown as an amount to return', async () => {
    const { creditMinor, refundMinor } = await getMoveOut(await createAccountInCredit());

    assert.deepEqual([creditMinor, refundMinor], [100_000, 100_000]);
  });

  test('blocks leaving', async () => {
    const { tenant, memberPath } = await createAccountInCredit();

    const blockers = await listItems(tenant, `${memberPath}/departure-blockers`);

    assert.deepEqual(blockers, [{ code: 'rent_credit', amountMinor: 100_000 }]);
  });

  test("blocks the deletion of the only manager's account", async () => {
    const { landlord } = await createAccountInCredit();

    const { items } = await getBody(landlord.get('/profile/deletion-blockers'));

    assert.equal(items.find(({ code }) => code === 'holds_deposits').amountMinor, 100_000);
  });
});

test('settling needs an end date', async () => {
  const property = await createTenantAccount(server);

  assertError(await postMoveOut(property, { refundMinor: -500_000 }), 409, 'end_date_required');
});
