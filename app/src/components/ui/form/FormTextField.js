import { TextField } from '..';
import { FormField } from './FormField';

export function FormTextField({ form, name, ...textFieldProps }) {
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => (
        <TextField value={value} onChangeText={onChange} error={error} {...textFieldProps} />
      )}
    </FormField>
  );
}
