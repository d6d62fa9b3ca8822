import { TenantDeposit } from '../components/deposits/TenantDeposit';

export function DepositDetailScreen({ route }) {
  return <TenantDeposit spaceId={route.params.spaceId} memberId={route.params.memberId} />;
}
