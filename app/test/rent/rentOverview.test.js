import { findFeaturedCharge, summarizeCollection } from '../../src/components/rent/rentOverview';

describe('findFeaturedCharge', () => {
  test.each([
    ['the oldest charge that awaits payment', ['pending', 'rejected', 'paid'], 1],
    ['a charge that awaits payment over an older one in review', ['pending', 'submitted'], 0],
    ['a charge in review over a paid one', ['paid', 'submitted'], 1],
    ['the latest paid charge over a voided one', ['voided', 'paid', 'paid'], 1],
  ])('chooses %s', (description, statuses, expectedIndex) => {
    const charges = statuses.map((status) => ({ status }));

    expect(findFeaturedCharge(charges)).toBe(charges[expectedIndex]);
  });
});

test('summarizeCollection leaves out voided charges', () => {
  const charges = [
    { status: 'paid', amountMinor: 100 },
    { status: 'submitted', amountMinor: 20 },
    { status: 'voided', amountMinor: 3 },
  ];

  expect(summarizeCollection(charges)).toEqual({
    collectedMinor: 100,
    expectedMinor: 120,
    paidCount: 1,
    chargeCount: 2,
  });
});
