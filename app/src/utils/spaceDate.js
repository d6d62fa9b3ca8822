import { getLocalDate } from '@hanjip/domain/dates';

/** Returns today's YYYY-MM-DD date in the time zone of `space`, by which rent and bills fall due. */
export function getSpaceDate(space) {
  return getLocalDate(new Date(), space.timeZone);
}
