import { useTranslation } from 'react-i18next';

import { BankDetailsForm } from '../components/settlements/BankDetailsForm';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useSetRentBankDetailsMutation } from '../queries/spaces';

export function RentBankDetailsScreen() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const mutation = useSetRentBankDetailsMutation(space.id);

  return (
    <BankDetailsForm
      title={t('spaceSettings.rentAccount')}
      visibilityMessage={t('spaceSettings.rentAccountIntro')}
      bankDetails={space.bankDetails}
      mutation={mutation}
    />
  );
}
