import { calculateNextDueDate } from '@hanjip/domain/bills';
import { addPeriods, getLocalDate, getPeriod } from '@hanjip/domain/dates';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { FormPickerField } from '../form';
import { Banner } from '../ui';

const DUE_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORTEST_MONTH_LENGTH = 28;
const END_PERIOD_COUNT = 36;

/** Lists the coming months, and a stored end month that is not among them. */
function listEndPeriods(today, storedEndPeriod) {
  const periods = Array.from({ length: END_PERIOD_COUNT }, (_, index) =>
    addPeriods(getPeriod(today), index),
  );
  return storedEndPeriod ? [...new Set([storedEndPeriod, ...periods])].sort() : periods;
}

/** States the due date that saving leads to, by the same rule as the server. */
function NextDueBanner({ form, today, lastPeriod }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const nextDueDate = useStore(form.store, ({ values }) =>
    calculateNextDueDate(values, { today, lastPeriod }),
  );

  if (!nextDueDate && !lastPeriod) {
    return <Banner tone="danger" message={t('errors.bill_ends_too_early')} />;
  }
  if (!nextDueDate) return <Banner tone="neutral" message={t('bills.noFurtherDueDate')} />;
  const message =
    nextDueDate === today
      ? t('bills.dueToday')
      : t('bills.nextDueOn', { date: formatFullDate(nextDueDate) });
  return <Banner tone="success" icon="calendar-check-outline" message={message} />;
}

export function BillScheduleFields({ form, space, bill }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const today = getLocalDate(new Date(), space.timeZone);
  const dueDayOptions = DUE_DAYS.map((day) => ({
    value: day,
    label: t('bills.dueDayValue', { day }),
    description: day > SHORTEST_MONTH_LENGTH ? t('bills.dueDayClamped') : undefined,
  }));
  const endPeriodOptions = listEndPeriods(today, bill?.endPeriod).map((period) => ({
    value: period,
    label: formatPeriod(period),
  }));

  return (
    <>
      <View style={styles.row}>
        <FormPickerField
          form={form}
          name="dueDay"
          label={t('bills.dueDay')}
          options={dueDayOptions}
          style={styles.dueDay}
        />
        <FormPickerField
          form={form}
          name="endPeriod"
          label={t('bills.endPeriod')}
          options={[{ value: null, label: t('bills.noEnd') }, ...endPeriodOptions]}
          style={styles.endPeriod}
        />
      </View>
      <NextDueBanner form={form} today={today} lastPeriod={bill?.lastPeriod} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dueDay: { flexGrow: 2, flexBasis: 120 },
  endPeriod: { flexGrow: 3, flexBasis: 180 },
});
