// Node has these members and Hermes does not. Import this file before any of the app's modules.
const UNSUPPORTED_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const name of UNSUPPORTED_MEMBERS) delete Intl[name];
