import { getLocalDate } from '@hanjip/domain/dates';
import { memoize } from '@hanjip/domain/memoize';
import { isValidTimeZone } from '@hanjip/domain/schemas/spaceSchemas';
import timeZones from '@vvo/tzdb/raw-time-zones.json';

/** Returns the YYYY-MM-DD date of `instant` in the device's time zone. */
export function getDeviceDate(instant = new Date()) {
  return getLocalDate(instant);
}

/**
 * Hermes throws for a time zone that the phone's system does not list: one that is newer than the
 * phone, or that it has under another name, such as Asia/Calcutta for Asia/Kolkata. The zones of
 * one tzdb group have the same rules today.
 */
const findSupportedTimeZone = memoize((timeZone) => {
  const equivalentZones = timeZones.find(({ group }) => group.includes(timeZone))?.group ?? [];
  return [timeZone, ...equivalentZones].find(isValidTimeZone);
});

/** Returns the date of `instant` in `timeZone`, or on this device if it has no equivalent zone. */
export function getTimeZoneDate(instant, timeZone) {
  return getLocalDate(instant, findSupportedTimeZone(timeZone));
}
