import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { lockSpace } from '../../src/database/spaceLocks.js';
import { withTransaction } from '../../src/database/withTransaction.js';
import { assertError } from '../support/assertions.js';
import { createLedger } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const FOUR_TRANSFER_NETS = [100_000, 90_000, -70_000, -65_000, -55_000];

async function createPlan(nets) {
  const ledger = await createLedger(server, { memberCount: nets.length });
  const { path, members } = ledger;
  const getPlan = async (user = members[0]) => (await user.post(`${path}/settlement-plan`)).body;
  const settleTransfer = (transfer, user = members[0]) =>
    user.post(`${path}/settlements`, { ...transfer, id: randomUUID(), transferId: transfer.id });

  await ledger.setNets(nets);
  return { ...ledger, plan: await getPlan(), getPlan, settleTransfer };
}

describe('the plan', () => {
  test('has three transfers where the greedy rule needs four', async () => {
    const { plan } = await createPlan([40_000, 30_000, -30_000, -20_000, -20_000]);

    assert.deepEqual([plan.transfers.length, plan.isMinimal], [3, true]);
  });

  test('is the same for every member', async () => {
    const { plan, members, getPlan } = await createPlan([300, -100, -200]);

    assert.deepEqual(await getPlan(members[2]), plan);
  });

  for (const index of [0, 1, 2, 3]) {
    test(`keeps the other three transfers when transfer ${index + 1} is settled`, async () => {
      const { plan, getPlan, settleTransfer } = await createPlan(FOUR_TRANSFER_NETS);

      await settleTransfer(plan.transfers[index]);

      assert.deepEqual((await getPlan()).transfers, plan.transfers.toSpliced(index, 1));
    });
  }

  test('keeps the other transfers when one is recorded as a settlement of its amount', async () => {
    const { plan, members, addSettlement, getPlan } = await createPlan([300, -100, -200]);

    await addSettlement(members[2], members[0], 200);

    assert.deepEqual((await getPlan()).transfers, plan.transfers.slice(1));
  });

  test('regains a transfer whose settlement is undone', async () => {
    const { path, plan, members, getPlan, settleTransfer } = await createPlan([300, -100, -200]);
    const { body: settlement } = await settleTransfer(plan.transfers[0]);

    await members[0].delete(`${path}/settlements/${settlement.id}`);

    assert.deepEqual(await getPlan(), plan);
  });

  test('is replaced when an expense changes the balances', async () => {
    const { members, addExpense, getPlan } = await createPlan([300, -300]);

    await addExpense(members[0], [members[1]], { amountMinor: 50 });

    assert.deepEqual(
      (await getPlan()).transfers.map(({ amountMinor }) => amountMinor),
      [350],
    );
  });

  test('lists a settled transfer with its index', async () => {
    const { plan, getPlan, settleTransfer } = await createPlan(FOUR_TRANSFER_NETS);

    await settleTransfer(plan.transfers[1]);

    assert.deepEqual((await getPlan()).settledTransfers, [{ ...plan.transfers[1], index: 1 }]);
  });

  test('is read while another transaction holds the space lock', async () => {
    const { space, plan, getPlan } = await createPlan([300, -300]);

    await withTransaction(server.pool, async (transaction) => {
      await lockSpace(transaction, space.id);

      assert.deepEqual(await getPlan(), plan);
    });
  });

  test('is created once for concurrent requests', async () => {
    const { members, addExpense, getPlan } = await createPlan([300, -100, -200]);
    await addExpense(members[0], members);

    const plans = await Promise.all(members.map((user) => getPlan(user)));

    assert.equal(new Set(plans.map(({ id }) => id)).size, 1);
  });

  test('brings every net to 0', async () => {
    const { plan, settleTransfer, getNets } = await createPlan(FOUR_TRANSFER_NETS);

    await Promise.all(plan.transfers.map((transfer) => settleTransfer(transfer)));

    assert.deepEqual(await getNets(), [0, 0, 0, 0, 0]);
  });
});

describe('a transfer', () => {
  test('settles once when the sender and the receiver both mark it', async () => {
    const { plan, members, settleTransfer, getNets } = await createPlan([300, -300]);

    const responses = await Promise.all(
      members.map((user) => settleTransfer(plan.transfers[0], user)),
    );

    assertError(
      responses.find(({ ok }) => !ok),
      409,
      'transfer_already_settled',
    );
    assert.deepEqual(await getNets(), [0, 0]);
  });

  test('is still known as settled after its plan is replaced', async () => {
    const { plan, members, addExpense, getPlan, settleTransfer } = await createPlan([300, -300]);
    await settleTransfer(plan.transfers[0]);
    await addExpense(members[0], members);
    await getPlan();

    assertError(
      await settleTransfer(plan.transfers[0], members[1]),
      409,
      'transfer_already_settled',
    );
  });

  test('is distinct from a settled one with the same members and amount', async () => {
    const { plan, members, addExpense, getPlan, settleTransfer, getNets } = await createPlan([
      300, -300,
    ]);
    await settleTransfer(plan.transfers[0]);
    await addExpense(members[0], [members[1]], { amountMinor: 300 });

    await settleTransfer((await getPlan()).transfers[0]);

    assert.deepEqual(await getNets(), [0, 0]);
  });

  test('is outdated by a newer expense', async () => {
    const { plan, members, addExpense, settleTransfer } = await createPlan([300, -300]);
    await addExpense(members[0], members);

    assertError(await settleTransfer(plan.transfers[0]), 409, 'transfer_outdated');
  });

  test('cannot be settled with another amount', async () => {
    const { plan, settleTransfer } = await createPlan([300, -300]);

    const response = await settleTransfer({ ...plan.transfers[0], amountMinor: 1 });

    assertError(response, 409, 'transfer_outdated');
  });
});

describe('a transfer of an outdated plan', () => {
  /** The plan has a transfer of 200 from member 2, and one of 100 from member 1 that is outdated. */
  async function createOutdatedPlan() {
    const ledger = await createPlan([300, -100, -200]);
    const { members, plan, addExpense } = ledger;
    const expense = await addExpense(members[0], [members[1]], { amountMinor: 50 });
    const [unchangedTransfer, changedTransfer] = plan.transfers;
    const confirmedTransfer = { ...changedTransfer, allowsOutdatedTransfer: true };
    return { ...ledger, expense, unchangedTransfer, changedTransfer, confirmedTransfer };
  }

  test('settles once when the sender and the receiver both confirm it', async () => {
    const { members, confirmedTransfer, settleTransfer, getNets } = await createOutdatedPlan();

    const responses = await Promise.all(
      members.slice(0, 2).map((user) => settleTransfer(confirmedTransfer, user)),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
    assert.deepEqual(await getNets(), [250, -50, -200]);
  });

  test('needs no confirmation when the new plan contains it', async () => {
    const { unchangedTransfer, settleTransfer } = await createOutdatedPlan();

    assert.equal((await settleTransfer(unchangedTransfer)).status, 201);
  });

  test('is already settled when it was settled in the new plan', async () => {
    const { unchangedTransfer, getPlan, settleTransfer } = await createOutdatedPlan();
    await settleTransfer((await getPlan()).transfers[0]);

    assertError(await settleTransfer(unchangedTransfer), 409, 'transfer_already_settled');
  });

  test('regains its id when a later plan contains it again', async () => {
    const { path, members, expense, changedTransfer, getPlan } = await createOutdatedPlan();
    await getPlan();

    await members[0].delete(`${path}/expenses/${expense.id}`);

    assert.equal((await getPlan()).transfers[1].id, changedTransfer.id);
  });

  test('is already settled when its amount was recorded without transferId', async () => {
    const { members, confirmedTransfer, getPlan, addSettlement, settleTransfer } =
      await createOutdatedPlan();
    await getPlan();
    await addSettlement(members[1], members[0], 100);

    assertError(await settleTransfer(confirmedTransfer), 409, 'transfer_already_settled');
  });

  test('needs confirmation when its successor with another amount was settled', async () => {
    const { changedTransfer, getPlan, settleTransfer } = await createOutdatedPlan();
    await settleTransfer((await getPlan()).transfers[1]);

    assertError(await settleTransfer(changedTransfer), 409, 'transfer_outdated');
  });

  test('settles again after its settlement is undone', async () => {
    const { path, members, confirmedTransfer, settleTransfer } = await createOutdatedPlan();
    const { body: settlement } = await settleTransfer(confirmedTransfer);
    await members[0].delete(`${path}/settlements/${settlement.id}`);

    assert.equal((await settleTransfer(confirmedTransfer)).status, 201);
  });
});

describe('bank details', () => {
  const BANK_DETAILS = {
    bankName: 'Woori',
    accountNumber: '1002-345-678901',
    accountHolder: 'Sita',
  };

  test('are shown only to the sender of a transfer', async () => {
    const { path, members, getPlan } = await createPlan([0, 300, -300]);
    await members[1].put(`${path}/own-bank-details`, BANK_DETAILS);

    const plans = await Promise.all(members.map((user) => getPlan(user)));

    assert.deepEqual(
      plans.map(({ transfers }) => transfers[0].receiverBankDetails),
      [null, null, BANK_DETAILS],
    );
  });

  test('are the current ones in a plan that was stored before they changed', async () => {
    const { path, members, getPlan } = await createPlan([300, -300]);
    await members[0].put(`${path}/own-bank-details`, { ...BANK_DETAILS, bankName: 'Shinhan' });
    await getPlan(members[1]);

    await members[0].put(`${path}/own-bank-details`, BANK_DETAILS);

    assert.deepEqual((await getPlan(members[1])).transfers[0].receiverBankDetails, BANK_DETAILS);
  });

  test('are replaced by a second save', async () => {
    const { path, members } = await createLedger(server, { memberCount: 1 });
    await members[0].put(`${path}/own-bank-details`, { ...BANK_DETAILS, bankName: 'Shinhan' });

    await members[0].put(`${path}/own-bank-details`, BANK_DETAILS);

    assert.deepEqual((await members[0].get(`${path}/own-bank-details`)).body, {
      bankDetails: BANK_DETAILS,
    });
  });

  test('can be removed', async () => {
    const { path, members } = await createLedger(server, { memberCount: 1 });
    await members[0].put(`${path}/own-bank-details`, BANK_DETAILS);

    await members[0].delete(`${path}/own-bank-details`);

    assert.deepEqual((await members[0].get(`${path}/own-bank-details`)).body, {
      bankDetails: null,
    });
  });
});
