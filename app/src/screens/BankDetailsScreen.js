import { useTranslation } from 'react-i18next';

import { BankDetailsForm } from '../components/bankDetails/BankDetailsForm';
import { FormLoader } from '../components/form';
import { useOwnBankDetailsQuery, useSetOwnBankDetailsMutation } from '../queries/bankDetails';
import { combineQueries } from '../queries/combineQueries';
import { useSpaceQuery } from '../queries/spaces';

export function BankDetailsScreen({ route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(useSpaceQuery(spaceId), useOwnBankDetailsQuery(spaceId));
  const mutation = useSetOwnBankDetailsMutation(spaceId);
  const title = t('bankDetails.ownTitle');

  return (
    <FormLoader title={title} query={query}>
      {([space, { bankDetails }]) => (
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
