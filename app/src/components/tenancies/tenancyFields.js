import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { MAX_ROOM_LENGTH } from '@hanjip/domain/schemas/rentSchemas';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { FormDateField } from '../../modals/FormDateField';
import { FormPickerField } from '../../modals/FormPickerField';
import { MonthPickerSheet } from '../../modals/MonthPickerSheet';
import { Button, Field, SectionHeader } from '../ui';
import {
  FormAmountField,
  FormSelectField,
  FormTextField,
  useFormValue,
  useFormValues,
} from '../ui/form';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORTEST_MONTH_DAY_COUNT = 28;
const MIN_COLUMN_WIDTH = 160;

/** Sets its fields side by side, or below each other where they would be too narrow. */
export function FieldRow({ children }) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const fields = Children.toArray(children);
  if (fields.length === 0) return null;

  return (
    <View style={styles.row}>
      {fields.map((field) => (
        <View key={field.key} style={[styles.column, { flexBasis }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

export function SpaceAmountField(fieldProps) {
  const { space } = useCurrentSpace();
  return <FormAmountField currency={space.currency} selectTextOnFocus {...fieldProps} />;
}

/** A YYYY-MM period, or null while none is chosen. */
function FormMonthField({ form, name, pickerProps, ...fieldProps }) {
  const { formatPeriod } = useFormatters();
  const period = useFormValue(form, name);

  return (
    <FormSelectField
      form={form}
      name={name}
      valueLabel={period && formatPeriod(period)}
      hasChevron={!period}
      renderPicker={(props) => <MonthPickerSheet {...props} {...pickerProps} />}
      {...fieldProps}
    />
  );
}

function useCurrentPeriod() {
  return getPeriod(useSpaceDate(useCurrentSpace().space));
}

export function RoomField({ form }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={form}
      name="room"
      label={t('tenancy.room')}
      placeholder={t('tenancy.optional')}
      maxLength={MAX_ROOM_LENGTH}
      autoCorrect={false}
    />
  );
}

export function RateFields({ form }) {
  const { t } = useTranslation();
  return (
    <Field hint={t('tenancy.monthlyRentHint')}>
      <FieldRow>
        <SpaceAmountField form={form} name="monthlyRentMinor" label={t('tenancy.monthlyRent')} />
        <SpaceAmountField form={form} name="maintenanceFeeMinor" label={t('tenancy.fee')} />
      </FieldRow>
    </Field>
  );
}

export function LeaseDateField({ form, name, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const hasValue = useFormValue(form, name) !== null;
  return (
    <FormDateField
      form={form}
      name={name}
      icon={null}
      hasChevron={!hasValue}
      placeholder={t('tenancy.chooseDate')}
      formatDate={formatFullDate}
      {...fieldProps}
    />
  );
}

export function PaidThroughField({ form }) {
  const { t } = useTranslation();
  return (
    <FormMonthField
      form={form}
      name="paidThroughPeriod"
      label={t('tenancy.paidThrough')}
      placeholder={t('tenancy.optional')}
      pickerProps={{
        subtitle: t('tenancy.paidThroughHint'),
        defaultPeriod: addPeriods(useCurrentPeriod(), -1),
        clearLabel: t('common.remove'),
      }}
    />
  );
}

export function RentDayField({ form }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const options = [
    { value: null, label: t('tenancy.propertyRentDay', { day: space.rentDay }) },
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

export function EndDateField({ form }) {
  const { t } = useTranslation();
  const { startDate, endDate } = useFormValues(form);
  return (
    <>
      <LeaseDateField
        form={form}
        name="endDate"
        label={t('tenancy.endDate')}
        placeholder={t('tenancy.noEndDate')}
        minDate={startDate ?? undefined}
      />
      {endDate && (
        <Button
          label={t('tenancy.removeEndDate')}
          variant="text"
          size="small"
          onPress={() => form.setFieldValue('endDate', null)}
        />
      )}
    </>
  );
}

/** A button that plans another rent and fee from a future month, and then its fields. */
export function RentChangeFields({ form }) {
  const { t } = useTranslation();
  const nextPeriod = addPeriods(useCurrentPeriod(), 1);
  const values = useFormValues(form);

  function addRentChange() {
    form.setFieldValue('changedRentMinor', values.monthlyRentMinor);
    form.setFieldValue('changedFeeMinor', values.maintenanceFeeMinor);
    form.setFieldValue('rentChange', nextPeriod);
  }

  if (values.rentChange === null) {
    return (
      <Button
        label={t('tenancy.planRentChange')}
        icon="trending-up"
        variant="neutral"
        size="small"
        onPress={addRentChange}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('tenancy.rentChange')}
        actionLabel={t('common.remove')}
        onAction={() => form.setFieldValue('rentChange', null)}
      />
      <FormMonthField
        form={form}
        name="rentChange"
        label={t('tenancy.rentChangeFrom')}
        icon="calendar-month-outline"
        pickerProps={{ minPeriod: nextPeriod }}
      />
      <FieldRow>
        <SpaceAmountField form={form} name="changedRentMinor" label={t('tenancy.changedRent')} />
        <SpaceAmountField form={form} name="changedFeeMinor" label={t('tenancy.changedFee')} />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  column: { flexGrow: 1 },
});
