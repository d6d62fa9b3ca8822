import { memoize } from './memoize.js';

/** Upper-case symbols and words. A shared mark stands for the first currency that lists it. */
const MARKS_BY_CURRENCY = {
  KRW: ['₩', '￦', '원', 'WON'],
  JPY: ['¥', '￥', '円', '엔', 'JP¥', 'YEN'],
  CNY: ['¥', '￥', '元', '위안', 'CN¥', 'RMB'],
  USD: ['$', 'US$', '달러'],
  EUR: ['€', '유로'],
  GBP: ['£'],
  PKR: ['RS', '₨', 'روپے'],
  NPR: ['RS', '₨', 'रु', 'रू'],
  INR: ['RS', '₨', 'रु', 'रू', '₹'],
  LKR: ['RS', '₨'],
  BDT: ['৳', 'TK', 'টাকা'],
  AUD: ['A$', 'AU$'],
  BRL: ['R$'],
  CAD: ['C$', 'CA$'],
  HKD: ['HK$'],
  IDR: ['RP'],
  MNT: ['₮'],
  MXN: ['MX$'],
  MYR: ['RM'],
  NZD: ['NZ$'],
  PHP: ['₱'],
  RUB: ['₽'],
  SGD: ['S$'],
  THB: ['฿'],
  TRY: ['₺'],
  TWD: ['NT$'],
  VND: ['₫'],
};

const LISTED_MARKS = Object.values(MARKS_BY_CURRENCY)
  .flat()
  .map((mark) => mark.replace('$', '\\$'));

/** The source of a pattern for an upper-case currency code, symbol or word. */
export const CURRENCY_MARK = `(?:[A-Z]{3}|(?:RS|TK|रु|रू)\\.|${LISTED_MARKS.join('|')}|[\\u20a0-\\u20c0])`;

/** The symbol that the app shows for `currency`: '$' for every dollar. */
const getNarrowSymbol = memoize(
  (currency) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
      .formatToParts(0)
      .find((part) => part.type === 'currency').value,
);

/**
 * Returns the code that a match of CURRENCY_MARK stands for, preferring `expectedCurrency` where
 * several currencies share the mark. An unlisted mark is returned as it is.
 */
export function resolveCurrencyMark(markText, expectedCurrency) {
  const mark = markText.replace(/\.$/, '');
  const currencies = Object.keys(MARKS_BY_CURRENCY).filter((currency) =>
    MARKS_BY_CURRENCY[currency].includes(mark),
  );
  const isExpected =
    currencies.includes(expectedCurrency) || mark === getNarrowSymbol(expectedCurrency);
  return isExpected ? expectedCurrency : (currencies[0] ?? mark);
}
