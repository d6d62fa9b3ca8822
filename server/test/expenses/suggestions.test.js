import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { createBillProperty } from '../support/billBuilders.js';
import { buildPercentSplit, createLedger } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('the suggestions for the form', () => {
  async function getSuggestionsAfter(overridesList) {
    const { path, members, addExpense } = await createLedger(server, { memberCount: 1 });
    for (const overrides of overridesList) await addExpense(members[0], members, overrides);
    return getBody(members[0].get(`${path}/expense-suggestions`));
  }

  test('hold the latest expense of each recent title, without refunds', async () => {
    const { recentExpenses } = await getSuggestionsAfter([
      { title: 'rice', amountMinor: 1 },
      { title: 'Water', amountMinor: 2 },
      { title: 'Rice', amountMinor: 3 },
      { title: 'Heater refund', isRefund: true },
    ]);

    assert.deepEqual(
      recentExpenses.map(({ amountMinor }) => amountMinor),
      [3, 2],
    );
  });

  test('hold the category of a title that is no longer recent', async () => {
    const laterExpenses = Array.from({ length: 8 }, (_, index) => ({ title: `Mart ${index}` }));

    const { titleCategories } = await getSuggestionsAfter([
      { title: 'Taxi', category: 'transport' },
      ...laterExpenses,
    ]);

    assert.deepEqual(titleCategories.at(-1), { title: 'Taxi', category: 'transport' });
  });

  test('hold the last rate of each currency, entered or implied', async () => {
    const { exchangeRates } = await getSuggestionsAfter([
      { amountMinor: 900, original: { currency: 'JPY', amountMinor: 100, rate: '9' } },
      { amountMinor: 27_000, original: { currency: 'USD', amountMinor: 2000 } },
      { amountMinor: 915, original: { currency: 'JPY', amountMinor: 100, rate: '9.15' } },
    ]);

    assert.deepEqual(exchangeRates, [
      { currency: 'JPY', rate: '9.15' },
      { currency: 'USD', rate: '1350' },
    ]);
  });
});

describe('the default split', () => {
  function buildSharesSplit(members) {
    const participants = members.map(({ memberId }, index) => ({ memberId, weight: index + 1 }));
    return { splitMode: 'shares', participants };
  }

  async function saveDefaultSplit(buildSplit) {
    const ledger = await createLedger(server);
    const { path, members } = ledger;
    await getBody(members[1].put(`${path}/default-split`, buildSplit(members)));
    const getDefaultSplit = async () =>
      (await getBody(members[0].get(`${path}/expense-suggestions`))).defaultSplit;
    return { ...ledger, getDefaultSplit };
  }

  test('is offered to the other members', async () => {
    const { members, getDefaultSplit } = await saveDefaultSplit(buildSharesSplit);

    assert.deepEqual(await getDefaultSplit(), {
      ...buildSharesSplit(members),
      newMemberIds: [],
      isOutdated: false,
    });
  });

  test('is not outdated by a member who was left out on purpose', async () => {
    const { getDefaultSplit } = await saveDefaultSplit((all) => buildSharesSplit(all.slice(1)));

    assert.equal((await getDefaultSplit()).isOutdated, false);
  });

  test('by shares continues without someone who left', async () => {
    const { members, removeMember, getDefaultSplit } = await saveDefaultSplit(buildSharesSplit);
    await removeMember(members[2]);

    const { participants, isOutdated } = await getDefaultSplit();

    assert.deepEqual([participants.length, isOutdated], [2, false]);
  });

  test('by percentages is outdated once someone left', async () => {
    const { members, removeMember, getDefaultSplit } = await saveDefaultSplit((all) =>
      buildPercentSplit(all, [5000, 3000, 2000]),
    );
    await removeMember(members[2]);

    assert.equal((await getDefaultSplit()).isOutdated, true);
  });

  test('is outdated by a newcomer, whom it names', async () => {
    const { addNamedGuest, getDefaultSplit } = await saveDefaultSplit(buildSharesSplit);
    const { memberId } = await addNamedGuest('Rafi');

    const { newMemberIds, isOutdated } = await getDefaultSplit();

    assert.deepEqual([newMemberIds, isOutdated], [[memberId], true]);
  });

  test('counts a tenant as a newcomer from the move-in date', async () => {
    const { path, payer, participant, nonParticipant, setMoveDates } =
      await createBillProperty(server);
    await setMoveDates(nonParticipant, { startDate: '2027-03-11' });
    const { defaultSplit } = await getBody(
      payer.put(`${path}/default-split`, buildSharesSplit([payer, participant])),
    );

    server.clock.set('2027-03-11T03:00:00.000Z');

    const suggestions = await getBody(payer.get(`${path}/expense-suggestions`));
    assert.deepEqual(
      [defaultSplit.newMemberIds, suggestions.defaultSplit.newMemberIds],
      [[], [nonParticipant.memberId]],
    );
  });

  test('can be removed', async () => {
    const { path, members, getDefaultSplit } = await saveDefaultSplit(buildSharesSplit);

    await getBody(members[0].delete(`${path}/default-split`));

    assert.equal(await getDefaultSplit(), null);
  });

  test('is refused if its percentages miss 100', async () => {
    const { path, members } = await createLedger(server);
    const split = buildPercentSplit(members, [5000, 3000, 1500]);

    assertError(await members[0].put(`${path}/default-split`, split), 400, 'validation_failed');
  });
});
