import { useTranslation } from 'react-i18next';

import { DepositList } from '../components/deposits/DepositList';
import { TenantDeposit } from '../components/deposits/TenantDeposit';
import { Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';

export function DepositsScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId } = route.params;
  const currentSpace = useCurrentSpace();
  const ownMember = currentSpace.ownMember;

  if (ownMember?.role === 'tenant' && !ownMember.isManager) {
    return <TenantDeposit spaceId={spaceId} memberId={ownMember.id} />;
  }
  return (
    <Screen title={t('deposits.title')} subtitle={currentSpace.space.name}>
      <DepositList />
    </Screen>
  );
}
