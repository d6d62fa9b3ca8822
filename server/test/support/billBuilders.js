import { randomUUID } from 'node:crypto';
import { createResource, listItems } from './apiClient.js';
import { assertStatus } from './assertions.js';
import { createProperty } from './builders.js';
import { setSeoulTime } from './clock.js';
import { listInbox } from './notificationBuilders.js';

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
