import { withMultiSpaceTransaction } from '../../database/spaceLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { publishEvent, publishMembershipChange } from '../../realtime/events.js';
import { endAccountSessions } from '../auth/authService.js';
import { deleteBankDetails, eraseRentBankDetails } from '../bankDetails/bankDetailsQueries.js';
import { generateSpaceBills } from '../bills/billGeneration.js';
import { deleteProfileBlocks } from '../chat/blockQueries.js';
import { eraseMaintenancePhotos } from '../maintenance/maintenanceQueries.js';
import { departMember } from '../members/departureService.js';
import { detachProfile, listMemberSpaceIds } from '../members/memberQueries.js';
import { deleteProfileNotifications } from '../notifications/notificationQueries.js';
import { notifyManagers } from '../notifications/notificationService.js';
import { deleteUnreferencedPhotos } from '../photos/orphanedPhotos.js';
import { lockProfileEmail } from '../profile/profileQueries.js';
import { eraseUnverifiedReceipts } from '../rent/receiptService.js';
import { deleteOrCloseSpace } from '../spaces/spaceDeletion.js';
import { anonymizeProfile, lockProfileSpaces } from './accountQueries.js';
import { planAccountDeletion } from './deletionPlan.js';

async function convertToTenantByName(transaction, context, { profile, spaceId, memberId }) {
  await detachProfile(transaction, { memberId, name: profile.displayName });
  await publishMembershipChange(transaction, { profileId: profile.id, spaceId, member: null });
  await publishEvent(transaction, { type: 'member.changed', spaceId });
  const draft = { spaceId, type: 'tenant_account_deleted', params: { memberId } };
  await notifyManagers(transaction, context, draft);
}

async function endMembership(transaction, context, { profile, plan, membership }) {
  const { memberId, spaceId, isActive, isSpaceClosed } = membership;
  const isThisSpace = (entry) => entry.spaceId === spaceId;
  await deleteBankDetails(transaction, memberId);
  if (isSpaceClosed || plan.deletedSpaces.some(isThisSpace)) {
    await deleteOrCloseSpace(transaction, { spaceId, now: context.clock.now() });
  } else if (plan.retainedTenancies.some(isThisSpace)) {
    await convertToTenantByName(transaction, context, { profile, spaceId, memberId });
  } else if (isActive) {
    await departMember(transaction, context, { spaceId, memberId, actorMemberId: memberId });
  } else {
    // The space's history still shows the name that this deletion removes.
    await publishEvent(transaction, { type: 'member.changed', spaceId });
  }
}

/** Removes the members' unverified receipts and maintenance photos, and returns their file names. */
async function erasePhotos(transaction, context, memberships) {
  const memberIds = memberships.map(({ memberId }) => memberId);
  const receiptFileNames = await eraseUnverifiedReceipts(transaction, context, memberIds);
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

/**
 * Removes the account's personal data. Its ledger rows and verified receipts remain, unnamed except
 * where it has an open tenancy.
 */
export async function deleteAccount(context, profile) {
  const { pool } = context;
  const spaceIds = await listMemberSpaceIds(pool, profile.id);
  await generateSpaceBills(context, spaceIds);
  const releasedFileNames = await withMultiSpaceTransaction(pool, spaceIds, async (transaction) => {
    // Every write locks its space before it references a profile, so the order is the same here.
    // Locking the profile waits for joins in progress, whose spaces the second call then locks.
    await lockProfileSpaces(transaction, profile.id);
    const email = await lockProfileEmail(transaction, profile.id);
    await anonymizeProfile(transaction, profile.id, context.clock.now());
    await lockProfileSpaces(transaction, profile.id);

    const now = context.clock.now();
    const plan = await planAccountDeletion(transaction, { profileId: profile.id, now });
    const { blockers } = plan;
    if (blockers.length > 0) throw new ApiError('account_deletion_blocked', { blockers });

    const fileNames = await erasePhotos(transaction, context, plan.memberships);
    for (const { spaceId } of await eraseRentBankDetails(transaction, profile.id)) {
      await publishEvent(transaction, { type: 'space.changed', spaceId });
    }
    for (const membership of plan.memberships) {
      await endMembership(transaction, context, { profile, plan, membership });
    }
    await deleteProfileNotifications(transaction, profile.id);
    await deleteProfileBlocks(transaction, profile.id);
    await endAccountSessions(transaction, { email, profileId: profile.id });
    return fileNames;
  });
  await deleteUnreferencedPhotos(context, releasedFileNames);
}
