import { screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList, buildMember } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { guest, landlord, minjun, sita } from '../support/members';
import { enqueueExpense } from '../support/outbox';
import { listRequestBodies } from '../support/requests';
import { openSpaceScreen } from './memberFixtures';

const PREVIEW_ROUTE = 'GET /spaces/:spaceId/members/:memberId/merge';
const MERGE_ROUTE = 'POST /spaces/:spaceId/members/:memberId/merge';

const tenantByName = buildMember({ name: 'Sita Rai', hasAccount: false });
const VOIDED_CHARGE = { id: 'charge-id', period: '2027-01', amountMinor: 450_000 };
const RENT_PREVIEW = {
  sourceTerms: { monthlyRentMinor: 400_000, maintenanceFeeMinor: 30_000, depositAgreedMinor: null },
  targetTerms: { monthlyRentMinor: 450_000, maintenanceFeeMinor: 0, depositAgreedMinor: null },
  requiresTermsChoice: true,
  defaultKeptTerms: 'target',
  voidedCharges: { source: [VOIDED_CHARGE], target: [{ ...VOIDED_CHARGE, amountMinor: 430_000 }] },
};

function openMerge({ source, rent = null, members = [landlord, sita, guest, tenantByName] }) {
  const preview = {
    sourceNetMinor: -15_000,
    targetNetMinor: 5000,
    netMinor: -10_000,
    expenseCount: 3,
    sharedExpenseCount: 0,
    customSplitCount: 0,
    removedSettlementCount: 0,
    sharedBills: [],
    rent,
  };
  return openSpaceScreen('MergeMembers', {
    members,
    params: { sourceMemberId: source?.id, targetMemberId: sita.id },
    routes: { [PREVIEW_ROUTE]: preview, [MERGE_ROUTE]: sita },
  });
}

test('previews the combined net of the chosen member', async () => {
  await openMerge({});

  await pressButton(/^Added by name/);
  await pressControl('radio', /Rafi/);

  await expectText('Owes ₩10,000');
});

test('asks which terms stay before it offers the merge', async () => {
  await openMerge({ source: tenantByName, rent: RENT_PREVIEW });
  await screen.findByText('Which terms stay?');

  await pressButton('Merge');

  await expectText(/Choose whose terms stay/);
  expect(screen.queryByRole('button', { name: 'Merge for good' })).toBeNull();
});

test('includes the maintenance fee in the monthly amount of the terms', async () => {
  await openMerge({ source: tenantByName, rent: RENT_PREVIEW });

  await expectText('₩430,000 a month');
});

test('does not ask about terms when the member who joined has no rent', async () => {
  const targetTerms = { ...RENT_PREVIEW.targetTerms, monthlyRentMinor: null };
  const rent = { ...RENT_PREVIEW, targetTerms, requiresTermsChoice: false };

  await openMerge({ source: tenantByName, rent });

  await screen.findByText('Owes ₩10,000');
  expect(screen.queryByText('Which terms stay?')).toBeNull();
});

test('names the charge that the chosen terms void', async () => {
  await openMerge({ source: tenantByName, rent: RENT_PREVIEW });

  await pressControl('radio', /Sita Rai’s terms/);

  await expectText(/January 2027 · ₩450,000/);
});

test("names the charge that a guest's earlier tenancy voids", async () => {
  const rent = { ...RENT_PREVIEW, sourceTerms: null, requiresTermsChoice: false };
  await openMerge({ source: guest, rent });
  await screen.findByText('Owes ₩10,000');

  await pressButton('Merge');

  await expectText(/January 2027 · ₩430,000/);
});

test('merges with the chosen terms after confirmation', async () => {
  const { api } = await openMerge({ source: tenantByName, rent: RENT_PREVIEW });
  await pressControl('radio', /Sita Rai’s terms/);

  await pressButton('Merge');
  await pressButton('Merge for good');

  await screen.findByText('Merged into Sita');
  expect(listRequestBodies(api, MERGE_ROUTE)).toEqual([
    { sourceMemberId: tenantByName.id, keptTerms: 'source' },
  ]);
});

test('offers Members when the source has been merged already', async () => {
  await openMerge({ source: guest, members: [landlord, sita, tenantByName] });

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'See members' })).toBeOnTheScreen(),
  );
});

test("counts a queued expense's share of a merged guest for the merge's target", async () => {
  const members = [
    { ...sita, mergedMemberIds: [guest.id] },
    { ...minjun, isManager: true },
  ];
  const totals = { netMinor: 0, paidMinor: 0, shareMinor: 0, sentMinor: 0, receivedMinor: 0 };
  const balances = buildList(members.map(({ id }) => ({ memberId: id, ...totals })));
  const { space, setOnline } = await openSpaceScreen('Space', {
    ownMember: sita,
    members,
    routes: { 'GET /spaces/:spaceId/balances': balances },
  });
  await screen.findByText('Record payment');
  await setOnline(false);

  await enqueueExpense(space.id, {
    payerMemberId: minjun.id,
    participants: [{ memberId: guest.id }, { memberId: minjun.id }],
  });

  await expectText('You owe');
});
