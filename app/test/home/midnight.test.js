import { act, renderHook } from '@testing-library/react-native';

import { useMidnightRefetch } from '../../src/navigation/AccountServices';
import { useSpaceDate } from '../../src/hooks/useSpaceDate';
import { refetchQueries } from '../../src/services/invalidation';

jest.mock('../../src/services/invalidation');

const space = { timeZone: 'Asia/Kathmandu' };

function advanceMinutes(minuteCount) {
  return act(() => jest.advanceTimersByTimeAsync(minuteCount * 60_000));
}

// 23:40 in Kathmandu, whose offset is 5:45.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T17:55:00Z') }));
afterEach(() => jest.useRealTimers());

test("a space's date changes at its midnight on an open screen", async () => {
  const { result, unmount } = renderHook(() => useSpaceDate(space));

  await advanceMinutes(20);

  expect(result.current).toBe('2027-01-11');
  unmount();
});

test.each([
  [10, 0],
  [20, 1],
])(
  'after %i minutes the queries have been refetched %i times',
  async (minuteCount, expectedCount) => {
    refetchQueries.mockClear();
    const { unmount } = renderHook(() => useMidnightRefetch([space]));

    await advanceMinutes(minuteCount);
    await advanceMinutes(1);

    expect(refetchQueries).toHaveBeenCalledTimes(expectedCount);
    unmount();
  },
);

test.each([
  ['2027-01-10T18:14:00Z', true],
  ['2027-01-10T18:15:02Z', true],
  ['2027-01-10T18:15:30Z', false],
])('the refetch for midnight at 18:15Z covers a query read at %s: %s', async (readAt, expected) => {
  const { unmount } = renderHook(() => useMidnightRefetch([space]));
  await advanceMinutes(20);
  await advanceMinutes(1);

  const [{ predicate }] = refetchQueries.mock.lastCall;

  expect(predicate({ state: { dataUpdatedAt: Date.parse(readAt) } })).toBe(expected);
  unmount();
});
