import { useTranslation } from 'react-i18next';

import { ChargeDetail } from '../components/rent/ChargeDetail';
import { DetailSkeleton } from '../components/skeletons';
import { QueryState, Screen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { useChargeQuery } from '../queries/charges';
import { combineQueries } from '../queries/combineQueries';

export function ChargeDetailScreen({ route }) {
  const { spaceId, chargeId } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(useHousehold(spaceId), useChargeQuery(spaceId, chargeId));

  if (!query.data) {
    return (
      <Screen title={t('rent.title')} isScrollable>
        <QueryState query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  const [household, charge] = query.data;
  return <ChargeDetail household={household} charge={charge} onRefresh={query.refetch} />;
}
