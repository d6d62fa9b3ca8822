import { useTranslation } from 'react-i18next';

import { getPayerLabel } from '../../utils/expenseLabels';
import { FormPickerField } from '../form';
import { MemberAvatar } from '../space/MemberAvatar';

export function PayerField({ form, household, ...pickerProps }) {
  const { t } = useTranslation();
  const initialPayerId = form.options.defaultValues.payerMemberId;
  const options = household.members
    .filter((member) => !member.leftAt || member.id === initialPayerId)
    .map((member) => ({
      value: member.id,
      label: household.getMemberLabel(member.id),
      selectedLabel: getPayerLabel(t, household, member.id),
      leading: <MemberAvatar member={member} size={28} />,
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
