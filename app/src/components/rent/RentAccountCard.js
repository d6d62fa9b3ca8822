import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { CopyButton, IconTile, ListRow, RowGroup } from '../ui';

/** The account that rent is paid to. Without one, the manager is invited to add it. */
export function RentAccountCard({ space }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isolateLeftToRight } = useFormatters();
  const { bankDetails } = space;
  if (!bankDetails && !space.member.isManager) return null;

  const rowProps = bankDetails
    ? {
        title: isolateLeftToRight(bankDetails.accountNumber),
        subtitle: t('rent.bankAndHolder', bankDetails),
        trailing: <CopyButton text={bankDetails.accountNumber} label={t('rent.copyAccount')} />,
      }
    : {
        title: t('rent.addAccount'),
        subtitle: t('rent.addAccountHint'),
        hasChevron: true,
        onPress: () => navigation.navigate('RentAccount', { spaceId: space.id }),
      };

  return (
    <RowGroup>
      <ListRow leading={<IconTile icon="bank-outline" tone="info" />} {...rowProps} />
    </RowGroup>
  );
}
