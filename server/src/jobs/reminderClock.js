/** A FROM item whose `local_time` is the instant $1 in the time zone of the row `spaces`. */
export const LOCAL_CLOCK =
  'LATERAL (SELECT $1::timestamptz AT TIME ZONE spaces.time_zone AS local_time) AS clock';

/** No scheduled reminder is sent before this local time. Requires LOCAL_CLOCK. */
export const IS_REMINDER_TIME = "local_time::time >= '09:00'";
