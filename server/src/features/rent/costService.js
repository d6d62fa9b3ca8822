import { addExtraLine, removeCostLines } from '@hanjip/domain/rentGeneration';
import { findAccountUpcomingCharge } from '@hanjip/domain/rentSchedule';
import { calculateShares, normalizeSplit } from '@hanjip/domain/splits';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { withManagerLock } from '../../http/permissions.js';
import { loadSequencePage } from '../../http/sequencePagination.js';
import { listMembers } from '../members/memberQueries.js';
import { changeRentAccount, saveRentAccount } from './accountStore.js';
import {
  findCost,
  insertCost,
  listCosts,
  listCostTenancies,
  markCostDeleted,
} from './costQueries.js';
import { notifyTenant } from './rentEvents.js';

export function getCostPage({ pool }, { space }, { cursor }) {
  return loadSequencePage(cursor, (range) => listCosts(pool, { spaceId: space.id, ...range }));
}

/** Bills one share, and returns the period in which it is or will be charged. */
function billShare(transaction, context, { membership, cost, share }) {
  const { memberId, shareMinor: amountMinor } = share;
  const tenant = { spaceId: membership.space.id, memberId };
  return changeRentAccount(transaction, context, tenant, async (account) => {
    const { id: costId, title } = cost;
    const line = { type: 'extra', costId, title, amountMinor, date: account.today };
    const billedAccount = addExtraLine(account, line);
    await saveRentAccount(transaction, account, billedAccount);
    const params = { title, amountMinor };
    await notifyTenant(transaction, context, {
      membership,
      memberId,
      type: 'rent_cost_billed',
      params,
    });

    const charge = billedAccount.charges.find(({ lines }) => lines.includes(line));
    return (charge ?? findAccountUpcomingCharge(billedAccount, account.today)).period;
  });
}

async function billCost(transaction, context, membership, input) {
  const spaceId = membership.space.id;
  const members = await listMembers(transaction, spaceId);
  const orderedMemberIds = members.map(({ id }) => id);
  const cost = { ...input, ...normalizeSplit(input, orderedMemberIds) };

  const shares = [];
  for (const share of calculateShares(cost, orderedMemberIds)) {
    if (share.shareMinor === 0) continue;
    const { weight = null } = cost.participants.find(({ memberId }) => memberId === share.memberId);
    const period = await billShare(transaction, context, { membership, cost, share });
    shares.push({ ...share, weight, period });
  }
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

    const billedTenancies = await listCostTenancies(transaction, { spaceId, costId });
    for (const { tenancyId, memberId, amountMinor } of billedTenancies) {
      await changeRentAccount(transaction, context, { spaceId, memberId, tenancyId }, (account) =>
        saveRentAccount(transaction, account, removeCostLines(account, costId)),
      );
      const params = { title: cost.title, amountMinor };
      await notifyTenant(transaction, context, {
        membership,
        memberId,
        type: 'rent_cost_removed',
        params,
      });
    }
    await markCostDeleted(transaction, costId, context.clock.now());
  });
}
