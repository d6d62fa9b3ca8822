import { queryRow, queryRows } from '../../database/queries.js';

/** Returns the dates of the space's first and last expense, which are null without one. */
export function getExpenseDateRange(database, spaceId) {
  return queryRow(
    database,
    `SELECT min(expense_date) AS from_date, max(expense_date) AS to_date
     FROM expenses WHERE space_id = $1 AND NOT is_deleted`,
    [spaceId],
  );
}

/** Sums the `amount_minor` of `source` per category and per $4, which is 'day' or 'month'. */
function buildTotalsSql(source) {
  return `
    SELECT date_trunc($4, expense_date::timestamp)::date AS date, category,
      sum(amount_minor)::bigint AS total_minor
    FROM (${source}) AS amounts
    GROUP BY 1, 2`;
}

const SELECT_EXPENSES = `
  SELECT id, expense_date, category, amount_minor FROM expenses
  WHERE space_id = $1 AND NOT is_deleted AND expense_date BETWEEN $2 AND $3`;

// A prepared plan expects few rows in a date range, and runs an inner join as a quadratic nested
// loop. PostgreSQL never does so for a FULL JOIN, and num_nonnulls does not reduce it to another join.
const SELECT_SHARES = `
  SELECT expense_date, category, share_minor AS amount_minor
  FROM (${SELECT_EXPENSES}) AS expenses
  FULL JOIN (
    SELECT expense_id AS id, share_minor FROM expense_shares
    WHERE member_id = $5 AND NOT is_deleted AND expense_date BETWEEN $2 AND $3
  ) AS shares USING (id)
  WHERE num_nonnulls(share_minor) > 0`;

/**
 * Lists `{ date, category, totalMinor }`, where `date` starts an interval of `intervalUnit`.
 * With a `memberId`, only that member's shares count.
 */
export function listIntervalTotals(database, filter) {
  const { spaceId, fromDate, toDate, intervalUnit, memberId } = filter;
  const values = [spaceId, fromDate, toDate, intervalUnit];
  return memberId
    ? queryRows(database, buildTotalsSql(SELECT_SHARES), [...values, memberId])
    : queryRows(database, buildTotalsSql(SELECT_EXPENSES), values);
}

/** Lists, in member order, those who paid or share an expense in the range. */
export function listMemberTotals(database, { spaceId, fromDate, toDate, memberId }) {
  return queryRows(
    database,
    `SELECT id AS member_id, COALESCE(paid_minor, 0) AS paid_minor,
       COALESCE(share_minor, 0) AS share_minor
     FROM members,
       LATERAL (
         SELECT sum(paid_minor)::bigint AS paid_minor FROM expense_payers
         WHERE member_id = members.id AND NOT is_deleted AND expense_date BETWEEN $2 AND $3
       ) AS paid,
       LATERAL (
         SELECT sum(share_minor)::bigint AS share_minor FROM expense_shares
         WHERE member_id = members.id AND NOT is_deleted AND expense_date BETWEEN $2 AND $3
       ) AS shared
     WHERE space_id = $1 AND ($4::uuid IS NULL OR id = $4)
       AND num_nonnulls(paid_minor, share_minor) > 0
     ORDER BY member_order`,
    [spaceId, fromDate, toDate, memberId],
  );
}
