import { useTranslation } from 'react-i18next';

import { TenancyForm } from '../components/rent/TenancyForm';
import { FormLoader } from '../components/ui/form';
import { useChargesQuery } from '../queries/charges';
import { combineQueries } from '../queries/combineQueries';
import { useTenancyQuery } from '../queries/tenancies';

export function TenancyFormScreen({ route }) {
  const { spaceId, memberId } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(
    useTenancyQuery(spaceId, memberId),
    useChargesQuery(spaceId, { memberId }),
  );

  return (
    <FormLoader title={t('tenancy.title')} query={query}>
      {([tenancy, charges]) => <TenancyForm tenancy={tenancy} charges={charges} />}
    </FormLoader>
  );
}
