import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useDecideReceiptMutation } from '../../queries/charges';
import { showSuccess } from '../../services/feedback';
import { Button } from '../ui';
import { RejectReceiptSheet } from './RejectReceiptSheet';

export function ReceiptDecisionButtons({ spaceId, receiptId, size }) {
  const { t } = useTranslation();
  const [isRejectSheetOpen, setIsRejectSheetOpen] = useState(false);
  const verifyMutation = useDecideReceiptMutation({
    spaceId,
    receiptId,
    onSuccess: () => showSuccess(t('receipts.verified')),
  });

  return (
    <View style={styles.buttons}>
      <Button
        label={t('receipts.reject')}
        icon="close"
        variant="dangerSoft"
        size={size}
        isDisabled={verifyMutation.isPending}
        onPress={() => setIsRejectSheetOpen(true)}
        style={styles.button}
      />
      <Button
        label={t('receipts.verify')}
        icon="check"
        size={size}
        isBusy={verifyMutation.isPending}
        onPress={() => verifyMutation.mutate({ decision: 'verified' })}
        style={styles.button}
      />
      {isRejectSheetOpen && (
        <RejectReceiptSheet
          spaceId={spaceId}
          receiptId={receiptId}
          onClose={() => setIsRejectSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
