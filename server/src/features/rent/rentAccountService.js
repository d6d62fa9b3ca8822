import { summarizeOverdue, sumOutstanding } from '@hanjip/domain/rentCharges';
import { findAccountUpcomingCharge } from '@hanjip/domain/rentSchedule';
import { withSnapshot } from '../../database/withTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { assertSelfOrManager } from '../../http/permissions.js';
import { readDeposit } from '../deposits/depositService.js';
import { findLatestMoveOutSettlement } from '../moveOut/moveOutQueries.js';
import { findTenancyId, listTenancyDates } from '../tenancies/tenancyQueries.js';
import { listReceiptsOfCharges } from './receiptQueries.js';
import { getReceiptPhotoPath } from './receiptService.js';
import { getMemberNames, listPastHomes, listRentAccounts } from './rentAccountQueries.js';

/** The ids of those who recorded, corrected, decided or undid any of `records`. */
function listActorIds(records) {
  return records
    .flatMap((record) => [record, ...(record.corrections ?? [])])
    .flatMap((record) => Object.entries(record))
    .filter(([field, memberId]) => field.endsWith('ByMemberId') && memberId)
    .map(([, memberId]) => memberId);
}

/** Everything that one tenancy holds. The caller has checked the permission. */
async function readAccount(database, { clock }, tenancyId) {
  const [account] = await listRentAccounts(database, { tenancyIds: [tenancyId], now: clock.now() });
  const { space, tenancy, charges, payments, refunds, today } = account;
  const { memberId, creditMinor } = tenancy;
  const chargeIds = charges.map(({ id }) => id);
  const receipts = await listReceiptsOfCharges(database, chargeIds);
  const deposit = await readDeposit(database, { spaceId: space.id, tenancyId });
  const moveOutSettlement = await findLatestMoveOutSettlement(database, {
    spaceId: space.id,
    tenancyId,
  });
  const tenancyDates = await listTenancyDates(database, memberId);

  const { entries, deletedEntries } = deposit;
  const records = [charges, payments, refunds, receipts, entries, deletedEntries];
  const actorIds = listActorIds([...records.flat(), moveOutSettlement ?? {}]);
  return {
    memberId,
    space,
    tenancy,
    charges,
    payments,
    refunds,
    receipts,
    deposit,
    outstandingMinor: sumOutstanding(charges),
    ...summarizeOverdue(charges),
    creditMinor,
    nextCharge: findAccountUpcomingCharge(account, today),
    moveOutSettlement,
    otherTenancies: tenancyDates.filter(({ id }) => id !== tenancyId),
    memberNames: await getMemberNames(database, [memberId, ...actorIds]),
  };
}

/** Without `tenancyId`, returns the account of the member's current tenancy. */
export function getRentAccount(context, { space, member }, { memberId, tenancyId }) {
  assertSelfOrManager(member, memberId);
  return withSnapshot(context.pool, async (snapshot) => {
    const id = await findTenancyId(snapshot, { spaceId: space.id, memberId, tenancyId });
    if (!id) throw new ApiError('tenancy_not_found');
    return readAccount(snapshot, context, id);
  });
}

async function getPastHome(database, profileId, tenancyId) {
  const pastHomes = await listPastHomes(database, profileId);
  const pastHome = pastHomes.find((home) => home.tenancyId === tenancyId);
  if (!pastHome) throw new ApiError('tenancy_not_found');
  return pastHome;
}

export function getPastAccount(context, profileId, tenancyId) {
  return withSnapshot(context.pool, async (snapshot) => {
    await getPastHome(snapshot, profileId, tenancyId);
    return readAccount(snapshot, context, tenancyId);
  });
}

export async function getPastReceiptPath({ pool }, profileId, { tenancyId, receiptId }) {
  const { spaceId } = await getPastHome(pool, profileId, tenancyId);
  return getReceiptPhotoPath(pool, { spaceId, receiptId }, (owner) => {
    if (owner.tenancyId !== tenancyId) throw new ApiError('receipt_not_found');
  });
}
