import { advanceDashboard } from '../../src/components/dashboard/advanceDashboard';
import { buildPropertySummary } from '../home/homeFixtures';

const property = buildPropertySummary({ today: '2027-01-20', pendingCount: 2, overdueCount: 0 });
const TENANT_FIELDS = { spaceId: property.spaceId, memberId: 'sita' };
const LATE_TENANT = { ...TENANT_FIELDS, overdueMinor: 100, paidMinor: 0, lateDayCount: 26 };
const CHARGE = {
  ...TENANT_FIELDS,
  period: '2027-01',
  dueDate: '2027-01-25',
  outstandingMinor: 400,
  paidMinor: 50,
};

function advanceTo(today, lists) {
  const dashboard = { lateTenants: [], endingLeases: [], notYetDueCharges: [], ...lists };
  return advanceDashboard(
    { ...dashboard, properties: [property] },
    new Map([[property.spaceId, today]]),
  );
}

test.each([
  ['2027-01-25', { pendingCount: 2, overdueCount: 0 }],
  ['2027-01-26', { pendingCount: 1, overdueCount: 1 }],
])('on %s a charge that is due on 2027-01-25 leaves the counts at %j', (today, expectedCounts) => {
  expect(advanceTo(today, { notYetDueCharges: [CHARGE] }).properties).toMatchObject([
    expectedCounts,
  ]);
});

test('a tenant is late once their due date has passed', () => {
  expect(advanceTo('2027-01-27', { notYetDueCharges: [CHARGE] }).lateTenants).toMatchObject([
    { memberId: 'sita', overdueMinor: 400, paidMinor: 50, lateDayCount: 2 },
  ]);
});

test('a second overdue month adds to the row of a late tenant', () => {
  const lists = { lateTenants: [LATE_TENANT], notYetDueCharges: [CHARGE] };

  expect(advanceTo('2027-01-27', lists).lateTenants).toMatchObject([
    { overdueMinor: 500, lateDayCount: 33 },
  ]);
});

test("a phone whose clock is behind keeps the server's figures", () => {
  const { lateTenants } = advanceTo('2027-01-19', { lateTenants: [LATE_TENANT] });

  expect(lateTenants).toEqual([LATE_TENANT]);
});

test('a lease has ended once its remaining days have passed', () => {
  const endingLeases = [{ ...TENANT_FIELDS, remainingDayCount: 1 }];

  expect(advanceTo('2027-01-22', { endingLeases }).endingLeases[0].remainingDayCount).toBe(-1);
});
