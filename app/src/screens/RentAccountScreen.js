import { useTranslation } from 'react-i18next';

import { BankDetailsForm } from '../components/bankDetails/BankDetailsForm';
import { FormLoader } from '../components/form';
import { useSetRentAccountMutation, useSpaceQuery } from '../queries/spaces';

export function RentAccountScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId } = route.params;
  const spaceQuery = useSpaceQuery(spaceId);
  const mutation = useSetRentAccountMutation(spaceId);
  const title = t('spaceSettings.rentAccount');

  return (
    <FormLoader title={title} query={spaceQuery}>
      {({ bankDetails }) => (
        <BankDetailsForm
          title={title}
          visibilityMessage={t('spaceSettings.rentAccountIntro')}
          bankDetails={bankDetails}
          mutation={mutation}
        />
      )}
    </FormLoader>
  );
}
