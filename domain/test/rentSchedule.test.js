import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { calculateCharge, findUpcomingCharge, getRentTerms } from '../src/rentSchedule.js';

const TENANCY = {
  monthlyRentMinor: 500_000,
  rentDay: 25,
  joinDate: '2027-01-01',
  startDate: '2027-01-01',
};

function buildTerms(fields) {
  return getRentTerms({ ...TENANCY, ...fields }, 5);
}

describe('getRentTerms', () => {
  test("uses the property's rent day when the tenancy has none", () => {
    assert.equal(buildTerms({ rentDay: null }).rentDay, 5);
  });

  test("prefers the tenancy's own rent day", () => {
    assert.equal(buildTerms().rentDay, 25);
  });
});

describe('calculateCharge', () => {
  for (const field of ['joinDate', 'startDate', 'endDate']) {
    test(`charges a period whose due date equals ${field}`, () => {
      const charge = calculateCharge(buildTerms({ [field]: '2027-01-25' }), '2027-01');
      assert.deepEqual([charge.amountMinor, charge.dueDate], [500_000, '2027-01-25']);
    });
  }

  for (const [field, value] of [
    ['joinDate', '2027-01-26'],
    ['startDate', '2027-01-26'],
    ['endDate', '2027-01-24'],
    ['monthlyRentMinor', 0],
    ['monthlyRentMinor', null],
    ['paidThroughPeriod', '2027-01'],
    ['unavailablePeriods', ['2027-01']],
  ]) {
    test(`returns null when ${field} is ${value}`, () => {
      assert.equal(calculateCharge(buildTerms({ [field]: value }), '2027-01'), null);
    });
  }

  test('charges the fee of a deposit-only lease', () => {
    const terms = buildTerms({ monthlyRentMinor: 0, maintenanceFeeMinor: 70_000 });
    const { lines } = calculateCharge(terms, '2027-01');
    assert.deepEqual(lines, [{ type: 'maintenance_fee', amountMinor: 70_000 }]);
  });
});

describe('findUpcomingCharge', () => {
  function findDueDate(fields, charges = []) {
    const terms = buildTerms(fields);
    return findUpcomingCharge({ terms, charges, nextChargePeriod: '2027-01' }).dueDate;
  }

  test('starts in the next period for a tenant who joined after the due date', () => {
    assert.equal(findDueDate({ joinDate: '2027-01-26' }), '2027-02-25');
  });

  test('starts at a start date that is years ahead', () => {
    assert.equal(findDueDate({ startDate: '2031-06-26' }), '2031-07-25');
  });

  test('skips a period that was charged by hand', () => {
    assert.equal(findDueDate({}, [{ period: '2027-01', status: 'pending' }]), '2027-02-25');
  });

  test('starts after the months that are paid ahead', () => {
    assert.equal(findDueDate({ paidThroughPeriod: '2027-06' }), '2027-07-25');
  });

  test('starts when a rent of 0 changes', () => {
    const rentChange = { period: '2027-09', monthlyRentMinor: 1, maintenanceFeeMinor: 0 };
    assert.equal(findDueDate({ monthlyRentMinor: 0, rentChange }), '2027-09-25');
  });
});
