import { useTranslation } from 'react-i18next';

import { DepositList } from '../components/deposits/DepositList';
import { TenantDeposit } from '../components/deposits/TenantDeposit';
import { ListSkeleton } from '../components/skeletons';
import { QueryState, Screen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';

export function DepositsScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId } = route.params;
  const householdQuery = useHousehold(spaceId);
  const ownMember = householdQuery.data?.ownMember;

  if (ownMember?.role === 'tenant' && !ownMember.isManager) {
    return <TenantDeposit spaceId={spaceId} memberId={ownMember.id} />;
  }
  return (
    <Screen title={t('deposits.title')} subtitle={householdQuery.data?.space.name}>
      <QueryState query={householdQuery} skeleton={<ListSkeleton hasSummary leading="circle" />}>
        {(household) => <DepositList household={household} />}
      </QueryState>
    </Screen>
  );
}
