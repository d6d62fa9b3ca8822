import { listLinkablePayments } from '@hanjip/domain/rentPayments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDecideReceiptMutation } from '../../queries/receipts';
import { useRentAccountQuery } from '../../queries/rentAccounts';
import { showError, showSuccess } from '../../services/feedback';
import { Button } from '../ui';
import { RejectReceiptSheet } from './RejectReceiptSheet';
import { VerifyReceiptSheet } from './VerifyReceiptSheet';

/**
 * Decides the receipt that awaits review on `charge`. Verify takes one press, unless the payment may
 * be recorded already. `isCorrectionOffered` adds a button that always opens VerifyReceiptSheet.
 */
export function ReceiptDecisionButtons({ charge, size, isCorrectionOffered = false }) {
  const { t } = useTranslation();
  const spaceId = useCurrentSpace().space.id;
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState(null);
  const receipt = charge.latestReceipt;
  const accountQuery = useRentAccountQuery(spaceId, charge.memberId);
  const verifyMutation = useDecideReceiptMutation({
    spaceId,
    receiptId: receipt.id,
    onSuccess: () => showSuccess(t('receipts.verified')),
  });
  const closeSheet = () => setOpenSheet(null);

  /** Refetches first, because a cached account can lack the payment that the receipt repeats. */
  async function verifyReceipt({ isCorrecting }) {
    if (!isOnline) return showError({ code: 'connection_failed' });
    const { data: account, error } = await accountQuery.refetch({ cancelRefetch: false });
    if (error) return showError(error);

    const mayBeRecorded =
      !account || charge.status === 'paid' || listLinkablePayments(account, receipt)[0]?.isLikely;
    if (isCorrecting || mayBeRecorded) return setOpenSheet('verify');
    return verifyMutation.mutate({ decision: 'verified' });
  }

  return (
    <View>
      <View style={styles.buttons}>
        <Button
          label={t('receipts.reject')}
          icon="close"
          variant="dangerSoft"
          size={size}
          isDisabled={verifyMutation.isPending}
          onPress={() => setOpenSheet('reject')}
          style={styles.button}
        />
        <Button
          label={t('receipts.verify')}
          icon="check"
          size={size}
          isBusy={verifyMutation.isPending}
          onPress={() => verifyReceipt({ isCorrecting: false })}
          style={styles.button}
        />
      </View>
      {isCorrectionOffered && (
        <Button
          label={t('receipts.verifyWithChanges')}
          variant="text"
          size="small"
          isDisabled={verifyMutation.isPending}
          onPress={() => verifyReceipt({ isCorrecting: true })}
        />
      )}
      {openSheet === 'reject' && <RejectReceiptSheet receiptId={receipt.id} onClose={closeSheet} />}
      {openSheet === 'verify' && accountQuery.data && (
        <VerifyReceiptSheet account={accountQuery.data} receipt={receipt} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
