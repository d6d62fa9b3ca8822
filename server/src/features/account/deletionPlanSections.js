import { html } from '../../pages/html.js';
import { renderRows } from '../../pages/parts.js';

// `texts` is `{ t, formatMoney }` in the page's language. The keys of `t` are below deletionPage.

function describeBlocker({ t, formatMoney }, { code, amountMinor, currency }) {
  if (code === 'manages_members') {
    return { title: t('blockers.managesMembers'), text: t('blockers.managementHint') };
  }
  const amount = formatMoney(Math.abs(amountMinor), currency);
  if (code === 'holds_deposits') {
    return { title: t('blockers.holdsDeposits', { amount }), text: t('blockers.depositHint') };
  }
  return {
    title: t(amountMinor < 0 ? 'blockers.owes' : 'blockers.getsBack', { amount }),
    text: t('blockers.settleHint'),
  };
}

export function renderBlockers(texts, blockers) {
  return renderRows(
    blockers.map((blocker) => ({ caption: blocker.spaceName, ...describeBlocker(texts, blocker) })),
  );
}

function buildTenancyRow({ t, formatMoney }, tenancy) {
  const amountsByKey = {
    unpaidRent: tenancy.unpaidRentMinor,
    depositHeld: tenancy.heldDepositMinor,
    rentCredit: tenancy.creditMinor,
  };
  const warnings = Object.entries(amountsByKey)
    .filter(([, amountMinor]) => amountMinor > 0)
    .map(([key, amountMinor]) => t(key, { amount: formatMoney(amountMinor, tenancy.currency) }));
  if (tenancy.submittedChargeCount > 0) warnings.push(t('pendingAgain'));
  const title = t('retainedTenancy', { name: tenancy.spaceName });
  return { title, text: t('retainedTenancyCaption'), warnings };
}

/** Lists what the deletion removes and keeps: for the account of `plan`, or in general without it. */
export function renderEffects(texts, plan) {
  const { t } = texts;
  const tenancyRows = plan
    ? plan.retainedTenancies.map((tenancy) => buildTenancyRow(texts, tenancy))
    : [{ title: t('anyTenancy'), text: t('retainedTenancyCaption') }];
  const spaceRows = (plan?.deletedSpaces ?? []).map(({ spaceName }) => ({
    title: html`<bdi>${spaceName}</bdi>`,
    text: t('removedSpaceCaption'),
  }));
  return html`
    <section class="section">
      <h2>${t('removedHeading')}</h2>
      ${renderRows([
        { title: t('removedProfile'), text: t('removedProfileCaption') },
        { title: t('removedRecords'), text: t('removedRecordsCaption') },
        ...spaceRows,
      ])}
    </section>
    <section class="section">
      <h2>${t('keptHeading')}</h2>
      ${renderRows([...tenancyRows, { title: t('kept'), text: t('keptCaption') }])}
    </section>
  `;
}
