import { canChangeBill } from '@hanjip/domain/bills';
import { useTranslation } from 'react-i18next';

import { BillAlerts } from '../components/bills/BillAlerts';
import { BillDetails } from '../components/bills/BillDetails';
import { StopBillButton } from '../components/bills/StopBillButton';
import { StoppedBillState } from '../components/bills/StoppedBillState';
import { DetailSkeleton } from '../components/skeletons';
import { IconButton, QueryState, Screen, Text } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';
import { useBillQuery } from '../queries/bills';
import { combineQueries } from '../queries/combineQueries';

export function BillDetailScreen({ navigation, route }) {
  const { spaceId, billId } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(useHousehold(spaceId), useBillQuery(spaceId, billId));
  const [household, bill] = query.data ?? [];
  const canChange = Boolean(bill) && canChangeBill(household.ownMember, bill);

  function renderBill() {
    if (!bill) return <StoppedBillState />;
    return (
      <>
        <BillAlerts bill={bill} household={household} />
        <BillDetails bill={bill} household={household} />
        {canChange ? (
          <StopBillButton bill={bill} />
        ) : (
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
      subtitle={household?.space.name}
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
