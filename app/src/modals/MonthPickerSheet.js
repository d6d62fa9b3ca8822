import { getYear, listPeriods } from '@hanjip/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, Text, Touchable } from '../components/ui';
import { radii, spacing } from '../config/theme';
import { useFormatters } from '../hooks/useFormatters';
import { createThemedStyles } from '../hooks/useTheme';
import { Sheet } from './Sheet';

/** The day grid of DatePickerSheet is equally high, so that the sheet keeps its height. */
export const GRID_HEIGHT = 300;
export const MAX_GRID_FONT_SCALE = 1.3;

/** Compares date or period strings of one format. `min` and `max` are optional. */
export function isInRange(value, min, max) {
  return (!min || value >= min) && (!max || value <= max);
}

export function MonthChooser({
  selectedPeriod,
  initialPeriod = selectedPeriod,
  minPeriod,
  maxPeriod,
  onSelect,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPeriod, formatShortMonth, formatYear } = useFormatters();
  const [year, setYear] = useState(getYear(initialPeriod));
  const periods = listPeriods(`${year}-01`, `${year}-12`);

  function renderMonth(period) {
    const isSelected = period === selectedPeriod;
    const isDisabled = !isInRange(period, minPeriod, maxPeriod);
    return (
      <View key={period} style={styles.monthCell}>
        <Touchable
          aria-label={formatPeriod(period)}
          aria-selected={isSelected}
          disabled={isDisabled}
          onPress={() => onSelect(period)}
          style={[styles.month, isSelected && styles.selected, isDisabled && styles.disabled]}
        >
          <Text
            variant={isSelected ? 'bodyStrong' : 'body'}
            color={isSelected ? 'onPrimary' : 'text'}
            align="center"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {formatShortMonth(period)}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View>
      <View style={styles.yearSwitcher}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('common.previousYear')}
          isDisabled={Boolean(minPeriod) && periods[0] <= minPeriod}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.year}>
          {formatYear(year)}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('common.nextYear')}
          isDisabled={Boolean(maxPeriod) && periods.at(-1) >= maxPeriod}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.monthGrid}>{periods.map(renderMonth)}</View>
    </View>
  );
}

/**
 * `value`, `defaultPeriod`, `minPeriod` and the argument of `onSelect` are YYYY-MM strings. Without
 * `value` it opens on the year of `defaultPeriod`. The button `clearLabel` selects null.
 */
export function MonthPickerSheet({
  value,
  defaultPeriod,
  minPeriod,
  clearLabel,
  onSelect,
  ...sheetProps
}) {
  function selectPeriod(period) {
    sheetProps.onClose();
    onSelect(period);
  }

  const clearButton = clearLabel && value && (
    <Button label={clearLabel} variant="neutral" size="small" onPress={() => selectPeriod(null)} />
  );
  return (
    <Sheet {...sheetProps} headerAction={clearButton}>
      <MonthChooser
        selectedPeriod={value}
        initialPeriod={value ?? defaultPeriod}
        minPeriod={minPeriod}
        onSelect={selectPeriod}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  yearSwitcher: { flexDirection: 'row', alignItems: 'center' },
  year: { flex: 1 },
  monthGrid: {
    height: GRID_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: spacing.sm,
  },
  monthCell: { width: '33.33%', height: '25%', padding: spacing.xs },
  month: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));
