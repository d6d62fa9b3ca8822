import { getPeriod } from '@hanjip/domain/dates';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { sizes, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useDirection } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { CATEGORY_APPEARANCES } from '../expenses/expenseCategories';
import { useExpenseTexts } from '../expenses/useExpenseTexts';
import { Icon, Text, Touchable } from '../ui';
import { layOutBars, listChartCategories, trimEmptyIntervals } from './chartLayout';

const CHART_HEIGHT = 160;
// Half a bar at the edge shows that the chart scrolls.
const VISIBLE_BAR_COUNT = 6.5;
const BAR_GAP = 6;
const SEGMENT_GAP = 2;
const SEGMENT_RADIUS = 4;
const EMPTY_BAR_HEIGHT = 3;
const ICON_SIZE = 14;
const MIN_HEIGHT_FOR_ICON = ICON_SIZE + 2 * SEGMENT_GAP;

function useCategoryColor() {
  const { tones } = useTheme();
  return (category) => tones[CATEGORY_APPEARANCES[category].tone].accent;
}

function CategoryIcon({ category }) {
  return <Icon name={CATEGORY_APPEARANCES[category].icon} size={ICON_SIZE} color="onPrimary" />;
}

/** Each segment that has room carries its category's icon, so that colour is not the only key. */
function StackedBar({ segments, width }) {
  const { colors } = useTheme();
  const getCategoryColor = useCategoryColor();
  return (
    <View aria-hidden>
      <Svg width={width} height={CHART_HEIGHT}>
        {segments.length === 0 && (
          <Rect
            y={CHART_HEIGHT - EMPTY_BAR_HEIGHT}
            width={width}
            height={EMPTY_BAR_HEIGHT}
            rx={EMPTY_BAR_HEIGHT / 2}
            fill={colors.borderStrong}
          />
        )}
        {segments.map(({ category, top, height }) => (
          <Rect
            key={category}
            y={top + SEGMENT_GAP}
            width={width}
            height={height - SEGMENT_GAP}
            rx={Math.min(SEGMENT_RADIUS, height / 2)}
            fill={getCategoryColor(category)}
          />
        ))}
      </Svg>
      {segments
        .filter(({ height }) => height >= MIN_HEIGHT_FOR_ICON)
        .map(({ category, top, height }) => (
          <View key={category} style={[styles.segmentIcon, { top, height, width }]}>
            <CategoryIcon category={category} />
          </View>
        ))}
    </View>
  );
}

function IntervalButton({ interval, intervalUnit, segments, width, isCurrent, onPress }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatDate, formatMoney, formatShortMonth } = useFormatters();
  const { describeCategoryTotals, formatDateRange } = useExpenseTexts();
  const { fromDate, toDate, totalMinor, categoryTotals } = interval;

  return (
    <Touchable
      aria-label={t('insights.bar', {
        interval: formatDateRange(fromDate, toDate),
        amount: formatMoney(totalMinor, space.currency),
        categories: describeCategoryTotals(categoryTotals, space.currency),
      })}
      onPress={() => onPress({ fromDate, toDate })}
      style={[styles.interval, { width }]}
    >
      <StackedBar segments={segments} width={width - BAR_GAP} />
      <Text
        variant={isCurrent ? 'smallStrong' : 'small'}
        color={isCurrent ? 'text' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {intervalUnit === 'day' ? formatDate(fromDate) : formatShortMonth(getPeriod(fromDate))}
      </Text>
    </Touchable>
  );
}

function Legend({ categories }) {
  const { t } = useTranslation();
  const getCategoryColor = useCategoryColor();
  return (
    <View aria-hidden style={styles.legend}>
      {categories.map((category) => (
        <View key={category} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: getCategoryColor(category) }]}>
            <CategoryIcon category={category} />
          </View>
          <Text variant="small" color="textSecondary">
            {t(`categories.${category}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Stacked bars that open on the latest interval. `onPress` receives `{ fromDate, toDate }`. */
export function SpendingChart({ insights, onPress }) {
  const { intervalUnit, period } = insights;
  const intervals = trimEmptyIntervals(insights.intervals);
  const scrollViewRef = useRef(null);
  const [chartWidth, setChartWidth] = useState(0);
  const isRightToLeft = useDirection() === 'rtl';
  const barCount = Math.min(intervals.length, VISIBLE_BAR_COUNT);
  const barWidth = Math.min(
    Math.max(chartWidth / barCount, sizes.touchTarget),
    2 * sizes.touchTarget,
  );
  const segmentsByIndex = layOutBars(intervals, CHART_HEIGHT);

  // Scroll offsets in a right-to-left container differ between platforms, so the container stays
  // left to right and the row is reversed. The latest bar is then at offset 0.
  function scrollToLatest() {
    if (!isRightToLeft) scrollViewRef.current.scrollToEnd({ animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        onContentSizeChange={scrollToLatest}
        style={[styles.scrollView, { direction: 'ltr' }]}
        contentContainerStyle={[styles.bars, isRightToLeft && styles.mirroredBars]}
      >
        {intervals.map((interval, index) => (
          <IntervalButton
            key={interval.fromDate}
            interval={interval}
            intervalUnit={intervalUnit}
            segments={segmentsByIndex[index]}
            width={barWidth}
            isCurrent={getPeriod(interval.fromDate) === period}
            onPress={onPress}
          />
        ))}
      </ScrollView>
      <Legend categories={listChartCategories(intervals)} />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -BAR_GAP / 2 },
  bars: { flexGrow: 1, justifyContent: 'center' },
  mirroredBars: { flexDirection: 'row-reverse' },
  interval: { alignItems: 'center', gap: spacing.xs },
  segmentIcon: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SEGMENT_GAP,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 6 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { padding: 2, borderRadius: SEGMENT_RADIUS },
});
