import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  buildExpense,
  completeExpenseEdit,
  listExpenseChanges,
  listExpenseIssues,
} from '../src/expenses.js';
import { addNetEffects } from '../src/netEffects.js';

const TWO_PAYERS = [
  { memberId: 'A', paidMinor: 80_000 },
  { memberId: 'B', paidMinor: 40_000 },
];

function buildInput(overrides) {
  return {
    title: 'Sofa',
    amountMinor: 120_000,
    category: 'household',
    expenseDate: '2027-01-10',
    payerMemberId: 'A',
    splitMode: 'equal',
    participants: ['A', 'B', 'C'].map((memberId) => ({ memberId })),
    ...overrides,
  };
}

function calculateNets(...inputs) {
  const expenses = inputs.map((input) => buildExpense(input));
  return Object.fromEntries(expenses.reduce(addNetEffects, new Map()));
}

describe('addNetEffects', () => {
  test('credits each of several payers', () => {
    const nets = calculateNets(buildInput({ payers: TWO_PAYERS }));

    assert.deepEqual(nets, { A: 40_000, B: 0, C: -40_000 });
  });

  test('reverses the effect of a refund', () => {
    const nets = calculateNets(
      buildInput({ amountMinor: 90_000 }),
      buildInput({ amountMinor: 30_000, isRefund: true }),
    );

    assert.deepEqual(nets, { A: 40_000, B: -20_000, C: -20_000 });
  });
});

describe('listExpenseIssues', () => {
  const [firstPayer] = TWO_PAYERS;
  const yen = { currency: 'JPY', amountMinor: 12_800 };

  for (const [description, overrides, code] of [
    ['payers who miss the amount', { payers: [firstPayer] }, 'payers_total_mismatch'],
    ['another first payer', { payers: TWO_PAYERS, payerMemberId: 'B' }, 'payers_invalid'],
    ['a repeated payer', { payers: [firstPayer, firstPayer] }, 'payers_invalid'],
    ['an empty list of payers', { payers: [] }, 'payers_invalid'],
    ['a rate that gives another amount', { original: { ...yen, rate: '9' } }, 'rate_mismatch'],
    [
      'the own currency as original',
      { original: yen, currency: 'JPY' },
      'original_currency_invalid',
    ],
  ]) {
    test(`reports ${description}`, () => {
      const issues = listExpenseIssues(buildInput({ currency: 'KRW', ...overrides }));

      assert.deepEqual(
        issues.map((issue) => issue.code),
        [code],
      );
    });
  }
});

describe('completeExpenseEdit', () => {
  const stored = buildExpense(buildInput({ payers: TWO_PAYERS, note: 'Second hand' }));

  test('keeps the fields that the edit omits', () => {
    const { payers, note } = completeExpenseEdit(stored, buildInput({ note: undefined }));

    assert.deepEqual({ payers, note }, { payers: TWO_PAYERS, note: 'Second hand' });
  });

  test('clears a field that the edit sets to null', () => {
    assert.equal(completeExpenseEdit(stored, buildInput({ note: null })).note, null);
  });

  test('lets a single payer follow the new amount', () => {
    const edit = completeExpenseEdit(buildExpense(buildInput()), buildInput({ amountMinor: 9 }));

    assert.deepEqual(buildExpense(edit).payers, [{ memberId: 'A', paidMinor: 9 }]);
  });

  test('keeps an omitted weight', () => {
    const buildSharesInput = (participant) =>
      buildInput({ splitMode: 'shares', participants: [participant] });
    const expense = buildExpense(buildSharesInput({ memberId: 'A', weight: 2 }));

    const edit = completeExpenseEdit(expense, buildSharesInput({ memberId: 'A' }));

    assert.deepEqual(edit.participants, [{ memberId: 'A', weight: 2 }]);
  });
});

describe('listExpenseChanges', () => {
  const listChanges = (overrides) =>
    listExpenseChanges(buildExpense(buildInput()), buildExpense(buildInput(overrides)));

  test('lists only the amount when the payer and the shares merely follow it', () => {
    assert.deepEqual(listChanges({ amountMinor: 90_000 }), [
      { field: 'amountMinor', before: 120_000, after: 90_000 },
    ]);
  });

  test('lists a removed participant beside a new amount', () => {
    const changes = listChanges({ amountMinor: 90_000, participants: [{ memberId: 'A' }] });

    assert.deepEqual(
      changes.map(({ field }) => field),
      ['amountMinor', 'participants'],
    );
  });
});
