import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Card, Icon, Text } from '../ui';

/** What the photo must show for the receipt to be verified. */
export function ReceiptTips({ amountText }) {
  const { t } = useTranslation();
  const tips = [
    t('receipts.tips.amount', { amount: amountText }),
    t('receipts.tips.date'),
    t('receipts.tips.account'),
  ];

  return (
    <Card variant="tinted">
      <Text variant="bodyStrong">{t('receipts.tips.title')}</Text>
      {tips.map((tip) => (
        <View key={tip} style={styles.tip}>
          <Icon name="check-circle-outline" size={20} color="primaryDark" />
          <Text style={styles.text}>{tip}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
