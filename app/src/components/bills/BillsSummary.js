import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { summarizeBills } from '../../utils/bills';
import { SummaryCard } from '../ui';

export function BillsSummary({ bills }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { totalMinor, ownShareMinor, variableCount } = summarizeBills(bills, ownMember.id);
  if (totalMinor === 0) return null;

  const amount = formatMoney(totalMinor, space.currency);
  return (
    <SummaryCard
      label={t('bills.monthlyShare')}
      amountMinor={ownShareMinor}
      currency={space.currency}
      caption={
        variableCount > 0
          ? t('bills.fixedAndVariableTotal', { amount, count: variableCount })
          : t('bills.fixedTotal', { amount })
      }
    />
  );
}
