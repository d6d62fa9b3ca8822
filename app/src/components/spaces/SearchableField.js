import { useState } from 'react';

import { PickerSheet } from '../../modals/PickerSheet';
import { SelectField } from '../ui';
import { FormField } from '../ui/form';

/** A choice among hundreds of options, which `listOptions(value)` builds only when they are shown. */
export function SearchableField({ form, name, label, getValueLabel, listOptions, ...fieldProps }) {
  const [options, setOptions] = useState(null);
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => (
        <>
          <SelectField
            label={label}
            value={getValueLabel(value)}
            error={error}
            onPress={() => setOptions(listOptions(value))}
            {...fieldProps}
          />
          <PickerSheet
            isOpen={options !== null}
            onClose={() => setOptions(null)}
            title={label}
            options={options}
            value={value}
            onSelect={onChange}
            isSearchable
          />
        </>
      )}
    </FormField>
  );
}
