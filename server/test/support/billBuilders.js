import { randomUUID } from 'node:crypto';
import { createResource, getBody, listItems } from './apiClient.js';
import { assertStatus } from './assertions.js';
import { createProperty } from './builders.js';
import { setSeoulTime } from './clock.js';
import { listInbox } from './notificationBuilders.js';
import { putTenancy } from './rentBuilders.js';

/** `values` is one participant field with a value for each user, such as `{ weight: [2, 1] }`. */
export function buildParticipants(users, values = {}) {
  const [field] = Object.keys(values);
  return users.map(({ memberId }, index) =>
    field ? { memberId, [field]: values[field][index] } : { memberId },
  );
}

function getShare({ shares }, user) {
  return shares.find(({ memberId }) => memberId === user.memberId)?.shareMinor ?? 0;
}

/**
 * Creates a property in Seoul with three tenants, and functions for its bills. A bill defaults to
 * ₩33,000 due on the 25th, created and paid by `payer`, and shared equally with `participant`.
 */
export async function createBillProperty(server, propertyFields) {
  const property = await createProperty(server, { tenantCount: 3, ...propertyFields });
  const { path, landlord } = property;
  const [payer, participant, nonParticipant] = property.tenants;
  const split = {
    payerMemberId: payer.memberId,
    splitMode: 'equal',
    participants: [{ memberId: payer.memberId }, { memberId: participant.memberId }],
  };

  function buildBill(fields) {
    const details = { title: 'Internet', category: 'utilities', amountMinor: 33_000, dueDay: 25 };
    return { id: randomUUID(), ...details, ...split, ...fields };
  }

  const listResource = (resource) => listItems(landlord, `${path}/${resource}`);

  return {
    ...property,
    payer,
    participant,
    nonParticipant,
    buildBill,
    buildExpense: (fields) => buildBill({ expenseDate: '2027-03-25', ...fields }),
    createBill: (fields, creator = payer) =>
      createResource(creator, `${path}/bills`, buildBill(fields)),
    updateBill: (bill, fields, editor = payer) =>
      editor.put(`${path}/bills/${bill.id}`, { ...bill, ...fields }),
    leave: async (user) => assertStatus(await user.delete(`${path}/members/${user.memberId}`), 204),
    setMoveDates: (tenant, dates) =>
      getBody(putTenancy(property, tenant, { monthlyRentMinor: null, ...dates })),
    /** Returns the three tenants' shares of each expense, oldest first. */
    listShares: async () =>
      (await listResource('expenses'))
        .map((expense) => property.tenants.map((tenant) => getShare(expense, tenant)))
        .toReversed(),
    listBills: () => listResource('bills'),
    listExpenses: () => listResource('expenses'),
    listExpenseDates: async () =>
      (await listResource('expenses')).map(({ expenseDate }) => expenseDate).toReversed(),
  };
}

/** Each of `localTimes` is 'YYYY-MM-DDTHH:mm' in Seoul. */
export async function runJobsAt(server, ...localTimes) {
  for (const localTime of localTimes) {
    await setSeoulTime(server, ...localTime.split('T'));
    await server.runDueJobs();
  }
}

/** Returns the types of the user's bill reminders, oldest first. */
export async function listReminderTypes(user) {
  const types = (await listInbox(user)).map(({ type }) => type);
  return types.filter((type) => type.startsWith('bill_')).toReversed();
}
