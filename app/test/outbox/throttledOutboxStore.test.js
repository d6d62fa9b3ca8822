import { useOutboxStore } from '../../src/stores/outboxStore';
import { throttledOutboxStore } from '../../src/stores/throttledOutboxStore';

const listener = jest.fn();
let unsubscribe;

function setEntries(entryCount, status) {
  useOutboxStore.setState({ entries: Array.from({ length: entryCount }, () => ({ status })) });
}

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  unsubscribe = throttledOutboxStore.subscribe(listener);
});

afterEach(() => {
  unsubscribe();
  setEntries(0);
  jest.useRealTimers();
});

test('notifies at once of a change while many entries are queued', () => {
  setEntries(200, 'queued');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('notifies once for the acknowledgements of a backlog within a second', () => {
  for (let entryCount = 5; entryCount <= 100; entryCount += 1) {
    setEntries(entryCount, 'acknowledged');
  }

  jest.advanceTimersByTime(1000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('notifies at once when the backlog has been sent', () => {
  setEntries(100, 'acknowledged');

  setEntries(0);

  expect(listener).toHaveBeenCalledTimes(1);
});
