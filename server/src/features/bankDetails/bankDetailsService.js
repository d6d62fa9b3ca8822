import { withSpaceLock } from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import { deleteBankDetails, upsertBankDetails } from './bankDetailsQueries.js';

/** A null `bankDetails` removes them. */
export function setOwnBankDetails({ pool }, membership, bankDetails) {
  return withSpaceLock(pool, membership, async (transaction, { space, member }) => {
    if (bankDetails) await upsertBankDetails(transaction, member.id, bankDetails);
    else await deleteBankDetails(transaction, member.id);

    // Other members see bank details only on the transfers of the settlement plan.
    await publishEvent(transaction, { type: 'settlement.changed', spaceId: space.id });
  });
}
