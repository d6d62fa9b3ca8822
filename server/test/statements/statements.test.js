import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createResource, getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { buildSettlement, createLedger } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** `getStatement` reads the statement of `debtor` as `payer`. */
async function createPair() {
  const ledger = await createLedger(server, { memberCount: 2 });
  const [payer, debtor] = ledger.members;
  const statementPath = `${ledger.path}/members/${debtor.memberId}/statement`;
  return {
    ...ledger,
    payer,
    debtor,
    getStatement: (query) => getBody(payer.get(statementPath).query(query)),
    addDebt: (amountMinor, expenseDate) =>
      ledger.addExpense(payer, [debtor], { amountMinor, expenseDate }),
    settleDebt: (amountMinor, fields) =>
      createResource(debtor, `${ledger.path}/settlements`, {
        ...buildSettlement(debtor, payer, amountMinor),
        ...fields,
      }),
  };
}

/** The debtor settled ₩4,000 on 2 March, and has owed ₩1,000 since 5 March. */
async function createSettledPair() {
  const pair = await createPair();
  await pair.addDebt(4000, '2027-03-01');
  await pair.settleDebt(4000, { settlementDate: '2027-03-02' });
  await pair.addDebt(1000, '2027-03-05');
  return pair;
}

function listRunningNets({ items }) {
  return items.map(({ netMinor }) => netMinor);
}

test('is empty for a member without entries', async () => {
  const { getStatement } = await createPair();

  assert.deepEqual(await getStatement(), {
    netMinor: 0,
    lastSettledDate: null,
    earlierEntryCount: 0,
    items: [],
    nextCursor: null,
  });
});

test('orders the running net by date, not by time of entry', async () => {
  const { addDebt, getStatement } = await createPair();
  await addDebt(1000, '2027-03-05');
  await addDebt(200, '2027-03-01');

  assert.deepEqual(listRunningNets(await getStatement()), [-1200, -200]);
});

test('starts after the entry that left the net at 0', async () => {
  const { getStatement } = await createSettledPair();

  const statement = await getStatement();

  assert.deepEqual(
    [statement.lastSettledDate, listRunningNets(statement)],
    ['2027-03-02', [-1000]],
  );
});

test('starts after a settlement that an expense follows on the same day', async () => {
  const { addDebt, settleDebt, getStatement } = await createPair();
  await addDebt(4000, '2027-03-10');
  await settleDebt(4000);
  server.clock.advance({ minutes: 1 });
  await addDebt(1000, '2027-03-10');

  assert.deepEqual(listRunningNets(await getStatement()), [-1000]);
});

test('lists the entries up to the last 0 with isEarlier', async () => {
  const { getStatement } = await createSettledPair();

  assert.deepEqual(listRunningNets(await getStatement({ isEarlier: true })), [0, -4000]);
});

test('continues the running net on the next page', async () => {
  const { addDebt, getStatement } = await createPair();
  await Promise.all(Array.from({ length: 32 }, () => addDebt(100, '2027-03-01')));
  const { nextCursor } = await getStatement();

  assert.deepEqual(listRunningNets(await getStatement({ cursor: nextCursor })), [-200, -100]);
});

test("does not find another space's member", async () => {
  const { path, payer } = await createPair();
  const { debtor } = await createPair();

  const response = await payer.get(`${path}/members/${debtor.memberId}/statement`);

  assertError(response, 404, 'member_not_found');
});

describe('an item', () => {
  test('of an expense has what the member paid and their share', async () => {
    const { members, debtor, addExpense, getStatement } = await createPair();
    const { id } = await addExpense(debtor, members, { amountMinor: 32_000 });

    assert.deepEqual((await getStatement()).items, [
      {
        type: 'expense',
        id,
        entryNumber: 1,
        date: '2027-03-08',
        title: 'Groceries',
        category: 'groceries',
        splitMode: 'equal',
        isRefund: false,
        payerMemberId: debtor.memberId,
        amountMinor: 32_000,
        paidMinor: 32_000,
        shareMinor: 16_000,
        weight: null,
        totalWeight: null,
        changeMinor: 16_000,
        netMinor: 16_000,
      },
    ]);
  });

  test("of a split by days has the member's days and the total", async () => {
    const { payer, debtor, addExpense, getStatement } = await createPair();
    await addExpense(payer, [], {
      splitMode: 'days',
      periodStartDate: '2027-01-01',
      periodEndDate: '2027-01-31',
      participants: [
        { memberId: payer.memberId, weight: 31 },
        { memberId: debtor.memberId, weight: 18 },
      ],
    });

    const [{ weight, totalWeight }] = (await getStatement()).items;

    assert.deepEqual([weight, totalWeight], [18, 49]);
  });

  test('of a refund has a positive share that raises the net', async () => {
    const { payer, members, addExpense, getStatement } = await createPair();
    await addExpense(payer, members, { amountMinor: 2000, isRefund: true });

    const [{ isRefund, shareMinor, changeMinor }] = (await getStatement()).items;

    assert.deepEqual([isRefund, shareMinor, changeMinor], [true, 1000, 1000]);
  });

  test('of a settlement has its two members and its note', async () => {
    const { payer, debtor, settleDebt, getStatement } = await createPair();
    const { id } = await settleDebt(700, { note: 'Cash' });

    assert.deepEqual((await getStatement()).items, [
      {
        type: 'settlement',
        id,
        entryNumber: 1,
        date: '2027-03-10',
        fromMemberId: debtor.memberId,
        toMemberId: payer.memberId,
        note: 'Cash',
        amountMinor: 700,
        changeMinor: 700,
        netMinor: 700,
      },
    ]);
  });
});
