import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { canChangePayment, getTransferLabel } from '../../utils/payments';
import { Amount, Button, Card, Text } from '../ui';
import { PaymentAvatars } from './PaymentAvatars';
import { ReceiverAccount } from './ReceiverAccount';

export function TransferCard({ household, transfer, onSettle }) {
  const { t } = useTranslation();
  const label = getTransferLabel(t, household, transfer);

  return (
    <Card variant="outlined" padding={14} style={styles.card}>
      <View style={styles.parties}>
        <PaymentAvatars household={household} payment={transfer} />
        <Text variant="bodyStrong" numberOfLines={3} style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.action}>
        <Amount
          amountMinor={transfer.amountMinor}
          currency={household.space.currency}
          variant="title"
        />
        {canChangePayment(household, transfer) && (
          <Button
            label={t('simplify.markSettled')}
            aria-label={t('simplify.markTransferSettled', { transfer: label })}
            variant="secondary"
            size="small"
            onPress={onSettle}
          />
        )}
      </View>
      {transfer.receiverBankDetails && (
        <ReceiverAccount bankDetails={transfer.receiverBankDetails} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  parties: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  action: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
