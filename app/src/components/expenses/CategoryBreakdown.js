import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Text } from '../ui';
import { CATEGORY_APPEARANCES } from './expenseCategories';

function getColorStyle(category) {
  return { backgroundColor: tones[CATEGORY_APPEARANCES[category].tone].accent };
}

export function CategoryBreakdown({ categoryTotals, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <>
      <View style={styles.bar}>
        {categoryTotals.map(({ category, totalMinor }) => (
          <View
            key={category}
            style={[styles.segment, getColorStyle(category), { flexGrow: Math.max(totalMinor, 0) }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {categoryTotals.map(({ category, totalMinor }) => (
          <View key={category} style={styles.legendItem}>
            <View style={[styles.dot, getColorStyle(category)]} />
            <Text variant="small" color="textSecondary">
              {t('expenses.categoryTotal', {
                category: t(`categories.${category}`),
                amount: formatMoney(totalMinor, currency),
              })}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { flexBasis: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
