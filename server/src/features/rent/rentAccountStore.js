import { isDeepStrictEqual } from 'node:util';
import { findLeaseReminderDate } from '@hanjip/domain/moveOut';
import { findCharge } from '@hanjip/domain/rentCharges';
import { generateCharges } from '@hanjip/domain/rentGeneration';
import { allocateRentPayments } from '@hanjip/domain/rentPayments';
import { TERM_FIELDS } from '@hanjip/domain/rentTerms';
import { ApiError } from '../../http/ApiError.js';
import { publishEvents } from '../../realtime/events.js';
import { findTenancy, updateTenancies } from '../tenancies/tenancyQueries.js';
import { upsertCharges } from './chargeQueries.js';
import { listRentAccounts } from './rentAccountQueries.js';
import { buildTenantEvent, publishTenantEvent } from './rentEvents.js';

// Every write to charges and tenancies passes through this file, under the space's lock.

function differsIn(fields, first, second) {
  return fields.some((field) => !isDeepStrictEqual(first[field], second[field]));
}

/** Allocates the payments of `account`, and returns the rows and events that storing it takes. */
function listChanges({ storedAccount, account }) {
  const { space, now, today, tenancy: storedTenancy } = storedAccount;
  const { charges, creditMinor } = allocateRentPayments(account);
  const changedCharges = charges
    .filter(
      (charge) => !isDeepStrictEqual(charge, findCharge(storedAccount.charges, charge.period)),
    )
    .map((charge) => ({
      ...charge,
      spaceId: space.id,
      tenancyId: storedTenancy.id,
      memberId: storedTenancy.memberId,
      decidedAt: charge.decidedAt ?? (charge.status === 'voided' ? now : null),
    }));

  const areTermsChanged = differsIn(TERM_FIELDS, account.tenancy, storedTenancy);
  const version = storedTenancy.version + (areTermsChanged ? 1 : 0);
  const tenancy = { ...account.tenancy, creditMinor, version };
  const leaseReminderDate = findLeaseReminderDate(tenancy.endDate, today);
  const isTenancyVisiblyChanged = differsIn(
    ['version', 'creditMinor', 'waitingLines'],
    tenancy,
    storedTenancy,
  );
  return {
    charges: changedCharges,
    tenancies: isDeepStrictEqual(tenancy, storedTenancy) ? [] : [{ ...tenancy, leaseReminderDate }],
    events: [
      changedCharges.length > 0 && buildTenantEvent('charge.changed', account),
      isTenancyVisiblyChanged && buildTenantEvent('tenancy.changed', account),
    ].filter(Boolean),
  };
}

/** Stores each `{ storedAccount, account }`, and returns whether anything changed. */
async function saveRentAccounts(transaction, revisions) {
  const changes = revisions.map(listChanges);
  const [charges, tenancies, events] = ['charges', 'tenancies', 'events'].map((key) =>
    changes.flatMap((change) => change[key]),
  );
  if (charges.length > 0) await upsertCharges(transaction, charges);
  if (tenancies.length > 0) await updateTenancies(transaction, tenancies);
  await publishEvents(transaction, events);
  return charges.length + tenancies.length > 0;
}

/** Stores the charges and the tenancy of `account`, a revised copy of `storedAccount`. */
export function saveRentAccount(transaction, storedAccount, account) {
  return saveRentAccounts(transaction, [{ storedAccount, account }]);
}

/** Creates the charges that are due to be, and applies the payments. Returns whether anything changed. */
export function saveGeneratedCharges(transaction, accounts) {
  const revisions = accounts.map((storedAccount) => ({
    storedAccount,
    account: generateCharges(storedAccount, storedAccount.today),
  }));
  return saveRentAccounts(transaction, revisions);
}

/** Brings the accounts up to date with `now` and with their stored records, and returns them. */
export async function updateRentAccounts(transaction, { tenancyIds, now }) {
  const accounts = await listRentAccounts(transaction, { tenancyIds, now });
  const isChanged = await saveGeneratedCharges(transaction, accounts);
  return isChanged ? listRentAccounts(transaction, { tenancyIds, now }) : accounts;
}

export async function getTenancy(database, { spaceId, memberId }) {
  const tenancy = await findTenancy(database, { spaceId, memberId });
  if (!tenancy) throw new ApiError('tenancy_not_found');
  return tenancy;
}

async function getChangeableTenancyId(transaction, tenant) {
  const { id, hasLeft } = await getTenancy(transaction, tenant);
  // A tenant leaves with a clear account, so nothing may change it afterwards.
  if (hasLeft || id !== (tenant.tenancyId ?? id)) throw new ApiError('tenancy_ended');
  return id;
}

/**
 * Runs `applyChange(account)` on the member's current tenancy, and returns its result. Periods that
 * the job has missed are charged before it, and the payments are allocated again after it.
 *
 * @param tenant `{ spaceId, memberId }`, and the `tenancyId` of the record to change, if any.
 */
export async function changeRentAccount(transaction, { clock }, tenant, applyChange) {
  const id = await getChangeableTenancyId(transaction, tenant);
  const scope = { tenancyIds: [id], now: clock.now() };
  const [account] = await updateRentAccounts(transaction, scope);
  const result = await applyChange(account);
  await saveGeneratedCharges(transaction, await listRentAccounts(transaction, scope));
  await publishTenantEvent(transaction, 'charge.changed', account);
  return result;
}

/**
 * Like changeRentAccount for several tenants, when the change is a pure function: stores
 * `reviseAccount(account)` for each of them together, and returns those accounts in member order.
 */
export async function reviseRentAccounts(transaction, { clock }, tenants, reviseAccount) {
  const tenancyIds = [];
  for (const tenant of tenants) tenancyIds.push(await getChangeableTenancyId(transaction, tenant));
  const storedAccounts = await updateRentAccounts(transaction, { tenancyIds, now: clock.now() });
  const revisions = storedAccounts.map((storedAccount) => ({
    storedAccount,
    account: generateCharges(reviseAccount(storedAccount), storedAccount.today),
  }));
  await saveRentAccounts(transaction, revisions);
  const events = storedAccounts.map((account) => buildTenantEvent('charge.changed', account));
  await publishEvents(transaction, events);
  return revisions.map(({ account }) => account);
}
