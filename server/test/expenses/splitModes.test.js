import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { toExpenseInput } from '@hanjip/domain/expenses';

import { getBody, listItems } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { buildExpense, createLedger } from '../support/ledgerBuilders.js';
import { listInbox } from '../support/notificationBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const PERIOD = { periodStartDate: '2026-11-15', periodEndDate: '2026-12-14' };
const YEN = { currency: 'JPY', amountMinor: 12_800, rate: '9.15' };

function buildRows(members, field, values) {
  return values.map((value, index) => ({ memberId: members[index].memberId, [field]: value }));
}

function buildItem(title, amountMinor, members) {
  return { title, amountMinor, memberIds: members.map(({ memberId }) => memberId) };
}

/** Each case is `[fields of the request for four members, their nets]`. The first member pays. */
const CASES = {
  shares: [
    (members) => ({
      amountMinor: 100_001,
      splitMode: 'shares',
      participants: buildRows(members, 'weight', [2, 1, 1, 1]),
    }),
    [60_000, -20_000, -20_000, -20_000],
  ],
  days: [
    (members) => ({
      ...PERIOD,
      amountMinor: 86_500,
      splitMode: 'days',
      participants: buildRows(members, 'weight', [30, 30, 18, 14]),
    }),
    [58_293, -28_206, -16_924, -13_163],
  ],
  items: [
    ([first, second, third, fourth]) => ({
      amountMinor: 50_000,
      splitMode: 'items',
      participants: [first, second, third].map(({ memberId }) => ({ memberId })),
      items: [buildItem('Beer', 12_000, [second, fourth]), buildItem('Shampoo', 8000, [first])],
    }),
    [32_000, -16_000, -10_000, -6000],
  ],
  'two payers': [
    (members) => ({
      amountMinor: 120_000,
      payers: buildRows(members, 'paidMinor', [80_000, 40_000]),
    }),
    [50_000, 10_000, -30_000, -30_000],
  ],
  'a refund': [
    () => ({ amountMinor: 40_000, isRefund: true, note: 'Heater\nreturned' }),
    [-30_000, 10_000, 10_000, 10_000],
  ],
  'custom amounts in yen': [
    (members) => ({
      amountMinor: 117_120,
      original: YEN,
      splitMode: 'custom',
      participants: buildRows(members, 'shareMinor', [8000, 4800]),
    }),
    [43_920, -43_920, 0, 0],
  ],
};

async function createCase(buildFields) {
  const ledger = await createLedger(server, { memberCount: 4 });
  const { members, path } = ledger;
  const fields = buildFields(members);
  const expense = await ledger.addExpense(members[0], members, fields);
  const expensePath = `${path}/expenses/${expense.id}`;
  const putExpense = (body) => members[0].put(expensePath, { version: 1, ...body });
  return { ...ledger, user: members[0], fields, expense, expensePath, putExpense };
}

/** Returns an edit with only the fields that version 1.0.0 knows. */
function buildBasicEdit({ title, amountMinor, category, expenseDate, ...expense }, changes) {
  const { payerMemberId, splitMode, participants } = toExpenseInput(expense);
  const withoutWeights = participants.map(({ weight, ...participant }) => participant);
  const split = { payerMemberId, splitMode, participants: withoutWeights };
  return { title, amountMinor, category, expenseDate, ...split, ...changes };
}

for (const [name, [buildFields, expectedNets]] of Object.entries(CASES)) {
  describe(`an expense with ${name}`, () => {
    test('changes the nets', async () => {
      const { getNets } = await createCase(buildFields);

      assert.deepEqual(await getNets(), expectedNets);
    });

    test('is read back as it was created and typed', async () => {
      const { user, fields, expense, expensePath } = await createCase(buildFields);

      const stored = await getBody(user.get(expensePath));

      assert.deepEqual(stored, expense);
      assert.deepEqual(toExpenseInput(stored), { ...toExpenseInput(stored), ...fields });
    });

    test('keeps what an edit omits', async () => {
      const { expense, putExpense } = await createCase(buildFields);

      const edited = await getBody(putExpense(buildBasicEdit(expense, { title: 'Gas' })));

      assert.deepEqual(edited, { ...expense, title: 'Gas', version: 2 });
    });

    test('changes no net once it is deleted', async () => {
      const { user, expensePath, getNets } = await createCase(buildFields);

      await getBody(user.delete(expensePath));

      assert.deepEqual(await getNets(), [0, 0, 0, 0]);
    });
  });
}

describe('an edit of the amount that omits', () => {
  for (const [name, code] of [
    ['two payers', 'payers_total_mismatch'],
    ['items', 'items_exceed_total'],
    ['custom amounts in yen', 'rate_mismatch'],
  ]) {
    test(`${name} is refused with ${code}`, async () => {
      const [buildFields, expectedNets] = CASES[name];
      const { expense, putExpense, getNets } = await createCase(buildFields);

      const response = await putExpense(buildBasicEdit(expense, { amountMinor: 1000 }));

      assertError(response, 400, 'validation_failed');
      assert.equal(response.body.error.details.issues[0].code, code);
      assert.deepEqual(await getNets(), expectedNets);
    });
  }
});

test('an edit with null payers leaves a single payer', async () => {
  const { user, expense, putExpense } = await createCase(CASES['two payers'][0]);

  const { payers } = await getBody(putExpense(buildBasicEdit(expense, { payers: null })));

  assert.deepEqual(payers, [{ memberId: user.memberId, paidMinor: 120_000 }]);
});

test('an edit to another mode drops the items', async () => {
  const { expense, putExpense } = await createCase(CASES.items[0]);

  const edited = await getBody(putExpense(buildBasicEdit(expense, { splitMode: 'equal' })));

  assert.deepEqual([edited.items, edited.shares.length], [null, 3]);
});

test('a refund lowers the totals of its month', async () => {
  const { path, members, addExpense } = await createLedger(server);
  await addExpense(members[0], members, { amountMinor: 90_000 });
  await addExpense(members[0], members, { amountMinor: 30_000, isRefund: true });

  const page = await getBody(members[0].get(`${path}/expenses?period=2027-03`));

  assert.deepEqual(
    [page.totalMinor, page.ownShareMinor, page.categoryTotals],
    [60_000, 20_000, [{ category: 'groceries', totalMinor: 60_000 }]],
  );
});

test('a refund is announced as a refund', async () => {
  const { members } = await createCase(CASES['a refund'][0]);

  const [{ title }] = await listInbox(members[1]);

  assert.equal(title, 'Refund: Groceries');
});

test('a second payer who has no share is notified', async () => {
  const { members, addExpense } = await createLedger(server);
  const payers = buildRows(members, 'paidMinor', [5000, 4000]);
  await addExpense(members[0], [members[2]], { payers });

  assert.equal((await listInbox(members[1])).length, 1);
});

describe('a new expense is refused, and nothing is stored, for', () => {
  const STRANGER = { memberId: '6f1c1d0e-8a53-4c0e-9d55-0f6a3f0c7b11' };
  const withItems = (items) => ({ splitMode: 'items', items });

  for (const [description, buildFields, code] of [
    [
      'an unknown person on an item',
      () => withItems([buildItem('Beer', 1, [STRANGER])]),
      'member_unknown',
    ],
    [
      'an unknown second payer',
      ([first]) => ({ payers: buildRows([first, STRANGER], 'paidMinor', [8999, 1]) }),
      'member_unknown',
    ],
    [
      '51 items',
      (members) => withItems(Array(51).fill(buildItem('Egg', 1, members))),
      'validation_failed',
    ],
    ['a note of 501 characters', () => ({ note: 'a'.repeat(501) }), 'validation_failed'],
    [
      'a rate that is not a number',
      () => ({ currency: 'KRW', original: { ...YEN, rate: 'x' } }),
      'validation_failed',
    ],
    ['a rate that gives another amount', () => ({ original: YEN }), 'validation_failed'],
  ]) {
    test(description, async () => {
      const { path, members } = await createLedger(server, { memberCount: 1 });
      const [user] = members;

      const request = buildExpense(user, members, buildFields(members));

      assertError(await user.post(`${path}/expenses`, request), 400, code);
      assert.deepEqual(await listItems(user, `${path}/expenses`), []);
    });
  }
});
