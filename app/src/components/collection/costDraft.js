import { normalizeDigits } from '@hanjip/domain/money';
import { addExtraLine } from '@hanjip/domain/rentGeneration';
import { findAccountUpcomingCharge } from '@hanjip/domain/rentSchedule';
import { countDaysAtHome } from '@hanjip/domain/residence';

function parseDayCount(text) {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : undefined;
}

/**
 * Returns `{ tenancy, isIncluded, daysAtHome, weight }` for each of `tenancies`. Unless the form's
 * `inclusions` say otherwise, a cost includes those who live here `today`, or by days during its
 * period. `weight` is undefined for typed days that are not a number.
 */
export function listCostRows(tenancies, values, today) {
  const { splitMode, inclusions, dayTexts } = values;
  return tenancies.map((tenancy) => {
    const residence = { moveInDate: tenancy.startDate, moveOutDate: tenancy.endDate };
    const period = splitMode === 'days' ? values : { periodStartDate: today, periodEndDate: today };
    const daysAtHome = countDaysAtHome(residence, period);
    const dayText = dayTexts[tenancy.memberId];
    return {
      tenancy,
      isIncluded: inclusions[tenancy.memberId] ?? daysAtHome > 0,
      daysAtHome,
      weight: dayText ? parseDayCount(dayText) : daysAtHome,
    };
  });
}

/** The fields of a cost's request that say who pays which part. */
export function buildCostSplit(rows, { splitMode, periodStartDate, periodEndDate }) {
  const isByDays = splitMode === 'days';
  const participants = rows
    .filter((row) => row.isIncluded)
    .map(({ tenancy: { memberId }, weight }) => (isByDays ? { memberId, weight } : { memberId }));
  return { splitMode, participants, ...(isByDays && { periodStartDate, periodEndDate }) };
}

/** The period of the charge on which a cost that is billed `today` lands. */
export function findCostPeriod(account, today) {
  const line = { type: 'extra', amountMinor: 1, date: today };
  const billedAccount = addExtraLine(account, line);
  const charge = billedAccount.charges.find(({ lines }) => lines.includes(line));
  return (charge ?? findAccountUpcomingCharge(billedAccount, today)).period;
}
