const BrowserDateTimeFormat = Intl.DateTimeFormat;

function loadPolyfill() {
  const installedConstructor = Intl.DateTimeFormat;
  require('@formatjs/intl-datetimeformat/polyfill-force.js');
  require('@formatjs/intl-datetimeformat/locale-data/ne.js');
  require('@formatjs/intl-datetimeformat/add-all-tz.js');
  const polyfill = Intl.DateTimeFormat;
  polyfill.__setDefaultTimeZone(new BrowserDateTimeFormat().resolvedOptions().timeZone);
  Intl.DateTimeFormat = installedConstructor;
  return polyfill;
}

/**
 * Chromium has no Nepali date data and would show "2027 M01"; phones take it from the system. The
 * polyfill loads on the first Nepali date, and other languages keep the browser's formatter.
 */
export function polyfillNepaliDates() {
  let NepaliDateTimeFormat;
  Intl.DateTimeFormat = new Proxy(BrowserDateTimeFormat, {
    construct(_target, [locale, options]) {
      if (locale !== 'ne') return new BrowserDateTimeFormat(locale, options);
      NepaliDateTimeFormat ??= loadPolyfill();
      return new NepaliDateTimeFormat(locale, options);
    },
  });
}
