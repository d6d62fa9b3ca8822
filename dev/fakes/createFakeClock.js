/**
 * Creates a clock that stands still until it is moved.
 *
 * @param initialInstant A Date or an ISO 8601 string.
 */
export function createFakeClock(initialInstant = new Date()) {
  let currentTimeMs = new Date(initialInstant).getTime();

  return {
    now: () => new Date(currentTimeMs),

    set(instant) {
      currentTimeMs = new Date(instant).getTime();
    },

    advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      currentTimeMs += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    },
  };
}
