import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { DetailRow, RowGroup } from '../ui';

/** The terms that a personal invite carries, as its creator sees them. */
export function InviteTerms({ invite, currency }) {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate } = useFormatters();
  const formatAmount = (amountMinor) => formatMoney(amountMinor, currency);
  const terms = [
    { label: t('invites.monthlyRent'), value: invite.monthlyRentMinor, format: formatAmount },
    { label: t('invites.deposit'), value: invite.depositAgreedMinor, format: formatAmount },
    { label: t('invites.startDate'), value: invite.startDate, format: formatFullDate },
  ].filter(({ value }) => value !== null);
  if (terms.length === 0) return null;

  return (
    <RowGroup variant="outlined">
      {terms.map(({ label, value, format }) => (
        <DetailRow key={label} label={label} value={format(value)} />
      ))}
    </RowGroup>
  );
}
