import { calculateNextDueDate } from '@hanjip/domain/bills';
import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { DayOfMonthSheet } from '../../modals/DayOfMonthSheet';
import { FormPickerField } from '../../modals/FormPickerField';
import { Banner } from '../ui';
import { FormSelectField, useFormValue } from '../ui/form';

const END_PERIOD_COUNT = 36;

/** Lists the coming months, and a stored end month that is not among them. */
function listEndPeriods(today, storedEndPeriod) {
  const periods = Array.from({ length: END_PERIOD_COUNT }, (_, index) =>
    addPeriods(getPeriod(today), index),
  );
  return storedEndPeriod ? [...new Set([storedEndPeriod, ...periods])].sort() : periods;
}

function DueDayField({ form }) {
  const { t } = useTranslation();
  const day = useFormValue(form, 'dueDay');

  return (
    <FormSelectField
      form={form}
      name="dueDay"
      label={t('bills.dueDay')}
      valueLabel={t('bills.dueDayValue', { day })}
      renderPicker={(props) => <DayOfMonthSheet {...props} subtitle={t('bills.dueDayClamped')} />}
      style={styles.dueDay}
    />
  );
}

/** States the due date that saving leads to, by the same rule as the server. */
function NextDueBanner({ form, today, storedBill }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const nextDueDate = useStore(form.store, ({ values }) =>
    calculateNextDueDate(values, { today, storedBill }),
  );

  if (!nextDueDate && !storedBill?.lastPeriod) {
    return <Banner tone="danger" message={t('errors.bill_ends_too_early')} />;
  }
  if (!nextDueDate) return <Banner tone="neutral" message={t('bills.noFurtherDueDate')} />;
  const message =
    nextDueDate === today
      ? t('bills.dueToday')
      : t('bills.nextDueOn', { date: formatFullDate(nextDueDate) });
  return <Banner tone="success" icon="calendar-check-outline" message={message} />;
}

export function BillScheduleFields({ form, bill }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatPeriod } = useFormatters();
  const today = useSpaceDate(space);
  const endPeriodOptions = listEndPeriods(today, bill?.endPeriod).map((period) => ({
    value: period,
    label: formatPeriod(period),
  }));

  return (
    <>
      <View style={styles.row}>
        <DueDayField form={form} />
        <FormPickerField
          form={form}
          name="endPeriod"
          label={t('bills.endPeriod')}
          options={[{ value: null, label: t('bills.noEnd') }, ...endPeriodOptions]}
          style={styles.endPeriod}
        />
      </View>
      <NextDueBanner form={form} today={today} storedBill={bill} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dueDay: { flexGrow: 2, flexBasis: 120 },
  endPeriod: { flexGrow: 3, flexBasis: 180 },
});
