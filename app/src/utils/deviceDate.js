import { getLocalDate } from '@hanjip/domain/dates';

/** Returns the YYYY-MM-DD date of `instant` in the device's time zone. */
export function getDeviceDate(instant = new Date()) {
  return getLocalDate(instant);
}
