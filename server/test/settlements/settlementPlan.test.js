import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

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

  test('keeps the other transfers when one is recorded as a payment of its amount', async () => {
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
