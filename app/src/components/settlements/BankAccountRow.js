import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { CopyButton, ListRow } from '../ui';

export function BankAccountRow({ bankDetails, copyButtonVariant = 'muted', ...rowProps }) {
  const { t } = useTranslation();
  const { isolateLeftToRight } = useFormatters();
  const { bankName, accountNumber, accountHolder } = bankDetails;

  return (
    <ListRow
      title={isolateLeftToRight(accountNumber)}
      subtitle={t('bankDetails.bankAndHolder', { bankName, accountHolder })}
      trailing={
        <CopyButton
          text={accountNumber}
          label={t('bankDetails.copyAccountNumber')}
          variant={copyButtonVariant}
        />
      }
      {...rowProps}
    />
  );
}
