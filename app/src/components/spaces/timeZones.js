import { SPACE_DEFAULTS, timeZoneNameSchema } from '@hanjip/domain/schemas/spaceSchemas';
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { getCalendars } from 'expo-localization';

import timeZoneNames from '../../locales/timeZoneNames.json';

const MAIN_CITY_COUNT = 3;

/** Returns the translated name, or in English the city: 'Los Angeles' for 'America/Los_Angeles'. */
export function getTimeZoneLabel(timeZone, language) {
  return timeZoneNames[language]?.[timeZone] ?? timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** A phone may report a former name, such as Asia/Katmandu, which a database may not have. */
export function getDeviceTimeZone() {
  const [{ timeZone }] = getCalendars();
  const currentName = timeZones.find(({ group }) => group.includes(timeZone))?.name ?? timeZone;
  return timeZoneNameSchema.safeParse(currentName).success ? currentName : SPACE_DEFAULTS.timeZone;
}

/** Lists the zones with `selectedTimeZone` first. Search also matches the descriptions. */
export function listTimeZoneOptions(selectedTimeZone, language) {
  const options = timeZones.map(({ name, countryName, mainCities }) => ({
    value: name,
    label: getTimeZoneLabel(name, language),
    description: timeZoneNames[language]
      ? name
      : `${countryName} · ${mainCities.slice(0, MAIN_CITY_COUNT).join(', ')}`,
  }));
  return [
    ...options.filter(({ value }) => value === selectedTimeZone),
    ...options
      .filter(({ value }) => value !== selectedTimeZone)
      .sort((first, second) => (first.label < second.label ? -1 : 1)),
  ];
}
