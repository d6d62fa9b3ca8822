import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { adjustTotal, findCharge, putCharge, sumAmounts } from '@hanjip/domain/rentCharges';
import { getAccountTerms, getDefaultDueDate, listRateLines } from '@hanjip/domain/rentSchedule';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { buildPage } from '../../http/pagination.js';
import {
  assertSelfOrManager,
  assertSpaceCurrency,
  withManagerLock,
} from '../../http/permissions.js';
import {
  findStoredCharge,
  insertCharge,
  listCharges,
  markChargeDuplicate,
} from './chargeQueries.js';
import { listReceipts } from './receiptQueries.js';
import { changeRentAccount, saveRentAccount } from './rentAccountStore.js';
import { describeCharge, notifyTenant } from './rentEvents.js';

const PAGE_SIZE = 100;

/** Returns the charge if the member of `membership` is its tenant or a manager. */
export async function getCharge(database, { clock }, { space, member }, chargeId) {
  const charge = await findStoredCharge(database, {
    spaceId: space.id,
    chargeId,
    now: clock.now(),
  });
  if (!charge) throw new ApiError('charge_not_found');
  assertSelfOrManager(member, charge.memberId);
  return charge;
}

export function assertChargeNotVoided(charge) {
  if (charge.status === 'voided') throw new ApiError('charge_voided');
}

export function assertChargeUnpaid(charge) {
  if (charge.status === 'paid') throw new ApiError('charge_already_paid');
  assertChargeNotVoided(charge);
}

export async function getChargeWithReceipts(context, membership, chargeId) {
  const charge = await getCharge(context.pool, context, membership, chargeId);
  return { ...charge, receipts: await listReceipts(context.pool, chargeId) };
}

export async function getChargePage({ pool, clock }, { space, member }, filters) {
  const memberId = filters.memberId ?? (member.isManager ? null : member.id);
  assertSelfOrManager(member, memberId);
  const charges = await listCharges(pool, {
    spaceId: space.id,
    now: clock.now(),
    filters: { ...filters, memberId },
    limit: PAGE_SIZE + 1,
  });
  return buildPage(charges, PAGE_SIZE, (charge) => [charge.period, charge.id]);
}

/** Like changeRentAccount, for the account of `charge`: runs `applyChange(account, charge)`. */
export function changeChargeAccount(transaction, context, { space, charge }, applyChange) {
  const tenant = { spaceId: space.id, memberId: charge.memberId, tenancyId: charge.tenancyId };
  // A duplicate is not part of the account, since another charge has its period.
  if (charge.isDuplicate) throw new ApiError('charge_exists');
  return changeRentAccount(transaction, context, tenant, (account) =>
    applyChange(account, findCharge(account.charges, charge.period)),
  );
}

/** Runs a manager's `action(transaction, membership, charge)`, and returns the charge after it. */
export function withManagedCharge(context, requestMembership, chargeId, action) {
  return withManagerLock(context.pool, requestMembership, async (transaction, membership) => {
    const charge = await getCharge(transaction, context, membership, chargeId);
    await action(transaction, membership, charge);
    return getCharge(transaction, context, membership, chargeId);
  });
}

function notifyOfChargeChange(transaction, context, { membership, charge, change }) {
  return notifyTenant(transaction, context, {
    membership,
    memberId: charge.memberId,
    type: 'rent_charge_changed',
    params: { ...describeCharge(charge), dueDate: charge.dueDate, change },
  });
}

function buildAddedCharge(account, input) {
  const { tenancy, charges, today } = account;
  const { period, amountMinor } = input;
  if (findCharge(charges, period) || tenancy.unavailablePeriods.includes(period)) {
    throw new ApiError('charge_exists');
  }
  if (period > addPeriods(getPeriod(today), 1)) throw new ApiError('charge_period_too_late');

  const terms = getAccountTerms(account);
  const rateLines = listRateLines(terms, period);
  const lines = sumAmounts(rateLines) === amountMinor ? rateLines : [{ type: 'rent', amountMinor }];
  const dueDate = input.dueDate ?? getDefaultDueDate(terms, period);
  return { ...input, memberId: tenancy.memberId, lines, dueDate };
}

/** The terms of an earlier tenancy may have voided a charge for `period`, which nobody can restore. */
async function releasePeriod(transaction, { space, tenancy, now }, period) {
  const filters = { memberId: tenancy.memberId, period };
  const [charge] = await listCharges(transaction, { spaceId: space.id, now, filters, limit: 1 });
  if (!charge) return;
  await markChargeDuplicate(transaction, charge.id, { decidedBy: null, decidedAt: now });
}

/** Adds a charge by hand for a period that has none. */
export function addCharge(context, requestMembership, input) {
  return withManagerLock(context.pool, requestMembership, (transaction, membership) => {
    const { memberId, period } = input;
    const scope = { spaceId: membership.space.id, now: context.clock.now() };
    const findStored = () => findStoredCharge(transaction, { ...scope, chargeId: input.id });

    async function create() {
      await changeRentAccount(transaction, context, { ...scope, memberId }, async (account) => {
        const charge = buildAddedCharge(account, input);
        await releasePeriod(transaction, account, period);
        await insertCharge(transaction, account, charge);
        await notifyOfChargeChange(transaction, context, { membership, charge, change: 'added' });
      });
      return findStored();
    }

    return createOnce(transaction, {
      resourceType: 'charge',
      membership,
      input,
      editableFields: ['amountMinor', 'dueDate', 'status'],
      matchesUnrecorded: (stored) => stored.memberId === memberId && stored.period === period,
      findStored,
      create,
    });
  });
}

/** Stores `reviseCharge(charge)`, and tells the tenant of the `change`. */
function saveChargeChange(transaction, context, { membership, charge, change }, reviseCharge) {
  const target = { space: membership.space, charge };
  return changeChargeAccount(transaction, context, target, async (account, currentCharge) => {
    const revisedCharge = reviseCharge(currentCharge);
    const charges = putCharge(account.charges, revisedCharge);
    await saveRentAccount(transaction, account, { ...account, charges });
    await notifyOfChargeChange(transaction, context, { membership, charge: revisedCharge, change });
  });
}

export function correctCharge(context, requestMembership, chargeId, input) {
  const { amountMinor, dueDate } = input;
  return withManagedCharge(
    context,
    requestMembership,
    chargeId,
    (transaction, membership, charge) => {
      assertSpaceCurrency(membership.space, input);
      assertChargeNotVoided(charge);
      if (charge.amountMinor === amountMinor && charge.dueDate === dueDate) return undefined;
      return saveChargeChange(
        transaction,
        context,
        { membership, charge, change: 'corrected' },
        (current) => adjustTotal({ ...current, dueDate }, amountMinor),
      );
    },
  );
}

export function voidCharge(context, requestMembership, chargeId) {
  return withManagedCharge(
    context,
    requestMembership,
    chargeId,
    (transaction, membership, charge) => {
      if (charge.status === 'voided') return undefined;
      const decision = { decidedByMemberId: membership.member.id, decidedAt: context.clock.now() };
      return saveChargeChange(
        transaction,
        context,
        { membership, charge, change: 'voided' },
        (current) => ({
          ...current,
          ...decision,
          status: 'voided',
        }),
      );
    },
  );
}

export function restoreCharge(context, requestMembership, chargeId) {
  return withManagedCharge(
    context,
    requestMembership,
    chargeId,
    (transaction, membership, charge) => {
      if (charge.status !== 'voided') return undefined;
      if (charge.amountMinor === 0) throw new ApiError('charge_empty');
      return saveChargeChange(
        transaction,
        context,
        { membership, charge, change: 'restored' },
        (current) => ({
          ...current,
          status: 'pending',
        }),
      );
    },
  );
}
