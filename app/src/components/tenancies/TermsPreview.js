import { findCharge } from '@hanjip/domain/rentCharges';
import { useTranslation } from 'react-i18next';

import { spacing, textVariants } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { getAmountInputProps, toAmountInput } from '../../utils/amountInput';
import { estimateAmountWidth } from '../../utils/estimateAmountWidth';
import { NUMBER_FIELD_PROPS, useScaledWidthStyle } from '../splits/splitInputs';
import { Banner, Card, Checkbox, Field, ListRow, RowGroup, Text, TextField } from '../ui';
import { FormField, useFormValues } from '../ui/form';
import { ChargeChanges, listChargeChanges } from './ChargeChanges';
import { PART_MONTHS } from './tenancyDraft';

// The padding and currency symbol of an amount input, and room for one more digit.
const AMOUNT_INPUT_EXTRA_WIDTH = 64;
const MIN_AMOUNT_INPUT_WIDTH = 128;

/** Shows `suggestedMinor` until the user types `text`, and as the placeholder of an emptied field. */
function SuggestedAmountField({ text, suggestedMinor, onChangeText, ...textFieldProps }) {
  const { currency } = useCurrentSpace().space;
  const { getCurrencySymbol } = useFormatters();
  const suggestedText = toAmountInput(suggestedMinor, currency);

  return (
    <TextField
      placeholder={suggestedText}
      prefix={getCurrencySymbol(currency)}
      isNumeric
      selectTextOnFocus
      {...getAmountInputProps(text ?? suggestedText, currency, onChangeText)}
      {...textFieldProps}
    />
  );
}

function PartMonthOffer({ form, partMonth, offer }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatDate, formatMoney } = useFormatters();
  const { field, dateField, acceptedDateField } = partMonth;
  const values = useFormValues(form);
  const isAccepted = values[acceptedDateField] === values[dateField];
  const { dayCount, cycleDayCount } = offer;
  const amount = formatMoney(offer.amountMinor, space.currency);

  function setAccepted(isChecked) {
    form.setFieldValue(field, null);
    form.setFieldValue(acceptedDateField, isChecked ? values[dateField] : null);
  }

  return (
    <Card variant="outlined" padding={spacing.md}>
      <Checkbox
        isChecked={isAccepted}
        onChange={setAccepted}
        label={t(`tenancy.offers.${field}`, {
          startDate: formatDate(offer.startDate),
          endDate: formatDate(offer.endDate),
        })}
        description={dayCount && t('tenancy.offerDays', { dayCount, cycleDayCount, amount })}
      />
      {isAccepted && (
        <FormField form={form} name={field}>
          {({ value, onChange, error }) => (
            <SuggestedAmountField
              label={t('tenancy.partAmount')}
              text={value}
              suggestedMinor={offer.amountMinor}
              onChangeText={onChange}
              error={error}
            />
          )}
        </FormField>
      )}
    </Card>
  );
}

function AddedChargeRow({ charge, suggestedMinor, text, onChangeText }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const today = useSpaceDate(space);
  const { formatDate, formatPeriod } = useFormatters();
  const textWidth =
    estimateAmountWidth(toAmountInput(suggestedMinor, space.currency)) *
    textVariants.bodyStrong.fontSize;
  const inputStyle = useScaledWidthStyle(
    Math.max(textWidth + AMOUNT_INPUT_EXTRA_WIDTH, MIN_AMOUNT_INPUT_WIDTH),
  );
  const month = formatPeriod(charge.period);
  const isOverdue = charge.dueDate < today && charge.status !== 'paid';
  const date = formatDate(charge.dueDate);

  return (
    <ListRow
      isDense
      title={month}
      subtitle={
        <Text variant="small" color={isOverdue ? 'danger' : 'textSecondary'}>
          {isOverdue ? t('tenancy.overdueSince', { date }) : t('rent.dueOn', { date })}
        </Text>
      }
      trailing={
        <SuggestedAmountField
          {...NUMBER_FIELD_PROPS}
          label={t('tenancy.chargeAmount', { month })}
          text={text}
          suggestedMinor={suggestedMinor}
          onChangeText={onChangeText}
          style={inputStyle}
        />
      }
    />
  );
}

function AddedCharges({ form, draft: { plan, suggestedCharges } }) {
  const { t } = useTranslation();
  return (
    <FormField form={form} name="chargeCorrections">
      {({ value: texts, onChange, error }) => (
        <Field label={t('tenancy.addedCharges')} hint={t('tenancy.addedChargesHint')} error={error}>
          <RowGroup variant="outlined">
            {suggestedCharges.map(({ period, amountMinor }) => (
              <AddedChargeRow
                key={period}
                charge={findCharge(plan.addedCharges, period)}
                suggestedMinor={amountMinor}
                text={texts[period]}
                onChangeText={(text) => onChange({ ...texts, [period]: text })}
              />
            ))}
          </RowGroup>
        </Field>
      )}
    </FormField>
  );
}

/** States the charge that falls due next under `plan`, a result of planTermsChange. */
export function NextChargeBanner({ plan, isFirstCharge }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const today = useSpaceDate(space);
  const { formatMoney, formatFullDate } = useFormatters();
  const { nextCharge, account } = plan;

  function getBannerProps() {
    if (!nextCharge) {
      const isRentSet = account.tenancy.monthlyRentMinor !== null;
      const message = isRentSet ? t('tenancy.preview.noCharge') : t('tenancy.preview.notSet');
      return { tone: 'neutral', message };
    }
    const amount = formatMoney(nextCharge.amountMinor, space.currency);
    const date = formatFullDate(nextCharge.dueDate);
    const isPastDue = nextCharge.dueDate < today;
    return {
      tone: isPastDue ? 'warning' : 'success',
      title: isFirstCharge
        ? t('tenancy.preview.firstCharge', { amount })
        : t('tenancy.preview.nextCharge', { amount }),
      message: isPastDue ? t('tenancy.overdueSince', { date }) : t('rent.dueOn', { date }),
    };
  }

  return <Banner icon="calendar-check-outline" {...getBannerProps()} />;
}

export function PartMonthOffers({ form, offers }) {
  return PART_MONTHS.filter(({ field }) => offers[field]).map((partMonth) => (
    <PartMonthOffer
      key={partMonth.field}
      form={form}
      partMonth={partMonth}
      offer={offers[partMonth.field]}
    />
  ));
}

/** The charges that saving `draft` adds, which can be corrected, and those it changes or voids. */
export function TermsPreview({ form, draft }) {
  const { plan, suggestedCharges } = draft;
  return (
    <>
      {suggestedCharges.length > 0 && <AddedCharges form={form} draft={draft} />}
      <ChargeChanges changes={listChargeChanges(plan).filter(({ type }) => type !== 'added')} />
    </>
  );
}
