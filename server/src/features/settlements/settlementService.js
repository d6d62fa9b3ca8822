import { addCalendarDays, getLocalDate } from '@hanjip/domain/dates';
import { canChangeSettlement } from '@hanjip/domain/ledgerPermissions';
import { findMemberById } from '@hanjip/domain/members';

import { ApiError } from '../../http/ApiError.js';
import { createOnce, deleteOrCancelCreate } from '../../http/idempotency.js';
import { withSpaceLock } from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import { insertActivity } from '../activities/activityQueries.js';
import { assertNoneDeparted, resolveMembers } from '../balances/ledgerMembers.js';
import { listMembers } from '../members/memberQueries.js';
import { notifyMembers } from '../notifications/notificationService.js';
import { resolveTransferId } from './settlementPlanService.js';
import { findSettlement, insertSettlement, markSettlementDeleted } from './settlementQueries.js';

/** Also returns an undone settlement. */
export async function getSettlement(database, space, settlementId) {
  const settlement = await findSettlement(database, space.id, settlementId);
  if (!settlement) throw new ApiError('settlement_not_found');
  return settlement;
}

/** Accepts tomorrow's date, because the phone can be in a later time zone than the space. */
function resolveSettlementDate(today, settlementDate = today) {
  if (settlementDate > addCalendarDays(today, 1)) throw new ApiError('settlement_date_in_future');
  return settlementDate;
}

async function assertSettlementChangeable(transaction, { space, member }, settlement) {
  const [sender, receiver] = resolveMembers(await listMembers(transaction, space.id), [
    settlement.fromMemberId,
    settlement.toMemberId,
  ]);
  if (!canChangeSettlement(member, { sender, receiver })) throw new ApiError('forbidden');
  assertNoneDeparted([sender, receiver]);
}

/** Adds the change to the activity list, publishes it and notifies the sender and the receiver. */
async function recordChange(transaction, context, { type, actorMemberId, settlement }) {
  const { spaceId, fromMemberId, toMemberId, amountMinor, settlementDate, note } = settlement;
  const params = { settlementId: settlement.id, fromMemberId, toMemberId, amountMinor };
  const details = { ...params, settlementDate, note };
  const createdAt = context.clock.now();
  await insertActivity(transaction, { spaceId, type, actorMemberId, details, createdAt });
  await publishEvent(transaction, { type: 'settlement.changed', spaceId });
  await notifyMembers(transaction, context, {
    spaceId,
    memberIds: [fromMemberId, toMemberId],
    actorMemberId,
    type,
    params,
  });
}

/** A phone may have queued `input` before one of its members was merged into another. */
async function resolveMergedMembers(transaction, spaceId, input) {
  const members = await listMembers(transaction, spaceId);
  const [fromMemberId, toMemberId] = [input.fromMemberId, input.toMemberId].map(
    (memberId) => findMemberById(members, memberId)?.id ?? memberId,
  );
  if (fromMemberId === toMemberId) throw new ApiError('settlement_within_member');
  return { ...input, fromMemberId, toMemberId };
}

async function addSettlement(transaction, context, { space, member }, requestInput) {
  const input = await resolveMergedMembers(transaction, space.id, requestInput);
  await assertSettlementChangeable(transaction, { space, member }, input);
  const now = context.clock.now();
  const settlement = await insertSettlement(transaction, {
    ...input,
    spaceId: space.id,
    transferId: await resolveTransferId(transaction, { space, member }, input),
    settlementDate: resolveSettlementDate(getLocalDate(now, space.timeZone), input.settlementDate),
    note: input.note || null,
    settledAt: now,
    recordedByMemberId: member.id,
  });
  if (!settlement) return undefined;

  await recordChange(transaction, context, {
    type: 'settlement_recorded',
    actorMemberId: member.id,
    settlement,
  });
  return settlement;
}

export function createSettlement(context, membership, input) {
  return withSpaceLock(context.pool, membership, (transaction, { space, member }) =>
    createOnce(transaction, {
      resourceType: 'settlement',
      membership: { space, member },
      input,
      editableFields: ['deletedAt'],
      findStored: async () => {
        const settlement = await findSettlement(transaction, space.id, input.id);
        return settlement?.recordedByMemberId === member.id ? settlement : undefined;
      },
      create: () => addSettlement(transaction, context, { space, member }, input),
    }),
  );
}

export function undoSettlement(context, membership, settlementId, { cancelsCreate }) {
  async function deleteStored(transaction, { space, member }) {
    const settlement = await getSettlement(transaction, space, settlementId);
    if (settlement.deletedAt) return;
    await assertSettlementChangeable(transaction, { space, member }, settlement);

    await markSettlementDeleted(transaction, settlementId, context.clock.now());
    await recordChange(transaction, context, {
      type: 'settlement_undone',
      actorMemberId: member.id,
      settlement,
    });
  }

  return deleteOrCancelCreate(context.pool, membership, {
    resourceType: 'settlement',
    resourceId: settlementId,
    notFoundCode: 'settlement_not_found',
    cancelsCreate,
    deleteStored,
  });
}
