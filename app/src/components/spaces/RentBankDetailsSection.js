import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useSetRentBankDetailsMutation } from '../../queries/spaces';
import { showSuccess } from '../../services/feedback';
import { RentBankDetailsCard } from '../rent/RentBankDetailsCard';
import { Banner, Button, SectionHeader } from '../ui';

/** The account for rent. After a change of manager, it asks a manager to confirm the account. */
export function RentBankDetailsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space, ownMember } = useCurrentSpace();
  const mutation = useSetRentBankDetailsMutation(space.id);
  const { bankDetails } = space;
  if (!bankDetails && !ownMember.isManager) return null;

  const canEdit = Boolean(bankDetails) && ownMember.isManager;
  const needsConfirmation = canEdit && space.needsRentAccountConfirmation;

  function confirmAccount() {
    const onSuccess = () => showSuccess(t('spaceSettings.accountConfirmed'));
    mutation.mutate(bankDetails, { onSuccess });
  }

  return (
    <>
      <SectionHeader
        title={t('spaceSettings.rentAccount')}
        actionLabel={canEdit ? t('common.edit') : undefined}
        onAction={() => navigation.navigate('RentBankDetails', { spaceId: space.id })}
      />
      {needsConfirmation && (
        <Banner
          tone="warning"
          icon="bank-check"
          title={t('spaceSettings.confirmAccountTitle')}
          message={t('spaceSettings.confirmAccountMessage')}
        />
      )}
      <RentBankDetailsCard />
      {needsConfirmation && (
        <Button
          label={t('spaceSettings.confirmAccount')}
          icon="check"
          isBusy={mutation.isPending}
          onPress={confirmAccount}
        />
      )}
    </>
  );
}
