import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../ui';
import { ReceiptDecisionButtons } from './ReceiptDecisionButtons';
import { ReceiptPhoto } from './ReceiptPhoto';

/** A submitted charge in the manager's list, with its receipt and the two decisions. */
export function ReceiptReviewRow({ charge }) {
  const { t } = useTranslation();
  const { space, getMemberName, getMemberLabel } = useCurrentSpace();
  const navigation = useNavigation();
  const { formatMonth, formatMoney } = useFormatters();
  const { id: spaceId, currency } = space;
  const receiptId = charge.latestReceipt.id;

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <ReceiptPhoto
          receipt={charge.latestReceipt}
          label={t('receipts.photoFrom', { name: getMemberName(charge.memberId) })}
          style={styles.thumbnail}
        />
        <ListRow
          title={getMemberLabel(charge.memberId)}
          subtitle={t('rent.monthAndAmount', {
            month: formatMonth(charge.period),
            amount: formatMoney(charge.amountMinor, currency),
          })}
          hasChevron
          onPress={() => navigation.navigate('ChargeDetail', { spaceId, chargeId: charge.id })}
          style={styles.row}
        />
      </View>
      <ReceiptDecisionButtons key={receiptId} charge={charge} size="small" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 56, height: 56 },
  row: { flex: 1, paddingVertical: 0 },
});
