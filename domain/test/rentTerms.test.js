import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { adjustTotal } from '../src/rentCharges.js';
import { calculateProratedRent } from '../src/rentProration.js';
import { buildEmptyAccount, planTermsChange } from '../src/rentTerms.js';

const TODAY = '2027-01-10';

function planNewTenant(terms, rentDay = 25) {
  const account = buildEmptyAccount({ rentDay, reminderLeadDays: 3 }, TODAY);
  return planTermsChange(account, { monthlyRentMinor: 500_000, ...terms }, TODAY);
}

/** January is charged, due on the 25th. `reviseJanuary` returns that charge as it is stored. */
function buildAccount(reviseJanuary = (charge) => charge) {
  const { account } = planNewTenant({ startDate: '2026-06-01', paidThroughPeriod: '2026-12' });
  return { ...account, charges: account.charges.map(reviseJanuary) };
}

function summarize(charges) {
  return charges.map(({ amountMinor, dueDate }) => [amountMinor, dueDate]);
}

describe('planTermsChange', () => {
  test('lists the unpaid months of a sitting tenant', () => {
    const plan = planNewTenant({ startDate: '2026-03-01', paidThroughPeriod: '2026-11' }, 5);
    assert.deepEqual(summarize(plan.addedCharges), [
      [500_000, '2026-12-05'],
      [500_000, '2027-01-05'],
    ]);
  });

  test('changes the amount of a pending charge that is not yet due', () => {
    const plan = planTermsChange(buildAccount(), { monthlyRentMinor: 450_000 }, TODAY);
    assert.deepEqual(summarize(plan.changedCharges), [[450_000, '2027-01-25']]);
  });

  test('leaves a charge that is due today', () => {
    const plan = planTermsChange(buildAccount(), { monthlyRentMinor: 450_000 }, '2027-01-25');
    assert.deepEqual(plan.changedCharges, []);
  });

  test('keeps a corrected amount when only the rent day changes', () => {
    const account = buildAccount((charge) => adjustTotal(charge, 300_000));
    const plan = planTermsChange(account, { rentDay: 20 }, TODAY);
    assert.deepEqual(summarize(plan.changedCharges), [[300_000, '2027-01-20']]);
  });

  test('does not move a due date into the past', () => {
    assert.deepEqual(planTermsChange(buildAccount(), { rentDay: 5 }, TODAY).changedCharges, []);
  });

  test('voids a charge that falls due after the new end date', () => {
    const plan = planTermsChange(buildAccount(), { endDate: '2027-01-20' }, TODAY);
    assert.deepEqual(
      [summarize(plan.voidedCharges), plan.nextCharge],
      [[[500_000, '2027-01-25']], null],
    );
  });

  test('names an overdue charge that falls after the new end date', () => {
    const plan = planTermsChange(buildAccount(), { endDate: '2027-01-20' }, '2027-01-27');
    assert.deepEqual(summarize(plan.unpaidChargesAfterEnd), [[500_000, '2027-01-25']]);
  });

  test('does not charge a skipped period whose due date has passed', () => {
    const { account } = planNewTenant({ startDate: '2027-02-01' });
    const plan = planTermsChange(account, { startDate: '2027-01-01' }, '2027-01-26');
    assert.deepEqual(plan.addedCharges, []);
  });

  test('charges the month that an end date cut off, also after a change of rent day', () => {
    const { account: endedAccount } = planNewTenant({ endDate: '2027-02-15' });
    const { account } = planTermsChange(endedAccount, { rentDay: 13 }, '2027-02-20');
    const plan = planTermsChange(account, { endDate: null }, '2027-02-21');
    assert.deepEqual(summarize(plan.addedCharges), [[500_000, '2027-02-13']]);
  });

  test('names the following month as the next charge when this one is paid', () => {
    const payments = [{ id: 'payment', amountMinor: 500_000, paidDate: TODAY }];
    const plan = planTermsChange({ ...buildAccount(), payments }, {}, TODAY);
    assert.equal(plan.nextCharge.period, '2027-02');
  });

  test('refuses "paid up to" more than ten years back', () => {
    const { issue } = planNewTenant({ startDate: '2000-01-01', paidThroughPeriod: '2016-12' });
    assert.equal(issue.code, 'paid_through_out_of_range');
  });
});

describe('a part of a month', () => {
  function summarizeOffer({ amountMinor, dayCount, cycleDayCount, dueDate }) {
    return [amountMinor, dayCount, cycleDayCount, dueDate];
  }

  test('rounds half up', () => {
    assert.equal(calculateProratedRent({ monthlyMinor: 15, dayCount: 1, cycleDayCount: 30 }), 1);
  });

  test('is 14 of 31 days, due on the start date, for 18 January and rent day 1', () => {
    const { moveInOffer } = planNewTenant({ startDate: '2027-01-18' }, 1);
    assert.deepEqual(summarizeOffer(moveInOffer), [225_806, 14, 31, '2027-01-18']);
  });

  test('is 7 of 31 days for 18 January and rent day 25', () => {
    const { moveInOffer } = planNewTenant({ startDate: '2027-01-18' });
    assert.deepEqual(summarizeOffer(moveInOffer), [112_903, 7, 31, '2027-01-25']);
  });

  test("is a line on January's charge once accepted", () => {
    const moveInPart = { startDate: '2027-01-18', amountMinor: 112_903 };
    const { addedCharges } = planNewTenant({ startDate: '2027-01-18', moveInPart });
    assert.deepEqual(summarize(addedCharges), [[612_903, '2027-01-25']]);
  });

  test('is not charged unless accepted', () => {
    assert.deepEqual(planNewTenant({ startDate: '2027-01-18' }, 1).addedCharges, []);
  });

  test('is not offered for a start long before the tenancy was entered', () => {
    assert.equal(planNewTenant({ startDate: '2026-03-18' }).moveInOffer, null);
  });

  test('is 6 of 28 days for moving out on 10 February with rent day 5', () => {
    const { moveOutOffer } = planNewTenant({ endDate: '2027-02-10' }, 5);
    assert.deepEqual(summarizeOffer(moveOutOffer), [107_143, 6, 28, '2027-02-05']);
  });

  test('includes the fee', () => {
    const terms = { monthlyRentMinor: 450_000, maintenanceFeeMinor: 50_000, endDate: '2027-02-10' };
    assert.equal(planNewTenant(terms, 5).moveOutOffer.amountMinor, 107_143);
  });
});
