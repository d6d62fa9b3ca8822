import { randomUUID } from 'node:crypto';

// A row is [daysAgo, payer, title, amountMinor, category, split]. Without a split everyone shares
// equally; a split is an array of member keys, { percent } or { custom }.
const ROOM_SIZE_SPLIT = { percent: { sita: 25, minjun: 30, ayesha: 30, rafi: 15 } };

const MAPO_EXPENSES = [
  [86, 'minjun', 'Rice cooker', 89_000, 'household'],
  [81, 'sita', 'E-mart groceries', 74_300, 'groceries'],
  [76, 'ayesha', 'Water bill', 38_400, 'utilities', ROOM_SIZE_SPLIT],
  [70, 'rafi', 'Halal butcher, Itaewon', 56_000, 'groceries', ['sita', 'ayesha', 'rafi']],
  [65, 'sita', 'Bin bags and detergent', 23_900, 'household'],
  [57, 'ayesha', 'Costco run', 168_500, 'groceries'],
  [52, 'minjun', 'Building maintenance fee', 80_000, 'rent-other', ROOM_SIZE_SPLIT],
  [47, 'sita', 'Fried chicken night', 48_000, 'other'],
  [41, 'minjun', 'Winter kimchi', 62_000, 'groceries'],
  [36, 'ayesha', 'Window insulation film', 27_500, 'household'],
  [27, 'sita', 'E-mart groceries', 91_200, 'groceries'],
  [22, 'minjun', 'Building maintenance fee', 80_000, 'rent-other', ROOM_SIZE_SPLIT],
  [17, 'ayesha', 'Birthday cake for Minjun', 36_000, 'other', ['sita', 'ayesha', 'rafi']],
  [12, 'sita', 'Humidifier', 59_000, 'household'],
  [8, 'minjun', 'Water bill', 41_200, 'utilities', ROOM_SIZE_SPLIT],
  [
    6,
    'rafi',
    'Coupang order',
    45_000,
    'household',
    { custom: { sita: 12_000, ayesha: 8000, rafi: 25_000 } },
  ],
  [3, 'minjun', 'Mangwon Market vegetables', 28_000, 'groceries'],
  [1, 'sita', 'Rice and lentils', 72_000, 'groceries'],
];

const SINCHON_EXPENSES = [
  [66, 'hana', 'Drying rack', 32_000, 'household'],
  [44, 'arjun', 'Spices and atta', 47_500, 'groceries', ['arjun', 'nusrat']],
  [19, 'nusrat', 'Water bill', 29_700, 'utilities'],
  [7, 'hana', 'Homeplus groceries', 83_400, 'groceries'],
  [2, 'arjun', 'Toilet paper', 18_900, 'household'],
];

const BUSAN_EXPENSES = [
  [16, 'minjun', 'KTX tickets', 598_000, 'other'],
  [15, 'hana', 'Haeundae guesthouse', 340_000, 'rent-other'],
  [15, 'sita', 'Jagalchi seafood dinner', 185_000, 'other'],
  [14, 'ayesha', 'Sky Capsule', 70_000, 'other', ['sita', 'ayesha', 'hana']],
  [14, 'tom', 'Beach snacks', 31_500, 'groceries'],
];

const STRESS_EXPENSES = [
  [
    4,
    'stressTenant',
    'Replacement of the boiler, all radiators and the underfloor pipes',
    3_000_000_000,
    'household',
  ],
  [2, 'guest1', 'Groceries', 900_000_000, 'groceries'],
];

const BANK_DETAILS = {
  mapo: {
    sita: {
      bankName: 'Woori Bank',
      accountNumber: '1002-845-317290',
      accountHolder: 'Sita Gurung',
    },
  },
  busan: {
    minjun: {
      bankName: 'KakaoBank',
      accountNumber: '3333-07-5821946',
      accountHolder: 'Kim Minjun',
    },
  },
};

function buildSplit(members, split) {
  if (Array.isArray(split)) {
    return {
      splitMode: 'equal',
      participants: split.map((key) => ({ memberId: members[key].id })),
    };
  }
  const participants = Object.entries(split.percent ?? split.custom).map(([key, value]) => ({
    memberId: members[key].id,
    ...(split.percent ? { basisPoints: value * 100 } : { shareMinor: value }),
  }));
  return { splitMode: split.percent ? 'percent' : 'custom', participants };
}

/** Returns functions that schedule ledger entries in the space `spaceKey`. */
function createLedgerScheduler({ schedule, accounts, spaces, members: membersBySpace }, spaceKey) {
  const path = `/spaces/${spaces[spaceKey].id}`;
  const members = membersBySpace[spaceKey];
  const housemateKeys = Object.keys(members).filter((key) => !/landlord/i.test(key));
  // A guest has no account, so the first housemate with one acts for them.
  const getApi = (key) =>
    (accounts[key] ?? accounts[housemateKeys.find((other) => accounts[other])]).api;

  /** Returns the id that the expense will have. */
  function scheduleExpense([daysAgo, payer, title, amountMinor, category, split = housemateKeys]) {
    const id = randomUUID();
    schedule({ daysAgo, time: `${17 + (daysAgo % 5)}:${10 + (daysAgo % 50)}` }, ({ date }) =>
      getApi(payer).post(`${path}/expenses`, {
        id,
        title,
        amountMinor,
        category,
        expenseDate: date,
        payerMemberId: members[payer].id,
        ...buildSplit(members, split),
      }),
    );
    return id;
  }

  function scheduleEdit(daysAgo, editor, expenseId, changes) {
    schedule({ daysAgo, time: '22:40' }, async () => {
      const expensePath = `${path}/expenses/${expenseId}`;
      const expense = await getApi(editor).get(expensePath);
      await getApi(editor).put(expensePath, {
        ...expense,
        participants: expense.shares,
        ...changes,
      });
    });
  }

  function scheduleDeletion(daysAgo, editor, expenseId) {
    schedule({ daysAgo, time: '22:50' }, () =>
      getApi(editor).delete(`${path}/expenses/${expenseId}`),
    );
  }

  /** The senders settle the first `transferCount` transfers of the plan, or all of them. */
  function scheduleSettlements(daysAgo, transferCount) {
    schedule({ daysAgo, time: '09:20' }, async () => {
      const { transfers } = await getApi(housemateKeys[0]).post(`${path}/settlement-plan`);
      for (const transfer of transfers.slice(0, transferCount)) {
        const sender = Object.keys(members).find(
          (key) => members[key].id === transfer.fromMemberId,
        );
        await getApi(sender).post(`${path}/settlements`, {
          ...transfer,
          id: randomUUID(),
          transferId: transfer.id,
        });
      }
    });
  }

  function scheduleBankDetails() {
    for (const [key, bankDetails] of Object.entries(BANK_DETAILS[spaceKey])) {
      schedule({ daysAgo: 80 }, () => getApi(key).put(`${path}/own-bank-details`, bankDetails));
    }
  }

  return {
    scheduleExpense,
    scheduleEdit,
    scheduleDeletion,
    scheduleSettlements,
    scheduleBankDetails,
  };
}

export function seedLedger(demo) {
  const mapo = createLedgerScheduler(demo, 'mapo');
  MAPO_EXPENSES.forEach(mapo.scheduleExpense);
  mapo.scheduleBankDetails();
  mapo.scheduleSettlements(60);
  mapo.scheduleSettlements(30);
  const mistypedId = mapo.scheduleExpense([2, 'ayesha', 'Cleaning supplies', 1900, 'other']);
  mapo.scheduleEdit(2, 'ayesha', mistypedId, { amountMinor: 19_000, category: 'household' });
  const duplicateId = mapo.scheduleExpense([1, 'sita', 'Rice', 72_000, 'groceries']);
  mapo.scheduleDeletion(1, 'sita', duplicateId);

  const sinchon = createLedgerScheduler(demo, 'sinchon');
  SINCHON_EXPENSES.forEach(sinchon.scheduleExpense);
  sinchon.scheduleSettlements(35);

  const busan = createLedgerScheduler(demo, 'busan');
  BUSAN_EXPENSES.forEach(busan.scheduleExpense);
  busan.scheduleBankDetails();
  busan.scheduleSettlements(9, 1);

  if (demo.includesStressData) {
    const stress = createLedgerScheduler(demo, 'stress');
    STRESS_EXPENSES.forEach(stress.scheduleExpense);
    stress.scheduleSettlements(1, 1);
  }
}
