import { addExtraLine, removeCostLines } from '@hanjip/domain/rentGeneration';
import { findAccountUpcomingCharge } from '@hanjip/domain/rentSchedule';
import { calculateShares, normalizeSplit } from '@hanjip/domain/splits';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { withManagerLock } from '../../http/permissions.js';
import { loadSequencePage } from '../../http/sequencePagination.js';
import { listMembers } from '../members/memberQueries.js';
import { createNotifications } from '../notifications/notificationService.js';
import {
  findCost,
  insertCost,
  listCosts,
  listCostTenancies,
  markCostDeleted,
} from './costQueries.js';
import { reviseRentAccounts } from './rentAccountStore.js';

export function getCostPage({ pool }, { space }, { cursor }) {
  return loadSequencePage(cursor, (range) => listCosts(pool, { spaceId: space.id, ...range }));
}

/** Tells each tenant of `parts`, which are `{ memberId, amountMinor }`, their part of `cost`. */
function notifyOfCost(transaction, context, { membership, type, cost, parts }) {
  const drafts = parts.map(({ memberId, amountMinor }) => ({
    spaceId: membership.space.id,
    memberId,
    actorMemberId: membership.member.id,
    type,
    params: { title: cost.title, amountMinor },
  }));
  return createNotifications(transaction, context, drafts);
}

/** Returns the period in which `account` is or will be charged for the cost. */
function getBilledPeriod(account, costId) {
  const charge = account.charges.find(({ lines }) => lines.some((line) => line.costId === costId));
  return (charge ?? findAccountUpcomingCharge(account, account.today)).period;
}

async function billCost(transaction, context, membership, input) {
  const spaceId = membership.space.id;
  const members = await listMembers(transaction, spaceId);
  const orderedMemberIds = members.map(({ id }) => id);
  const cost = { ...input, ...normalizeSplit(input, orderedMemberIds) };

  const dueShares = calculateShares(cost, orderedMemberIds).filter(
    ({ shareMinor }) => shareMinor > 0,
  );
  const parts = dueShares.map(({ memberId, shareMinor }) => ({
    spaceId,
    memberId,
    amountMinor: shareMinor,
  }));
  const accounts = await reviseRentAccounts(transaction, context, parts, (account) => {
    const { amountMinor } = parts.find(({ memberId }) => memberId === account.tenancy.memberId);
    const line = {
      type: 'extra',
      costId: cost.id,
      title: cost.title,
      amountMinor,
      date: account.today,
    };
    return addExtraLine(account, line);
  });
  await notifyOfCost(transaction, context, { membership, type: 'rent_cost_billed', cost, parts });

  const shares = dueShares.map((share) => {
    const { weight = null } = cost.participants.find(({ memberId }) => memberId === share.memberId);
    const account = accounts.find(({ tenancy }) => tenancy.memberId === share.memberId);
    return { ...share, weight, period: getBilledPeriod(account, cost.id) };
  });
  await insertCost(transaction, {
    spaceId,
    cost: { ...cost, shares },
    createdAt: context.clock.now(),
  });
}

export function createCost(context, requestMembership, input) {
  return withManagerLock(context.pool, requestMembership, (transaction, membership) => {
    const findStored = () =>
      findCost(transaction, { spaceId: membership.space.id, costId: input.id });
    return createOnce(transaction, {
      resourceType: 'rent_cost',
      membership,
      input,
      editableFields: ['deletedAt'],
      findStored,
      create: () => billCost(transaction, context, membership, input).then(findStored),
    });
  });
}

/** Removes the cost's lines. What was paid toward them pays other charges, or becomes credit. */
export function deleteCost(context, requestMembership, costId) {
  return withManagerLock(context.pool, requestMembership, async (transaction, membership) => {
    const spaceId = membership.space.id;
    const cost = await findCost(transaction, { spaceId, costId });
    if (!cost) throw new ApiError('rent_cost_not_found');
    if (cost.deletedAt) return;

    const parts = await listCostTenancies(transaction, { spaceId, costId });
    const tenants = parts.map(({ memberId, tenancyId }) => ({ spaceId, memberId, tenancyId }));
    await reviseRentAccounts(transaction, context, tenants, (account) =>
      removeCostLines(account, costId),
    );
    await notifyOfCost(transaction, context, {
      membership,
      type: 'rent_cost_removed',
      cost,
      parts,
    });
    await markCostDeleted(transaction, costId, context.clock.now());
  });
}
