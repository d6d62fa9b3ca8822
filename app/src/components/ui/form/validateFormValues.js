import { normalizeDigits, parseAmountInput } from '@hanjip/domain/money';

import { i18n } from '../../../config/i18n';

function translateErrorCode(code, values) {
  return i18n.t([`errors.${code}`, 'validation.invalid'], { replace: values });
}

function translateIssue(issue, isAmount) {
  if (issue.params?.code) return translateErrorCode(issue.params.code, issue.params);
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return isAmount ? i18n.t('errors.amount_required') : i18n.t('validation.required');
  }
  if (issue.format === 'email') return i18n.t('validation.email');
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return i18n.t('validation.tooLong', { count: issue.maximum });
  }
  if (issue.code === 'too_big' && issue.origin === 'number') {
    return i18n.t('validation.tooLarge', { maximum: issue.maximum });
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return i18n.t('validation.tooSmall', { minimum: issue.minimum });
  }
  return i18n.t('validation.invalid');
}

/** Converts typed text for a request and records an error in `errors` for text that does not parse. */
function createParser(values, errors) {
  return {
    /** Returns null for an empty field, which the schema accepts or refuses. */
    parseAmount(name, currency) {
      if (values[name].trim() === '') return null;
      const { amountMinor, errorCode } = parseAmountInput(values[name], currency);
      if (errorCode) errors[name] = translateErrorCode(errorCode, { currency });
      return amountMinor;
    },
    reportError(name, errorCode, errorValues) {
      errors[name] = translateErrorCode(errorCode, errorValues);
    },
    parseInteger(name) {
      const text = normalizeDigits(values[name]).trim();
      if (text === '') return null;
      if (!/^\d+$/.test(text)) errors[name] = i18n.t('validation.wholeNumber');
      return Number(text);
    },
  };
}

/**
 * Builds a request from form `values` and checks it against the request `schema`. Returns
 * `{ request }`, or `{ errors }` with one translated message per field name.
 */
export function validateFormValues({ values, schema, buildRequest }) {
  const errors = {};
  const input = buildRequest(values, createParser(values, errors));
  const result = schema.safeParse(input, { reportInput: true });
  for (const issue of result.error?.issues ?? []) {
    const name = issue.path.join('.');
    errors[name] ??= translateIssue(issue, name.endsWith('Minor'));
  }
  return Object.keys(errors).length > 0 ? { errors } : { request: result.data };
}
