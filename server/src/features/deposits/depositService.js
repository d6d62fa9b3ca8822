import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getLocalDate } from '@hanjip/domain/dates';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import {
  assertSelfOrManager,
  assertSpaceCurrency,
  withManagerLock,
} from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import { assertNotInFuture } from '../rent/paymentRecords.js';
import { undoStoredPayment } from '../rent/paymentService.js';
import { notifyTenant } from '../rent/rentEvents.js';
import { findTenancyId } from '../tenancies/tenancyQueries.js';
import {
  findDeposit,
  findDepositEntry,
  insertDepositEntry,
  listDepositEntries,
  listDeposits,
  markDepositEntryDeleted,
  updateDepositEntryRow,
} from './depositQueries.js';

// A `depositKey` is `{ spaceId, memberId, tenancyId }`.

export async function getDepositKey(database, { spaceId, memberId }) {
  const tenancyId = await findTenancyId(database, { spaceId, memberId });
  if (!tenancyId) throw new ApiError('deposit_not_found');
  return { spaceId, memberId, tenancyId };
}

function getAccountDepositKey({ space, tenancy }) {
  return { spaceId: space.id, memberId: tenancy.memberId, tenancyId: tenancy.id };
}

/**
 * Runs `writeEntries` and rolls it back if deductions plus refunds then exceed the amount paid.
 * The caller holds the space lock, so two concurrent refunds are checked one after the other.
 */
async function changeDeposit(transaction, { spaceId, memberId, tenancyId }, writeEntries) {
  const { hasLeft } = await findDeposit(transaction, tenancyId);
  if (hasLeft) throw new ApiError('deposit_closed');

  await writeEntries();

  const { heldMinor } = await findDeposit(transaction, tenancyId);
  if (heldMinor < 0) throw new ApiError('deposit_exceeded', { excessMinor: -heldMinor });
  await publishEvent(transaction, {
    type: 'deposit.changed',
    spaceId,
    privateToMemberId: memberId,
  });
}

export function listVisibleDeposits({ pool }, { space, member }) {
  return listDeposits(pool, { spaceId: space.id, memberId: member.isManager ? null : member.id });
}

/** Returns the totals with the entries. The caller has checked the permission. */
export async function readDeposit(database, { spaceId, tenancyId }) {
  const deposit = await findDeposit(database, tenancyId);
  const entries = await listDepositEntries(database, { spaceId, tenancyId });
  return {
    ...deposit,
    entries: entries.filter((entry) => !entry.deletedAt),
    deletedEntries: entries.filter((entry) => entry.deletedAt),
  };
}

export async function getDeposit({ pool }, { space, member }, memberId) {
  assertSelfOrManager(member, memberId);
  return readDeposit(pool, await getDepositKey(pool, { spaceId: space.id, memberId }));
}

/** Adds an entry that no request names to the deposit of a rent account. */
export function recordDepositEntry(transaction, account, fields) {
  const depositKey = getAccountDepositKey(account);
  const entry = { id: randomUUID(), note: '', date: account.today, ...fields };
  return changeDeposit(transaction, depositKey, () =>
    insertDepositEntry(transaction, { ...depositKey, entry, createdAt: account.now }),
  );
}

/** Records the deposit that a sitting tenant has already paid. Repeating it changes nothing. */
export async function recordOpeningDeposit(transaction, account, amountMinor) {
  if (!amountMinor) return;
  const { entries } = await readDeposit(transaction, getAccountDepositKey(account));
  if (entries.some((entry) => entry.type === 'paid' && entry.amountMinor === amountMinor)) return;
  if (entries.length > 0) throw new ApiError('deposit_already_recorded');
  const [date] = [account.tenancy.startDate, account.today].sort();
  await recordDepositEntry(transaction, account, { type: 'paid', amountMinor, date });
}

/** Runs a manager's `action(transaction, membership, depositKey)`. */
function withManagedDeposit({ pool }, requestMembership, memberId, action) {
  return withManagerLock(pool, requestMembership, async (transaction, membership) => {
    const depositKey = await getDepositKey(transaction, { spaceId: membership.space.id, memberId });
    return action(transaction, membership, depositKey);
  });
}

export function createDepositEntry(context, requestMembership, { memberId, entry }) {
  return withManagedDeposit(
    context,
    requestMembership,
    memberId,
    (transaction, membership, depositKey) => {
      const findEntry = () => findDepositEntry(transaction, { ...depositKey, entryId: entry.id });
      return createOnce(transaction, {
        resourceType: 'deposit_entry',
        membership,
        input: entry,
        editableFields: ['type', 'amountMinor', 'note', 'date'],
        findStored: async () => {
          const storedEntry = await findEntry();
          if (storedEntry?.deletedAt) throw new ApiError('resource_deleted');
          return storedEntry;
        },
        create: async () => {
          const createdAt = context.clock.now();
          assertNotInFuture(entry.date, getLocalDate(createdAt, membership.space.timeZone));
          await changeDeposit(transaction, depositKey, () =>
            insertDepositEntry(transaction, { ...depositKey, entry, createdAt }),
          );
          return findEntry();
        },
      });
    },
  );
}

async function getEntry(database, entryKey) {
  const entry = await findDepositEntry(database, entryKey);
  if (!entry) throw new ApiError('deposit_entry_not_found');
  return entry;
}

function getCorrectableValues({ type, amountMinor, note, date }) {
  return { type, amountMinor, note, date };
}

function notifyOfEntry(transaction, context, { membership, type, entry }) {
  const params = { entryId: entry.id, amountMinor: entry.amountMinor };
  return notifyTenant(transaction, context, { membership, memberId: entry.memberId, type, params });
}

export function updateDepositEntry(context, requestMembership, { memberId, entryId, entry }) {
  return withManagedDeposit(
    context,
    requestMembership,
    memberId,
    async (transaction, membership, depositKey) => {
      const { space, member } = membership;
      assertSpaceCurrency(space, entry);
      const storedEntry = await getEntry(transaction, { ...depositKey, entryId });
      if (storedEntry.deletedAt) throw new ApiError('deposit_entry_not_found');
      if (storedEntry.isRentPayment) throw new ApiError('deposit_entry_is_payment');
      const [previous, values] = [storedEntry, entry].map(getCorrectableValues);
      if (isDeepStrictEqual(previous, values)) return storedEntry;

      const correctedAt = context.clock.now();
      // An entry that is already stored with a future date must stay correctable.
      if (values.date !== previous.date) {
        assertNotInFuture(values.date, getLocalDate(correctedAt, space.timeZone));
      }
      const correction = { correctedByMemberId: member.id, correctedAt, previous };
      await changeDeposit(transaction, depositKey, () =>
        updateDepositEntryRow(transaction, entryId, { values, correction }),
      );
      const savedEntry = await getEntry(transaction, { ...depositKey, entryId });
      const type = 'deposit_entry_corrected';
      await notifyOfEntry(transaction, context, { membership, type, entry: savedEntry });
      return savedEntry;
    },
  );
}

/** The entry stays as evidence. Deleting a rent payment's deduction undoes that payment. */
export function deleteDepositEntry(context, requestMembership, { memberId, entryId }) {
  return withManagedDeposit(
    context,
    requestMembership,
    memberId,
    async (transaction, membership, depositKey) => {
      const entry = await getEntry(transaction, { ...depositKey, entryId });
      if (entry.deletedAt) return;
      if (entry.isRentPayment) {
        await undoStoredPayment(transaction, context, membership, { memberId, paymentId: entryId });
        return;
      }
      const deletion = { deletedBy: membership.member.id, deletedAt: context.clock.now() };
      await changeDeposit(transaction, depositKey, () =>
        markDepositEntryDeleted(transaction, entryId, deletion),
      );
      await notifyOfEntry(transaction, context, {
        membership,
        type: 'deposit_entry_deleted',
        entry,
      });
    },
  );
}
