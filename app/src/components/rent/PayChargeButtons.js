import { uploadReceiptSchema } from '@hanjip/domain/schemas/rentSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { Sheet } from '../../modals/Sheet';
import { useSubmitReceiptMutation } from '../../queries/receipts';
import { showSuccess } from '../../services/feedback';
import { toAmountInput } from '../../utils/amountInput';
import { Button } from '../ui';
import { SubmitButton, useCloseSheet, useRequestForm } from '../ui/form';
import { AmountAndDateFields } from './paymentFields';

function CashPaymentSheet({ charge, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const closeSheet = useCloseSheet(onClose);
  const mutation = useSubmitReceiptMutation({ spaceId: space.id, chargeId: charge.id });
  const form = useRequestForm({
    defaultValues: {
      amountMinor: toAmountInput(charge.outstandingMinor, space.currency),
      paidDate: useSpaceDate(space),
    },
    schema: uploadReceiptSchema.omit({ id: true }),
    currency: space.currency,
    buildRequest: ({ paidDate }, { parseAmount }) => ({
      method: 'cash',
      amountMinor: parseAmount('amountMinor', space.currency),
      paidDate,
    }),
    async onSubmit(request) {
      await mutation.mutateAsync(request);
      showSuccess(t('receipts.cashReported'));
      closeSheet();
    },
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('rentPayment.paidBy.cash')}
      subtitle={t('receipts.cashHint')}
    >
      <AmountAndDateFields form={form} />
      <SubmitButton form={form} label={t('receipts.sendCash')} />
    </Sheet>
  );
}

/** How a tenant reports a payment of their own unpaid charge: a receipt, or "I paid" for cash. */
export function PayChargeButtons({ charge }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSubmitted = charge.status === 'submitted';
  const labelsByStatus = {
    pending: t('receipts.upload'),
    rejected: t('receipts.uploadAgain'),
    submitted: charge.latestReceipt?.hasPhoto ? t('receipts.replace') : t('receipts.upload'),
  };

  return (
    <View style={styles.buttons}>
      <Button
        label={labelsByStatus[charge.status]}
        icon="camera-outline"
        variant={isSubmitted ? 'secondary' : 'primary'}
        onPress={() =>
          navigation.navigate('ReceiptUpload', { spaceId: space.id, chargeId: charge.id })
        }
        style={styles.button}
      />
      {!isSubmitted && (
        <Button
          label={t('receipts.iPaid')}
          variant="secondary"
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
      )}
      {isSheetOpen && <CashPaymentSheet charge={charge} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
