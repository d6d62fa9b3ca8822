import {
  calculateMoveOut,
  calculatePrepaidRent,
  generateRemainingCharges,
} from '@hanjip/domain/moveOut';
import { generateCharges } from '@hanjip/domain/rentGeneration';
import { getMoveOutOffer } from '@hanjip/domain/rentProration';
import { withSnapshot } from '../../database/withTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { assertSelfOrManager, withManagerLock } from '../../http/permissions.js';
import { getNetMinor } from '../balances/balanceQueries.js';
import { listUnbilledBills } from '../bills/billViews.js';
import { findDeposit } from '../deposits/depositQueries.js';
import { getDepositKey, readDeposit, recordDepositEntry } from '../deposits/depositService.js';
import { recordPayment, recordRefund } from '../rent/paymentRecords.js';
import { listRentAccounts } from '../rent/rentAccountQueries.js';
import {
  changeRentAccount,
  saveRentAccount,
  updateRentAccounts,
} from '../rent/rentAccountStore.js';
import { notifyTenant } from '../rent/rentEvents.js';
import { findTenancyId } from '../tenancies/tenancyQueries.js';
import {
  findLatestMoveOutSettlement,
  findMoveOutSettlement,
  insertMoveOutSettlement,
} from './moveOutQueries.js';

function listBlockers({ unpaidRentMinor, upcomingRentMinor, creditMinor }, heldMinor) {
  return [
    { code: 'unpaid_rent', amountMinor: unpaidRentMinor },
    { code: 'upcoming_rent', amountMinor: upcomingRentMinor },
    { code: 'rent_credit', amountMinor: creditMinor },
    { code: 'deposit_held', amountMinor: heldMinor },
  ].filter(({ amountMinor }) => amountMinor !== 0);
}

/** Lists what keeps a member's tenancy from ending, as `{ code, amountMinor }`. */
export async function listTenancyBlockers(database, { spaceId, memberId, now }) {
  const tenancyId = await findTenancyId(database, { spaceId, memberId });
  if (!tenancyId) return [];
  const [account] = await listRentAccounts(database, { tenancyIds: [tenancyId], now });
  const { heldMinor } = await findDeposit(database, tenancyId);
  // Rent that the job has not charged yet is unpaid too.
  const { today } = account;
  const figures = calculateMoveOut(generateCharges(account, today), { heldMinor, today });
  return listBlockers(figures, heldMinor);
}

async function readFigures(database, account) {
  const { space, tenancy, today } = account;
  const deposit = await readDeposit(database, { spaceId: space.id, tenancyId: tenancy.id });
  const figures = calculateMoveOut(account, { heldMinor: deposit.heldMinor, today });
  return { endDate: tenancy.endDate, deposit, ...figures };
}

function hasAmountToSettle({ deposit, creditMinor, upcomingRentMinor }) {
  return deposit.heldMinor + creditMinor + upcomingRentMinor > 0;
}

/** Everything that a tenant must clear before leaving. */
export function getMoveOutStatement({ pool, clock }, { space, member }, memberId) {
  assertSelfOrManager(member, memberId);
  return withSnapshot(pool, async (snapshot) => {
    const { spaceId, tenancyId } = await getDepositKey(snapshot, { spaceId: space.id, memberId });
    const scope = { tenancyIds: [tenancyId], now: clock.now() };
    const [account] = await listRentAccounts(snapshot, scope);
    const figures = await readFigures(snapshot, account);
    const netMinor = await getNetMinor(snapshot, memberId);
    const prepaidRentMinor = calculatePrepaidRent(account, account.today);
    const blockers = listBlockers(figures, figures.deposit.heldMinor);
    return {
      memberId,
      tenancyId,
      ...figures,
      netMinor,
      prepaidRentMinor,
      unbilledBills: await listUnbilledBills(snapshot, { spaceId, memberId, today: account.today }),
      moveOutOffer: account.tenancy.moveOutPart ? null : getMoveOutOffer(account),
      isClear: netMinor === 0 && prepaidRentMinor === 0 && blockers.length === 0,
      canSettle: figures.endDate !== null && hasAmountToSettle(figures),
      settlement: await findLatestMoveOutSettlement(snapshot, { spaceId, tenancyId }),
    };
  });
}

/** Creates the remaining charges, pays them from credit and then the deposit, and refunds the rest. */
async function closeAccount(
  transaction,
  { membership, account: openAccount },
  { figures, method },
) {
  const { tenancy, today, now } = openAccount;
  await saveRentAccount(transaction, openAccount, generateRemainingCharges(openAccount, today));
  const [account] = await updateRentAccounts(transaction, { tenancyIds: [tenancy.id], now });

  const { creditMinor } = account.tenancy;
  const { rentFromDepositMinor, deposit } = figures;
  if (creditMinor > 0) {
    await recordRefund(transaction, { membership, account }, { amountMinor: creditMinor, method });
  }
  if (rentFromDepositMinor > 0) {
    const payment = { amountMinor: rentFromDepositMinor, method: 'deposit' };
    await recordPayment(transaction, { membership, account }, payment);
  }
  const amountMinor = deposit.heldMinor - rentFromDepositMinor;
  if (amountMinor > 0) {
    await recordDepositEntry(transaction, account, { type: 'refund', amountMinor });
  }
}

async function settleAccount(transaction, context, { membership, account }, input) {
  const figures = await readFigures(transaction, account);
  if (figures.endDate === null) throw new ApiError('end_date_required');
  if (figures.refundMinor !== input.refundMinor || !hasAmountToSettle(figures)) {
    throw new ApiError('move_out_changed', { refundMinor: figures.refundMinor });
  }
  await closeAccount(transaction, { membership, account }, { figures, method: input.method });
  const settlement = { id: input.id, statement: figures, settledBy: membership.member.id };
  await insertMoveOutSettlement(transaction, account, settlement);

  const { memberId } = account.tenancy;
  const { refundMinor } = figures;
  const params = { memberId, amountMinor: Math.abs(refundMinor), isOwed: refundMinor < 0 };
  await notifyTenant(transaction, context, {
    membership,
    memberId,
    type: 'move_out_settled',
    params,
  });
}

export function settleMoveOut(context, requestMembership, memberId, input) {
  return withManagerLock(context.pool, requestMembership, (transaction, membership) => {
    const tenant = { spaceId: membership.space.id, memberId };
    const findStored = () =>
      findMoveOutSettlement(transaction, { ...tenant, settlementId: input.id });
    return createOnce(transaction, {
      resourceType: 'move_out',
      membership,
      input,
      findStored,
      create: () =>
        changeRentAccount(transaction, context, tenant, (account) =>
          settleAccount(transaction, context, { membership, account }, input),
        ).then(findStored),
    });
  });
}
