import { withTransaction } from '../../database/withTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { publishEvent } from '../../realtime/events.js';
import { endAccountSessions } from '../auth/authService.js';
import { deleteBankDetails, eraseRentAccounts } from '../bankDetails/bankDetailsQueries.js';
import { generateSpaceBills } from '../bills/billGeneration.js';
import { departMember, listDepartureBlockers } from '../members/departureService.js';
import { listMemberSpaceIds } from '../members/memberQueries.js';
import { deleteUnreferencedPhotos } from '../photos/orphanedPhotos.js';
import { generateChargesForSpaces } from '../rent/chargeGeneration.js';
import { deleteUnverifiedReceipts } from '../rent/receiptQueries.js';
import { deleteSpaceRow } from '../spaces/spaceQueries.js';
import {
  anonymizeProfile,
  deleteProfileNotifications,
  eraseMaintenancePhotos,
  listMemberships,
  lockProfileSpaces,
} from './accountQueries.js';

async function listMembershipBlockers(database, membership) {
  const { memberId, spaceId, spaceName, currency, isManager, hasOtherAccounts } = membership;
  const blockers = await listDepartureBlockers(database, { memberId });
  if (isManager && hasOtherAccounts) {
    blockers.push({ code: 'manages_members', amountMinor: null });
  }
  return blockers.map((blocker) => ({ ...blocker, spaceId, spaceName, currency }));
}

/** Lists what prevents the deletion, as `{ code, amountMinor, spaceId, spaceName, currency }`. */
export async function listDeletionBlockers(database, profileId) {
  const memberships = await listMemberships(database, profileId);
  const blockers = [];
  for (const membership of memberships.filter(({ isActive }) => isActive)) {
    blockers.push(...(await listMembershipBlockers(database, membership)));
  }
  return blockers;
}

/** Departs from the space, or deletes it if no other account could open it afterwards. */
async function endMembership(transaction, context, membership) {
  const { memberId, spaceId, isActive, hasOtherAccounts } = membership;
  await deleteBankDetails(transaction, memberId);
  if (!isActive) {
    // The space's history still shows the name that this deletion removes.
    await publishEvent(transaction, { type: 'member.changed', spaceId });
  } else if (hasOtherAccounts) {
    await departMember(transaction, context, { space: { id: spaceId }, memberId });
  } else {
    await deleteSpaceRow(transaction, spaceId);
  }
}

/** Removes the members' unverified receipts and maintenance photos, and returns their file names. */
async function erasePhotos(transaction, memberships) {
  const memberIds = memberships.map(({ memberId }) => memberId);
  const receiptFileNames = await deleteUnverifiedReceipts(transaction, memberIds);
  const requests = await eraseMaintenancePhotos(transaction, memberIds);
  for (const { spaceId, memberId } of requests) {
    await publishEvent(transaction, {
      type: 'maintenance.changed',
      spaceId,
      privateToMemberId: memberId,
    });
  }
  return [...receiptFileNames, ...requests.flatMap(({ photos }) => photos)];
}

/** Removes the account's personal data. Its ledger rows and verified receipts remain, unnamed. */
export async function deleteAccount(context, profile) {
  await generateSpaceBills(context, await listMemberSpaceIds(context.pool, profile.id));
  const releasedFileNames = await withTransaction(context.pool, async (transaction) => {
    // Every write locks its space before it references a profile, so the order is the same here.
    // Updating the profile waits for joins in progress, whose spaces the second call then locks.
    await lockProfileSpaces(transaction, profile.id);
    await anonymizeProfile(transaction, profile.id, context.clock.now());
    await lockProfileSpaces(transaction, profile.id);

    const memberships = await listMemberships(transaction, profile.id);
    // Rent that the job has not charged yet is unpaid too.
    await generateChargesForSpaces(transaction, {
      spaceIds: memberships.map(({ spaceId }) => spaceId),
      now: context.clock.now(),
    });
    const blockers = await listDeletionBlockers(transaction, profile.id);
    if (blockers.length > 0) throw new ApiError('account_deletion_blocked', { blockers });

    const fileNames = await erasePhotos(transaction, memberships);
    for (const { spaceId } of await eraseRentAccounts(transaction, profile.id)) {
      await publishEvent(transaction, { type: 'space.changed', spaceId });
    }
    for (const membership of memberships) {
      await endMembership(transaction, context, membership);
    }
    await deleteProfileNotifications(transaction, profile.id);
    await endAccountSessions(transaction, profile.email);
    return fileNames;
  });
  await deleteUnreferencedPhotos(context, releasedFileNames);
}
