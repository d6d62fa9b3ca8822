import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  calculateCharge,
  findUpcomingCharge,
  getRentTerms,
  previewTermsChange,
  reviseCharges,
} from '../src/rentSchedule.js';

const TERMS = {
  monthlyRentMinor: 500_000,
  rentDay: 25,
  joinDate: '2027-01-01',
  startDate: '2027-01-01',
  endDate: null,
};
const JANUARY_CHARGE = {
  period: '2027-01',
  amountMinor: 500_000,
  dueDate: '2027-01-25',
  status: 'pending',
};

/** A change of terms on 10 January, after January was generated. */
function buildChange(changedTerms, overrides = {}) {
  return {
    previousTerms: TERMS,
    terms: { ...TERMS, ...changedTerms },
    charges: [JANUARY_CHARGE],
    nextChargePeriod: '2027-02',
    today: '2027-01-10',
    ...overrides,
  };
}

describe('getRentTerms', () => {
  test("uses the property's rent day when the tenancy has none", () => {
    assert.equal(getRentTerms({ ...TERMS, rentDay: null }, 5).rentDay, 5);
  });

  test("prefers the tenancy's own rent day", () => {
    assert.equal(getRentTerms(TERMS, 5).rentDay, 25);
  });
});

describe('calculateCharge', () => {
  for (const field of ['joinDate', 'startDate', 'endDate']) {
    test(`charges a period whose due date equals ${field}`, () => {
      const charge = calculateCharge({ ...TERMS, [field]: '2027-01-25' }, '2027-01');
      assert.deepEqual(charge, JANUARY_CHARGE);
    });
  }

  for (const [field, value] of [
    ['joinDate', '2027-01-26'],
    ['startDate', '2027-01-26'],
    ['endDate', '2027-01-24'],
    ['monthlyRentMinor', 0],
    ['monthlyRentMinor', null],
  ]) {
    test(`returns null when ${field} is ${value}`, () => {
      assert.equal(calculateCharge({ ...TERMS, [field]: value }, '2027-01'), null);
    });
  }
});

describe('reviseCharges', () => {
  test('updates the amount of a pending charge that is not yet due', () => {
    const revisedCharges = reviseCharges(buildChange({ monthlyRentMinor: 450_000 }));
    assert.deepEqual(revisedCharges, [{ ...JANUARY_CHARGE, amountMinor: 450_000 }]);
  });

  test('leaves a charge that is due today', () => {
    const change = buildChange({ monthlyRentMinor: 450_000 }, { today: '2027-01-25' });
    assert.deepEqual(reviseCharges(change), []);
  });

  for (const status of ['submitted', 'paid', 'rejected', 'voided']) {
    test(`leaves a ${status} charge`, () => {
      const charges = [{ ...JANUARY_CHARGE, status }];
      assert.deepEqual(reviseCharges(buildChange({ monthlyRentMinor: 1 }, { charges })), []);
    });
  }

  test('keeps a corrected amount when only the rent day changes', () => {
    const charges = [{ ...JANUARY_CHARGE, amountMinor: 300_000 }];
    const revisedCharges = reviseCharges(buildChange({ rentDay: 20 }, { charges }));
    assert.deepEqual(revisedCharges, [{ ...charges[0], dueDate: '2027-01-20' }]);
  });

  test('does not move a due date into the past', () => {
    assert.deepEqual(reviseCharges(buildChange({ rentDay: 5 })), []);
  });

  test('voids a charge that falls after the new end date', () => {
    const revisedCharges = reviseCharges(buildChange({ endDate: '2027-01-20' }));
    assert.deepEqual(revisedCharges, [{ ...JANUARY_CHARGE, status: 'voided' }]);
  });

  test('restores the charge when the end date that voided it is removed', () => {
    const previousTerms = { ...TERMS, endDate: '2027-01-20' };
    const charges = [{ ...JANUARY_CHARGE, status: 'voided' }];
    assert.deepEqual(reviseCharges(buildChange({}, { previousTerms, charges })), [JANUARY_CHARGE]);
  });

  test('does not charge a skipped period whose due date has passed', () => {
    const previousTerms = { ...TERMS, startDate: '2027-02-01' };
    const change = buildChange({}, { previousTerms, charges: [], today: '2027-01-26' });
    assert.deepEqual(reviseCharges(change), []);
  });
});

describe('findUpcomingCharge', () => {
  const firstSave = { charges: [], nextChargePeriod: null };

  test('starts in the next period for a tenant who joined after the due date', () => {
    const charge = findUpcomingCharge(buildChange({ joinDate: '2027-01-26' }, firstSave));
    assert.equal(charge.dueDate, '2027-02-25');
  });

  test('starts at a start date that is years ahead', () => {
    const charge = findUpcomingCharge(buildChange({ startDate: '2031-06-26' }, firstSave));
    assert.equal(charge.dueDate, '2031-07-25');
  });

  test('skips a period that was charged by hand', () => {
    const charge = findUpcomingCharge(buildChange({}, { nextChargePeriod: null }));
    assert.equal(charge.period, '2027-02');
  });
});

describe('previewTermsChange', () => {
  test('reports the updated charge as the next one', () => {
    const { nextCharge } = previewTermsChange(buildChange({ monthlyRentMinor: 450_000 }));
    assert.deepEqual(nextCharge, { ...JANUARY_CHARGE, amountMinor: 450_000 });
  });

  test('reports the following period when the current one is paid', () => {
    const charges = [{ ...JANUARY_CHARGE, status: 'paid' }];
    const { nextCharge } = previewTermsChange(buildChange({}, { charges }));
    assert.equal(nextCharge.period, '2027-02');
  });

  test('reports the period that an end date voids', () => {
    const preview = previewTermsChange(buildChange({ endDate: '2027-01-20' }));
    assert.deepEqual(preview, { nextCharge: null, voidedPeriods: ['2027-01'] });
  });
});
