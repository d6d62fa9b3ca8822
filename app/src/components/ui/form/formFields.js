import { useStore } from '@tanstack/react-form';
import { useState } from 'react';

import { useFormatters } from '../../../hooks/useFormatters';
import { getAmountInputProps } from '../../../utils/amountInput';
import { HeroAmountInput, SelectField, TextField } from '..';

/** Returns one value of `form`. The caller renders again only when that value changes. */
export function useFormValue(form, name) {
  return useStore(form.store, ({ values }) => values[name]);
}

export function useFormValues(form) {
  return useStore(form.store, ({ values }) => values);
}

export function FormTextField({ form, name, ...textFieldProps }) {
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => (
        <TextField value={value} onChangeText={onChange} error={error} {...textFieldProps} />
      )}
    </FormField>
  );
}

/** Binds any control to a form field. `children` receives `{ value, onChange, error }`. */
export function FormField({ form, name, children }) {
  return (
    <form.Field name={name}>
      {(field) =>
        children({
          value: field.state.value,
          onChange: field.handleChange,
          error: field.state.meta.errors[0],
        })
      }
    </form.Field>
  );
}

/** An amount as text. `isHero` selects the large centred input. */
export function FormAmountField({ form, name, currency, isHero = false, ...inputProps }) {
  const symbol = useFormatters().getCurrencySymbol(currency);
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => {
        const props = { ...getAmountInputProps(value, currency, onChange), error, ...inputProps };
        if (isHero) return <HeroAmountInput symbol={symbol} {...props} />;
        return <TextField prefix={symbol} isNumeric {...props} />;
      }}
    </FormField>
  );
}

/**
 * A field that displays `valueLabel` and opens a sheet. `renderPicker` receives that sheet's props:
 * `{ isOpen, onClose, title, value, onSelect }`.
 */
export function FormSelectField({
  form,
  name,
  label,
  valueLabel,
  renderPicker,
  ...selectFieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const onClose = () => setIsOpen(false);

  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => (
        <>
          <SelectField
            label={label}
            value={valueLabel}
            error={error}
            onPress={() => setIsOpen(true)}
            {...selectFieldProps}
          />
          {isOpen && renderPicker({ isOpen, onClose, title: label, value, onSelect: onChange })}
        </>
      )}
    </FormField>
  );
}
