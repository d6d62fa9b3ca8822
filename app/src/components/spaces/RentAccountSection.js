import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RentAccountCard } from '../rent/RentAccountCard';
import { SectionHeader } from '../ui';

export function RentAccountSection({ space }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bankDetails, member } = space;
  if (!bankDetails && !member.isManager) return null;

  return (
    <>
      <SectionHeader
        title={t('spaceSettings.rentAccount')}
        actionLabel={bankDetails && member.isManager ? t('common.edit') : undefined}
        onAction={() => navigation.navigate('RentAccount', { spaceId: space.id })}
      />
      <RentAccountCard space={space} />
    </>
  );
}
