import { buildEmptyAccount } from '@hanjip/domain/rentTerms';

import { planTenancyDraft, toTenancyValues } from '../../src/components/tenancies/tenancyDraft';
import { buildRentPayment } from '../rent/rentFixtures';
import { buildSpace } from '../support/builders';
import { sita } from '../support/members';

const TODAY = '2027-01-18';
const ACCOUNT = buildEmptyAccount(buildSpace({ rentDay: 5 }), TODAY);
const SITTING_TENANT = { startDate: '2026-03-05', paidThroughPeriod: '2026-11' };

/** By default, a tenant who moves in today and pays 450,000 and a fee of 50,000. */
function planDraft(overrides, account = ACCOUNT) {
  const values = {
    ...toTenancyValues(ACCOUNT.tenancy, 'KRW'),
    monthlyRentMinor: '450,000',
    maintenanceFeeMinor: '50,000',
    ...overrides,
  };
  return planTenancyDraft(account, values, TODAY);
}

function listAddedCharges({ plan }) {
  return plan.addedCharges.map(({ period, amountMinor }) => [period, amountMinor]);
}

test('charges the months after "paid up to", each with its correction', () => {
  const draft = planDraft({ ...SITTING_TENANT, chargeCorrections: { '2026-12': '200,000' } });

  expect(listAddedCharges(draft)).toEqual([
    ['2026-12', 200_000],
    ['2027-01', 500_000],
  ]);
});

test('discards the correction of a month that is no longer added', () => {
  const draft = planDraft({ ...SITTING_TENANT, chargeCorrections: { '2026-10': '1' } });

  expect(draft.adjustments.chargeCorrections).toEqual([]);
});

test.each([
  ['0', 'amount_not_positive'],
  ['abc', 'amount_invalid'],
])('refuses the correction "%s"', (text, code) => {
  const draft = planDraft({ ...SITTING_TENANT, chargeCorrections: { '2026-12': text } });

  expect(draft.issues).toEqual([{ field: 'chargeCorrections', code }]);
});

describe('a part of a month', () => {
  test('is offered and not charged', () => {
    const draft = planDraft();

    expect(draft.offers.moveInPart).toMatchObject({ dayCount: 18, amountMinor: 290_323 });
    expect(listAddedCharges(draft)).toEqual([]);
  });

  test('is charged at the suggested amount once accepted', () => {
    expect(listAddedCharges(planDraft({ moveInPartDate: TODAY }))).toEqual([['2027-01', 290_323]]);
  });

  test('is charged at a typed amount', () => {
    const draft = planDraft({ moveInPartDate: TODAY, moveInPart: '290,000' });

    expect(listAddedCharges(draft)).toEqual([['2027-01', 290_000]]);
  });

  test('has no second amount among the charges to correct', () => {
    expect(planDraft({ moveInPartDate: TODAY }).suggestedCharges).toEqual([]);
  });

  test('is not offered for moving in once the tenant has paid rent', () => {
    const account = { ...ACCOUNT, payments: [buildRentPayment(sita)] };

    expect(planDraft({}, account).offers.moveInPart).toBeNull();
  });

  test('lapses when its date changes', () => {
    const draft = planDraft({ moveInPartDate: TODAY, startDate: '2027-01-20' });

    expect(listAddedCharges(draft)).toEqual([]);
  });
});

test('refuses a rent change that is not in the future', () => {
  const draft = planDraft({ rentChange: '2027-01', changedRentMinor: '480,000' });

  expect(draft.issues).toEqual([{ field: 'rentChange', code: 'rent_change_not_future' }]);
});
