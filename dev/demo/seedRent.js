import { randomUUID } from 'node:crypto';
import { calculateDueDate } from '@hanjip/domain/dates';
import { drawTransferReceipt } from './drawTransferReceipt.js';

const RENT_BANK_DETAILS = {
  bankName: 'Hangang Bank',
  accountNumber: '110-482-390217',
  accountHolder: 'Jiyoung Park',
};

const PAYMENT_TIME = '08:40';
const REVIEW_TIME = '19:10';

/** Returns functions that schedule steps on one tenant's charge for the month of `relativeDate`. */
function createTenantSteps({ schedule, accounts, spaces, today }, spaceKey, accountKey) {
  const path = `/spaces/${spaces[spaceKey].id}`;
  const tenant = accounts[accountKey];
  const landlordApi = accounts.landlord.api;

  function scheduleOnCharge(relativeDate, time, step) {
    schedule({ ...relativeDate, time }, async ({ date, period }) => {
      const { items } = await tenant.api.get(`${path}/rent-charges?period=${period}`);
      const [charge] = items;
      await step({ charge, chargePath: `${path}/rent-charges/${charge.id}`, date });
    });
  }

  return {
    upload: (relativeDate, { isBlurred = false } = {}) =>
      scheduleOnCharge(relativeDate, PAYMENT_TIME, async ({ charge, chargePath, date }) => {
        const jpeg = await drawTransferReceipt({
          senderName: tenant.profile.displayName,
          bankDetails: RENT_BANK_DETAILS,
          charge,
          date,
          time: PAYMENT_TIME,
          isBlurred,
        });
        const form = new FormData();
        form.append('id', randomUUID());
        form.append('file', new Blob([jpeg], { type: 'image/jpeg' }), 'receipt.jpg');
        await tenant.api.post(`${chargePath}/receipts`, form);
      }),

    review: (relativeDate, rejectReason) =>
      scheduleOnCharge(relativeDate, REVIEW_TIME, ({ charge }) =>
        landlordApi.post(`${path}/receipts/${charge.latestReceipt.id}/decision`, {
          decision: rejectReason ? 'rejected' : 'verified',
          rejectReason,
        }),
      ),

    markPaid: (relativeDate) =>
      scheduleOnCharge(relativeDate, REVIEW_TIME, ({ chargePath }) =>
        landlordApi.put(`${chargePath}/payment`),
      ),

    voidCharge: (relativeDate) =>
      scheduleOnCharge(relativeDate, REVIEW_TIME, ({ chargePath }) =>
        landlordApi.put(`${chargePath}/void`),
      ),

    /** Moves this month's due date to its last day if the charge would be overdue today. */
    preventOverdue: () =>
      scheduleOnCharge({ monthsAgo: 0, day: 1 }, PAYMENT_TIME, async ({ charge, chargePath }) => {
        if (today <= charge.dueDate) return;
        const dueDate = calculateDueDate(charge.period, 31);
        await landlordApi.patch(chargePath, { amountMinor: charge.amountMinor, dueDate });
      }),
  };
}

function payByTransfer(tenantSteps, relativeDate) {
  tenantSteps.upload(relativeDate);
  tenantSteps.review(relativeDate);
}

/** This month: Sita's receipt is rejected, Minjun's is submitted and Ayesha's rent is paid. */
function seedMapoRent(demo) {
  const [sita, minjun, ayesha] = ['sita', 'minjun', 'ayesha'].map((accountKey) =>
    createTenantSteps(demo, 'mapo', accountKey),
  );
  minjun.upload({ monthsAgo: 1, day: 23 }, { isBlurred: true });
  minjun.review({ monthsAgo: 1, day: 23 }, 'amount_unreadable');
  for (const monthsAgo of [3, 2, 1]) {
    payByTransfer(ayesha, { monthsAgo, day: 21 });
    payByTransfer(sita, { monthsAgo, day: 23 });
    payByTransfer(minjun, { monthsAgo, day: 24 });
  }

  const yesterdayOrFirstDay = { monthsAgo: 0, day: Math.max(1, Number(demo.today.slice(-2)) - 1) };
  payByTransfer(ayesha, yesterdayOrFirstDay);
  sita.preventOverdue();
  sita.upload(yesterdayOrFirstDay, { isBlurred: true });
  sita.review(yesterdayOrFirstDay, 'amount_unreadable');
  minjun.upload({ daysAgo: 0 });
}

/** Arjun is paid up, Nusrat pays cash and is pending, and Hana is overdue since last month. */
function seedSinchonRent(demo) {
  const [arjun, nusrat, hana] = ['arjun', 'nusrat', 'hana'].map((accountKey) =>
    createTenantSteps(demo, 'sinchon', accountKey),
  );
  for (const monthsAgo of [3, 2, 1, 0]) payByTransfer(arjun, { monthsAgo, day: 4 });
  for (const monthsAgo of [3, 2]) payByTransfer(hana, { monthsAgo, day: 4 });
  nusrat.voidCharge({ monthsAgo: 3, day: 1 });
  for (const monthsAgo of [2, 1]) nusrat.markPaid({ monthsAgo, day: 4 });
  nusrat.preventOverdue();
}

/** Leaves a charge in every state, on whatever day it runs. */
export async function seedRent(demo) {
  for (const space of [demo.spaces.mapo, demo.spaces.sinchon]) {
    await demo.accounts.landlord.api.patch(`/spaces/${space.id}`, {
      bankDetails: RENT_BANK_DETAILS,
    });
  }
  seedMapoRent(demo);
  seedSinchonRent(demo);
}
