import assert from 'node:assert/strict';
import { test } from 'node:test';

import { allocateEqually } from '@hanjip/domain/allocation';
import { MAX_AMOUNT_MINOR } from '@hanjip/domain/money';
import fc from 'fast-check';

import { addGuest } from '../support/builders.js';
import { createImportGroup } from '../support/importBuilders.js';
import { buildExpense, buildSettlement } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const GUEST_COUNT = 3;
const MEMBER_INDEXES = [0, 1, 2, 3];
const PERIODS = ['2027-02', '2027-03'];
const NAMES = ['Sam', 'Sam', 'SAM', 'Sam (2)', 'Member 1', '민준', '=A1', 'Kim, "J"', '-5'];
const TITLES = ['=SUM(A1)', "'=1", '-5', '+82', 'Payment', 'Total balance', '김치; 쌀', 'a,"b"'];

const amountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 99_999 }),
  fc.integer({ min: 1, max: MAX_AMOUNT_MINOR / 10 }),
);
const historyArbitrary = fc.record({
  currency: fc.constantFrom('KRW', 'USD', 'KWD'),
  guestNames: fc.array(fc.constantFrom(...NAMES), {
    minLength: GUEST_COUNT,
    maxLength: GUEST_COUNT,
  }),
  expenses: fc.array(
    fc.record({
      title: fc.constantFrom(...TITLES),
      amountMinor: amountArbitrary,
      isRefund: fc.boolean(),
      payerIndex: fc.constantFrom(...MEMBER_INDEXES),
      hasSecondPayer: fc.boolean(),
      expenseDate: fc.constantFrom(...PERIODS.map((period) => `${period}-08`)),
      original: fc.constantFrom(null, { currency: 'JPY', amountMinor: 1234 }),
      participantIndexes: fc.subarray(MEMBER_INDEXES, { minLength: 1 }),
    }),
    { minLength: 1, maxLength: 6 },
  ),
  hasDeparture: fc.boolean(),
});

/** One fixed history per currency that has every hard case, whatever the seed generates. */
const EXAMPLE_HISTORIES = ['KRW', 'USD', 'KWD'].map((currency) => ({
  currency,
  guestNames: ['Sam', 'Sam', 'Sam'],
  expenses: [
    { title: '=SUM(A1)', amountMinor: 10_001, payerIndex: 1, participantIndexes: MEMBER_INDEXES },
    { title: 'Own lunch', amountMinor: 1500, payerIndex: 2, participantIndexes: [2] },
  ],
  hasDeparture: true,
}));

/** Settles the first guest's net with the manager and removes the guest. */
async function removeFirstGuest({ path, getNets }, [manager, guest]) {
  const [, netMinor] = await getNets();
  if (netMinor !== 0) {
    const [sender, receiver] = netMinor < 0 ? [guest, manager] : [manager, guest];
    const settlement = buildSettlement(sender, receiver, Math.abs(netMinor));
    await manager.post(`${path}/settlements`, settlement).expect(201);
  }
  await manager.delete(`${path}/members/${guest.memberId}`).expect(204);
}

async function createHistory({ currency, guestNames, expenses, hasDeparture }) {
  const group = await createImportGroup(server, { currency });
  const [manager] = group.members;
  const people = [manager];
  for (const name of guestNames) {
    people.push({ memberId: (await addGuest(manager, group.space, name)).id });
  }
  for (const { payerIndex, hasSecondPayer, participantIndexes, ...fields } of expenses) {
    const participants = participantIndexes.map((index) => people[index]);
    const expense = buildExpense(people[payerIndex], participants, fields);
    if (hasSecondPayer && expense.amountMinor > 1) {
      const paidAmounts = allocateEqually(expense.amountMinor, 2);
      expense.payers = paidAmounts.map((paidMinor, offset) => ({
        memberId: people[(payerIndex + offset) % people.length].memberId,
        paidMinor,
      }));
    }
    await manager.post(`${group.path}/expenses`, expense).expect(201);
  }
  if (hasDeparture) await removeFirstGuest(group, people);
  return group;
}

function listMonthTotals({ members: [manager], path }) {
  return Promise.all(
    PERIODS.map(async (period) => {
      const { body } = await manager.get(`${path}/expenses?period=${period}`).expect(200);
      return body.totalMinor;
    }),
  );
}

function checkHistories(checkHistory) {
  const examples = EXAMPLE_HISTORIES.map((history) => [history]);
  const parameters = { seed: 20270110, numRuns: 20, examples };
  return fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), parameters);
}

test('export followed by import into another space preserves every net and month total', () =>
  checkHistories(async (history) => {
    const source = await createHistory(history);
    const target = await createImportGroup(server, { currency: history.currency });

    const csv = await source.exportCsv();
    const { people } = await target.previewCsv(csv);
    await target.importCsv(csv);

    const currentNets = await source.getNets();
    const expectedNets = history.hasDeparture ? currentNets.toSpliced(1, 0, 0) : currentNets;
    assert.deepEqual(await target.getNets(), currentNets);
    assert.deepEqual(await listMonthTotals(target), await listMonthTotals(source));
    assert.deepEqual(
      people.map(({ fileTotalMinor }) => fileTotalMinor),
      expectedNets,
    );
  }));

test('export followed by import into the same space adds nothing', () =>
  checkHistories(async (history) => {
    const group = await createHistory(history);

    const { expenseCount, settlementCount } = await group.importCsv(await group.exportCsv());

    assert.deepEqual([expenseCount, settlementCount], [0, 0]);
  }));

test('export followed by import preserves titles that look like formulas', async () => {
  const expenses = TITLES.map((title) => ({ title, payerIndex: 0, participantIndexes: [1] }));
  const source = await createHistory({ currency: 'USD', guestNames: ['Sam'], expenses });
  const target = await createImportGroup(server);

  await target.importCsv(await source.exportCsv());

  const importedTitles = (await target.listItems('expenses')).map(({ title }) => title);
  assert.deepEqual(importedTitles.toReversed(), TITLES);
});
