import { z } from 'zod';

import { CURRENCY_CODES, MAX_AMOUNT_MINOR, normalizeDigits } from '../money.js';
import { normalizeName } from '../names.js';

const SUPPORTED_YEAR = /^(19|20|21)\d\d-/;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const NUL_OR_SURROGATE = /[\0\ud800-\udfff]/;

/** Returns the options of a refinement whose failure the app shows as `errors.<code>`. */
export function describeIssue(code, message, values = {}) {
  return { message, params: { code, ...values } };
}

/** Lower-cased, as PostgreSQL returns it, so that ids compare with ===. */
export const idSchema = z.uuid().toLowerCase();

export const nonNegativeAmountMinorSchema = z
  .int()
  .min(0)
  .refine(
    (amountMinor) => amountMinor <= MAX_AMOUNT_MINOR,
    describeIssue('amount_too_large', `Amount must be at most ${MAX_AMOUNT_MINOR} minor units`),
  );

export const amountMinorSchema = nonNegativeAmountMinorSchema.refine(
  (amountMinor) => amountMinor !== 0,
  describeIssue('amount_not_positive', 'Amount must be greater than 0'),
);

export const currencySchema = z.enum(CURRENCY_CODES);

/** The currency that a write's amounts were entered in, which must still be the space's. */
export const currencyShape = { currency: currencySchema.optional() };

function hasSupportedYear(text) {
  return SUPPORTED_YEAR.test(text);
}

const YEAR_ISSUE = describeIssue('date_out_of_range', 'Year must be from 1900 to 2199');

export const calendarDateSchema = z.iso.date().refine(hasSupportedYear, YEAR_ISSUE);

export const periodSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(hasSupportedYear, YEAR_ISSUE);

export const dayOfMonthSchema = z.int().min(1).max(31);

/** The version that an edit is based on. */
export const versionSchema = z.int32().positive();

/** `editId` is the same in every retry and correction of one edit. */
export const versionedEditShape = { version: versionSchema, editId: idSchema.optional() };

/** PostgreSQL rejects NUL in text, and a lone surrogate has no UTF-8 encoding. */
function isStorableText(text) {
  return !NUL_OR_SURROGATE.test(text.replace(SURROGATE_PAIR, ''));
}

function limitText(stringSchema, { min = 1, max }) {
  return stringSchema
    .min(min)
    .max(max)
    .refine(
      isStorableText,
      describeIssue('text_invalid_characters', 'Text must not contain NUL or lone surrogates'),
    );
}

export function createTextSchema(limits) {
  return limitText(z.string().trim(), limits);
}

/** A name that has no visible character fails like an empty one. */
export function createNameSchema(limits) {
  return limitText(z.string().overwrite(normalizeName), limits);
}

export const bankDetailsSchema = z.object({
  bankName: createNameSchema({ max: 60 }),
  accountNumber: createTextSchema({ max: 60 }).overwrite(normalizeDigits),
  accountHolder: createNameSchema({ max: 60 }),
});
