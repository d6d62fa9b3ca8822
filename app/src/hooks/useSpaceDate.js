import { getTimeZoneDate } from '../utils/deviceDate';
import { useCurrentTime } from './useCurrentTime';

/** Returns today's YYYY-MM-DD date in the time zone of `space`, by which rent and bills fall due. */
export function useSpaceDate(space) {
  return getTimeZoneDate(useCurrentTime(), space.timeZone);
}
