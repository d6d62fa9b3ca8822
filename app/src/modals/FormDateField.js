import { FormSelectField, useFormValue } from '../components/ui/form';
import { useDateLabel } from '../hooks/useDateLabel';
import { DatePickerSheet } from './DatePickerSheet';

/** A YYYY-MM-DD date, or null while none is chosen. `formatDate` replaces labels such as "Today". */
export function FormDateField({ form, name, minDate, maxDate, formatDate, ...fieldProps }) {
  const getDateLabel = useDateLabel();
  const date = useFormValue(form, name);

  return (
    <FormSelectField
      form={form}
      name={name}
      icon="calendar-outline"
      valueLabel={date && (formatDate ?? getDateLabel)(date)}
      renderPicker={(props) => <DatePickerSheet {...props} minDate={minDate} maxDate={maxDate} />}
      {...fieldProps}
    />
  );
}
