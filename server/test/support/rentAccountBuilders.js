import { randomUUID } from 'node:crypto';
import { getBody } from './apiClient.js';
import { setSeoulTime } from './clock.js';
import { createRentedProperty, putTenancy, runRentJobs } from './rentBuilders.js';

/** A tenant who joins on `date` and pays 500,000 on the 5th. The jobs last ran on `today`. */
export async function createTenantAccount(server, options = {}) {
  const { date = '2027-01-01', today = '2027-01-10', ...propertyOptions } = options;
  const property = await createRentedProperty(server, { date, rentDay: 5, ...propertyOptions });
  await runRentJobs(server, today);
  return selectTenant(property, property.tenant);
}

export function selectTenant(property, tenant) {
  return { ...property, tenant, memberPath: `${property.path}/members/${tenant.memberId}` };
}

/** Adds a tenant without an account on `date`, and returns the property with that tenant selected. */
export async function addTenantByName(server, property, { date = '2027-01-10', ...terms }) {
  await setSeoulTime(server, date);
  const fields = { id: randomUUID(), name: 'Nusrat' };
  const { id: memberId } = await getBody(
    property.landlord.post(`${property.path}/tenants`, fields),
  );
  await getBody(putTenancy(property, { memberId }, terms));
  return selectTenant(property, { memberId });
}

export function changeTerms(property, terms) {
  return getBody(putTenancy(property, property.tenant, terms));
}

export function getAccount({ landlord, memberPath }) {
  return getBody(landlord.get(`${memberPath}/rent-account`));
}

export async function getPeriodCharge(property, period) {
  const { charges } = await getAccount(property);
  const charge = charges.find((candidate) => candidate.period === period);
  return charge && { ...charge, path: `${property.path}/rent-charges/${charge.id}` };
}

/** Maps each period to what is left of its charge, or to 'voided'. */
export async function getOutstandingByPeriod(property) {
  const { charges } = await getAccount(property);
  return Object.fromEntries(
    charges.map(({ period, status, outstandingMinor }) => [
      period,
      status === 'voided' ? status : outstandingMinor,
    ]),
  );
}

export function buildRentPayment(fields) {
  const payment = { amountMinor: 250_000, paidDate: '2027-01-07', method: 'transfer' };
  return { id: randomUUID(), ...payment, ...fields };
}

export function postRentPayment({ landlord, memberPath }, fields) {
  return landlord.post(`${memberPath}/rent-payments`, buildRentPayment(fields));
}

export function addRentPayment(property, fields) {
  return getBody(postRentPayment(property, fields));
}

export function deleteRentPayment({ landlord, memberPath }, payment) {
  return landlord.delete(`${memberPath}/rent-payments/${payment.id}`);
}

export function postRentRefund({ landlord, memberPath }, fields) {
  return landlord.post(`${memberPath}/rent-refunds`, buildRentPayment(fields));
}

export function postRentCost({ landlord, path, tenant }, { tenants = [tenant], ...fields } = {}) {
  return landlord.post(`${path}/rent-costs`, {
    id: randomUUID(),
    title: 'Electricity',
    amountMinor: 30_000,
    splitMode: 'equal',
    participants: tenants.map(({ memberId }) => ({ memberId })),
    ...fields,
  });
}

export function getMoveOut({ landlord, memberPath }) {
  return getBody(landlord.get(`${memberPath}/move-out`));
}

export function postMoveOut({ landlord, memberPath }, fields) {
  return landlord.post(`${memberPath}/move-out`, { id: randomUUID(), ...fields });
}

export async function settleMoveOut(property) {
  const { refundMinor } = await getMoveOut(property);
  return getBody(postMoveOut(property, { refundMinor }));
}

export function putRentPayment({ landlord, memberPath }, payment, fields) {
  return landlord.put(`${memberPath}/rent-payments/${payment.id}`, buildRentPayment(fields));
}
