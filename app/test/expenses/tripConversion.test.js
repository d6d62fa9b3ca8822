import { findTripConversion } from '../../src/components/expenses/useTripConversion';

const RAMEN = {
  createdByMemberId: 'own',
  expenseDate: '2027-04-20',
  amountMinor: 9120,
  original: { currency: 'JPY', amountMinor: 1000 },
};

function findConversion(overrides) {
  return findTripConversion({
    space: { kind: 'friend_group', currency: 'KRW' },
    ownMember: { id: 'own' },
    recentExpenses: [RAMEN],
    entries: [],
    today: '2027-04-21',
    ...overrides,
  });
}

function buildEntry(original, stored = null) {
  const request = { ...RAMEN, original };
  return { resourceType: 'expense', operation: { type: 'save', request }, stored };
}

test("returns the currency and rate of yesterday's expense", () => {
  expect(findConversion()).toEqual({ currency: 'JPY', rate: '9.12' });
});

test('prefers a queued expense', () => {
  const entries = [buildEntry({ currency: 'USD', amountMinor: 600, rate: '1520' })];

  expect(findConversion({ entries })).toEqual({ currency: 'USD', rate: '1520' });
});

test('ignores a queued edit', () => {
  expect(findConversion({ entries: [buildEntry(null, RAMEN)] }).currency).toBe('JPY');
});

test.each([
  ['two days after the expense', { today: '2027-04-22' }],
  ["after an expense in the group's currency", { entries: [buildEntry(null)] }],
  ["for another member's expense", { ownMember: { id: 'other' } }],
  ['in a property', { space: { kind: 'property', currency: 'KRW' } }],
])('returns null %s', (_, overrides) => {
  expect(findConversion(overrides)).toBeNull();
});
