import { randomUUID } from 'node:crypto';
import { assertStatus } from './assertions.js';

export function getDepositPath(property, tenant) {
  return `${property.path}/members/${tenant.memberId}/deposit`;
}

export function buildDepositEntry(overrides) {
  const entry = { type: 'paid', amountMinor: 1_000_000, note: 'Note', date: '2027-03-01' };
  return { id: randomUUID(), ...entry, ...overrides };
}

/** Adds an entry as the property's manager and returns it. */
export async function addDepositEntry(property, tenant, overrides) {
  const entriesPath = `${getDepositPath(property, tenant)}/entries`;
  return assertStatus(await property.landlord.post(entriesPath, buildDepositEntry(overrides)), 201);
}
