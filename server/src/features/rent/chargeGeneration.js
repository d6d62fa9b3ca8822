import { processSpaceBatches } from '../../jobs/spaceBatches.js';
import { HAS_DUE_TENANCY, listDueAccounts } from './chargeGenerationQueries.js';
import { saveGeneratedCharges } from './rentAccountStore.js';

/** Creates every charge that is outstanding, including those of periods missed during downtime. */
export function generateRentCharges(context) {
  const now = context.clock.now();
  return processSpaceBatches(context, {
    dueCondition: HAS_DUE_TENANCY,
    now,
    processSpaces: async (transaction, spaceIds) =>
      saveGeneratedCharges(transaction, await listDueAccounts(transaction, { spaceIds, now })),
  });
}
