import { randomUUID } from 'node:crypto';
import { listInbox } from '../notifications/notificationBuilders.js';
import { assertStatus } from '../support/assertions.js';
import { createProperty, keepSessionsAlive } from '../support/builders.js';

/**
 * Creates a property in Seoul with three tenants and helpers for its bills. A bill defaults to
 * ₩33,000 due on the 25th, created and paid by `payer`, and shared equally with `participant`.
 */
export async function createBillProperty(server, propertyFields) {
  const property = await createProperty(server, { tenantCount: 3, ...propertyFields });
  const { path, landlord } = property;
  const [payer, participant, bystander] = property.tenants;
  const split = {
    payerMemberId: payer.memberId,
    splitMode: 'equal',
    participants: [{ memberId: payer.memberId }, { memberId: participant.memberId }],
  };

  function buildBill(fields) {
    const details = { title: 'Internet', category: 'utilities', amountMinor: 33_000, dueDay: 25 };
    return { id: randomUUID(), ...details, ...split, ...fields };
  }

  async function listItems(resource) {
    return assertStatus(await landlord.get(`${path}/${resource}`), 200).items;
  }

  return {
    ...property,
    payer,
    participant,
    bystander,
    buildBill,
    buildExpense: (fields) => buildBill({ expenseDate: '2027-03-25', ...fields }),
    createBill: async (fields, creator = payer) =>
      assertStatus(await creator.post(`${path}/bills`, buildBill(fields)), 201),
    updateBill: (bill, fields, editor = payer) =>
      editor.put(`${path}/bills/${bill.id}`, { ...bill, ...fields }),
    leave: async (user) => assertStatus(await user.delete(`${path}/members/${user.memberId}`), 204),
    listBills: () => listItems('bills'),
    listExpenses: () => listItems('expenses'),
    listExpenseDates: async () =>
      (await listItems('expenses')).map(({ expenseDate }) => expenseDate).toReversed(),
  };
}

/** `localTime` is 'YYYY-MM-DDTHH:mm' in Seoul. */
export async function setSeoulTime(server, localTime) {
  server.clock.set(`${localTime}:00+09:00`);
  await keepSessionsAlive(server);
}

export async function runJobsAt(server, ...localTimes) {
  for (const localTime of localTimes) {
    await setSeoulTime(server, localTime);
    await server.runDueJobs();
  }
}

/** Returns the types of the user's bill reminders, oldest first. */
export async function listReminderTypes(user) {
  const types = (await listInbox(user)).map(({ type }) => type);
  return types.filter((type) => type.startsWith('bill_')).toReversed();
}
