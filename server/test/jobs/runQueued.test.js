import assert from 'node:assert/strict';
import { AsyncLocalStorage } from 'node:async_hooks';
import { EventEmitter, once } from 'node:events';
import { mock, test } from 'node:test';
import PQueue from 'p-queue';
import { runQueued } from '../../src/runQueued.js';

const OPTIONS = { timeoutMs: 1000, createTimeoutError: () => new Error('Timed out') };

/** Returns a queue whose only slot is taken by `runningTask` until `finishTask(result)` is called. */
function createBusyQueue(context) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const queue = new PQueue({ concurrency: 1 });
  const emitter = new EventEmitter();
  const runningTask = runQueued(queue, OPTIONS, () => once(emitter, 'finish'));
  return { queue, runningTask, finishTask: (result) => emitter.emit('finish', result) };
}

test('never runs a task that did not start within timeoutMs', async (context) => {
  const { queue, finishTask } = createBusyQueue(context);
  const task = mock.fn();
  const result = runQueued(queue, OPTIONS, task);

  context.mock.timers.tick(OPTIONS.timeoutMs);

  await assert.rejects(result, /Timed out/);
  finishTask();
  await queue.onIdle();
  assert.equal(task.mock.callCount(), 0);
});

test('lets a started task run past timeoutMs', async (context) => {
  const { runningTask, finishTask } = createBusyQueue(context);

  context.mock.timers.tick(OPTIONS.timeoutMs);
  finishTask('result');

  assert.deepEqual(await runningTask, ['result']);
});

test("runs a queued task in its caller's async context", async (context) => {
  const { queue, finishTask } = createBusyQueue(context);
  const storage = new AsyncLocalStorage();
  const result = storage.run('caller', () => runQueued(queue, OPTIONS, () => storage.getStore()));

  finishTask();

  assert.equal(await result, 'caller');
});
