import { useOutboxStore } from './outboxStore';

/** From this many acknowledged entries on, the outbox is taken to be sending a backlog. */
const MIN_BACKLOG_SIZE = 5;
const NOTIFICATION_DELAY_MS = 1000;

const listeners = new Set();
let timer;

function notifyListeners() {
  clearTimeout(timer);
  timer = undefined;
  for (const listener of listeners) listener();
}

useOutboxStore.subscribe(({ entries }) => {
  const acknowledgedCount = entries.filter(({ status }) => status === 'acknowledged').length;
  if (acknowledgedCount < MIN_BACKLOG_SIZE) notifyListeners();
  else timer ??= setTimeout(notifyListeners, NOTIFICATION_DELAY_MS);
});

/**
 * The outbox for zustand's useStore. Sending changes each entry twice, so during a backlog this
 * notifies once per NOTIFICATION_DELAY_MS. A render for another reason still reads the latest state.
 */
export const throttledOutboxStore = {
  getState: useOutboxStore.getState,
  getInitialState: useOutboxStore.getInitialState,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
