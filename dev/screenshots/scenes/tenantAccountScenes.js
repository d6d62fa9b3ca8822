import { randomUUID } from 'node:crypto';
import { createFormatters } from '@hanjip/domain/formatting';
import { createShowForMember } from '../sceneBuilders.js';
import { pressButton } from '../sceneSteps.js';

const showArjun = createShowForMember('MoveOut', 'sinchon', 'arjun');
const showPriya = createShowForMember('TenantAccount', 'yeonnam', 'priya');

/** Returns a scene's `show` that runs `show` and then presses the button of each translation key. */
function pressAfter(show, ...buttonKeys) {
  return async (context) => {
    await show(context);
    for (const buttonKey of buttonKeys) await pressButton(context, buttonKey);
  };
}

async function showPastHome({ demo, navigate }) {
  const { items } = await demo.accounts.emma.api.get('/past-homes');
  await navigate('PastHome', { tenancyId: items[0].tenancyId });
}

function getMoveOutPath({ spaces, members }) {
  return `/spaces/${spaces.sinchon.id}/members/${members.sinchon.arjun.id}/move-out`;
}

async function showPartMonth(context) {
  const { demo } = context;
  const { moveOutOffer } = await demo.accounts.landlord.api.get(getMoveOutPath(demo));
  await showArjun(context);
  const amount = createFormatters(context.language).formatMoney(
    moveOutOffer.amountMinor,
    demo.spaces.sinchon.currency,
  );
  await pressButton(context, 'moveOut.part.hint', { values: { ...moveOutOffer, amount } });
}

async function showStatementSheet(context) {
  await showPriya(context);
  const name = await context.translate('rentStatement.open');
  await context.page.getByRole('button', { name, exact: true }).click();
}

/** Shows a corrected and a deleted deposit entry, without changing the demo's data. */
async function showDepositChanges(context) {
  const { demo } = context;
  const path = `/spaces/${demo.spaces.mapo.id}/members/${demo.members.mapo.sita.id}/deposit`;
  const deposit = await demo.accounts.landlord.api.get(path);
  const [entry, ...otherEntries] = deposit.entries;
  const [memberId, instant] = [demo.spaces.mapo.member.id, `${demo.today}T01:00:00Z`];
  const correction = {
    correctedByMemberId: memberId,
    correctedAt: instant,
    previous: { ...entry, amountMinor: 50_000 },
  };
  await context.stubRequests(path, {
    ...deposit,
    entries: [{ ...entry, corrections: [correction] }, ...otherEntries],
    deletedEntries: [
      { ...entry, id: randomUUID(), deletedByMemberId: memberId, deletedAt: instant },
    ],
  });
  await createShowForMember('DepositDetail', 'mapo', 'sita')(context);
  await context.page.getByText(entry.note).last().scrollIntoViewIfNeeded();
}

/** Shows Arjun's move-out statement with the fields that `getChanges(statement)` returns. */
function showChangedStatement(getChanges) {
  return async (context) => {
    const { demo } = context;
    const path = getMoveOutPath(demo);
    const statement = await demo.accounts.landlord.api.get(path);
    await context.stubRequests(path, { ...statement, ...getChanges(statement) });
    await showArjun(context);
  };
}

const showPaidAhead = showChangedStatement(({ deposit }) => ({
  endDate: null,
  unpaidCharges: [],
  upcomingCharges: [],
  moveOutOffer: null,
  canSettle: false,
  refundMinor: deposit.heldMinor,
  prepaidRentMinor: 450_000,
}));

const showFutureEntry = showChangedStatement(({ deposit }) => ({
  deposit: {
    ...deposit,
    entries: deposit.entries.with(0, { ...deposit.entries[0], date: '2030-03-02' }),
  },
}));

function createScenes(account, showsByName) {
  return Object.entries(showsByName).map(([name, show]) => ({ name, account, show }));
}

export const tenantAccountScenes = [
  ...createScenes('landlord', {
    'tenant-account': showPriya,
    'tenant-account-credit': createShowForMember('TenantAccount', 'yeonnam', 'wei'),
    'tenant-account-sitting': createShowForMember('TenantAccount', 'yeonnam', 'choi'),
    'tenant-account-departed': createShowForMember('TenantAccount', 'yeonnam', 'emma'),
    'tenant-account-payment': pressAfter(showPriya, 'rentPayment.paidBy.transfer'),
    'tenant-account-statement': showStatementSheet,
    'rent-payment': pressAfter(showPriya, 'rentPayment.record'),
    'rent-refund': createShowForMember('RentPayment', 'yeonnam', 'wei', { isRefund: true }),
    'deposits-changes': showDepositChanges,
    'move-out-manager': showArjun,
    'move-out-paid-ahead': showPaidAhead,
    'move-out-future-entry': showFutureEntry,
    'move-out-date': pressAfter(showArjun, 'moveOut.changeEndDate', 'common.today'),
    'move-out-part-month': showPartMonth,
    'move-out-settle': pressAfter(showArjun, 'moveOut.deposit.refund'),
    'move-out-settled': createShowForMember('MoveOut', 'yeonnam', 'emma'),
  }),
  ...createScenes('sita', {
    'move-out-tenant': createShowForMember('MoveOut', 'mapo', 'sita'),
    'past-homes-empty': ({ navigate }) => navigate('PastHomes'),
  }),
  ...createScenes('stressLandlord', {
    'tenant-account-stress': createShowForMember('TenantAccount', 'stress', 'stressTenant'),
    'move-out-stress': createShowForMember('MoveOut', 'stress', 'stressTenant'),
  }),
  ...createScenes('emma', {
    'past-homes': ({ navigate }) => navigate('PastHomes'),
    'past-home': showPastHome,
    'past-home-deposit': pressAfter(showPastHome, 'pastHomes.depositHint'),
    'past-home-move-out': pressAfter(showPastHome, 'moveOut.title'),
  }),
  ...createScenes('priya', {
    'home-rent-due': ({ navigate }) => navigate('Home'),
    'rent-tenant-partly-paid': createShowForMember('Space', 'yeonnam', 'priya', { screen: 'Rent' }),
    'rent-tenant-cash': pressAfter(
      createShowForMember('Space', 'yeonnam', 'priya', { screen: 'Rent' }),
      'receipts.iPaid',
    ),
  }),
  ...createScenes('wei', {
    'rent-tenant-credit': createShowForMember('Space', 'yeonnam', 'wei', { screen: 'Rent' }),
  }),
];
