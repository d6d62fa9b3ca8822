import { sumIntegers } from '@hanjip/domain/allocation';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Sheet } from '../../modals/Sheet';
import { useOwnBankDetailsQuery } from '../../queries/bankDetails';
import { listOpenTransfers } from '../../queries/settlementPlan';
import { showError } from '../../services/feedback';
import { Banner, Button, Divider, EmptyState, IconButton } from '../ui';
import { useCloseSheet } from '../ui/form';
import { ListSkeleton } from '../ui/skeletons';
import { PlanProgress } from './PlanProgress';
import { getPartyNames, isPartyTo } from './settlementLabels';
import { TransferRow } from './TransferRow';
import { useDisplayedPlan } from './useDisplayedPlan';
import { useSettleTransfer } from './useSettleTransfer';

/** The shared text names every member, since "you" would be wrong for those who receive it. */
function SharePlanButton({ transfers }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const { sharing } = useAdapters();
  const { name: spaceName, currency } = currentSpace.space;

  function sharePlan() {
    const lines = transfers.map((transfer) =>
      t('simplify.shareLine', {
        ...getPartyNames(currentSpace, transfer),
        amount: formatMoney(transfer.amountMinor, currency),
      }),
    );
    const heading = t('simplify.shareHeading', { spaceName });
    return sharing.shareText([heading, ...lines].join('\n')).catch(showError);
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('simplify.share')}
      variant="muted"
      onPress={sharePlan}
    />
  );
}

function sortOwnTransfersFirst(transfers, ownMemberId) {
  const isOwn = (transfer) => isPartyTo(ownMemberId, transfer);
  return [...transfers].sort((first, second) => isOwn(second) - isOwn(first));
}

function UnavailableState({ onRetry, onRecordSettlement }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      illustration={isOnline ? 'error' : 'offline'}
      title={t('simplify.unavailableTitle')}
      message={t('simplify.unavailableMessage')}
      actionLabel={isOnline ? t('common.retry') : undefined}
      actionIcon="refresh"
      onAction={onRetry}
      isCompact
    >
      <Button label={t('settlements.record')} variant="secondary" onPress={onRecordSettlement} />
    </EmptyState>
  );
}

export function SimplifySheet({ onClose }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { plan, isOutdated, isFetching, refetch, showLatestPlan } = useDisplayedPlan();
  const settleTransfer = useSettleTransfer();
  const lacksBankDetails = useOwnBankDetailsQuery(space.id).data?.bankDetails === null;

  const transfers = sortOwnTransfersFirst(plan?.transfers ?? [], ownMember.id);
  const openTransfers = listOpenTransfers({ transfers });
  const totalCount = transfers.length;
  const settledCount = totalCount - openTransfers.length;
  const isReceiver = transfers.some(({ toMemberId }) => toMemberId === ownMember.id);

  const closeAndNavigate = useCloseSheet((routeName, params) => {
    onClose();
    navigation.navigate(routeName, { spaceId: space.id, ...params });
  });

  async function handleSettle(transfer) {
    const confirmationParams = await settleTransfer(transfer, { isOutdated });
    if (confirmationParams) closeAndNavigate('RecordSettlement', confirmationParams);
  }

  function getSubtitle() {
    if (settledCount > 0) {
      const counts = { settledCount, totalCount };
      return plan.isMinimal
        ? t('simplify.minimalProgress', counts)
        : t('simplify.progress', counts);
    }
    const totalMinor = sumIntegers(transfers.map(({ amountMinor }) => amountMinor));
    const amount = formatMoney(totalMinor, space.currency);
    return plan.isMinimal
      ? t('simplify.minimalTotal', { amount })
      : t('simplify.total', { amount });
  }

  function getHeaderProps() {
    if (totalCount === 0 || isOutdated) return { title: t('simplify.title') };
    if (openTransfers.length === 0) {
      return {
        title: t('simplify.settledTitle'),
        subtitle: getSubtitle(),
        headerAction: (
          <IconButton icon="close" label={t('common.close')} variant="muted" onPress={onClose} />
        ),
      };
    }
    return {
      title: t('simplify.remainingCount', { count: openTransfers.length }),
      subtitle: getSubtitle(),
      headerAction: <SharePlanButton transfers={openTransfers} />,
    };
  }

  function renderContent() {
    if (!plan && isFetching) return <ListSkeleton rowCount={3} leading="circle" />;
    if (!plan) {
      return (
        <UnavailableState
          onRetry={refetch}
          onRecordSettlement={() => closeAndNavigate('RecordSettlement')}
        />
      );
    }
    if (totalCount === 0) {
      return (
        <EmptyState
          illustration="balances"
          title={t('simplify.settledTitle')}
          message={t('simplify.settledMessage')}
          actionLabel={t('common.done')}
          onAction={onClose}
          isCompact
        />
      );
    }
    return (
      <>
        {isOutdated ? (
          <Banner
            tone="warning"
            icon="update"
            title={t('simplify.outdatedTitle')}
            message={t('simplify.outdatedMessage')}
            actionLabel={t('simplify.showLatest')}
            onAction={showLatestPlan}
          />
        ) : (
          <PlanProgress settledCount={settledCount} totalCount={totalCount} />
        )}
        <View>
          {transfers.map((transfer, index) => (
            <Fragment key={transfer.id}>
              {index > 0 && <Divider />}
              <TransferRow transfer={transfer} onSettle={() => handleSettle(transfer)} />
            </Fragment>
          ))}
        </View>
        {isReceiver && lacksBankDetails && (
          <Button
            label={t('bankDetails.addOwn')}
            icon="bank-outline"
            variant="text"
            size="small"
            onPress={() => closeAndNavigate('BankDetails')}
          />
        )}
      </>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} {...getHeaderProps()}>
      {renderContent()}
    </Sheet>
  );
}
