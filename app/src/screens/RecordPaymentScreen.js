import { useTranslation } from 'react-i18next';

import { FormLoader } from '../components/form';
import { PaymentForm } from '../components/settlements/PaymentForm';
import { useHousehold } from '../hooks/useHousehold';
import { useBalancesQuery } from '../queries/balances';
import { combineQueries } from '../queries/combineQueries';

export function RecordPaymentScreen({ route }) {
  const { spaceId, isTransferOutdated, ...prefill } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(useHousehold(spaceId), useBalancesQuery(spaceId));

  return (
    <FormLoader title={t('payments.record')} query={query}>
      {([household, balances]) => (
        <PaymentForm
          household={household}
          balances={balances}
          prefill={prefill}
          isTransferOutdated={isTransferOutdated}
        />
      )}
    </FormLoader>
  );
}
