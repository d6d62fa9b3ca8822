import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import {
  assertSelfOrManager,
  assertSpaceCurrency,
  withManagerLock,
} from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import {
  deleteDepositEntryRow,
  findDeposit,
  findDepositEntry,
  insertDepositEntry,
  listDepositEntries,
  listDeposits,
  updateDepositEntryRow,
} from './depositQueries.js';

async function getStoredDeposit(database, depositKey) {
  const deposit = await findDeposit(database, depositKey);
  if (!deposit) throw new ApiError('deposit_not_found');
  return deposit;
}

async function getStoredEntry(database, entryKey) {
  const entry = await findDepositEntry(database, entryKey);
  if (!entry) throw new ApiError('deposit_entry_not_found');
  return entry;
}

/**
 * Runs `writeEntries` and rolls it back if deductions plus refunds then exceed the amount paid.
 * The caller holds the space lock, so two concurrent refunds are checked one after the other.
 */
async function changeDeposit(transaction, { spaceId, memberId }, writeEntries) {
  const { hasLeft } = await getStoredDeposit(transaction, { spaceId, memberId });
  if (hasLeft) throw new ApiError('deposit_closed');

  await writeEntries();

  const { heldMinor } = await getStoredDeposit(transaction, { spaceId, memberId });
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

export async function getDeposit({ pool }, { space, member }, memberId) {
  assertSelfOrManager(member, memberId);
  const depositKey = { spaceId: space.id, memberId };
  const deposit = await getStoredDeposit(pool, depositKey);
  return { ...deposit, entries: await listDepositEntries(pool, depositKey) };
}

export function createDepositEntry({ pool, clock }, membership, { memberId, entry }) {
  const entryKey = { spaceId: membership.space.id, memberId, entryId: entry.id };
  return withManagerLock(pool, membership, (transaction, lockedMembership) =>
    createOnce(transaction, {
      resourceType: 'deposit_entry',
      membership: lockedMembership,
      input: entry,
      editableFields: ['type', 'amountMinor', 'note', 'date'],

      findStored: () => findDepositEntry(transaction, entryKey),
      create: async () => {
        await changeDeposit(transaction, entryKey, () =>
          insertDepositEntry(transaction, { memberId, entry, createdAt: clock.now() }),
        );
        return findDepositEntry(transaction, entryKey);
      },
    }),
  );
}

export function updateDepositEntry({ pool }, membership, { memberId, entryId, entry }) {
  const entryKey = { spaceId: membership.space.id, memberId, entryId };
  return withManagerLock(pool, membership, async (transaction, { space }) => {
    assertSpaceCurrency(space, entry);
    await getStoredEntry(transaction, entryKey);
    await changeDeposit(transaction, entryKey, () =>
      updateDepositEntryRow(transaction, entryId, entry),
    );
    return getStoredEntry(transaction, entryKey);
  });
}

export function deleteDepositEntry({ pool }, membership, { memberId, entryId }) {
  const entryKey = { spaceId: membership.space.id, memberId, entryId };
  return withManagerLock(pool, membership, async (transaction) => {
    await getStoredEntry(transaction, entryKey);
    await changeDeposit(transaction, entryKey, () => deleteDepositEntryRow(transaction, entryId));
  });
}
