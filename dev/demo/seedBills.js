import { randomUUID } from 'node:crypto';
import { addCalendarDays, addPeriods, getPeriod } from '@hanjip/domain/dates';

/** One amount per month of the gas bill, except the latest, which is left for Sita to enter. */
const GAS_AMOUNTS_MINOR = [38_400, 61_200, 74_800];

function getDayOfMonth(date) {
  return Number(date.slice(8));
}

function createEqualSplit(payer, participants) {
  return {
    payerMemberId: payer.id,
    splitMode: 'equal',
    participants: participants.map(({ id }) => ({ memberId: id })),
  };
}

function createSplitAmongEveryone(payer, splitMode) {
  return { payerMemberId: payer.id, splitMode, isForEveryone: true, participants: [] };
}

function createBill(account, space, fields) {
  const bill = { id: randomUUID(), category: 'utilities', ...fields };
  return account.api.post(`/spaces/${space.id}/bills`, bill);
}

function scheduleFixedBills({ schedule, accounts, spaces, members, today }) {
  const { sita, minjun, ayesha } = members.mapo;
  schedule({ monthsAgo: 3, day: 1 }, async ({ period }) => {
    await createBill(accounts.ayesha, spaces.mapo, {
      title: 'Internet',
      amountMinor: 33_000,
      dueDay: getDayOfMonth(addCalendarDays(today, 2)),
      ...createSplitAmongEveryone(ayesha, 'equal'),
    });
    await createBill(accounts.sita, spaces.mapo, {
      title: 'Water purifier',
      category: 'household',
      amountMinor: 24_000,
      dueDay: 20,
      payerMemberId: sita.id,
      splitMode: 'shares',
      participants: [
        { memberId: sita.id, weight: 1 },
        { memberId: minjun.id, weight: 2 },
        { memberId: ayesha.id, weight: 1 },
      ],
    });
    await createBill(accounts.minjun, spaces.mapo, {
      title: 'Sofa instalment',
      category: 'household',
      amountMinor: 45_000,
      dueDay: 15,
      endPeriod: addPeriods(period, 1),
      ...createEqualSplit(minjun, [sita, minjun, ayesha]),
    });
  });
}

/** Enters the amount of a waiting period with the split that the server offers for it. */
async function enterAmount(account, space, { billId, period, ...fields }) {
  const path = `/spaces/${space.id}/bills`;
  const { items } = await account.api.get(path);
  const { title, category, waitingPeriods } = items.find(({ id }) => id === billId);
  const { split } = waitingPeriods.find((waitingPeriod) => waitingPeriod.period === period);
  const expense = { id: randomUUID(), title, category, ...split, ...fields };
  await account.api.post(`${path}/${billId}/periods/${period}/expense`, expense);
}

function scheduleVariableBill({ schedule, runDueJobs, accounts, spaces, members, today }) {
  const latestDueDate = addCalendarDays(today, -1);
  const dueDay = getDayOfMonth(latestDueDate);
  const billId = randomUUID();

  schedule({ monthsAgo: 3, day: 1 }, () =>
    createBill(accounts.sita, spaces.mapo, {
      id: billId,
      title: 'City gas',
      amountMinor: null,
      dueDay,
      ...createSplitAmongEveryone(members.mapo.sita, 'days'),
    }),
  );
  schedule({ daysAgo: 1, time: '09:05' }, () => runDueJobs());
  GAS_AMOUNTS_MINOR.forEach((amountMinor, index) => {
    const monthsAgo = GAS_AMOUNTS_MINOR.length - index;
    schedule({ monthsAgo, day: dueDay, time: '19:00' }, async ({ date, period }) => {
      if (period === getPeriod(latestDueDate)) return;
      const fields = { billId, period, amountMinor, expenseDate: date };
      await enterAmount(accounts.sita, spaces.mapo, fields);
    });
  });
}

/** A guest with a percentage is removed before the first due date, so that month awaits the fix. */
function schedulePausedBill({ schedule, accounts, spaces, members, today }) {
  const { arjun, nusrat, hana } = members.sinchon;
  const path = `/spaces/${spaces.sinchon.id}`;
  schedule({ daysAgo: 3 }, async () => {
    const guest = await accounts.hana.api.post(`${path}/guests`, {
      id: randomUUID(),
      name: 'Yuki',
    });
    await createBill(accounts.hana, spaces.sinchon, {
      title: 'Netflix',
      category: 'other',
      amountMinor: 17_000,
      dueDay: getDayOfMonth(addCalendarDays(today, -1)),
      payerMemberId: hana.id,
      splitMode: 'percent',
      participants: [arjun, nusrat, hana, guest].map(({ id }) => ({
        memberId: id,
        basisPoints: 2500,
      })),
    });
    await accounts.landlord.api.delete(`${path}/members/${guest.id}`);
  });
}

function scheduleStressBill({ schedule, accounts, spaces, members, today }) {
  const { stressLandlord, stressTenant, guest1 } = members.stress;
  schedule({ daysAgo: 2 }, () =>
    createBill(accounts.stressTenant, spaces.stress, {
      title: 'Shared maintenance contract for the lifts, boiler and garden',
      amountMinor: 3_000_000_000,
      dueDay: getDayOfMonth(addCalendarDays(today, 10)),
      ...createEqualSplit(stressLandlord, [stressTenant, guest1]),
    }),
  );
}

export function seedBills(demo) {
  scheduleFixedBills(demo);
  scheduleVariableBill(demo);
  schedulePausedBill(demo);
  if (demo.includesStressData) scheduleStressBill(demo);
}
