import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { sumIntegers } from '@hanjip/domain/splits';

/** An unpaid charge awaits either its tenant's payment or, once submitted, the manager's review. */
export function isAwaitingPayment(charge) {
  return isChargeUnpaid(charge) && charge.status !== 'submitted';
}

/**
 * Returns the charge that a tenant should see first: the oldest that awaits their payment, else the
 * oldest that awaits review, else the latest paid one. `charges` has the newest period first.
 */
export function findFeaturedCharge(charges) {
  const unpaidCharges = charges.filter(isChargeUnpaid).reverse();
  return (
    unpaidCharges.find(isAwaitingPayment) ??
    unpaidCharges[0] ??
    charges.find((charge) => charge.status === 'paid')
  );
}

function sumAmounts(charges) {
  return sumIntegers(charges.map((charge) => charge.amountMinor));
}

/** Voided charges count toward nothing. */
export function summarizeCollection(charges) {
  const countedCharges = charges.filter((charge) => charge.status !== 'voided');
  const paidCharges = charges.filter((charge) => charge.status === 'paid');
  return {
    collectedMinor: sumAmounts(paidCharges),
    expectedMinor: sumAmounts(countedCharges),
    paidCount: paidCharges.length,
    chargeCount: countedCharges.length,
  };
}

/**
 * Builds the manager's list: the receipts to review from any period, then one row per tenant for
 * `period`, then the other unpaid charges of earlier periods. A departed tenant appears only with
 * a charge.
 */
export function buildManagerRows({
  period,
  periodCharges,
  unpaidCharges,
  tenancies,
  currentSpace,
}) {
  const createChargeRow = (section) => (charge) => ({
    section,
    id: `${section}:${charge.id}`,
    charge,
  });
  const oldestFirst = [...unpaidCharges].reverse();

  const tenantRows = tenancies
    .map((tenancy) => ({
      section: 'tenants',
      id: tenancy.id,
      tenancy,
      charge: periodCharges.find((charge) => charge.memberId === tenancy.memberId),
    }))
    .filter(({ tenancy, charge }) => charge || !currentSpace.getMember(tenancy.memberId)?.leftAt);

  return [
    ...oldestFirst.filter((charge) => charge.status === 'submitted').map(createChargeRow('review')),
    ...tenantRows,
    ...oldestFirst
      .filter((charge) => charge.status !== 'submitted' && charge.period < period)
      .map(createChargeRow('earlier')),
  ];
}
