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
      ...createEqualSplit(ayesha, [sita, minjun, ayesha]),
    });
    await createBill(accounts.sita, spaces.mapo, {
      title: 'Water purifier',
      category: 'household',
      amountMinor: 24_000,
      dueDay: 20,
      ...createEqualSplit(sita, [sita, minjun, ayesha]),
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

function scheduleVariableBill({ schedule, runDueJobs, accounts, spaces, members, today }) {
  const { sita, minjun, ayesha } = members.mapo;
  const latestDueDate = addCalendarDays(today, -1);
  const dueDay = getDayOfMonth(latestDueDate);
  const billId = randomUUID();
  const path = `/spaces/${spaces.mapo.id}/bills`;
  const expenseFields = {
    title: 'City gas',
    category: 'utilities',
    ...createEqualSplit(sita, [sita, minjun, ayesha]),
  };

  schedule({ monthsAgo: 3, day: 1 }, () =>
    accounts.sita.api.post(path, { ...expenseFields, id: billId, amountMinor: null, dueDay }),
  );
  schedule({ daysAgo: 1, time: '09:05' }, () => runDueJobs());
  GAS_AMOUNTS_MINOR.forEach((amountMinor, index) => {
    const monthsAgo = GAS_AMOUNTS_MINOR.length - index;
    schedule({ monthsAgo, day: dueDay, time: '19:00' }, async ({ date, period }) => {
      if (period === getPeriod(latestDueDate)) return;
      const expense = { ...expenseFields, id: randomUUID(), amountMinor, expenseDate: date };
      await accounts.sita.api.post(`${path}/${billId}/periods/${period}/expense`, expense);
    });
  });
}

/** A guest who is removed before the bill's first due date leaves it paused. */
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
      dueDay: getDayOfMonth(addCalendarDays(today, 10)),
      ...createEqualSplit(hana, [arjun, nusrat, hana, guest]),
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
