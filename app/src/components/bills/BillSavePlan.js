import { planBillSave } from '@hanjip/domain/bills';
import { buildOccurrence, findBillSplit } from '@hanjip/domain/billSplits';
import { getPeriod } from '@hanjip/domain/dates';
import { getSplitMode } from '@hanjip/domain/splits';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { useExpenseTexts } from '../expenses/useExpenseTexts';
import { useSplitPreview } from '../splits/useSplitPreview';
import { Banner, SectionHeader, Text } from '../ui';
import { useFormValues } from '../ui/form';
import { BillShares } from './BillShares';

/**
 * Returns the result of planBillSave for what `form` holds, with that `bill` and its `nextSplit`.
 * Returns null while the split has an issue.
 */
function useBillSavePlan(form, storedBill) {
  const { space, members } = useCurrentSpace();
  const today = useSpaceDate(space);
  const values = useFormValues(form);
  const { input, issue, amountMinor } = useSplitPreview(form);
  if (issue) return null;

  const bill = { ...values, ...input, amountMinor: amountMinor || null };
  const plan = planBillSave(bill, { today, storedBill, members });
  const dueDates = { dueDate: plan.nextDueDate, previousDueDate: storedBill?.lastDueDate };
  const nextSplit =
    plan.nextDueDate && findBillSplit(bill, members, buildOccurrence(bill, dueDates));
  return { ...plan, bill: { ...bill, nextSplit } };
}

/** Says what saving does to other months than the next. It sits by Save, so it is seen first. */
export function BillSaveNotice({ form, storedBill }) {
  const { t } = useTranslation();
  const { formatPeriodList } = useExpenseTexts();
  const plan = useBillSavePlan(form, storedBill);
  if (!plan) return null;

  const { bill, nextDueDate, fixedPeriods, reopenedPeriods, unfixedPeriods, skippedPeriods } = plan;
  const isVariable = bill.amountType === 'variable';
  const isNextPeriodBlocked = nextDueDate && !bill.nextSplit;
  const sentences = Object.entries({
    fixedPeriods: isVariable ? [] : fixedPeriods,
    askedPeriods: isVariable ? [...fixedPeriods, ...reopenedPeriods] : reopenedPeriods,
    unfixedPeriods: isNextPeriodBlocked
      ? [...unfixedPeriods, getPeriod(nextDueDate)]
      : unfixedPeriods,
    skippedPeriods,
  })
    .filter(([, periods]) => periods.length > 0)
    .map(([name, periods]) => t(`bills.plan.${name}`, { months: formatPeriodList(periods) }));

  return sentences.length > 0 && <Banner tone="warning" message={sentences.join(' ')} />;
}

/** Shows the next due date's shares where move-in and move-out dates decide them. */
export function NextSplitPreview({ form, storedBill }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { bill, nextDueDate } = useBillSavePlan(form, storedBill) ?? {};
  if (!bill?.nextSplit) return null;
  const { hasPeriod } = getSplitMode(bill.splitMode);
  if (!hasPeriod && bill.nextSplit.participants.length === bill.participants.length) return null;

  return (
    <>
      <SectionHeader title={t('bills.plan.nextSplit', { date: formatDate(nextDueDate) })} />
      {hasPeriod && (
        <Text variant="caption" color="textSecondary">
          {t('bills.plan.daysHint')}
        </Text>
      )}
      <BillShares bill={bill} variant="outlined" />
    </>
  );
}
