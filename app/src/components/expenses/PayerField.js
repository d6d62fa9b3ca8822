import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { FormPickerField } from '../../modals/FormPickerField';
import { createMemberOption } from '../members/createMemberOption';
import { getPayerLabel } from './expenseLabels';

export function PayerField({ form, ...pickerProps }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const initialPayerId = form.options.defaultValues.payerMemberId;
  const options = currentSpace.members
    .filter((member) => !member.leftAt || member.id === initialPayerId)
    .map((member) => ({
      ...createMemberOption(currentSpace, member),
      selectedLabel: getPayerLabel(t, currentSpace, member.id),
    }));
  return (
    <FormPickerField
      form={form}
      name="payerMemberId"
      label={t('expenses.payer')}
      options={options}
      {...pickerProps}
    />
  );
}
