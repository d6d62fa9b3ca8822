import { randomUUID } from 'node:crypto';
import { addPeriods, calculateDueDate, getPeriod } from '@hanjip/domain/dates';
import { toTenancyRequest } from '@hanjip/domain/rentTerms';

const OPENING_TIME = { monthsAgo: 3, day: 1 };

/** Returns the landlord's steps on the tenants of Yeonnam House, who are named by member key. */
function createLandlordSteps({ accounts, spaces, members }) {
  const { api } = accounts.landlord;
  const path = `/spaces/${spaces.yeonnam.id}`;
  const getMemberPath = (memberKey) => `${path}/members/${members.yeonnam[memberKey].id}`;
  const post = (resourcePath, fields) => api.post(resourcePath, { id: randomUUID(), ...fields });

  async function changeTerms(memberKey, changes) {
    const tenancyPath = `${getMemberPath(memberKey)}/tenancy`;
    await api.put(tenancyPath, { ...toTenancyRequest(await api.get(tenancyPath)), ...changes });
  }

  return {
    changeTerms,

    async addTenant(memberKey, { name, ...terms }) {
      members.yeonnam[memberKey] = await post(`${path}/tenants`, { name });
      await changeTerms(memberKey, terms);
    },

    pay: (memberKey, fields) =>
      post(`${getMemberPath(memberKey)}/rent-payments`, { method: 'transfer', ...fields }),

    billCost: (memberKeys, fields) =>
      post(`${path}/rent-costs`, {
        splitMode: 'equal',
        participants: memberKeys.map((memberKey) => ({ memberId: members.yeonnam[memberKey].id })),
        ...fields,
      }),

    async moveOut(memberKey, { date, deduction }) {
      const memberPath = getMemberPath(memberKey);
      await changeTerms(memberKey, { endDate: date });
      const { moveOutOffer } = await api.get(`${memberPath}/move-out`);
      await changeTerms(memberKey, { moveOutPart: moveOutOffer });
      await post(`${memberPath}/deposit/entries`, { type: 'deduction', date, ...deduction });
      const { refundMinor } = await api.get(`${memberPath}/move-out`);
      await post(`${memberPath}/move-out`, { refundMinor });
      await api.delete(memberPath);
    },
  };
}

/**
 * Yeonnam House: Priya has paid half of this month, which has a fee and a billed cost. Wei is in
 * credit, and has a rent change ahead. Choi has no account, and Emma's move-out has left 302 vacant.
 */
export function seedRentAccounts(demo) {
  const { schedule } = demo;
  const { addTenant, billCost, changeTerms, moveOut, pay } = createLandlordSteps(demo);
  const currentPeriod = getPeriod(demo.today);

  function schedulePayment(memberKey, [monthsAgo, day], fields) {
    schedule({ monthsAgo, day }, ({ date }) => pay(memberKey, { paidDate: date, ...fields }));
  }

  schedule(OPENING_TIME, ({ period }) =>
    addTenant('choi', {
      name: 'Choi Dohyun',
      room: '301',
      monthlyRentMinor: 420_000,
      depositAgreedMinor: 3_000_000,
      depositHeldMinor: 3_000_000,
      startDate: `${addPeriods(period, -7)}-01`,
      endDate: calculateDueDate(addPeriods(currentPeriod, 2), 31),
      paidThroughPeriod: addPeriods(period, -1),
    }),
  );

  for (const monthsAgo of [3, 2, 1]) {
    schedulePayment('priya', [monthsAgo, 4], { amountMinor: 500_000 });
    schedulePayment('choi', [monthsAgo, 5], { amountMinor: 420_000, method: 'cash' });
  }
  for (const monthsAgo of [3, 2]) {
    schedulePayment('wei', [monthsAgo, 3], { amountMinor: 480_000 });
    schedulePayment('emma', [monthsAgo, 5], { amountMinor: 460_000 });
  }
  schedulePayment('wei', [1, 3], {
    amountMinor: 1_950_000,
    note: 'Four months, before going home',
  });
  schedulePayment('priya', [0, 4], { amountMinor: 265_000, note: 'The rest on payday' });
  schedulePayment('choi', [0, 5], { amountMinor: 450_000, method: 'cash' });

  schedule({ monthsAgo: 2, day: 20 }, ({ date }) =>
    moveOut('emma', { date, deduction: { amountMinor: 80_000, note: 'Deep cleaning' } }),
  );
  schedule({ monthsAgo: 1, day: 18 }, () =>
    billCost(['priya', 'wei', 'choi'], { title: 'Electricity', amountMinor: 90_000 }),
  );
  schedule({ monthsAgo: 1, day: 20 }, () => {
    const period = addPeriods(currentPeriod, 3);
    const rentChange = { period, monthlyRentMinor: 450_000, maintenanceFeeMinor: 50_000 };
    return changeTerms('wei', { rentChange });
  });
}
