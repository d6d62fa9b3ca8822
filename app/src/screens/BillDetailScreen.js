import { canChangeBill } from '@hanjip/domain/bills';
import { useTranslation } from 'react-i18next';

import { BillAlerts, StoppedBillState } from '../components/bills/BillAlerts';
import { BillDetails } from '../components/bills/BillDetails';
import { StopBillButton } from '../components/bills/StopBillButton';
import { IconButton, QueryState, Screen, Text } from '../components/ui';
import { DetailSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useBillQuery } from '../queries/bills';

export function BillDetailScreen({ navigation, route }) {
  const { spaceId, billId } = route.params;
  const { t } = useTranslation();
  const { ownMember, space } = useCurrentSpace();
  const query = useBillQuery(spaceId, billId);
  const bill = query.data;
  const isActive = Boolean(bill) && !bill.stoppedAt;
  const canChange = isActive && canChangeBill(ownMember, bill);

  function renderBill() {
    if (!bill) return <StoppedBillState />;
    return (
      <>
        <BillAlerts bill={bill} />
        <BillDetails bill={bill} />
        {canChange && <StopBillButton bill={bill} />}
        {isActive && !canChange && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('bills.whoCanChange')}
          </Text>
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('bills.detailTitle')}
      subtitle={space.name}
      isScrollable
      onRefresh={query.refetch}
      actions={
        canChange && (
          <IconButton
            icon="pencil-outline"
            label={t('bills.edit')}
            onPress={() => navigation.navigate('EditBill', { spaceId, billId })}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {renderBill}
      </QueryState>
    </Screen>
  );
}
