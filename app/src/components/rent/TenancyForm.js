import { DEFAULT_TERMS } from '@hanjip/domain/rentSchedule';
import { planTermsChange } from '@hanjip/domain/rentTerms';
import { tenancySchema } from '@hanjip/domain/schemas/rentSchemas';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { FormDateField } from '../../modals/FormDateField';
import { FormPickerField } from '../../modals/FormPickerField';
import { useSaveTenancyMutation } from '../../queries/tenancies';
import { showSuccess } from '../../services/feedback';
import { toAmountInput } from '../../utils/amountInput';
import { Banner, Button, FormScreen } from '../ui';
import {
  FormAmountField,
  SubmitButton,
  useCloseScreen,
  useRequestForm,
  validateFormValues,
} from '../ui/form';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORTEST_MONTH_DAY_COUNT = 28;

// In a shorter window, a pinned preview and the keyboard would leave no room for the focused field.
const MIN_PINNED_PREVIEW_WINDOW_HEIGHT = 700;

/** States what saving `request`, a valid tenancy request, does to the tenant's charges. */
function NextChargePreview({ space, tenancy, charges, request }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate, formatPeriod } = useFormatters();
  const today = useSpaceDate(space);
  const payments = charges
    .filter((charge) => charge.paidMinor > 0)
    .map(({ id, paidMinor, paidDate }) => ({ id, chargeId: id, amountMinor: paidMinor, paidDate }));
  const account = {
    space,
    // A tenancy or charge that 1.0.0 cached lacks the fields added since.
    tenancy: { ...DEFAULT_TERMS, ...tenancy },
    charges: charges.map((charge) => ({
      lines: [{ type: 'rent', amountMinor: charge.amountMinor }],
      ...charge,
    })),
    payments,
    refunds: [],
  };
  const { nextCharge, voidedCharges } = planTermsChange(account, request, today);

  function getBannerProps() {
    if (!nextCharge) {
      const isRentSet = request.monthlyRentMinor !== null;
      const message = isRentSet ? t('tenancy.preview.noCharge') : t('tenancy.preview.notSet');
      return { tone: 'neutral', message };
    }
    const amount = formatMoney(nextCharge.amountMinor, space.currency);
    const date = formatFullDate(nextCharge.dueDate);
    const isPastDue = nextCharge.dueDate < today;
    return {
      tone: isPastDue ? 'warning' : 'success',
      title:
        charges.length === 0
          ? t('tenancy.preview.firstCharge', { amount })
          : t('tenancy.preview.nextCharge', { amount }),
      message: isPastDue ? t('tenancy.preview.pastDue', { date }) : t('rent.dueOn', { date }),
    };
  }

  return (
    <>
      {voidedCharges.map(({ period }) => (
        <Banner
          key={period}
          tone="warning"
          icon="cancel"
          message={t('tenancy.preview.voided', { month: formatPeriod(period) })}
        />
      ))}
      <Banner icon="calendar-check-outline" {...getBannerProps()} />
    </>
  );
}

function RentDayField({ form, propertyRentDay }) {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('tenancy.propertyRentDay', { day: propertyRentDay }) },
    ...DAYS_OF_MONTH.map((day) => ({
      value: day,
      label: t('tenancy.dayOfMonth', { day }),
      description: day > SHORTEST_MONTH_DAY_COUNT ? t('tenancy.shortMonthHint') : undefined,
    })),
  ];
  return (
    <FormPickerField
      form={form}
      name="rentDay"
      label={t('tenancy.rentDay')}
      icon="calendar-sync-outline"
      options={options}
    />
  );
}

export function TenancyForm({ tenancy, charges }) {
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const { formatFullDate } = useFormatters();
  const closeScreen = useCloseScreen();
  const { currency } = space;
  const mutation = useSaveTenancyMutation(space.id, tenancy.memberId);

  const requestDefinition = {
    schema: tenancySchema,
    buildRequest: (values, { parseAmount }) => ({
      ...values,
      monthlyRentMinor: parseAmount('monthlyRentMinor', currency),
      depositAgreedMinor: parseAmount('depositAgreedMinor', currency),
    }),
  };
  const form = useRequestForm({
    ...requestDefinition,
    currency,
    defaultValues: {
      monthlyRentMinor: toAmountInput(tenancy.monthlyRentMinor, currency),
      depositAgreedMinor: toAmountInput(tenancy.depositAgreedMinor, currency),
      rentDay: tenancy.rentDay,
      startDate: tenancy.startDate,
      endDate: tenancy.endDate,
    },
    async onSubmit(request) {
      await mutation.mutateAsync(request);
      showSuccess(t('tenancy.saved'));
      closeScreen();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const { request } = validateFormValues({ ...requestDefinition, values });
  const isPreviewPinned = useWindowDimensions().height >= MIN_PINNED_PREVIEW_WINDOW_HEIGHT;
  const preview = request && (
    <NextChargePreview space={space} tenancy={tenancy} charges={charges} request={request} />
  );

  return (
    <FormScreen
      title={t('tenancy.title')}
      subtitle={getMemberName(tenancy.memberId)}
      footer={
        <>
          {isPreviewPinned && preview}
          <SubmitButton form={form} label={t('common.save')} />
        </>
      }
    >
      <FormAmountField
        form={form}
        name="monthlyRentMinor"
        currency={currency}
        label={t('tenancy.monthlyRent')}
        hint={t('tenancy.monthlyRentHint')}
      />
      {!isPreviewPinned && preview}
      <FormAmountField
        form={form}
        name="depositAgreedMinor"
        currency={currency}
        label={t('tenancy.deposit')}
      />
      <RentDayField form={form} propertyRentDay={space.rentDay} />
      <FormDateField
        form={form}
        name="startDate"
        formatDate={formatFullDate}
        label={t('tenancy.startDate')}
      />
      <FormDateField
        form={form}
        name="endDate"
        formatDate={formatFullDate}
        label={t('tenancy.endDate')}
        placeholder={t('tenancy.noEndDate')}
        hint={t('tenancy.endDateHint')}
        minDate={values.startDate}
      />
      {values.endDate && (
        <Button
          label={t('tenancy.removeEndDate')}
          icon="calendar-remove-outline"
          variant="neutral"
          size="small"
          onPress={() => form.setFieldValue('endDate', null)}
        />
      )}
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
