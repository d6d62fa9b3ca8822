import {
  buildArrearsRows,
  buildTenantRows,
  summarizeCollection,
} from '../../src/components/collection/collectionRows';
import { buildCharge, buildPaidCharge, buildTenancy } from '../rent/rentFixtures';
import { buildMember } from '../support/builders';
import { landlord, minjun, sita } from '../support/members';

function listRows({ members = [sita, minjun], ownMember = landlord, charges = [], tenancies }) {
  const getMember = (memberId) => members.find(({ id }) => id === memberId);
  return buildTenantRows({ charges, tenancies, currentSpace: { getMember, ownMember } });
}

test('summarizeCollection counts part payments and leaves out voided charges', () => {
  const charges = [
    buildPaidCharge(sita, { amountMinor: 100 }),
    buildCharge(minjun, { amountMinor: 20, paidMinor: 5 }),
    buildCharge(minjun, { amountMinor: 3, status: 'voided' }),
  ];

  expect(summarizeCollection(charges)).toEqual({
    collectedMinor: 105,
    chargedMinor: 120,
    paidCount: 1,
    chargeCount: 2,
  });
});

describe('buildTenantRows', () => {
  test('orders rooms numerically, and tenants without one last', () => {
    const tenancies = [null, '10', '9'].map((room) => buildTenancy(buildMember(), { room }));

    expect(listRows({ tenancies }).map(({ tenancy }) => tenancy.room)).toEqual(['9', '10', null]);
  });

  test("sorts an organiser's own row first", () => {
    const tenancies = [buildTenancy(sita, { room: '1' }), buildTenancy(minjun, { room: '2' })];

    expect(listRows({ tenancies, ownMember: minjun })[0].memberId).toBe(minjun.id);
  });

  test('lists a departed tenant only with a charge', () => {
    const members = [sita, minjun].map((member) => ({ ...member, leftAt: '2027-01-01' }));
    const tenancies = members.map((member) => buildTenancy(member));

    const rows = listRows({ members, tenancies, charges: [buildCharge(minjun)] });

    expect(rows.map(({ memberId }) => memberId)).toEqual([minjun.id]);
  });

  test('prefers the charge that counts to a voided duplicate', () => {
    const charges = [buildCharge(sita, { status: 'voided' }), buildCharge(sita)];

    expect(listRows({ tenancies: [buildTenancy(sita)], charges })[0].charge).toBe(charges[1]);
  });
});

test("buildArrearsRows totals what is left of a tenant's earlier months", () => {
  const charges = [
    buildCharge(sita, { period: '2027-01' }),
    buildCharge(sita, { period: '2026-12' }),
    buildCharge(sita, { period: '2026-11', paidMinor: 400_000 }),
  ];

  expect(buildArrearsRows(charges, '2027-01')).toMatchObject([
    { firstPeriod: '2026-11', periodCount: 2, outstandingMinor: 500_000 },
  ]);
});
