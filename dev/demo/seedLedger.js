import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '@hanjip/domain/dates';
import { toExpenseInput } from '@hanjip/domain/expenses';
import { getSplitMode, SPLIT_MODES } from '@hanjip/domain/splits';

import { drawShopReceipt } from './drawShopReceipt.js';
import {
  BUSAN_EXPENSES,
  MAPO_EXPENSES,
  SINCHON_EXPENSES,
  STRESS_EXPENSES,
} from './ledgerExpenses.js';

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

/** The request's value of one unit in the option of each mode that has values. */
const SCALE_BY_SPLIT_MODE = { percent: 100, custom: 1, shares: 1, days: 1 };

/** Returns the request fields for the `options` of a row. A period is the 30 days up to `date`. */
function buildOptionFields({ members, housemateKeys, date }, options) {
  const { equal = housemateKeys, items, payers, isRefund, note, original } = options;
  const getId = (key) => members[key].id;
  const buildRows = (values, field, scale = 1) =>
    Object.entries(values).map(([key, value]) => ({
      memberId: getId(key),
      [field]: value * scale,
    }));

  const splitMode = SPLIT_MODES.find((mode) => mode in options) ?? 'equal';
  const { participantField } = getSplitMode(splitMode);
  return {
    splitMode,
    participants: participantField
      ? buildRows(options[splitMode], participantField, SCALE_BY_SPLIT_MODE[splitMode])
      : equal.map((key) => ({ memberId: getId(key) })),
    periodStartDate: addCalendarDays(date, -29),
    periodEndDate: date,
    items: items?.map(([title, amountMinor, keys]) => ({
      title,
      amountMinor,
      memberIds: keys.map(getId),
    })),
    payers: payers && buildRows(payers, 'paidMinor'),
    isRefund,
    note,
    original,
  };
}

async function uploadReceipt(api, expensePath, jpeg) {
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('file', new Blob([jpeg], { type: 'image/jpeg' }), 'receipt.jpg');
  await api.post(`${expensePath}/photos`, form);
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
  function scheduleExpense([daysAgo, payer, title, amountMinor, category, options = {}]) {
    const id = randomUUID();
    schedule(
      { daysAgo, time: `${17 + (daysAgo % 5)}:${10 + (daysAgo % 50)}` },
      async ({ date }) => {
        const expense = await getApi(payer).post(`${path}/expenses`, {
          id,
          title,
          amountMinor,
          category,
          expenseDate: date,
          payerMemberId: members[payer].id,
          ...buildOptionFields({ members, housemateKeys, date }, options),
        });
        if (options.receiptLines) {
          const jpeg = await drawShopReceipt(expense, options.receiptLines);
          await uploadReceipt(getApi(payer), `${path}/expenses/${id}`, jpeg);
        }
      },
    );
    return id;
  }

  function scheduleEdit(daysAgo, editor, expenseId, changes) {
    schedule({ daysAgo, time: '22:40' }, async () => {
      const expensePath = `${path}/expenses/${expenseId}`;
      const expense = await getApi(editor).get(expensePath);
      await getApi(editor).put(expensePath, {
        ...toExpenseInput(expense),
        version: expense.version,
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
