import { CURRENCY_CODES } from '@hanjip/domain/money';

// The won, the home currencies of the app's languages, then the most used international ones.
const COMMON_CURRENCIES = ['KRW', 'INR', 'NPR', 'BDT', 'PKR', 'USD', 'EUR', 'GBP', 'JPY', 'CNY'];
const ORDERED_CURRENCIES = [...new Set([...COMMON_CURRENCIES, ...CURRENCY_CODES])];

const namesByLanguageAndCurrency = new Map();

/** Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount. */
export function getCurrencyName(currency, language) {
  const key = `${language}:${currency}`;
  if (!namesByLanguageAndCurrency.has(key)) {
    const options = { style: 'currency', currency, currencyDisplay: 'name' };
    const parts = new Intl.NumberFormat(language, options).formatToParts(0);
    const name = parts.find(({ type }) => type === 'currency').value;
    namesByLanguageAndCurrency.set(key, name[0].toUpperCase() + name.slice(1));
  }
  return namesByLanguageAndCurrency.get(key);
}

export function listCurrencyOptions(language) {
  return ORDERED_CURRENCIES.map((currency) => ({
    value: currency,
    label: getCurrencyName(currency, language),
    description: currency,
  }));
}
