import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { FormTextField } from '../ui/form';

const DAY_INPUT_PROPS = {
  inputMode: 'numeric',
  maxLength: 2,
  selectTextOnFocus: true,
  isNumeric: true,
};

/** Converts the text of RentScheduleFields for a request. */
export function parseRentSchedule({ parseInteger }) {
  return { rentDay: parseInteger('rentDay'), reminderLeadDays: parseInteger('reminderLeadDays') };
}

export function RentScheduleFields({ form }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <FormTextField
        form={form}
        name="rentDay"
        label={t('spaceForm.rentDay')}
        hint={t('spaceForm.rentDayHint')}
        icon="calendar-sync-outline"
        style={styles.field}
        {...DAY_INPUT_PROPS}
      />
      <FormTextField
        form={form}
        name="reminderLeadDays"
        label={t('spaceForm.reminderLeadDays')}
        hint={t('spaceForm.reminderLeadDaysHint')}
        icon="bell-outline"
        style={styles.field}
        {...DAY_INPUT_PROPS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
