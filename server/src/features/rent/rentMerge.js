import { sumIntegers } from '@hanjip/domain/allocation';
import { mergeRows } from '@hanjip/domain/memberMerges';
import { ApiError } from '../../http/ApiError.js';
import { publishEvents } from '../../realtime/events.js';
import { findDeposit } from '../deposits/depositQueries.js';
import { findTenancy, listTenancyIds } from '../tenancies/tenancyQueries.js';
import { markChargeDuplicate } from './chargeQueries.js';
import { listCommonCosts, updateCostShares } from './costQueries.js';
import { updateRentAccounts } from './rentAccountStore.js';
import { absorbTenancy, listChargePairs, moveChargeRecords } from './rentMergeQueries.js';

// A `merge` is `{ spaceId, sourceMemberId, targetMemberId }`, and `keptTerms` is 'source' or 'target'.
// A charge pair is the `source` and the `target` charge of one `period`.

const RENT_EVENT_TYPES = ['tenancy.changed', 'charge.changed', 'deposit.changed'];

function getOtherSide(side) {
  return side === 'source' ? 'target' : 'source';
}

/** The charge of an earlier tenancy always stays, since that account is closed. */
function getChargeRank({ status, isCurrent }) {
  if (status === 'voided') return 0;
  return isCurrent ? 1 : 2;
}

function resolveChargePair(pair, keptTerms) {
  const [preferredCharge, otherCharge] = [pair[keptTerms], pair[getOtherSide(keptTerms)]];
  return getChargeRank(otherCharge) > getChargeRank(preferredCharge)
    ? { keptCharge: otherCharge, duplicateCharge: preferredCharge }
    : { keptCharge: preferredCharge, duplicateCharge: otherCharge };
}

async function readRentState(database, merge) {
  const { spaceId, sourceMemberId, targetMemberId } = merge;
  const tenancies = {
    source: await findTenancy(database, { spaceId, memberId: sourceMemberId }),
    target: await findTenancy(database, { spaceId, memberId: targetMemberId }),
  };
  const chargePairs = await listChargePairs(database, merge);
  const sharedPairs = chargePairs.filter(
    ({ source, target }) => source.status !== 'voided' && target.status !== 'voided',
  );
  return {
    tenancies,
    chargePairs,
    sharedPairs,
    requiresTermsChoice: Boolean(tenancies.source) && sharedPairs.length > 0,
    defaultKeptTerms: tenancies.target?.monthlyRentMinor === null ? 'source' : 'target',
  };
}

function listPeriods(chargePairs) {
  return chargePairs.map(({ period }) => period);
}

/** Returns null for a guest, unless an earlier tenancy of theirs shares a period with the target. */
export async function previewRentMerge(database, merge) {
  const { tenancies, sharedPairs, requiresTermsChoice, defaultKeptTerms } = await readRentState(
    database,
    merge,
  );
  if (!tenancies.source && sharedPairs.length === 0) return null;

  const listVoidedCharges = (keptTerms) =>
    sharedPairs.map((pair) => {
      const { id, amountMinor } = resolveChargePair(pair, keptTerms).duplicateCharge;
      return { id, period: pair.period, amountMinor };
    });
  const deposits = await Promise.all(
    Object.values(tenancies)
      .filter(Boolean)
      .map(({ id }) => findDeposit(database, id)),
  );
  return {
    sourceTerms: tenancies.source ?? null,
    targetTerms: tenancies.target ?? null,
    heldDepositMinor: sumIntegers(deposits.map(({ heldMinor }) => heldMinor)),
    sharedPeriods: listPeriods(sharedPairs),
    requiresTermsChoice,
    defaultKeptTerms,
    voidedCharges: { source: listVoidedCharges('source'), target: listVoidedCharges('target') },
  };
}

async function voidDuplicateCharge(transaction, { keptCharge, duplicateCharge }, decision) {
  await markChargeDuplicate(transaction, duplicateCharge.id, decision);
  if (duplicateCharge.status === 'voided') return;
  await moveChargeRecords(transaction, {
    fromChargeId: duplicateCharge.id,
    toChargeId: keptCharge.id,
  });
}

async function mergeCostShares(transaction, merge) {
  for (const { id, shares } of await listCommonCosts(transaction, merge)) {
    await updateCostShares(transaction, id, mergeRows(shares, merge));
  }
}

/**
 * Leaves the two members with one current tenancy and one charge per period, so that the caller can
 * point the source's tenancies at the target. Requires the space's lock.
 */
export async function mergeRentRecords(transaction, merge, { actorMemberId, now, ...choice }) {
  const { spaceId, sourceMemberId, targetMemberId } = merge;
  const scope = {
    tenancyIds: await listTenancyIds(transaction, [sourceMemberId, targetMemberId]),
    now,
  };
  await updateRentAccounts(transaction, scope);
  const { tenancies, chargePairs, sharedPairs, ...state } = await readRentState(transaction, merge);

  if (state.requiresTermsChoice && !choice.keptTerms) {
    throw new ApiError('merge_terms_required', { periods: listPeriods(sharedPairs) });
  }

  const keptTerms = choice.keptTerms ?? state.defaultKeptTerms;
  for (const pair of chargePairs) {
    const decision = { decidedBy: actorMemberId, decidedAt: now };
    await voidDuplicateCharge(transaction, resolveChargePair(pair, keptTerms), decision);
  }
  if (tenancies.source) {
    await absorbTenancy(transaction, {
      keptTenancy: tenancies[keptTerms],
      absorbedTenancy: tenancies[getOtherSide(keptTerms)],
    });
  }
  await mergeCostShares(transaction, merge);
  await updateRentAccounts(transaction, scope);
  await publishEvents(
    transaction,
    RENT_EVENT_TYPES.map((type) => ({ type, spaceId, privateToMemberId: targetMemberId })),
  );
}
