import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText, useIsNarrowWindow } from '../../hooks/useWindowSize';
import { Amount, Card, MonthSwitcher, ProgressBar, Text } from '../ui';
import { SkeletonBlock, SkeletonGroup } from '../ui/skeletons';
import { summarizeCollection } from './collectionRows';

const BAR_HEIGHT = 8;
// A longer total may not fit beside the collected amount.
const MAX_INLINE_TOTAL_LENGTH = 15;

function CollectionFigures({ charges }) {
  const { t } = useTranslation();
  const { currency } = useCurrentSpace().space;
  const { formatMoney } = useFormatters();
  const { collectedMinor, chargedMinor, paidCount, chargeCount } = summarizeCollection(charges);
  const totalText = t('dashboard.ofTotal', { amount: formatMoney(chargedMinor, currency) });
  // Independent of collectedMinor, so that a payment never changes the card's height.
  const isStacked = useIsNarrowWindow() || totalText.length > MAX_INLINE_TOTAL_LENGTH;
  const amountVariant = useIsLargeText() ? 'display' : 'headline';

  if (chargeCount === 0) {
    return (
      <Text color="textSecondary" align="center">
        {t('rent.noChargesInMonth')}
      </Text>
    );
  }
  return (
    <>
      <View style={!isStacked && styles.inlineAmounts}>
        <Amount
          amountMinor={collectedMinor}
          currency={currency}
          variant={amountVariant}
          isAnimated
        />
        <Text variant="caption" color="textSecondary">
          {totalText}
        </Text>
      </View>
      <ProgressBar
        progress={collectedMinor / chargedMinor}
        height={BAR_HEIGHT}
        label={t('rent.paidCount', { paidCount, count: chargeCount })}
      />
    </>
  );
}

/** The month switcher, with that month's totals once `charges` has loaded. */
export function CollectionCard({ charges, isLoading, ...switcherProps }) {
  return (
    <Card padding={spacing.xs} style={styles.card}>
      <MonthSwitcher {...switcherProps} />
      {charges && (
        <View style={styles.figures}>
          <CollectionFigures key={switcherProps.period} charges={charges} />
        </View>
      )}
      {isLoading && (
        <SkeletonGroup style={styles.figures}>
          <SkeletonBlock width="45%" height={26} />
          <SkeletonBlock height={BAR_HEIGHT} />
        </SkeletonGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  figures: {
    minHeight: 64,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  inlineAmounts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
