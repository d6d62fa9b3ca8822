import { i18n } from '../config/i18n';
import { selectIsOnline, useConnectionStore } from '../stores/connectionStore';
import { discardOutboxEntry, findOutboxEntry, useOutboxStore } from '../stores/outboxStore';
import { showError, showSuccess } from './feedback';

/** Returns undefined while the first attempt is under way. */
function findOutcome({ id, operation }) {
  const entry = findOutboxEntry(id);
  if (entry?.operation !== operation) return { status: 'superseded' };
  if (entry.status === 'acknowledged') return { status: 'stored' };
  if (entry.status === 'rejected') return { status: 'rejected', error: entry.error };
  const isDelayed = entry.status === 'failed' || !selectIsOnline(useConnectionStore.getState());
  return isDelayed ? { status: 'pending' } : undefined;
}

function waitForOutcome(entry) {
  return new Promise((resolve) => {
    const unsubscribeFunctions = [useOutboxStore, useConnectionStore].map((store) =>
      store.subscribe(checkOutcome),
    );
    function checkOutcome() {
      const outcome = findOutcome(entry);
      if (!outcome) return;
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      resolve(outcome);
    }
    checkOutcome();
  });
}

/**
 * Shows a toast for the first attempt of a newly enqueued `entry`, and returns its `{ status, error }`.
 * `storedMessage` appears only once the server has acknowledged it.
 */
export async function reportOutcome(
  entry,
  { storedMessage, storedAction, pendingAction, handledErrorCodes = [] },
) {
  const { status, error } = await waitForOutcome(entry);
  if (status === 'stored') showSuccess(storedMessage, storedAction);
  if (status === 'pending') showSuccess(i18n.t('outbox.savedOnPhone'), pendingAction);
  if (status === 'rejected' && !handledErrorCodes.includes(error.code)) showError(error);
  return { status, error };
}

/** Discards the entry `id`, and shows `message` once no attempt of it can remain on the server. */
export async function discardAndReport(id, message) {
  const cancellation = await discardOutboxEntry(id);
  if (cancellation) reportOutcome(cancellation, { storedMessage: message });
  else showSuccess(message);
}
