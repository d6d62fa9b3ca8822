import { useEffect, useState } from 'react';

const MILLISECONDS_PER_SECOND = 1000;

/** Counts down from `durationSeconds` to 0, starting on mount. */
export function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    // Timers are suspended in the background, so each tick reads the clock instead of counting.
    const intervalId = setInterval(() => {
      setElapsedSeconds(Math.round((Date.now() - startTime) / MILLISECONDS_PER_SECOND));
    }, MILLISECONDS_PER_SECOND);
    return () => clearInterval(intervalId);
  }, [isRunning, startTime]);

  function restartCountdown() {
    setStartTime(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds, restartCountdown };
}
