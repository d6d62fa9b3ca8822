import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { PickerSheet } from '../../modals/PickerSheet';
import { getDeviceDate } from '../../utils/deviceDate';
import { describePendingChanges } from '../outbox/describePendingChanges';
import { Amount, Card, Icon, MonthSwitcher, Text, Touchable } from '../ui';
import { SkeletonBlock } from '../ui/skeletons';
import { CATEGORY_APPEARANCES } from './expenseCategories';
import { useExpenseTexts } from './useExpenseTexts';

const OFFERED_PERIOD_COUNT = 12;
const BAR_HEIGHT = 8;
// The height of PeriodTotals with CategoryBar, so that the chips below stay in place on loading.
const SKELETON_HEIGHT = 71;

function PeriodSwitcher({ period, onChange }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const periodOptions = Array.from({ length: OFFERED_PERIOD_COUNT }, (_, index) =>
    addPeriods(getPeriod(getDeviceDate()), -index),
  ).map((value) => ({ value, label: formatPeriod(value) }));

  return (
    <View style={styles.switcher}>
      {period ? (
        <MonthSwitcher period={period} onChange={onChange} onPeriodPress={openPicker} />
      ) : (
        <Touchable
          aria-label={t('expenses.allTime')}
          accessibilityHint={t('expenses.choosePeriod')}
          onPress={openPicker}
          style={styles.allTime}
        >
          <Text variant="bodyStrong">{t('expenses.allTime')}</Text>
          <Icon name="menu-down" color="primaryDark" />
        </Touchable>
      )}
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('expenses.choosePeriod')}
        options={[{ value: undefined, label: t('expenses.allTime') }, ...periodOptions]}
        value={period}
        onSelect={onChange}
      />
    </View>
  );
}

function PeriodTotals({ totals }) {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  // In a narrow window the share can wrap below the total.
  const shareAlignment = useIsNarrowWindow() ? 'start' : 'end';
  const hasOwnShare = ownMember.role !== 'landlord' || totals.ownShareMinor !== 0;
  return (
    <View style={styles.totals}>
      <View style={styles.total}>
        <Text variant="caption" color="textSecondary">
          {space.kind === 'property' ? t('expenses.houseTotal') : t('expenses.groupTotal')}
        </Text>
        <Amount variant="headline" amountMinor={totals.totalMinor} currency={space.currency} />
      </View>
      {hasOwnShare && (
        <View style={styles.total}>
          <Text variant="caption" color="textSecondary" align={shareAlignment}>
            {t('expenses.yourShare')}
          </Text>
          <Amount
            variant="heading"
            align={shareAlignment}
            amountMinor={totals.ownShareMinor}
            currency={space.currency}
          />
        </View>
      )}
    </View>
  );
}

/** A category whose refunds reach its expenses has no segment. */
function CategoryBar({ categoryTotals }) {
  const { space } = useCurrentSpace();
  const { describeCategoryTotals } = useExpenseTexts();
  const { colors, tones } = useTheme();
  const segments = categoryTotals.filter(({ totalMinor }) => totalMinor > 0);
  if (segments.length === 0)
    return <View style={[styles.emptyBar, { backgroundColor: colors.surfaceMuted }]} />;

  return (
    <View
      accessible
      role="img"
      aria-label={describeCategoryTotals(categoryTotals, space.currency)}
      style={styles.bar}
    >
      {segments.map(({ category, totalMinor }) => (
        <View
          key={category}
          style={[
            styles.segment,
            {
              flexGrow: totalMinor,
              backgroundColor: tones[CATEGORY_APPEARANCES[category].tone].accent,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** `period` is undefined for all time, and `totals` until the list has loaded. */
export function PeriodSummary({ period, onChangePeriod, totals, isLoading }) {
  const { t } = useTranslation();
  const pendingMessage = totals && describePendingChanges(t, totals);
  return (
    <Card style={styles.card}>
      <PeriodSwitcher period={period} onChange={onChangePeriod} />
      {isLoading && <SkeletonBlock height={SKELETON_HEIGHT} radius={radii.sm} />}
      {totals && <PeriodTotals totals={totals} />}
      {totals && <CategoryBar categoryTotals={totals.categoryTotals} />}
      {pendingMessage && (
        <Text variant="small" color="warning">
          {pendingMessage}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  switcher: { margin: -spacing.md },
  allTime: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.md },
  total: { flexGrow: 1 },
  bar: { flexDirection: 'row', gap: 2, height: BAR_HEIGHT },
  emptyBar: { height: BAR_HEIGHT, borderRadius: radii.pill },
  segment: { flexBasis: 4, borderRadius: radii.pill },
});
