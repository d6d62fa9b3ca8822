import {
  buildCostSplit,
  findCostPeriod,
  listCostRows,
} from '../../src/components/collection/costDraft';
import { buildCharge, buildRentAccount, buildTenancy } from '../rent/rentFixtures';
import { minjun, sita } from '../support/members';

const TODAY = '2027-01-18';
const TENANCIES = [buildTenancy(sita), buildTenancy(minjun, { endDate: '2026-12-10' })];

function listParticipants(overrides) {
  const values = {
    splitMode: 'days',
    periodStartDate: '2026-12-01',
    periodEndDate: '2026-12-31',
    inclusions: {},
    dayTexts: {},
    ...overrides,
  };
  return buildCostSplit(listCostRows(TENANCIES, values, TODAY), values).participants;
}

test('an equal cost includes only those who live here today', () => {
  expect(listParticipants({ splitMode: 'equal' })).toEqual([{ memberId: sita.id }]);
});

test("a cost by days weighs each tenant's days within its period", () => {
  expect(listParticipants().map(({ weight }) => weight)).toEqual([31, 10]);
});

test('typed days replace the counted ones', () => {
  expect(listParticipants({ dayTexts: { [sita.id]: '२०' } })[0].weight).toBe(20);
});

test('an excluded tenant is no participant', () => {
  const participants = listParticipants({ inclusions: { [sita.id]: false } });

  expect(participants).toEqual([{ memberId: minjun.id, weight: 10 }]);
});

test.each([
  ['a charge that is not yet due', '2027-01-25', '2027-01'],
  ['the next charge once the last is due', '2027-01-05', '2027-02'],
])('a cost is billed on %s', (description, dueDate, expectedPeriod) => {
  const account = buildRentAccount(sita, {
    tenancy: buildTenancy(sita, { nextChargePeriod: '2027-02' }),
    charges: [buildCharge(sita, { period: '2027-01', dueDate })],
  });

  expect(findCostPeriod(account, TODAY)).toBe(expectedPeriod);
});
