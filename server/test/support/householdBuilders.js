import { randomUUID } from 'node:crypto';
import { assertStatus } from './assertions.js';
import { buildExpense } from './ledgerBuilders.js';

/** Adds an expense after which `debtorMemberId` owes `payer` the whole amount. */
export async function addDebt(payer, path, { debtorMemberId, amountMinor = 10_000 }) {
  const request = buildExpense(payer, [{ memberId: debtorMemberId }], { amountMinor });
  return assertStatus(await payer.post(`${path}/expenses`, request), 201);
}

export async function createPersonalInvite(user, path, fields) {
  return assertStatus(await user.post(`${path}/invites`, { id: randomUUID(), ...fields }), 201);
}

export async function setTenancy(manager, path, { memberId, ...fields }) {
  const response = await manager.put(`${path}/members/${memberId}/tenancy`, {
    monthlyRentMinor: null,
    depositAgreedMinor: null,
    startDate: '2027-03-01',
    ...fields,
  });
  return assertStatus(response, 200);
}

export async function listItems(user, path) {
  return assertStatus(await user.get(path), 200).items;
}
