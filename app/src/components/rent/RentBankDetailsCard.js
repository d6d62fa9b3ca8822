import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { BankAccountRow } from '../settlements/BankAccountRow';
import { IconTile, ListRow, RowGroup } from '../ui';

/** The account that rent is paid to. Without one, the manager is invited to add it. */
export function RentBankDetailsCard() {
  const { space } = useCurrentSpace();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bankDetails } = space;
  if (!bankDetails && !space.member.isManager) return null;

  const bankIcon = <IconTile icon="bank-outline" tone="info" />;

  return (
    <RowGroup>
      {bankDetails ? (
        <BankAccountRow bankDetails={bankDetails} leading={bankIcon} />
      ) : (
        <ListRow
          title={t('rent.addAccount')}
          subtitle={t('rent.addAccountHint')}
          leading={bankIcon}
          hasChevron
          onPress={() => navigation.navigate('RentBankDetails', { spaceId: space.id })}
        />
      )}
    </RowGroup>
  );
}
