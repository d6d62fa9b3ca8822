import { randomUUID } from 'node:crypto';
import { addPeriods, calculateDueDate } from '@hanjip/domain/dates';

const MOVE_IN_TIME = { monthsAgo: 3, day: 1 };

/** Nusrat has paid only a part of her deposit. Arjun has a deduction and moves out next month. */
export function seedDeposits({ schedule, accounts, spaces, members, includesStressData }) {
  function getMemberPath(spaceKey, memberKey) {
    return `/spaces/${spaces[spaceKey].id}/members/${members[spaceKey][memberKey].id}`;
  }

  function scheduleEntry(time, [spaceKey, memberKey], entry, manager = accounts.landlord) {
    const entriesPath = `${getMemberPath(spaceKey, memberKey)}/deposit/entries`;
    schedule(time, ({ date }) =>
      manager.api.post(entriesPath, { id: randomUUID(), type: 'paid', date, ...entry }),
    );
  }

  scheduleEntry(MOVE_IN_TIME, ['mapo', 'sita'], { amountMinor: 300_000, note: 'At signing' });
  scheduleEntry({ monthsAgo: 3, day: 4 }, ['mapo', 'sita'], { amountMinor: 2_700_000 });
  scheduleEntry(MOVE_IN_TIME, ['mapo', 'minjun'], { amountMinor: 5_000_000 });
  scheduleEntry(MOVE_IN_TIME, ['mapo', 'ayesha'], { amountMinor: 3_000_000 });
  scheduleEntry(MOVE_IN_TIME, ['sinchon', 'arjun'], { amountMinor: 5_000_000 });
  scheduleEntry(MOVE_IN_TIME, ['sinchon', 'hana'], { amountMinor: 5_000_000 });
  scheduleEntry(MOVE_IN_TIME, ['sinchon', 'nusrat'], {
    amountMinor: 2_000_000,
    note: 'The rest follows with the spring scholarship',
  });
  scheduleEntry({ monthsAgo: 1, day: 12 }, ['mapo', 'sita'], {
    type: 'deduction',
    amountMinor: 30_000,
    note: 'Replacement door card',
  });
  scheduleEntry({ daysAgo: 6 }, ['sinchon', 'arjun'], {
    type: 'deduction',
    amountMinor: 120_000,
    note: 'Cracked window pane',
  });

  schedule({ daysAgo: 4 }, async ({ period }) => {
    const { api } = accounts.landlord;
    const tenancyPath = `${getMemberPath('sinchon', 'arjun')}/tenancy`;
    const endDate = calculateDueDate(addPeriods(period, 1), 31);
    await api.put(tenancyPath, { ...(await api.get(tenancyPath)), endDate });
  });

  if (includesStressData) {
    const entry = { amountMinor: 3_000_000_000 };
    scheduleEntry(MOVE_IN_TIME, ['stress', 'stressTenant'], entry, accounts.stressLandlord);
  }
}
