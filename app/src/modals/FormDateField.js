import { useState } from 'react';

import { SelectField } from '../components/ui';
import { FormField } from '../components/ui/form/formFields';
import { useDateLabel } from '../hooks/useDateLabel';
import { DatePickerSheet } from './DatePickerSheet';

/** A YYYY-MM-DD date, or null while none is chosen. `formatDate` replaces labels such as "Today". */
export function FormDateField({
  form,
  name,
  label,
  minDate,
  maxDate,
  formatDate,
  ...selectFieldProps
}) {
  const getDateLabel = useDateLabel();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => (
        <>
          <SelectField
            label={label}
            icon="calendar-outline"
            value={value ? (formatDate ?? getDateLabel)(value) : undefined}
            error={error}
            onPress={() => setIsPickerOpen(true)}
            {...selectFieldProps}
          />
          <DatePickerSheet
            isOpen={isPickerOpen}
            onClose={() => setIsPickerOpen(false)}
            title={label}
            value={value}
            onSelect={onChange}
            minDate={minDate}
            maxDate={maxDate}
          />
        </>
      )}
    </FormField>
  );
}
