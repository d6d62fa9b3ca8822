import { useFormatters } from '../../../hooks/useFormatters';
import { getAmountInputMode, regroupAmountInput } from '../../../utils/amountInput';
import { HeroAmountInput, TextField } from '..';
import { FormField } from './FormField';

/** An amount as text. `isHero` selects the large centred input. */
export function FormAmountField({ form, name, currency, isHero = false, ...inputProps }) {
  const symbol = useFormatters().getCurrencySymbol(currency);
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => {
        const props = {
          value,
          error,
          inputMode: getAmountInputMode(currency),
          onChangeText: (text) => onChange(regroupAmountInput(text, value, currency)),
          ...inputProps,
        };
        if (isHero) return <HeroAmountInput symbol={symbol} {...props} />;
        return <TextField prefix={symbol} isNumeric {...props} />;
      }}
    </FormField>
  );
}
