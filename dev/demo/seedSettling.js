import { randomUUID } from 'node:crypto';

/** Sita and Hana shared one expense on an earlier trip and settled it, and Sita archived the group. */
function scheduleArchivedTrip({ schedule, accounts, spaces, members }) {
  const path = `/spaces/${spaces.seoraksan.id}`;
  const { sita, hana } = members.seoraksan;

  schedule({ daysAgo: 75, time: '18:30' }, ({ date }) =>
    accounts.sita.api.post(`${path}/expenses`, {
      id: randomUUID(),
      title: 'Guesthouse',
      amountMinor: 84_000,
      category: 'lodging',
      expenseDate: date,
      payerMemberId: sita.id,
      splitMode: 'equal',
      participants: [{ memberId: sita.id }, { memberId: hana.id }],
    }),
  );
  schedule({ daysAgo: 73, time: '12:10' }, () =>
    accounts.hana.api.post(`${path}/settlements`, {
      id: randomUUID(),
      fromMemberId: hana.id,
      toMemberId: sita.id,
      amountMinor: 42_000,
      note: 'Cash, on the bus home',
    }),
  );
  schedule({ daysAgo: 70 }, () => accounts.sita.api.put(`${path}/archive`));
}

/** The organiser of the Busan trip reminds each debtor who has an account. */
function scheduleReminders({ schedule, accounts, spaces, members }) {
  const path = `/spaces/${spaces.busan.id}`;
  const { api } = accounts.minjun;
  const friendIds = ['sita', 'ayesha', 'hana'].map((key) => members.busan[key].id);

  schedule({ daysAgo: 1, time: '20:05' }, async () => {
    const { items: balances } = await api.get(`${path}/balances`);
    for (const { memberId, netMinor } of balances) {
      if (netMinor >= 0 || !friendIds.includes(memberId)) continue;
      const reminder = { id: randomUUID(), debtorMemberId: memberId, kind: 'balance' };
      await api.post(`${path}/reminders`, reminder);
    }
  });
}

export function seedSettling(demo) {
  scheduleArchivedTrip(demo);
  scheduleReminders(demo);
}
