import { createHash } from 'node:crypto';

import {
  doTransfersSettleBalances,
  isSameTransfer,
  simplifyDebts,
} from '@hanjip/domain/simplification';

import { ApiError } from '../../http/ApiError.js';
import { withSpaceLock } from '../../http/permissions.js';
import { listBalances } from '../balances/balanceQueries.js';
import { findPlan, replacePlan } from './settlementPlanQueries.js';
import { findTransferSettlement } from './settlementQueries.js';

/** Returns a name-based UUID (RFC 9562, version 8) for one occurrence of `transfer`. */
function deriveTransferId({ fromMemberId, toMemberId, amountMinor }, occurrenceIndex) {
  return createHash('sha256')
    .update([fromMemberId, toMemberId, amountMinor, occurrenceIndex].join(':'))
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * Returns the id of the next unsettled transfer with the sender, receiver and amount of `transfer`.
 * The id does not depend on the plan, so phones that hold different plans, and a settlement recorded
 * without `transferId`, all refer to the same transfer.
 */
async function getNextTransferId(transaction, spaceId, storedPlan, transfer) {
  const storedTransfer = storedPlan?.transfers.find((other) => isSameTransfer(other, transfer));
  if (storedTransfer) return storedTransfer.id;

  for (let occurrenceIndex = 0; ; occurrenceIndex += 1) {
    const transferId = deriveTransferId(transfer, occurrenceIndex);
    if (!(await findTransferSettlement(transaction, spaceId, transferId))) return transferId;
  }
}

async function readPlanState(database, { space, member }) {
  const balances = await listBalances(database, space.id);
  const storedPlan = await findPlan(database, space.id, member.id);
  const isValid = Boolean(storedPlan) && doTransfersSettleBalances(storedPlan.transfers, balances);
  return { balances, storedPlan, isValid };
}

/** Returns the stored plan, after replacing it if it is invalid. Requires the space's lock. */
async function ensureValidPlan(transaction, { space, member }) {
  const { balances, storedPlan, isValid } = await readPlanState(transaction, { space, member });
  if (isValid) return storedPlan;

  const { transfers: simplifiedTransfers, isMinimal } = simplifyDebts(balances);
  const transfers = [];
  for (const transfer of simplifiedTransfers) {
    const id = await getNextTransferId(transaction, space.id, storedPlan, transfer);
    transfers.push({ ...transfer, id });
  }
  await replacePlan(transaction, space.id, { transfers, isMinimal });
  return findPlan(transaction, space.id, member.id);
}

/** Returns a plan whose unsettled transfers zero the balances. Only replacing it takes a lock. */
export async function getOrCreatePlan({ pool }, membership) {
  const { storedPlan, isValid } = await readPlanState(pool, membership);
  return isValid ? storedPlan : withSpaceLock(pool, membership, ensureValidPlan);
}

/** Returns the id of the transfer that the settlement `input` settles. Requires the space's lock. */
export async function resolveTransferId(transaction, { space, member }, input) {
  const { transferId, allowsOutdatedTransfer } = input;
  if (!transferId) {
    const storedPlan = await findPlan(transaction, space.id, member.id);
    return getNextTransferId(transaction, space.id, storedPlan, input);
  }

  if (await findTransferSettlement(transaction, space.id, transferId)) {
    throw new ApiError('transfer_already_settled');
  }
  if (allowsOutdatedTransfer) return transferId;

  const { transfers } = await ensureValidPlan(transaction, { space, member });
  if (
    !transfers.some((transfer) => transfer.id === transferId && isSameTransfer(transfer, input))
  ) {
    throw new ApiError('transfer_outdated');
  }
  return transferId;
}
