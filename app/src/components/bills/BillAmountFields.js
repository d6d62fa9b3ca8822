import { useTranslation } from 'react-i18next';

import { FormAmountField } from '../form';
import { SegmentedControl, Text } from '../ui';

/** The choice between a fixed and a variable bill, and the amount of a fixed one. */
export function BillAmountFields({ form, household, isVariable }) {
  const { t } = useTranslation();

  /** A variable bill has no amount to split by, and needs a payer who can enter one. */
  function removeFixedOnlyValues() {
    const { splitMode, payerMemberId } = form.state.values;
    form.setFieldValue('amountMinor', '');
    if (splitMode === 'custom') form.setFieldValue('splitMode', 'equal');
    if (household.getMember(payerMemberId).role === 'guest') {
      form.setFieldValue('payerMemberId', household.ownMember.id);
    }
  }

  function changeAmountType(amountType) {
    form.setFieldValue('amountType', amountType);
    if (amountType === 'variable') removeFixedOnlyValues();
  }

  return (
    <>
      <SegmentedControl
        label={t('bills.amountType')}
        options={[
          { value: 'fixed', label: t('bills.fixed') },
          { value: 'variable', label: t('bills.varies') },
        ]}
        value={isVariable ? 'variable' : 'fixed'}
        onChange={changeAmountType}
      />
      {isVariable ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('bills.variableHint')}
        </Text>
      ) : (
        <FormAmountField
          form={form}
          name="amountMinor"
          label={t('expenses.amount')}
          currency={household.space.currency}
          isHero
          returnKeyType="done"
        />
      )}
    </>
  );
}
