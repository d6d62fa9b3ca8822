import { AsyncResource } from 'node:async_hooks';

/**
 * Returns the result of `task()`, run in the p-queue `queue`. A task that has not started within
 * `timeoutMs` never runs, and the call rejects with `createTimeoutError()`.
 */
export function runQueued(queue, { timeoutMs, createTimeoutError }, task) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(createTimeoutError()), timeoutMs);
  function startTask() {
    // An abort after the start would free the queue's slot while the task still runs.
    clearTimeout(timer);
    return task();
  }
  // Unbound, the task would see the AsyncLocalStorage values of the one that ran before it.
  return queue.add(AsyncResource.bind(startTask), { signal: controller.signal });
}
