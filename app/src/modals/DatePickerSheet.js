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

import { Button, IconButton, MonthSwitcher, Text } from '../components/ui';
import { radii } from '../config/theme';
import { useFormatters } from '../hooks/useFormatters';
import { createThemedStyles } from '../hooks/useTheme';
import { getDeviceDate } from '../utils/deviceDate';
import { Sheet } from './Sheet';

const MONTHS_PER_YEAR = 12;

/** Raises a date or period string to an optional `min` of the same format. */
function clampToMinimum(value, min) {
  return min && value < min ? min : value;
}

function DayCell({ day, isSelected }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <View
      style={[
        styles.day,
        day.isToday && styles.today,
        isSelected && styles.selectedDay,
        day.isDisabled && styles.disabledDay,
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

/** The library draws the grid of one month. Its own header has English-only accessibility labels. */
function Calendar({ value, minDate, onSelect }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const minPeriod = minDate ? getPeriod(minDate) : undefined;
  const [period, setPeriod] = useState(
    getPeriod(clampToMinimum(value || getDeviceDate(), minDate)),
  );

  function addYears(yearCount) {
    setPeriod(clampToMinimum(addPeriods(period, yearCount * MONTHS_PER_YEAR), minPeriod));
  }

  function renderDay(day) {
    const date = `${period}-${String(day.number).padStart(2, '0')}`;
    return <DayCell day={day} isSelected={date === value} />;
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-double-left"
          variant="plain"
          label={t('common.previousYear')}
          isDisabled={period === minPeriod}
          onPress={() => addYears(-1)}
        />
        <MonthSwitcher
          period={period}
          onChange={setPeriod}
          minPeriod={minPeriod}
          style={styles.monthSwitcher}
        />
        <IconButton
          icon="chevron-double-right"
          variant="plain"
          label={t('common.nextYear')}
          onPress={() => addYears(1)}
        />
      </View>
      <DateTimePicker
        key={period}
        mode="single"
        hideHeader
        locale={i18n.language}
        date={`${period}-15`}
        minDate={minDate}
        weekdaysHeight={32}
        components={{ Day: renderDay, Weekday: renderWeekday }}
        onChange={({ date }) => onSelect(getDeviceDate(date))}
      />
    </View>
  );
}

/** `value`, `minDate` and the argument of `onSelect` are YYYY-MM-DD strings. */
export function DatePickerSheet({ isOpen, onClose, title, value, onSelect, minDate }) {
  const { t } = useTranslation();
  const today = getDeviceDate();
  const isTodaySelectable = clampToMinimum(today, minDate) === today;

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
      <Calendar value={value} minDate={minDate} onSelect={selectDate} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  monthSwitcher: { flex: 1 },
  day: {
    width: 40,
    height: 40,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.primaryDark },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabledDay: { opacity: 0.3 },
}));
