import { useTranslation } from 'react-i18next';

import { BankDetailsForm } from '../components/settlements/BankDetailsForm';
import { FormLoader } from '../components/ui/form';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useOwnBankDetailsQuery, useSetOwnBankDetailsMutation } from '../queries/bankDetails';

export function BankDetailsScreen() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const query = useOwnBankDetailsQuery(space.id);
  const mutation = useSetOwnBankDetailsMutation(space.id);
  const title = t('bankDetails.ownTitle');

  return (
    <FormLoader title={title} query={query}>
      {({ bankDetails }) => (
        <BankDetailsForm
          title={title}
          visibilityMessage={t('bankDetails.ownVisibility', { spaceName: space.name })}
          bankDetails={bankDetails}
          mutation={mutation}
        />
      )}
    </FormLoader>
  );
}
