import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from '../../src/components/account/useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('includes the time during which timers were suspended', () => {
  const { result } = renderHook(() => useCountdown(30));

  jest.setSystemTime(Date.now() + 20_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSeconds).toBe(9);
});

test('counts down again after a restart at 0', () => {
  const { result } = renderHook(() => useCountdown(30));
  act(() => jest.advanceTimersByTime(45_000));

  act(() => result.current.restartCountdown());
  act(() => jest.advanceTimersByTime(2000));

  expect(result.current.remainingSeconds).toBe(28);
});
