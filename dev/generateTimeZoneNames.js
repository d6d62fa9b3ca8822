// Writes the translated time-zone names of the app from the Unicode CLDR data in Node, which Hermes
// lacks. Run it after updating @vvo/tzdb: node dev/generateTimeZoneNames.js
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@hanjip/domain/languages';

const OUTPUT_URL = new URL('../app/src/locales/timeZoneNames.json', import.meta.url);
const timeZones = createRequire(OUTPUT_URL)('@vvo/tzdb/raw-time-zones.json');

function getTimeZoneName(language, timeZone) {
  return new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'shortGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName').value;
}

const namesByLanguage = LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE).map(
  (language) => [
    language,
    Object.fromEntries(timeZones.map(({ name }) => [name, getTimeZoneName(language, name)])),
  ],
);
writeFileSync(OUTPUT_URL, `${JSON.stringify(Object.fromEntries(namesByLanguage), null, 2)}\n`);
