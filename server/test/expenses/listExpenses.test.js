import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { assertError } from '../support/assertions.js';
import { buildEdit, buildPercentSplit, createLedger } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Two members share each of `overridesList` equally. */
async function createExpenses(overridesList) {
  const { path, members, addExpense } = await createLedger(server, { memberCount: 2 });
  const [user] = members;
  const expenses = [];
  for (const overrides of overridesList) expenses.push(await addExpense(user, members, overrides));
  const getPage = async (query) => (await user.get(`${path}/expenses`).query(query)).body;
  return { path, user, expenses, getPage };
}

function getTitles(page) {
  return page.items.map(({ title }) => title);
}

describe('a month', () => {
  test('is ordered by the picked date, then by the latest entry', async () => {
    const { getPage } = await createExpenses([
      { title: 'Gas', expenseDate: '2027-03-09' },
      { title: 'Rice', expenseDate: '2027-03-02' },
      { title: 'Water', expenseDate: '2027-03-09' },
    ]);

    assert.deepEqual(getTitles(await getPage({ period: '2027-03' })), ['Water', 'Gas', 'Rice']);
  });

  test('runs from its first day to its last', async () => {
    const dates = ['2027-07-31', '2027-08-01', '2027-08-31', '2027-09-01'];
    const { getPage } = await createExpenses(dates.map((expenseDate) => ({ expenseDate })));

    const page = await getPage({ period: '2027-08' });

    assert.deepEqual(
      page.items.map(({ expenseDate }) => expenseDate),
      ['2027-08-31', '2027-08-01'],
    );
    assert.deepEqual([page.totalMinor, page.ownShareMinor], [18_000, 9000]);
  });

  test('has totals that cover every page', async () => {
    const { getPage } = await createExpenses(Array(35).fill({ amountMinor: 100 }));

    const page = await getPage({ period: '2027-03' });

    assert.deepEqual([page.items.length, page.totalMinor, page.ownShareMinor], [30, 3500, 1750]);
  });

  test('continues after the cursor without a gap or a repeat', async () => {
    const { expenses, getPage } = await createExpenses(Array(35).fill({}));
    const firstPage = await getPage({ period: '2027-03' });

    const lastPage = await getPage({ period: '2027-03', cursor: firstPage.nextCursor });

    assert.deepEqual([...firstPage.items, ...lastPage.items], expenses.toReversed());
    assert.equal(lastPage.nextCursor, null);
  });

  test('lists its categories with the largest total first', async () => {
    const { getPage } = await createExpenses([
      { category: 'groceries', amountMinor: 500 },
      { category: 'utilities', amountMinor: 400 },
      { category: 'utilities', amountMinor: 300 },
    ]);

    assert.deepEqual((await getPage({ period: '2027-03' })).categoryTotals, [
      { category: 'utilities', totalMinor: 700 },
      { category: 'groceries', totalMinor: 500 },
    ]);
  });

  test('excludes a deleted expense', async () => {
    const { path, user, expenses, getPage } = await createExpenses([{}]);

    await user.delete(`${path}/expenses/${expenses[0].id}`);

    assert.deepEqual(await getPage({ period: '2027-03' }), {
      items: [],
      nextCursor: null,
      totalMinor: 0,
      ownShareMinor: 0,
      expenseCount: 0,
      categoryTotals: [],
    });
  });

  test('gains the share of an expense whose date is moved into it', async () => {
    const { path, user, expenses, getPage } = await createExpenses([{}]);
    const [expense] = expenses;

    await user.put(
      `${path}/expenses/${expense.id}`,
      buildEdit(expense, { expenseDate: '2027-02-01' }),
    );

    assert.equal((await getPage({ period: '2027-02' })).ownShareMinor, 4500);
  });

  test('must be a valid period', async () => {
    const { path, user } = await createExpenses([]);

    assertError(await user.get(`${path}/expenses?period=2027-13`), 400, 'validation_failed');
  });
});

describe('a search', () => {
  const EXPENSES = [
    { title: 'January gas', category: 'utilities', expenseDate: '2027-01-20', amountMinor: 600 },
    { title: 'Gas canister', category: 'household', amountMinor: 400 },
    { title: '100% 오렌지 주스' },
  ];

  test('matches titles across months in any letter case', async () => {
    const { getPage } = await createExpenses(EXPENSES);

    assert.deepEqual(getTitles(await getPage({ search: 'GAS' })), ['Gas canister', 'January gas']);
  });

  test('treats a percent sign as text', async () => {
    const { getPage } = await createExpenses(EXPENSES);

    assert.deepEqual(getTitles(await getPage({ search: '%' })), ['100% 오렌지 주스']);
  });

  test('totals only the expenses of the chosen category', async () => {
    const { getPage } = await createExpenses(EXPENSES);

    const page = await getPage({ search: 'gas', category: 'utilities' });

    assert.deepEqual([page.expenseCount, page.totalMinor, page.ownShareMinor], [1, 600, 300]);
  });
});

describe('the usual split', () => {
  test('is the last percentage split that was entered', async () => {
    const { path, members, addExpense } = await createLedger(server, { memberCount: 2 });
    const lastSplit = buildPercentSplit(members, [6000, 4000]);
    await addExpense(members[0], [], buildPercentSplit(members, [7000, 3000]));
    await addExpense(members[0], [], lastSplit);
    await addExpense(members[0], members);

    const { body } = await members[1].get(`${path}/usual-split`);

    assert.deepEqual(body.participants, lastSplit.participants);
  });

  test('is empty once one of its members has left', async () => {
    const { path, members, addExpense, removeMember } = await createLedger(server, {
      memberCount: 2,
    });
    await addExpense(members[0], [], buildPercentSplit(members, [10_000, 0]));
    await removeMember(members[1]);

    const { body } = await members[0].get(`${path}/usual-split`);

    assert.deepEqual(body.participants, []);
  });
});
