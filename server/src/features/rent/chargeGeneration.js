import { processSpaceBatches } from '../../jobs/spaceBatches.js';
import { publishChargeChanges } from './chargeEvents.js';
import { insertOutstandingCharges, lockSpacesAwaitingCharges } from './generationQueries.js';

/** The caller holds the row lock of each space. */
export async function generateChargesForSpaces(transaction, { spaceIds, now }) {
  const chargedTenants = await insertOutstandingCharges(transaction, { spaceIds, now });
  await publishChargeChanges(transaction, chargedTenants);
}

/** Creates every charge that is outstanding, including those of periods missed during downtime. */
export function generateRentCharges({ pool, clock }) {
  const now = clock.now();
  return processSpaceBatches(pool, {
    lockSpaces: (transaction, batch) => lockSpacesAwaitingCharges(transaction, { ...batch, now }),
    processSpaces: (transaction, spaceIds) =>
      generateChargesForSpaces(transaction, { spaceIds, now }),
  });
}
