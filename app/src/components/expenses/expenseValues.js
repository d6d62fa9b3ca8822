import { allocateByWeight, fillUntypedValues, sumIntegers } from '@hanjip/domain/allocation';
import { suggestCategory } from '@hanjip/domain/categorySuggestions';
import { convertAmount, parseRateInput } from '@hanjip/domain/exchangeRates';
import { listOfferedCategories } from '@hanjip/domain/expenseCategories';
import { MAX_AMOUNT_MINOR, parseAmountInput } from '@hanjip/domain/money';

import { toAmountInput } from '../../utils/amountInput';
import { getDeviceDate } from '../../utils/deviceDate';
import { evaluateSplit } from '../splits/evaluateSplit';
import { createSplitDraft } from '../splits/splitDraft';

// Converts between an expense input and the values of the expense form. Every typed amount is in
// `typedCurrency`, or while that is null, in the space's currency. A null `category`, `rate` or
// `split` is one that the user has not chosen, and follows the suggestions.

/** `paidMinor` is the stored amount, which the conversion to the typed currency may round. */
function createPayerDrafts({ payers, original }, currency) {
  const paidAmounts = payers.map(({ paidMinor }) => paidMinor);
  const typedAmounts = original ? allocateByWeight(original.amountMinor, paidAmounts) : paidAmounts;
  return payers.map((payer, index) => ({
    ...payer,
    text: toAmountInput(typedAmounts[index], currency),
  }));
}

export function createExpenseValues(input = {}, { space, members, ownMember }) {
  const { original } = input;
  const currency = original?.currency ?? space.currency;
  const chargedMinor = original && !original.rate ? input.amountMinor : null;
  return {
    amountMinor: toAmountInput((original ?? input).amountMinor, currency),
    typedCurrency: original?.currency ?? null,
    rate: original?.rate ?? null,
    chargedMinor: toAmountInput(chargedMinor, space.currency),
    title: input.title ?? '',
    category: input.category ?? null,
    expenseDate: input.expenseDate ?? getDeviceDate(),
    payerMemberId: input.payerMemberId ?? ownMember.id,
    payers: input.payers ? createPayerDrafts(input, currency) : null,
    isRefund: input.isRefund ?? false,
    note: input.note ?? null,
    split: input.splitMode ? createSplitDraft(input, { members, currency }) : null,
    suggestedSplit: null,
    addedPhotos: [],
    removedPhotoIds: [],
  };
}

export function normalizeTitle(title) {
  return title.trim().normalize('NFC').toLowerCase();
}

const categoryIndexes = new WeakMap();

/** The history can have 2,000 titles, so it is indexed once instead of on each keystroke. */
function findEarlierCategory(title, titleCategories) {
  if (!categoryIndexes.has(titleCategories)) {
    const pairs = titleCategories.map((use) => [normalizeTitle(use.title), use.category]);
    // Reversed, so that the latest use of a title is the one that remains.
    categoryIndexes.set(titleCategories, new Map(pairs.reverse()));
  }
  return categoryIndexes.get(titleCategories).get(normalizeTitle(title));
}

/** Returns the chosen category, or else the one of the same title before, or of a word in it. */
export function resolveCategory({ category, title }, { space, titleCategories }) {
  if (category) return category;
  const categories = listOfferedCategories(space);
  const earlierCategory = findEarlierCategory(title, titleCategories);
  if (categories.includes(earlierCategory)) return earlierCategory;
  return suggestCategory(title, categories) ?? 'other';
}

/** Returns the typed rate, or until there is one or a charged amount, the last rate used. */
export function resolveRateText({ rate, chargedMinor, typedCurrency }, exchangeRates) {
  if (chargedMinor.trim() !== '') return '';
  return rate ?? exchangeRates.find(({ currency }) => currency === typedCurrency)?.rate ?? '';
}

function convertOriginal(original, values, { space, exchangeRates }) {
  if (values.chargedMinor.trim() !== '') {
    const { amountMinor, errorCode } = parseAmountInput(values.chargedMinor, space.currency);
    return { field: 'chargedMinor', amountMinor, errorCode, original };
  }
  const { rate, errorCode } = parseRateInput(resolveRateText(values, exchangeRates));
  const amountMinor = rate && convertAmount({ ...original, rate }, space.currency);
  return { field: 'rate', amountMinor, errorCode, original: { ...original, rate } };
}

/**
 * Returns `typedMinor` (0 if it does not parse), `amountMinor` in the space's currency and
 * `original`, or in place of the last two, the `error` of the conversion as `{ field, code }`.
 */
export function evaluateAmount(values, context) {
  const { typedCurrency } = values;
  const currency = typedCurrency ?? context.space.currency;
  const typedMinor = parseAmountInput(values.amountMinor, currency).amountMinor ?? 0;
  if (!typedCurrency || typedMinor === 0) {
    return { typedMinor, amountMinor: typedMinor, original: null };
  }

  const typedOriginal = { currency, amountMinor: typedMinor };
  const { field, errorCode, ...conversion } = convertOriginal(typedOriginal, values, context);
  const toFailure = (code) => ({ typedMinor, error: { field, code } });
  if (errorCode) return toFailure(errorCode);
  if (conversion.amountMinor === 0) return toFailure('amount_not_positive');
  if (conversion.amountMinor > MAX_AMOUNT_MINOR) return toFailure('amount_too_large');
  return { typedMinor, ...conversion };
}

/** Adds each payer's `value` or `errorCode`. The untyped ones share what the others leave. */
export function evaluatePayers(payers, { typedMinor, currency }) {
  const results = payers.map(({ text }) => (text?.trim() ? parseAmountInput(text, currency) : {}));
  const values = fillUntypedValues(
    results.map(({ amountMinor, errorCode }) => amountMinor ?? (errorCode ? 0 : null)),
    typedMinor,
  );
  const remainderMinor = typedMinor - sumIntegers(values);
  return {
    rows: payers.map((payer, index) => ({
      ...payer,
      value: values[index],
      errorCode: results[index].errorCode,
    })),
    remainderMinor,
    isValid: remainderMinor === 0 && results.every(({ errorCode }) => !errorCode),
  };
}

/** Returns `payerMemberId` and `payers` in the space's currency, without those who paid nothing. */
function toPayerInput(rows, amountMinor) {
  const storedAmounts = rows.map(({ paidMinor }) => paidMinor);
  const isUnchanged = storedAmounts.every(Boolean) && sumIntegers(storedAmounts) === amountMinor;
  const typedAmounts = rows.map(({ value }) => value);
  const paidAmounts = isUnchanged ? storedAmounts : allocateByWeight(amountMinor, typedAmounts);
  const payers = rows
    .map(({ memberId }, index) => ({ memberId, paidMinor: paidAmounts[index] }))
    .filter(({ paidMinor }) => paidMinor > 0);
  return { payerMemberId: payers[0].memberId, payers: payers.length > 1 ? payers : null };
}

/**
 * Returns the request for `values`, with every field, because an edit keeps what it omits.
 *
 * @param context `space`, `members` and the space's expense suggestions.
 */
export function buildExpenseRequest(values, { parseAmount, reportError }, context) {
  const { space, members, defaultSplit } = context;
  const currency = values.typedCurrency ?? space.currency;
  const parsedMinor = parseAmount('amountMinor', currency);
  const { typedMinor, amountMinor, original = null, error } = evaluateAmount(values, context);
  if (error) reportError(error.field, error.code, { currency: space.currency });

  let payerInput = { payerMemberId: values.payerMemberId, payers: null };
  if (values.payers && amountMinor > 0) {
    const { rows, isValid } = evaluatePayers(values.payers, { typedMinor, currency });
    if (isValid) payerInput = toPayerInput(rows, amountMinor);
    else reportError('payers', 'payers_total_mismatch');
  }

  return {
    title: values.title,
    // After a failed conversion the typed amount stands in, so that only the conversion has an error.
    amountMinor: amountMinor || parsedMinor,
    original,
    category: resolveCategory(values, context),
    expenseDate: values.expenseDate,
    isRefund: values.isRefund,
    note: values.note?.trim() || null,
    ...payerInput,
    ...evaluateSplit(values, { members, currency, defaultSplit }).input,
  };
}
