import { getLocalDate } from '@hanjip/domain/dates';
import { planRentDayChange, planTermsChange } from '@hanjip/domain/rentTerms';
import { ApiError } from '../../http/ApiError.js';
import { assertSpaceCurrency, withManagerLock } from '../../http/permissions.js';
import { editOnce } from '../../http/versionedEdits.js';
import { publishEvent } from '../../realtime/events.js';
import { recordOpeningDeposit } from '../deposits/depositService.js';
import { listRentAccounts } from '../rent/rentAccountQueries.js';
import {
  changeRentAccount,
  getTenancy,
  saveRentAccount,
  updateRentAccounts,
} from '../rent/rentAccountStore.js';
import { notifyTenant, publishTenantEvent } from '../rent/rentEvents.js';
import { getSpaceSettings } from '../spaces/spaceQueries.js';
import { closeTenancy, findTenancy, insertTenancy, listTenancies } from './tenancyQueries.js';

async function applyTerms(transaction, context, { membership, account, input }) {
  const plan = planTermsChange(account, input, account.today);
  if (plan.issue) throw new ApiError(plan.issue.code);
  await saveRentAccount(transaction, account, plan.account);
  await recordOpeningDeposit(transaction, plan.account, input.depositHeldMinor);

  const { space } = membership;
  const { memberId, version, startDate, endDate } = account.tenancy;
  const tenancy = await getTenancy(transaction, { spaceId: space.id, memberId });
  if (tenancy.version !== version) {
    await notifyTenant(transaction, context, { membership, memberId, type: 'rent_terms_changed' });
  }
  // The other members see no amounts, but both dates change a split's defaults.
  if (tenancy.startDate !== startDate || tenancy.endDate !== endDate) {
    await publishEvent(transaction, { type: 'member.changed', spaceId: space.id });
  }
  return tenancy;
}

/** Without `input.version`, the terms replace whatever is stored. */
export function saveTenancy(context, requestMembership, memberId, input) {
  return withManagerLock(context.pool, requestMembership, (transaction, membership) => {
    assertSpaceCurrency(membership.space, input);
    const tenant = { spaceId: membership.space.id, memberId };
    return changeRentAccount(transaction, context, tenant, (account) => {
      const applyEdit = () => applyTerms(transaction, context, { membership, account, input });
      if (input.version === undefined) return applyEdit();
      return editOnce(transaction, {
        resourceType: 'tenancy',
        membership,
        stored: account.tenancy,
        input,
        applyEdit,
      });
    });
  });
}

/** Opens a new tenancy for a member who has no current one. Requires the space's lock. */
export async function startTenancy(transaction, { spaceId, memberId, now, ...invitedTerms }) {
  const { monthlyRentMinor, depositAgreedMinor, startDate } = invitedTerms;
  const { timeZone } = await getSpaceSettings(transaction, spaceId);
  const today = getLocalDate(now, timeZone);
  await insertTenancy(transaction, { spaceId, memberId, startDate, today, now });

  const { id } = await getTenancy(transaction, { spaceId, memberId });
  const [account] = await listRentAccounts(transaction, { tenancyIds: [id], now });
  const plan = planTermsChange(account, { monthlyRentMinor, depositAgreedMinor }, today);
  await saveRentAccount(transaction, account, plan.account);
  await publishTenantEvent(transaction, 'tenancy.changed', account);
}

/** Does nothing for a member without a tenancy. */
export async function endTenancy(transaction, { spaceId, memberId, now }) {
  const tenancy = await findTenancy(transaction, { spaceId, memberId });
  if (!tenancy) return;
  const [account] = await updateRentAccounts(transaction, { tenancyIds: [tenancy.id], now });
  await closeTenancy(transaction, { tenancyId: tenancy.id, today: account.today });
  await publishTenantEvent(transaction, 'tenancy.changed', account);
}

async function listChargedTenancyIds(database, spaceId) {
  const tenancies = await listTenancies(database, { spaceId });
  return tenancies.filter(({ nextChargePeriod }) => nextChargePeriod !== null).map(({ id }) => id);
}

function followsPropertyRentDay({ tenancy }) {
  return tenancy.rentDay === null;
}

/** Lists what changing the property's rent day to `rentDay` would do to each tenant's charges. */
export async function previewRentDayChange({ pool, clock }, space, rentDay) {
  const tenancyIds = await listChargedTenancyIds(pool, space.id);
  const accounts = await listRentAccounts(pool, { tenancyIds, now: clock.now() });
  return accounts.filter(followsPropertyRentDay).map((account) => {
    const plan = planRentDayChange(account, rentDay, account.today);
    const { addedCharges, changedCharges, voidedCharges, nextCharge } = plan;
    const { memberId } = account.tenancy;
    return { memberId, addedCharges, changedCharges, voidedCharges, nextCharge };
  });
}

/** Runs `updateSpaceRow()` between charging on the property's previous settings and on its new ones. */
export async function changePropertyTerms(transaction, context, membership, options) {
  const { rentDay, updateSpaceRow } = options;
  const now = context.clock.now();
  const tenancyIds = await listChargedTenancyIds(transaction, membership.space.id);
  const accounts = await updateRentAccounts(transaction, { tenancyIds, now });
  await updateSpaceRow();
  if (rentDay === membership.space.rentDay) return;

  for (const account of accounts.filter(followsPropertyRentDay)) {
    const plan = planRentDayChange(account, rentDay, account.today);
    await saveRentAccount(transaction, account, plan.account);
    await publishTenantEvent(transaction, 'tenancy.changed', account);
    const { memberId } = account.tenancy;
    await notifyTenant(transaction, context, { membership, memberId, type: 'rent_terms_changed' });
  }
}
