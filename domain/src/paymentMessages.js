import { isExists } from 'date-fns/isExists';

import { CURRENCY_MARK } from './currencyMarks.js';
import { addCalendarDays, getYear } from './dates.js';
import { normalizeDigits, parseAmountInput } from './money.js';

// Layouts differ by bank, so each part of a message is recognised on its own. What no pattern
// recognises is the merchant.

const MAX_MESSAGE_LENGTH = 1000;

const NUMBER = String.raw`\d(?:[\d,.]*\d)?`;
const MARKED_AMOUNTS = [
  new RegExp(String.raw`(?:^|[^A-Z])(?![가-힣])(${CURRENCY_MARK} ?${NUMBER})`, 'g'),
  new RegExp(String.raw`(${NUMBER} ?${CURRENCY_MARK})(?![A-Z])`, 'g'),
];
const UNMARKED_AMOUNT = /(\d{1,3}(?:,\d{3})+)/g;

/** A running total, balance, limit or reward, with its figure. */
const OTHER_FIGURE =
  /(?:누적|잔액|한도|잔여|가능액|적립|할인|\b(?:avl\.?|available)?\s*(?:bal|balance|limit)\b)[^\d\n]{0,12}\d[\d,.]*원?/gi;
const FULL_DATE = /\b(20\d\d) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?)\b일?/;
const MONTH_AND_DAY = /\b(\d\d?)(?:\/|월 ?|[.-](?=\d\d? \d\d?:))(\d\d?)\b일?/;
/** 09/01/27 does not show which part is the day, so it is not read. */
const AMBIGUOUS_DATE = /\b\d\d?[-/]\d\d?[-/]\d{2,4}\b/g;
const TIME = /(?:오전|오후)? ?\d\d?:\d\d(?::\d\d)?(?: ?[ap]m\b)?/gi;

const PAYMENT_WORD = /승인|출금|결제|이체|사용|취소|환불|debited|spent|paid|purchase|refund/i;
const REFUND_WORD = /취소|환불|refund|cancel|revers/i;
const DECLINE_WORD = /거절|declined/i;

const TAG = /\[[^\]]*\]|\((?:[\d*]+|일시불|\d+개월|금액|주)\)/g;
/** A card or bank, a masked name or number, an instalment plan, or the kind of transaction. */
const NON_MERCHANT_WORD =
  /(?:카드|은행|뱅크|체크|페이|님)[\d*]*$|\*|^[\d,.:()-]+$|일시불|개월|승인|출금|결제|이체|취소|환불|^사용$/;
const ENGLISH_MERCHANT = /\b(?:at|to) +(\S.*?)(?: +on\b|\.(?:\s|$)|\n|$)/i;

/** Returns the first amount of `text` with its position, or undefined. */
function findAmount(text, currency) {
  // Upper-casing only Latin letters keeps every index.
  const upperCaseText = text.replace(/[a-z]/g, (letter) => letter.toUpperCase());
  const patterns = PAYMENT_WORD.test(text) ? [...MARKED_AMOUNTS, UNMARKED_AMOUNT] : MARKED_AMOUNTS;
  for (const match of patterns.flatMap((pattern) => [...upperCaseText.matchAll(pattern)])) {
    const amountText = match[1];
    const { typedCurrency } = parseAmountInput(amountText, currency);
    const { amountMinor } = parseAmountInput(amountText, typedCurrency ?? currency);
    const endIndex = match.index + match[0].length;
    if (amountMinor > 0) {
      return { amountMinor, typedCurrency, startIndex: endIndex - amountText.length, endIndex };
    }
  }
  return undefined;
}

function buildDate(year, month, day) {
  if (!isExists(Number(year), month - 1, Number(day))) return undefined;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** A date without a year is the latest one up to tomorrow, which allows for another time zone. */
function findDate(text, today) {
  const fullDateMatch = text.match(FULL_DATE);
  if (fullDateMatch) return buildDate(...fullDateMatch.slice(1));

  const [, month, day] = text.match(MONTH_AND_DAY) ?? [];
  if (!month) return undefined;
  const latestDate = addCalendarDays(today, 1);
  const year = getYear(latestDate);
  return [year, year - 1]
    .map((candidateYear) => buildDate(candidateYear, month, day))
    .find((date) => date <= latestDate);
}

/** Returns the runs of words in `text` that no pattern recognises. */
function listUnrecognisedPhrases(text) {
  return text
    .replace(TAG, '\n')
    .replace(/\S+/g, (word) => (NON_MERCHANT_WORD.test(word) ? '\n' : word))
    .split('\n')
    .map((phrase) => phrase.trim().replace(/에서$/, ''))
    .filter(Boolean);
}

/** Prefers the phrase that follows the amount, because the card's issuer precedes it. */
function findTitle(textBefore, textAfter) {
  const text = `${textBefore}\n${textAfter}`;
  if (!/[가-힣]/.test(text)) return text.match(ENGLISH_MERCHANT)?.[1].trim();
  return listUnrecognisedPhrases(textAfter)[0] ?? listUnrecognisedPhrases(textBefore).pop();
}

/**
 * Reads a bank's or card's payment message. Returns `{ amountMinor, title, date, isRefund }`, or null
 * if it states no paid amount. `title` is '' and `date` is `today` where the message has none. An
 * amount that is not in `currency` adds its own as `typedCurrency`.
 */
export function parsePaymentMessage(text, { today, currency = 'KRW' }) {
  const message = normalizeDigits(text.slice(0, MAX_MESSAGE_LENGTH).normalize('NFC')).replace(
    AMBIGUOUS_DATE,
    '\n',
  );
  if (DECLINE_WORD.test(message)) return null;

  const remainder = message
    .replace(OTHER_FIGURE, '\n')
    .replace(FULL_DATE, '\n')
    .replace(MONTH_AND_DAY, '\n')
    .replace(TIME, '\n');
  const amount = findAmount(remainder, currency);
  if (!amount) return null;

  const { amountMinor, typedCurrency, startIndex, endIndex } = amount;
  return {
    amountMinor,
    title: findTitle(remainder.slice(0, startIndex), remainder.slice(endIndex)) ?? '',
    date: findDate(message, today) ?? today,
    isRefund: REFUND_WORD.test(message),
    ...(typedCurrency && { typedCurrency }),
  };
}
