import { useState } from 'react';

import { SelectField } from '../components/ui';
import { FormField } from '../components/ui/form/formFields';
import { PickerSheet } from './PickerSheet';

/** One of `options`: `[{ value, label, selectedLabel?, description?, leading? }]`. */
export function FormPickerField({ form, name, label, options, ...selectFieldProps }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => {
        const selectedOption = options.find((option) => option.value === value);
        return (
          <>
            <SelectField
              label={label}
              value={selectedOption?.selectedLabel ?? selectedOption?.label}
              leading={selectedOption?.leading}
              error={error}
              onPress={() => setIsPickerOpen(true)}
              {...selectFieldProps}
            />
            <PickerSheet
              isOpen={isPickerOpen}
              onClose={() => setIsPickerOpen(false)}
              title={label}
              options={options}
              value={value}
              onSelect={onChange}
            />
          </>
        );
      }}
    </FormField>
  );
}
