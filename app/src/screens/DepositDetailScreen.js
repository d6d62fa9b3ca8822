import { TenantDeposit } from '../components/deposits/TenantDeposit';
import { useRouteMemberId } from '../hooks/useRouteMemberId';

export function DepositDetailScreen() {
  const memberId = useRouteMemberId();
  return <TenantDeposit memberId={memberId} />;
}
