import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { PickerSheet } from '../../modals/PickerSheet';
import { FormSelectField, FormTextField, useFormValue } from '../ui/form';
import { getCurrencyName, listCurrencyOptions } from './currencyOptions';
import { getTimeZoneLabel, listTimeZoneOptions } from './timeZones';

const DAY_INPUT_PROPS = {
  inputMode: 'numeric',
  maxLength: 2,
  selectTextOnFocus: true,
  isNumeric: true,
};

export function CurrencyField({ form, isLocked = false }) {
  const { t, i18n } = useTranslation();
  const currency = useFormValue(form, 'currency');

  return (
    <FormSelectField
      form={form}
      name="currency"
      label={t('spaceForm.currency')}
      icon="cash-multiple"
      valueLabel={`${currency} · ${getCurrencyName(currency, i18n.language)}`}
      renderPicker={(props) => (
        <PickerSheet {...props} options={listCurrencyOptions(i18n.language)} isSearchable />
      )}
      isDisabled={isLocked}
      hasChevron={!isLocked}
      hint={isLocked ? t('spaceForm.currencyLocked') : undefined}
    />
  );
}

export function TimeZoneField({ form }) {
  const { t, i18n } = useTranslation();
  const timeZone = useFormValue(form, 'timeZone');

  return (
    <FormSelectField
      form={form}
      name="timeZone"
      label={t('spaceForm.timeZone')}
      hint={t('spaceForm.timeZoneHint')}
      icon="earth"
      valueLabel={getTimeZoneLabel(timeZone, i18n.language)}
      renderPicker={(props) => (
        <PickerSheet
          {...props}
          options={listTimeZoneOptions(timeZone, i18n.language)}
          isSearchable
        />
      )}
    />
  );
}

export function SpaceNameField({ form, kind, ...inputProps }) {
  const { t } = useTranslation();
  const appearance =
    kind === 'property'
      ? {
          icon: 'home-outline',
          label: t('spaceForm.propertyName'),
          placeholder: t('spaceForm.propertyNamePlaceholder'),
        }
      : {
          icon: 'account-group-outline',
          label: t('spaceForm.groupName'),
          placeholder: t('spaceForm.groupNamePlaceholder'),
        };
  return (
    <FormTextField
      form={form}
      name="name"
      autoCapitalize="words"
      returnKeyType="done"
      {...appearance}
      {...inputProps}
    />
  );
}

/** Converts the text of RentScheduleFields for a request. */
export function parseRentSchedule({ parseInteger }) {
  return { rentDay: parseInteger('rentDay'), reminderLeadDays: parseInteger('reminderLeadDays') };
}

export function RentScheduleFields({ form }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const fieldStyle = !isLargeText && styles.field;
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <FormTextField
        form={form}
        name="rentDay"
        label={t('spaceForm.rentDay')}
        hint={t('spaceForm.rentDayHint')}
        icon="calendar-sync-outline"
        style={fieldStyle}
        {...DAY_INPUT_PROPS}
      />
      <FormTextField
        form={form}
        name="reminderLeadDays"
        label={t('spaceForm.reminderLeadDays')}
        hint={t('spaceForm.reminderLeadDaysHint')}
        icon="bell-outline"
        style={fieldStyle}
        {...DAY_INPUT_PROPS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.lg },
  field: { flex: 1 },
});
