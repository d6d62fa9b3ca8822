import { randomUUID } from 'expo-crypto';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useOutboxEntries } from '../../hooks/useOutboxEntries';
import { useRecordSettlement } from '../../queries/settlements';
import { discardOutboxEntry } from '../../stores/outboxStore';
import { getDeviceDate } from '../../utils/deviceDate';

/**
 * Returns `settleTransfer(transfer, { isOutdated })`, which records the transfer through the outbox.
 * If the user must confirm the settlement first, it resolves to the route params for RecordSettlement.
 */
export function useSettleTransfer() {
  const { space } = useCurrentSpace();
  const recordSettlement = useRecordSettlement(space);
  const entries = useOutboxEntries(space.id);

  return async function settleTransfer(transfer, { isOutdated = false } = {}) {
    const { id: transferId, fromMemberId, toMemberId, amountMinor } = transfer;
    const settlement = { transferId, fromMemberId, toMemberId, amountMinor };

    const rejectedEntry = entries.find(
      ({ status, operation }) =>
        status === 'rejected' && operation.request?.transferId === transferId,
    );
    if (rejectedEntry) return { entryId: rejectedEntry.id };
    if (isOutdated) return { ...settlement, isTransferOutdated: true };

    const id = randomUUID();
    const { outcome } = await recordSettlement(
      { id, ...settlement, settlementDate: getDeviceDate() },
      { handledErrorCodes: ['transfer_outdated'] },
    );
    const { error } = await outcome;
    if (error?.code === 'transfer_outdated') return { entryId: id };
    if (error?.code === 'transfer_already_settled') {
      // The ledger holds this settlement, and the outbox has just shown the error's message.
      await discardOutboxEntry(id);
    }
    return undefined;
  };
}
