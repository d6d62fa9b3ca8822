import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { SegmentedControl, Text } from '../ui';
import { FormAmountField } from '../ui/form';

/** The choice between a fixed and a variable bill, and the amount of a fixed one. */
export function BillAmountFields({ form, isVariable }) {
  const { t } = useTranslation();
  const { getMember, ownMember, space } = useCurrentSpace();

  /** A variable bill has no amount to split by, and needs a payer who can enter one. */
  function removeFixedOnlyValues() {
    const { splitMode, payerMemberId } = form.state.values;
    form.setFieldValue('amountMinor', '');
    if (splitMode === 'custom') form.setFieldValue('splitMode', 'equal');
    if (getMember(payerMemberId).role === 'guest') {
      form.setFieldValue('payerMemberId', ownMember.id);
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
          currency={space.currency}
          isHero
          returnKeyType="done"
        />
      )}
    </>
  );
}
