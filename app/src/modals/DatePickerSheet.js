import 'dayjs/locale/bn';
import 'dayjs/locale/hi';
import 'dayjs/locale/ko';
import 'dayjs/locale/ne';
import 'dayjs/locale/ur';

import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { Button, IconButton, MonthSwitcher, Text, Touchable } from '../components/ui';
import { radii, spacing } from '../config/theme';
import { useFormatters } from '../hooks/useFormatters';
import { createThemedStyles } from '../hooks/useTheme';
import { getDeviceDate } from '../utils/deviceDate';
import { Sheet } from './Sheet';

const MONTHS_PER_YEAR = 12;
// The day grid and the month grid are equally high, so that the sheet keeps its height.
const GRID_HEIGHT = 300;

/** Raises a date or period string to an optional `min` of the same format. */
function clampToMinimum(value, min) {
  return min && value < min ? min : value;
}

function clampToMaximum(value, max) {
  return max && value > max ? max : value;
}

function DayCell({ day, isSelected }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <View
      style={[
        styles.day,
        day.isToday && styles.today,
        isSelected && styles.selected,
        day.isDisabled && styles.disabled,
      ]}
    >
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {formatNumber(day.number)}
      </Text>
    </View>
  );
}

function renderWeekday(weekday) {
  return (
    <Text
      variant="small"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {weekday.name.short}
    </Text>
  );
}

function MonthChooser({ selectedPeriod, initialPeriod = selectedPeriod, minPeriod, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPeriod, formatShortMonth, formatYear } = useFormatters();
  const [year, setYear] = useState(Number(initialPeriod.slice(0, 4)));
  const periods = Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
    addPeriods(`${year}-01`, monthIndex),
  );

  function renderMonth(period) {
    const isSelected = period === selectedPeriod;
    const isDisabled = Boolean(minPeriod) && period < minPeriod;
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
            maxFontSizeMultiplier={1.3}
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
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.monthGrid}>{periods.map(renderMonth)}</View>
    </View>
  );
}

/** The library draws the grid of one month. Its own header has English-only accessibility labels. */
function Calendar({ value, minDate, maxDate, onSelect }) {
  const { i18n } = useTranslation();
  const minPeriod = minDate ? getPeriod(minDate) : undefined;
  const maxPeriod = maxDate ? getPeriod(maxDate) : undefined;
  const [period, setPeriod] = useState(
    getPeriod(clampToMinimum(value || getDeviceDate(), minDate)),
  );
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function selectPeriod(selectedPeriod) {
    setPeriod(clampToMaximum(selectedPeriod, maxPeriod));
    setIsChoosingMonth(false);
  }

  function renderDay(day) {
    const date = `${period}-${String(day.number).padStart(2, '0')}`;
    return <DayCell day={day} isSelected={date === value} />;
  }

  if (isChoosingMonth) {
    return <MonthChooser selectedPeriod={period} minPeriod={minPeriod} onSelect={selectPeriod} />;
  }

  return (
    <View>
      <MonthSwitcher
        period={period}
        onChange={setPeriod}
        onPeriodPress={() => setIsChoosingMonth(true)}
        minPeriod={minPeriod}
        maxPeriod={maxPeriod}
      />
      <DateTimePicker
        key={period}
        mode="single"
        hideHeader
        locale={i18n.language}
        date={`${period}-15`}
        minDate={minDate}
        maxDate={maxDate}
        containerHeight={GRID_HEIGHT}
        weekdaysHeight={32}
        components={{ Day: renderDay, Weekday: renderWeekday }}
        onChange={({ date }) => onSelect(getDeviceDate(date))}
      />
    </View>
  );
}

/** `value`, `minDate`, `maxDate` and the argument of `onSelect` are YYYY-MM-DD strings. */
export function DatePickerSheet({ isOpen, onClose, title, value, onSelect, minDate, maxDate }) {
  const { t } = useTranslation();
  const today = getDeviceDate();
  const isTodaySelectable = clampToMaximum(clampToMinimum(today, minDate), maxDate) === today;

  function selectDate(date) {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      headerAction={
        isTodaySelectable && (
          <Button
            label={t('common.today')}
            variant="secondary"
            size="small"
            onPress={() => selectDate(today)}
          />
        )
      }
    >
      <Calendar value={value} minDate={minDate} maxDate={maxDate} onSelect={selectDate} />
    </Sheet>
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
  day: {
    width: 40,
    height: 40,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.primaryDark },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));
