import { parseAmountInput } from '@hanjip/domain/money';
import { isMoveInLine } from '@hanjip/domain/rentCharges';
import { planTermsChange } from '@hanjip/domain/rentTerms';
import { tenancySchema } from '@hanjip/domain/schemas/rentSchemas';

import { toAmountInput } from '../../utils/amountInput';
import { validateFormValues } from '../ui/form';

/**
 * The form fields of each part of a month. `acceptedDateField` holds the value of `dateField` for
 * which the part was accepted, so that the part lapses when that date changes.
 */
export const PART_MONTHS = [
  {
    field: 'moveInPart',
    offerField: 'moveInOffer',
    dateField: 'startDate',
    acceptedDateField: 'moveInPartDate',
  },
  {
    field: 'moveOutPart',
    offerField: 'moveOutOffer',
    dateField: 'endDate',
    acceptedDateField: 'moveOutPartDate',
  },
];

const NO_CORRECTIONS = {};

/** Amounts become text. In a part of a month or a correction, no text means the suggested amount. */
export function toTenancyValues(tenancy, currency) {
  const { rentChange, moveInPart, moveOutPart } = tenancy;
  const toText = (amountMinor) => toAmountInput(amountMinor, currency);
  return {
    room: tenancy.room ?? '',
    monthlyRentMinor: toText(tenancy.monthlyRentMinor),
    maintenanceFeeMinor: toText(tenancy.maintenanceFeeMinor || null),
    depositAgreedMinor: toText(tenancy.depositAgreedMinor),
    depositHeldMinor: '',
    startDate: tenancy.startDate,
    endDate: tenancy.endDate,
    rentDay: tenancy.rentDay,
    paidThroughPeriod: tenancy.paidThroughPeriod,
    rentChange: rentChange?.period ?? null,
    changedRentMinor: toText(rentChange?.monthlyRentMinor),
    changedFeeMinor: toText(rentChange?.maintenanceFeeMinor || null),
    moveInPartDate: moveInPart?.startDate ?? null,
    moveInPart: moveInPart ? toText(moveInPart.amountMinor) : null,
    moveOutPartDate: moveOutPart?.endDate ?? null,
    moveOutPart: moveOutPart ? toText(moveOutPart.amountMinor) : null,
    chargeCorrections: NO_CORRECTIONS,
  };
}

function buildRentChange(values, { parseAmount, reportError }, currency) {
  if (values.rentChange === null) return null;
  const monthlyRentMinor = parseAmount('changedRentMinor', currency);
  if (monthlyRentMinor === null) reportError('changedRentMinor', 'amount_required');
  const maintenanceFeeMinor = parseAmount('changedFeeMinor', currency) ?? 0;
  return { period: values.rentChange, monthlyRentMinor, maintenanceFeeMinor };
}

/** The request for whole months: without the parts of a month and the corrections. */
function buildTerms(values, parser, currency) {
  const parseAmount = (name) => parser.parseAmount(name, currency);
  const depositHeldMinor = parseAmount('depositHeldMinor');
  return {
    room: values.room,
    monthlyRentMinor: parseAmount('monthlyRentMinor'),
    maintenanceFeeMinor: parseAmount('maintenanceFeeMinor'),
    depositAgreedMinor: parseAmount('depositAgreedMinor') ?? depositHeldMinor,
    depositHeldMinor,
    startDate: values.startDate,
    endDate: values.endDate,
    rentDay: values.rentDay,
    paidThroughPeriod: values.paidThroughPeriod,
    rentChange: buildRentChange(values, parser, currency),
    moveInPart: null,
    moveOutPart: null,
  };
}

/** Returns `{ amountMinor }`, `{ errorCode }`, or neither for missing or empty `text`. */
function parseOverride(text, currency) {
  if (!text?.trim()) return {};
  const result = parseAmountInput(text, currency);
  return result.amountMinor === 0 ? { errorCode: 'amount_not_positive' } : result;
}

/** A stored part stays editable. Moving in is no longer offered once the tenant has paid rent. */
function findOffer({ field, offerField, dateField }, { account, values, plan }) {
  const { tenancy, payments } = account;
  const offer = plan[offerField];
  if (tenancy[field]?.[dateField] === values[dateField]) return offer ?? tenancy[field];

  const isEstablished = payments.length > 0 && values.startDate === tenancy.startDate;
  return field === 'moveInPart' && isEstablished ? null : offer;
}

/**
 * Returns what saving the form's `values` does to `account`, or null while the terms are invalid:
 * the `plan` of planTermsChange, the `offers` by field, the `suggestedCharges` before corrections,
 * the request's `adjustments` (parts of a month and corrections) and `issues` as `{ field, code }`.
 */
export function planTenancyDraft(account, values, today) {
  const { currency } = account.space;
  const { request: terms } = validateFormValues({
    values,
    schema: tenancySchema,
    buildRequest: (_values, parser) => buildTerms(values, parser, currency),
  });
  if (!terms) return null;

  const issues = [];
  function readOverride(field, text) {
    const { amountMinor, errorCode } = parseOverride(text, currency);
    if (errorCode) issues.push({ field, code: errorCode });
    return amountMinor;
  }

  const wholeMonthPlan = planTermsChange(account, terms, today);
  const offers = {};
  const parts = {};
  for (const partMonth of PART_MONTHS) {
    const { field, dateField, acceptedDateField } = partMonth;
    const date = values[dateField];
    offers[field] = findOffer(partMonth, { account, values, plan: wholeMonthPlan });
    if (offers[field] && values[acceptedDateField] === date) {
      const amountMinor = readOverride(field, values[field]) ?? offers[field].amountMinor;
      parts[field] = { [dateField]: date, amountMinor };
    }
  }

  const { addedCharges } = planTermsChange(account, { ...terms, ...parts }, today);
  // A charge that is only the first part of a month has its amount field in the offer.
  const suggestedCharges = addedCharges.filter(({ lines }) => !lines.every(isMoveInLine));
  const chargeCorrections = suggestedCharges.flatMap(({ period }) => {
    const amountMinor = readOverride('chargeCorrections', values.chargeCorrections[period]);
    return amountMinor ? { period, amountMinor } : [];
  });
  const adjustments = { ...parts, chargeCorrections };
  const plan = planTermsChange(account, { ...terms, ...adjustments }, today);
  if (plan.issue) issues.push(plan.issue);
  return { plan, offers, suggestedCharges, adjustments, issues };
}

/** The `buildRequest` of a tenancy form. The plan's issues become errors of their fields. */
export function buildTenancyRequest(values, parser, { account, today }) {
  const { currency } = account.space;
  const draft = planTenancyDraft(account, values, today);
  for (const { field, code } of draft?.issues ?? []) parser.reportError(field, code, { currency });
  return { ...buildTerms(values, parser, currency), ...draft?.adjustments };
}
