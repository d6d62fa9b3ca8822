import { useTranslation } from 'react-i18next';

import { BankDetailsForm } from '../components/settlements/BankDetailsForm';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useSetRentAccountMutation } from '../queries/spaces';

export function RentAccountScreen() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const mutation = useSetRentAccountMutation(space.id);

  return (
    <BankDetailsForm
      title={t('spaceSettings.rentAccount')}
      visibilityMessage={t('spaceSettings.rentAccountIntro')}
      bankDetails={space.bankDetails}
      mutation={mutation}
    />
  );
}
