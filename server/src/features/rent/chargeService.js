import { addPeriods, calculateDueDate, getLocalDate, getPeriod } from '@hanjip/domain/dates';
import { getRentTerms } from '@hanjip/domain/rentSchedule';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { buildPage } from '../../http/pagination.js';
import {
  assertSelfOrManager,
  assertSpaceCurrency,
  withManagerLock,
} from '../../http/permissions.js';
import { assertTenantNotDeparted, getTenancy } from '../tenancies/tenancyService.js';
import { notifyOfCharge, publishChargeChanges } from './chargeEvents.js';
import {
  findCharge,
  insertCharge,
  listCharges,
  updateChargeAmountAndDueDate,
  updateChargeStatus,
} from './chargeQueries.js';
import { listReceipts, updateReceiptDecision } from './receiptQueries.js';

const PAGE_SIZE = 100;

/** The values that every charge query needs: the space, and the date that defines "overdue". */
function getChargeScope({ clock }, space) {
  return { spaceId: space.id, today: getLocalDate(clock.now(), space.timeZone) };
}

/** Returns the charge if the member of `membership` is its tenant or the manager. */
export async function getCharge(database, context, { space, member }, chargeId) {
  const charge = await findCharge(database, { ...getChargeScope(context, space), chargeId });
  if (!charge) throw new ApiError('charge_not_found');
  assertSelfOrManager(member, charge.memberId);
  return charge;
}

export function assertChargeUnpaid(charge) {
  if (charge.status === 'paid') throw new ApiError('charge_already_paid');
  if (charge.status === 'voided') throw new ApiError('charge_voided');
}

export async function getChargeWithReceipts(context, membership, chargeId) {
  const charge = await getCharge(context.pool, context, membership, chargeId);
  return { ...charge, receipts: await listReceipts(context.pool, chargeId) };
}

export async function getChargePage(context, { space, member }, filters) {
  const memberId = filters.memberId ?? (member.isManager ? null : member.id);
  assertSelfOrManager(member, memberId);
  const charges = await listCharges(context.pool, {
    ...getChargeScope(context, space),
    filters: { ...filters, memberId },
    limit: PAGE_SIZE + 1,
  });
  return buildPage(charges, PAGE_SIZE, (charge) => [charge.period, charge.id]);
}

/** Adds a charge by hand for a period that has none. dueDate defaults to the tenancy's rent day. */
export function addCharge(context, membership, input) {
  return withManagerLock(context.pool, membership, (transaction, { space, member }) => {
    const scope = getChargeScope(context, space);
    const tenant = { spaceId: space.id, memberId: input.memberId };

    async function findChargeForPeriod() {
      const filters = { memberId: input.memberId, period: input.period };
      const [charge] = await listCharges(transaction, { ...scope, filters, limit: 1 });
      return charge;
    }

    return createOnce(transaction, {
      resourceType: 'charge',
      membership: { space, member },
      input,
      editableFields: ['amountMinor', 'dueDate', 'status'],

      findStored: () => findCharge(transaction, { ...scope, chargeId: input.id }),
      matchesUnrecorded: ({ memberId, period }) =>
        memberId === input.memberId && period === input.period,
      create: async () => {
        if (await findChargeForPeriod()) throw new ApiError('charge_exists');
        const tenancy = await getTenancy(transaction, tenant);
        await assertTenantNotDeparted(transaction, tenant);
        if (input.period > addPeriods(getPeriod(scope.today), 1)) {
          throw new ApiError('charge_period_too_late');
        }

        const { rentDay } = getRentTerms(tenancy, space.rentDay);
        const dueDate = input.dueDate ?? calculateDueDate(input.period, rentDay);
        const charge = { ...input, dueDate };
        await insertCharge(transaction, { spaceId: space.id, tenancy, charge });
        await publishChargeChanges(transaction, [tenant]);
        return findChargeForPeriod();
      },
    });
  });
}

/** Runs a manager's `applyChange(transaction, charge, space)` and returns the changed charge. */
function changeCharge(context, membership, chargeId, applyChange) {
  return withManagerLock(context.pool, membership, async (transaction, lockedMembership) => {
    const charge = await getCharge(transaction, context, lockedMembership, chargeId);
    await applyChange(transaction, charge, lockedMembership.space);
    await publishChargeChanges(transaction, [
      { spaceId: membership.space.id, memberId: charge.memberId },
    ]);
    return getCharge(transaction, context, lockedMembership, chargeId);
  });
}

/** Gives an unpaid charge the status paid or voided, and records who did so and when. */
export function closeCharge(transaction, context, { membership, charge, status }) {
  assertChargeUnpaid(charge);
  return updateChargeStatus(transaction, charge.id, {
    status,
    decidedBy: membership.member.id,
    decidedAt: context.clock.now(),
  });
}

export function getUnpaidStatus(latestReceipt) {
  if (!latestReceipt) return 'pending';
  return latestReceipt.decision === 'rejected' ? 'rejected' : 'submitted';
}

/** Returns a paid or voided charge to the status that it had before closeCharge. */
async function reopenCharge(transaction, { membership, charge }) {
  const { id, memberId, latestReceipt } = charge;
  if (charge.isDuplicate) throw new ApiError('charge_exists');
  await assertTenantNotDeparted(transaction, { spaceId: membership.space.id, memberId });
  if (latestReceipt?.decision === 'verified') {
    await updateReceiptDecision(transaction, latestReceipt.id, { decision: 'none' });
  }
  await updateChargeStatus(transaction, id, { status: getUnpaidStatus(latestReceipt) });
}

export function correctCharge(context, membership, chargeId, input) {
  return changeCharge(context, membership, chargeId, (transaction, charge, space) => {
    assertSpaceCurrency(space, input);
    assertChargeUnpaid(charge);
    return updateChargeAmountAndDueDate(transaction, chargeId, input);
  });
}

export function markChargePaid(context, membership, chargeId) {
  return changeCharge(context, membership, chargeId, async (transaction, charge) => {
    if (charge.status === 'paid') return;
    await closeCharge(transaction, context, { membership, charge, status: 'paid' });
    await notifyOfCharge(transaction, context, {
      membership,
      recipientIds: [charge.memberId],
      type: 'rent_marked_paid',
      charge,
    });
  });
}

export function undoChargePayment(context, membership, chargeId) {
  return changeCharge(context, membership, chargeId, async (transaction, charge) => {
    if (charge.status !== 'paid') return;
    await reopenCharge(transaction, { membership, charge });
    await notifyOfCharge(transaction, context, {
      membership,
      recipientIds: [charge.memberId],
      type: 'rent_payment_undone',
      charge,
    });
  });
}

export function voidCharge(context, membership, chargeId) {
  return changeCharge(context, membership, chargeId, async (transaction, charge) => {
    if (charge.status === 'voided') return;
    await closeCharge(transaction, context, { membership, charge, status: 'voided' });
  });
}

export function restoreCharge(context, membership, chargeId) {
  return changeCharge(context, membership, chargeId, async (transaction, charge) => {
    if (charge.status === 'voided') await reopenCharge(transaction, { membership, charge });
  });
}
