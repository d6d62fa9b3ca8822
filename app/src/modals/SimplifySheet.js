import { sumIntegers } from '@hanjip/domain/splits';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { SharePlanButton } from '../components/settlements/SharePlanButton';
import { TransferCard } from '../components/settlements/TransferCard';
import { ListSkeleton } from '../components/skeletons';
import { Banner, Button, EmptyState, QueryState } from '../components/ui';
import { useDisplayedPlan } from '../hooks/useDisplayedPlan';
import { useFormatters } from '../hooks/useFormatters';
import { useOwnBankDetailsQuery } from '../queries/bankDetails';
import { useCreateSettlementMutation } from '../queries/settlements';
import { Sheet } from './Sheet';

function sortOwnTransfersFirst(transfers, ownMemberId) {
  const isOwn = ({ fromMemberId, toMemberId }) => [fromMemberId, toMemberId].includes(ownMemberId);
  return [...transfers].sort((first, second) => isOwn(second) - isOwn(first));
}

export function SimplifySheet({ household, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { space, ownMember } = household;
  const { query, isOutdated, showLatestPlan } = useDisplayedPlan(space.id);
  const settlementMutation = useCreateSettlementMutation(space);
  const lacksBankDetails = useOwnBankDetailsQuery(space.id).data?.bankDetails === null;

  const transfers = sortOwnTransfersFirst(query.data?.transfers ?? [], ownMember.id);
  const isReceiver = transfers.some(({ toMemberId }) => toMemberId === ownMember.id);

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, { spaceId: space.id, ...params });
  }

  async function settleTransfer({ id: transferId, fromMemberId, toMemberId, amountMinor }) {
    const payment = { fromMemberId, toMemberId, amountMinor };
    try {
      await settlementMutation.mutateAsync({ id: randomUUID(), transferId, ...payment });
    } catch (error) {
      // The mutation shows every other error as a toast.
      if (error.code === 'transfer_outdated') {
        openScreen('RecordPayment', { ...payment, isTransferOutdated: true });
      }
      if (error.code === 'transfer_already_settled') await query.refetch();
    }
  }

  function getHeaderProps() {
    if (transfers.length === 0) return { title: t('simplify.title') };
    const totalMinor = sumIntegers(transfers.map(({ amountMinor }) => amountMinor));
    const amount = formatMoney(totalMinor, space.currency);
    return {
      title: t('simplify.transferCount', { count: transfers.length }),
      subtitle: query.data.isMinimal
        ? t('simplify.minimalTotal', { amount })
        : t('simplify.total', { amount }),
      headerAction: <SharePlanButton household={household} transfers={transfers} />,
    };
  }

  return (
    <Sheet isOpen onClose={onClose} {...getHeaderProps()}>
      {isOutdated && (
        <Banner
          tone="warning"
          icon="update"
          title={t('simplify.outdatedTitle')}
          message={t('simplify.outdatedMessage')}
          actionLabel={t('simplify.showLatest')}
          onAction={showLatestPlan}
        />
      )}
      {transfers.map((transfer) => (
        <TransferCard
          key={transfer.id}
          household={household}
          transfer={transfer}
          onSettle={() => settleTransfer(transfer)}
        />
      ))}
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} leading="circle" />}>
        {() =>
          transfers.length === 0 && (
            <EmptyState
              illustration="balances"
              title={t('simplify.settledTitle')}
              message={t('simplify.settledMessage')}
              actionLabel={t('common.done')}
              onAction={onClose}
              isCompact
            />
          )
        }
      </QueryState>
      {isReceiver && lacksBankDetails && (
        <Button
          label={t('bankDetails.addOwn')}
          icon="bank-outline"
          variant="text"
          size="small"
          onPress={() => openScreen('BankDetails')}
        />
      )}
    </Sheet>
  );
}
