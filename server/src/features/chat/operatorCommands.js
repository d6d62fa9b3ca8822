import { withSpaceTransaction } from '../../database/spaceLocks.js';
import { findMessageLocation } from './chatQueries.js';
import { removeMessage } from './chatService.js';
import { updateChatSuspension } from './suspensionQueries.js';

/** Deletes a message of any space, without a permission check. */
export async function deleteMessageAsOperator(pool, messageId) {
  const location = await findMessageLocation(pool, messageId);
  if (!location) throw new Error(`No message has messageId=${messageId}`);
  await withSpaceTransaction(pool, location.spaceId, (transaction) =>
    removeMessage(transaction, location),
  );
}

/** A suspended account sends no chat message in any space, and can still do everything else. */
export async function setChatSuspension(pool, { profileId, isSuspended }) {
  const rowCount = await updateChatSuspension(pool, { profileId, isSuspended });
  if (rowCount === 0) throw new Error(`No account has profileId=${profileId}`);
}
