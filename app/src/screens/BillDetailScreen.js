import { canChangeBill } from '@hanjip/domain/bills';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BillAlerts } from '../components/bills/BillAlerts';
import { BillDetails } from '../components/bills/BillDetails';
import { StoppedBillState } from '../components/bills/StoppedBillState';
import { Button, IconButton, QueryState, Screen, Text } from '../components/ui';
import { useCloseScreen } from '../components/ui/form';
import { DetailSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { useBillQuery, useStopBillMutation } from '../queries/bills';
import { showSuccess } from '../services/feedback';

function StopBillButton({ bill }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);
  const stopMutation = useStopBillMutation(bill.spaceId, bill.id, {
    onSuccess() {
      showSuccess(t('bills.stopped'));
      closeScreen();
    },
  });

  return (
    <>
      <Button
        variant="dangerSoft"
        icon="stop-circle-outline"
        label={t('bills.stop')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="stop-circle-outline"
        title={t('bills.stopTitle', { title: bill.title })}
        message={t('bills.stopMessage')}
        confirmLabel={t('bills.confirmStop')}
        isBusy={stopMutation.isPending}
        onConfirm={() => stopMutation.mutate()}
      />
    </>
  );
}

export function BillDetailScreen({ navigation, route }) {
  const { spaceId, billId } = route.params;
  const { t } = useTranslation();
  const { ownMember, space } = useCurrentSpace();
  const query = useBillQuery(spaceId, billId);
  const bill = query.data;
  const canChange = Boolean(bill) && canChangeBill(ownMember, bill);

  function renderBill() {
    if (!bill) return <StoppedBillState />;
    return (
      <>
        <BillAlerts bill={bill} />
        <BillDetails bill={bill} />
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
