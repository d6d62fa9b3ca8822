import { useTranslation } from 'react-i18next';

import { ReceiptUploadForm } from '../components/rent/ReceiptUploadForm';
import { FormLoader } from '../components/ui/form';
import { useChargeQuery } from '../queries/charges';

export function ReceiptUploadScreen({ route }) {
  const { spaceId, chargeId } = route.params;
  const { t } = useTranslation();
  const query = useChargeQuery(spaceId, chargeId);

  return (
    <FormLoader title={t('receipts.upload')} query={query}>
      {(charge) => <ReceiptUploadForm charge={charge} />}
    </FormLoader>
  );
}
