import { FormSelectField, useFormValue } from '../components/ui/form';
import { PickerSheet } from './PickerSheet';

/** One of `options`: `[{ value, label, selectedLabel?, description?, leading? }]`. */
export function FormPickerField({ form, name, options, ...fieldProps }) {
  const value = useFormValue(form, name);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <FormSelectField
      form={form}
      name={name}
      valueLabel={selectedOption?.selectedLabel ?? selectedOption?.label}
      leading={selectedOption?.leading}
      renderPicker={(props) => <PickerSheet {...props} options={options} />}
      {...fieldProps}
    />
  );
}
