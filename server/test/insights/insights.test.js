import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getBody } from '../support/apiClient.js';
import { createProperty } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { createLedger } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const MARCH = { period: '2027-03' };

/** The first of two members pays each `[expenseDate, amountMinor, fields]`, shared equally. */
async function createHistory(rows) {
  const ledger = await createLedger(server, { memberCount: 2 });
  const [payer, reader] = ledger.members;
  const expenses = [];
  for (const [expenseDate, amountMinor, fields] of rows) {
    const overrides = { expenseDate, amountMinor, ...fields };
    expenses.push(await ledger.addExpense(payer, ledger.members, overrides));
  }
  const getInsights = (query) => getBody(reader.get(`${ledger.path}/insights`).query(query));
  return { ...ledger, payer, reader, expenses, getInsights };
}

function listIntervalTotals({ intervals }) {
  return intervals.map(({ fromDate, totalMinor }) => [fromDate, totalMinor]);
}

describe('a month', () => {
  test('has its total and that of the month before', async () => {
    const { getInsights } = await createHistory([
      ['2027-02-28', 1000],
      ['2027-03-01', 2000],
      ['2027-03-31', 4000],
      ['2027-04-01', 8000],
    ]);

    const { totalMinor, previousTotalMinor } = await getInsights(MARCH);

    assert.deepEqual([totalMinor, previousTotalMinor], [6000, 1000]);
  });

  test('ends twelve monthly intervals, empty ones included', async () => {
    const { getInsights } = await createHistory([
      ['2026-03-31', 1000],
      ['2026-04-01', 2000],
      ['2027-03-08', 4000],
    ]);

    const { intervals } = await getInsights(MARCH);

    assert.deepEqual(
      intervals.map(({ totalMinor }) => totalMinor),
      [2000, ...Array(10).fill(0), 4000],
    );
  });

  test('lists its categories with the largest first', async () => {
    const { getInsights } = await createHistory([
      ['2027-03-01', 2000, { category: 'dining' }],
      ['2027-03-02', 6000, { category: 'utilities' }],
      ['2027-03-03', 2000, { category: 'dining' }],
    ]);

    assert.deepEqual((await getInsights(MARCH)).categoryTotals, [
      { category: 'utilities', totalMinor: 6000 },
      { category: 'dining', totalMinor: 4000 },
    ]);
  });

  test('has what each person paid and their share', async () => {
    const { payer, reader, getInsights } = await createHistory([
      ['2027-02-01', 1000],
      ['2027-03-01', 6000],
    ]);

    assert.deepEqual((await getInsights(MARCH)).people, [
      { memberId: payer.memberId, paidMinor: 6000, shareMinor: 3000 },
      { memberId: reader.memberId, paidMinor: 0, shareMinor: 3000 },
    ]);
  });

  test('subtracts a refund', async () => {
    const { getInsights } = await createHistory([
      ['2027-03-01', 6000],
      ['2027-03-02', 2000, { isRefund: true }],
    ]);

    assert.equal((await getInsights(MARCH)).totalMinor, 4000);
  });

  test('excludes a deleted expense', async () => {
    const { path, payer, expenses, getInsights } = await createHistory([['2027-03-01', 6000]]);
    await payer.delete(`${path}/expenses/${expenses[0].id}`).expect(204);

    const { totalMinor, people } = await getInsights(MARCH);

    assert.deepEqual({ totalMinor, people }, { totalMinor: 0, people: [] });
  });

  test("defaults to the current one in a property's time zone", async () => {
    const { path, landlord } = await createProperty(server);
    await setSeoulTime(server, '2027-04-01', '00:30');

    assert.equal((await getBody(landlord.get(`${path}/insights`))).period, '2027-04');
  });
});

describe('with isOwn', () => {
  test("the totals are the caller's shares", async () => {
    const { getInsights } = await createHistory([['2027-03-01', 6000]]);

    const { categoryTotals } = await getInsights({ ...MARCH, isOwn: true });

    assert.deepEqual(categoryTotals, [{ category: 'groceries', totalMinor: 3000 }]);
  });

  test('the caller is the only person', async () => {
    const { reader, getInsights } = await createHistory([['2027-03-01', 6000]]);

    const { people } = await getInsights({ ...MARCH, isOwn: true });

    assert.deepEqual(people, [{ memberId: reader.memberId, paidMinor: 0, shareMinor: 3000 }]);
  });
});

describe("a friend group's whole trip", () => {
  test('has one interval per day when it is short', async () => {
    const { getInsights } = await createHistory([
      ['2027-02-27', 1000],
      ['2027-03-01', 2000],
    ]);

    assert.deepEqual(listIntervalTotals(await getInsights()), [
      ['2027-02-27', 1000],
      ['2027-02-28', 0],
      ['2027-03-01', 2000],
    ]);
  });

  test('has one interval per month beyond 31 days', async () => {
    const { getInsights } = await createHistory([
      ['2027-01-15', 1000],
      ['2027-02-15', 2000],
    ]);

    assert.deepEqual(listIntervalTotals(await getInsights()), [
      ['2027-01-01', 1000],
      ['2027-02-01', 2000],
    ]);
  });

  test('totals the expenses before its last twelve months too', async () => {
    const { getInsights } = await createHistory([
      ['2024-01-15', 1000],
      ['2027-03-01', 2000],
    ]);

    assert.equal((await getInsights()).totalMinor, 3000);
  });

  test('is empty without expenses', async () => {
    const { getInsights } = await createHistory([]);

    const { totalMinor, intervals, people } = await getInsights();

    assert.deepEqual([totalMinor, intervals, people], [0, [], []]);
  });
});
