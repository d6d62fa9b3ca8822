import { randomUUID } from 'node:crypto';
import { createResource } from './apiClient.js';

export function getDepositPath(property, tenant) {
  return `${property.path}/members/${tenant.memberId}/deposit`;
}

export function buildDepositEntry(overrides) {
  const entry = { type: 'paid', amountMinor: 1_000_000, note: 'Note', date: '2027-01-01' };
  return { id: randomUUID(), ...entry, ...overrides };
}

/** Adds an entry as the property's manager and returns it. */
export function addDepositEntry(property, tenant, overrides) {
  const entriesPath = `${getDepositPath(property, tenant)}/entries`;
  return createResource(property.landlord, entriesPath, buildDepositEntry(overrides));
}
