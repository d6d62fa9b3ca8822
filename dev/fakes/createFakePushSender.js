import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Creates an in-memory PushSender. `attempts` lists every call of `send`, and `sentMessages` the
 * calls that succeeded, each as `{ deviceToken, type, title, body }`.
 *
 * @param onSend Called with each delivered message.
 */
export function createFakePushSender({ onSend } = {}) {
  const attempts = [];
  const sentMessages = [];
  let remainingFailureCount = 0;
  let sendDelayMs = 0;

  return {
    attempts,
    sentMessages,

    async send(deviceToken, payload) {
      const message = { deviceToken, ...payload };
      attempts.push(message);
      if (sendDelayMs > 0) {
        // An unreferenced timer lets the process exit while a delayed send is pending.
        await sleep(sendDelayMs, undefined, { ref: false });
      }
      if (remainingFailureCount > 0) {
        remainingFailureCount -= 1;
        throw new Error(`The fake push sender is set to fail: deviceToken=${deviceToken}`);
      }
      sentMessages.push(message);
      onSend?.(message);
    },

    /** Rejects the next `failureCount` sends; Infinity rejects all of them, and 0 none. */
    failNextSends(failureCount) {
      remainingFailureCount = failureCount;
    },

    setDelay(delayMs) {
      sendDelayMs = delayMs;
    },
  };
}
