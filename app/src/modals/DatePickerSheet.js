import { addCalendarDays, getPeriod } from '@hanjip/domain/dates';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, MonthSwitcher, Text, Touchable } from '../components/ui';
import { radii, sizes } from '../config/theme';
import { useFormatters } from '../hooks/useFormatters';
import { createThemedStyles } from '../hooks/useTheme';
import { getDeviceDate } from '../utils/deviceDate';
import { GRID_HEIGHT, isInRange, MAX_GRID_FONT_SCALE, MonthChooser } from './MonthPickerSheet';
import { Sheet } from './Sheet';

const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/** Raises a date or period string to an optional `min` of the same format. */
function clampToMinimum(value, min) {
  return min && value < min ? min : value;
}

/** Returns the dates of six weeks, each from Sunday, the first of which has the start of `period`. */
function listWeeks(period) {
  const firstDate = `${period}-01`;
  const firstWeekdayIndex = parseISO(firstDate).getDay();
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
      addCalendarDays(firstDate, weekIndex * DAYS_PER_WEEK + weekdayIndex - firstWeekdayIndex),
    ),
  );
}

function DayChooser({ period, selectedDate, minDate, maxDate, onSelect }) {
  const styles = useStyles();
  const { formatNumber, formatWeekday, formatWeekdayDate } = useFormatters();
  const today = getDeviceDate();
  const weeks = listWeeks(period);

  function renderWeekday(date) {
    return (
      <View key={date} style={styles.dayCell}>
        <Text
          variant="small"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
        >
          {formatWeekday(date)}
        </Text>
      </View>
    );
  }

  function renderDay(date) {
    if (getPeriod(date) !== period) return <View key={date} style={styles.dayCell} />;
    const isSelected = date === selectedDate;
    const isDisabled = !isInRange(date, minDate, maxDate);
    return (
      <Touchable
        key={date}
        accessibilityHint={formatWeekdayDate(date)}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={styles.dayCell}
      >
        <View
          style={[
            styles.day,
            date === today && styles.today,
            isSelected && styles.selected,
            isDisabled && styles.disabled,
          ]}
        >
          <Text
            variant={isSelected ? 'bodyStrong' : 'body'}
            color={isSelected ? 'onPrimary' : 'text'}
            align="center"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {formatNumber(Number(date.slice(-2)))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.dayGrid}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].map(renderWeekday)}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

function Calendar({ value, minDate, maxDate, onSelect }) {
  const minPeriod = minDate ? getPeriod(minDate) : undefined;
  const maxPeriod = maxDate ? getPeriod(maxDate) : undefined;
  const [period, setPeriod] = useState(
    getPeriod(clampToMinimum(value || getDeviceDate(), minDate)),
  );
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function selectPeriod(selectedPeriod) {
    setPeriod(selectedPeriod);
    setIsChoosingMonth(false);
  }

  if (isChoosingMonth) {
    return (
      <MonthChooser
        selectedPeriod={period}
        minPeriod={minPeriod}
        maxPeriod={maxPeriod}
        onSelect={selectPeriod}
      />
    );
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
      <DayChooser
        period={period}
        selectedDate={value}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={onSelect}
      />
    </View>
  );
}

/** `value`, `minDate`, `maxDate` and the argument of `onSelect` are YYYY-MM-DD strings. */
export function DatePickerSheet({ isOpen, onClose, title, value, onSelect, minDate, maxDate }) {
  const { t } = useTranslation();
  const today = getDeviceDate();
  const isTodaySelectable = isInRange(today, minDate, maxDate);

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

const useStyles = createThemedStyles(({ colors }) => ({
  // On a narrow phone the grid extends into the sheet's margins, so that a day stays a full target.
  dayGrid: {
    height: GRID_HEIGHT,
    width: '100%',
    minWidth: DAYS_PER_WEEK * sizes.touchTarget,
    alignSelf: 'center',
  },
  weekdays: { height: 32, flexDirection: 'row' },
  week: { flex: 1, flexDirection: 'row' },
  dayCell: { flex: 1, justifyContent: 'center' },
  day: {
    alignSelf: 'center',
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
