import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../../utils/writingDirection';
import { ReceiptDecisionButtons } from '../rent/ReceiptDecisionButtons';
import { ReceiptPhoto } from '../rent/ReceiptPhoto';
import { Banner, ListRow } from '../ui';

/**
 * Returns a list row for each submitted charge, oldest first. A reviewed one keeps its row until
 * the tab loses focus, so that the next receipt's buttons do not move under the finger.
 */
export function useReviewRows(unpaidCharges = []) {
  const [shownCharges, setShownCharges] = useState([]);
  useFocusEffect(useCallback(() => () => setShownCharges([]), []));

  const submittedCharges = unpaidCharges.filter(({ status }) => status === 'submitted').reverse();
  const newCharges = submittedCharges.filter(
    ({ id }) => !shownCharges.some((shownCharge) => shownCharge.id === id),
  );
  const isFocused = useIsFocused();
  if (isFocused && newCharges.length > 0) setShownCharges([...shownCharges, ...newCharges]);

  return [...shownCharges, ...newCharges].map((shownCharge) => {
    const charge = submittedCharges.find(({ id }) => id === shownCharge.id);
    const id = `review:${shownCharge.id}`;
    return { section: 'review', id, charge: charge ?? shownCharge, isReviewed: !charge };
  });
}

/** A submitted charge in the manager's list, with its receipt and the two decisions. */
export function ReceiptReviewRow({ charge, isReviewed }) {
  const { t } = useTranslation();
  const { space, getMemberName, getMemberLabel } = useCurrentSpace();
  const navigation = useNavigation();
  const { formatMonth, formatMoney } = useFormatters();
  const { id: spaceId, currency } = space;
  const receipt = charge.latestReceipt;

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <ReceiptPhoto
          receipt={receipt}
          label={t('receipts.photoFrom', { name: getMemberName(charge.memberId) })}
          style={styles.thumbnail}
        />
        <ListRow
          title={getMemberLabel(charge.memberId)}
          subtitle={joinParts(
            t('rent.monthAndAmount', {
              month: formatMonth(charge.period),
              amount: formatMoney(receipt.amountMinor, currency),
            }),
            receipt.method === 'cash' && t('rentPayment.methods.cash'),
          )}
          hasChevron
          onPress={() => navigation.navigate('ChargeDetail', { spaceId, chargeId: charge.id })}
          style={styles.row}
        />
      </View>
      {isReviewed ? (
        <Banner
          tone="neutral"
          icon="check"
          message={t('collection.reviewed')}
          style={styles.result}
        />
      ) : (
        <ReceiptDecisionButtons key={receipt.id} charge={charge} size="small" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 56, height: 56 },
  result: { minHeight: sizes.touchTarget },
  row: { flex: 1, paddingVertical: 0 },
});
