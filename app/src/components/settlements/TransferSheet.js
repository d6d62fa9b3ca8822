import { toDecimalString } from '@hanjip/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Sheet } from '../../modals/Sheet';
import { Banner, Button, CopyButton, IconButton } from '../ui';
import { useCloseSheet } from '../ui/form';
import { SkeletonBlock, SkeletonGroup } from '../ui/skeletons';
import { BankAccountRow, InsetRow } from './BankAccountRow';
import { getTransferLabel } from './settlementLabels';
import { TransferStatus } from './TransferRow';
import { useDisplayedPlan } from './useDisplayedPlan';
import { useSettleTransfer } from './useSettleTransfer';

function findTransfer(plan, transferId) {
  return plan?.transfers.find(({ id }) => id === transferId);
}

/** `receiverBankDetails` is null if the receiver has none, and undefined while it is unknown. */
function ReceiverAccount({ transfer: { toMemberId, receiverBankDetails }, isFetching }) {
  const { t } = useTranslation();
  const name = useCurrentSpace().getMemberName(toMemberId);

  if (receiverBankDetails) return <BankAccountRow bankDetails={receiverBankDetails} isInset />;
  if (receiverBankDetails === undefined && isFetching) {
    return (
      <SkeletonGroup>
        <SkeletonBlock height={sizes.control} radius={radii.sm} />
      </SkeletonGroup>
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="bank-outline"
      message={
        receiverBankDetails === null
          ? t('transfer.noAccount', { name })
          : t('transfer.accountUnavailable')
      }
    />
  );
}

function TransferAmount({ amountMinor }) {
  const { t } = useTranslation();
  const { currency } = useCurrentSpace().space;
  const { formatMoney } = useFormatters();
  return (
    <InsetRow
      icon="cash"
      title={formatMoney(amountMinor, currency)}
      subtitle={t('settlements.amount')}
      trailing={
        <CopyButton
          text={toDecimalString(amountMinor, currency)}
          label={t('transfer.copyAmount')}
          variant="surface"
        />
      }
    />
  );
}

/**
 * One transfer that the user pays. Once it is settled the sheet stays open with its status in the
 * button's position, so that a second tap reaches neither Undo nor the screen behind it.
 */
export function TransferSheet({ plan: initialPlan, transferId, onClose }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const { space } = currentSpace;
  const navigation = useNavigation();
  const { plan, isOutdated, isFetching, applySettlements } = useDisplayedPlan(initialPlan);
  const settleTransfer = useSettleTransfer();
  // A settled plan is replaced once the balances change again.
  const transfer =
    findTransfer(plan, transferId) ?? findTransfer(applySettlements(initialPlan), transferId);
  const { fromMemberId, toMemberId, amountMinor, status } = transfer;
  const isOpen = status === 'open';

  const openSettlementForm = useCloseSheet((params) => {
    onClose();
    navigation.navigate('RecordSettlement', { spaceId: space.id, ...params });
  });

  async function handleSettle() {
    const confirmationParams = await settleTransfer(transfer, { isOutdated });
    if (confirmationParams) openSettlementForm(confirmationParams);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={getTransferLabel(t, currentSpace, transfer)}
      subtitle={t('transfer.instructions')}
      headerAction={
        <IconButton icon="close" label={t('common.close')} variant="muted" onPress={onClose} />
      }
    >
      {isOpen && isOutdated && (
        <Banner
          tone="warning"
          icon="update"
          title={t('simplify.outdatedTitle')}
          message={t('transfer.outdatedMessage')}
        />
      )}
      <ReceiverAccount transfer={transfer} isFetching={isFetching} />
      <TransferAmount amountMinor={amountMinor} />
      <View style={styles.action}>
        {isOpen ? (
          <Button label={t('simplify.markSettled')} icon="check" onPress={handleSettle} />
        ) : (
          <View style={styles.status}>
            <TransferStatus status={status} size="large" isAnimated />
          </View>
        )}
      </View>
      {isOpen ? (
        <Button
          label={t('transfer.otherAmount')}
          variant="text"
          size="small"
          onPress={() => openSettlementForm({ fromMemberId, toMemberId })}
        />
      ) : (
        <Button label={t('common.done')} variant="secondary" size="small" onPress={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.control, justifyContent: 'center' },
  status: { alignItems: 'center' },
});
