import { useTranslation } from 'react-i18next';

import { ChargeDetail } from '../components/rent/ChargeDetail';
import { DetailSkeleton } from '../components/skeletons';
import { QueryState, Screen } from '../components/ui';
import { useChargeQuery } from '../queries/charges';

export function ChargeDetailScreen({ route }) {
  const { spaceId, chargeId } = route.params;
  const { t } = useTranslation();
  const query = useChargeQuery(spaceId, chargeId);

  if (!query.data) {
    return (
      <Screen title={t('rent.title')} isScrollable>
        <QueryState query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  const charge = query.data;
  return <ChargeDetail charge={charge} onRefresh={query.refetch} />;
}
