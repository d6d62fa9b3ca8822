import { useTranslation } from 'react-i18next';

import { getPayerLabel } from '../../utils/expenseLabels';
import { FormPickerField } from '../form';
import { createMemberOption } from '../space/createMemberOption';

export function PayerField({ form, household, ...pickerProps }) {
  const { t } = useTranslation();
  const initialPayerId = form.options.defaultValues.payerMemberId;
  const options = household.members
    .filter((member) => !member.leftAt || member.id === initialPayerId)
    .map((member) => ({
      ...createMemberOption(household, member),
      selectedLabel: getPayerLabel(t, household, member.id),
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
