import { useTranslation } from 'react-i18next';

import { FormLoader } from '../components/form';
import { TenancyForm } from '../components/rent/TenancyForm';
import { useHousehold } from '../hooks/useHousehold';
import { useChargesQuery } from '../queries/charges';
import { combineQueries } from '../queries/combineQueries';
import { useTenancyQuery } from '../queries/tenancies';

export function TenancyFormScreen({ route }) {
  const { spaceId, memberId } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(
    useHousehold(spaceId),
    useTenancyQuery(spaceId, memberId),
    useChargesQuery(spaceId, { memberId }),
  );

  return (
    <FormLoader title={t('tenancy.title')} query={query}>
      {([household, tenancy, charges]) => (
        <TenancyForm household={household} tenancy={tenancy} charges={charges} />
      )}
    </FormLoader>
  );
}
