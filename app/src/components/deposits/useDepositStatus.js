import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/** Returns the state of `deposit` as a short `text`, with the `color` to show it in. */
export function useDepositStatus({ hasLeft, agreedMinor, paidMinor, heldMinor }, currency) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  if (hasLeft) return { text: t('deposits.status.movedOut') };
  if (paidMinor > 0 && heldMinor === 0) return { text: t('deposits.status.returned') };
  if (!agreedMinor) return { text: t('deposits.status.notSet') };
  if (paidMinor >= agreedMinor) return { text: t('deposits.status.paidInFull'), color: 'success' };

  const amount = formatMoney(agreedMinor - paidMinor, currency);
  return { text: t('deposits.status.outstanding', { amount }), color: 'warning' };
}
