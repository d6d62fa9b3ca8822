import { useTranslation } from 'react-i18next';

import { FormLoader } from '../components/form';
import { ReceiptUploadForm } from '../components/rent/ReceiptUploadForm';
import { useHousehold } from '../hooks/useHousehold';
import { useChargeQuery } from '../queries/charges';
import { combineQueries } from '../queries/combineQueries';

export function ReceiptUploadScreen({ route }) {
  const { spaceId, chargeId } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(useHousehold(spaceId), useChargeQuery(spaceId, chargeId));

  return (
    <FormLoader title={t('receipts.upload')} query={query}>
      {([household, charge]) => <ReceiptUploadForm household={household} charge={charge} />}
    </FormLoader>
  );
}
