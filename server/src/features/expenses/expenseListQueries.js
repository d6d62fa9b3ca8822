import { queryRow } from '../../database/queries.js';
import { queryExpenses, SELECT_EXPENSES } from './expenseQueries.js';

// A statement has a condition only for the filters in use. With `$2 IS NULL OR …` instead, PostgreSQL
// plans it again for each request, which takes longer than running it.

/** Returns the `values` of a statement, with the space id as $1, and `bind(value)`, which adds one. */
function createParameters(spaceId) {
  const values = [spaceId];
  return { values, bind: (value) => `$${values.push(value)}` };
}

function buildDateCondition({ fromDate, toDate }, bind) {
  if (!fromDate && !toDate) return 'true';
  return `expense_date BETWEEN ${bind(fromDate ?? '-infinity')} AND ${bind(toDate ?? 'infinity')}`;
}

/** IS TRUE keeps this a hash lookup. As a join, it can rescan the member's rows for each expense. */
function buildMemberCondition(tables, memberId) {
  const subqueries = tables.map(
    (table) => `SELECT expense_id FROM ${table} WHERE member_id = ${memberId}`,
  );
  return `(id IN (${subqueries.join(' UNION ALL ')})) IS TRUE`;
}

function buildSearchCondition({ text, amountMinor }, bind) {
  // As a subquery, the text is normalized once and not for each row.
  const searchKey = `(SELECT normalize_search_text(${bind(text)}))`;
  return `(
    strpos(title_key, ${searchKey}) > 0
    OR abs(amount_minor) = ${bind(amountMinor)}
    OR id IN (
      SELECT id FROM expenses
      WHERE space_id = $1 AND note_key IS NOT NULL AND strpos(note_key, ${searchKey}) > 0
      UNION ALL
      SELECT expense_id FROM expense_payers WHERE member_id = ANY (ARRAY(
        SELECT members.id FROM members LEFT JOIN profiles ON profiles.id = profile_id
        WHERE space_id = $1
          AND strpos(normalize_search_text(coalesce(display_name, guest_name)), ${searchKey}) > 0
      ))
    )
  )`;
}

/** Lists the conditions other than the dates. They read only columns of expenses_date_index. */
function listContentConditions({ category, amountMinor, payerMemberId, memberId, search }, bind) {
  return [
    category && `category = ${bind(category)}`,
    amountMinor && `abs(amount_minor) = ${bind(amountMinor)}`,
    payerMemberId && buildMemberCondition(['expense_payers'], bind(payerMemberId)),
    memberId && buildMemberCondition(['expense_shares', 'expense_payers'], bind(memberId)),
    search && buildSearchCondition(search, bind),
  ].filter(Boolean);
}

function buildWhereClause(conditions) {
  return `WHERE space_id = $1 AND NOT is_deleted AND ${conditions.join(' AND ')}`;
}

/** Latest date first. `cursor` is the `[expenseDate, sequenceNumber]` to continue after. */
export function listExpenses(database, filter, { cursor, limit }) {
  const { values, bind } = createParameters(filter.spaceId);
  // The index scan starts at this key, so on a first page it must be the end of the date range.
  const startKey = cursor ?? [filter.toDate ?? 'infinity', Number.MAX_SAFE_INTEGER];
  const whereClause = buildWhereClause([
    buildDateCondition(filter, bind),
    ...listContentConditions(filter, bind),
    `(expense_date, sequence_number) < (${startKey.map(bind).join(', ')})`,
  ]);
  return queryExpenses(
    database,
    `${SELECT_EXPENSES} ${whereClause}
     ORDER BY expense_date DESC, sequence_number DESC
     LIMIT ${bind(limit)}`,
    values,
  );
}

/** Returns the totals of every expense that matches `filter`, with the share of `ownMemberId`. */
export function summarizeExpenses(database, filter, ownMemberId) {
  const { values, bind } = createParameters(filter.spaceId);
  const dateCondition = buildDateCondition(filter, bind);
  const contentConditions = listContentConditions(filter, bind);
  // The dates select the shares without a join. In a FILTER, the subquery is always a hash lookup.
  const shareFilter =
    contentConditions.length > 0 ? 'FILTER (WHERE expense_id IN (SELECT id FROM matches))' : '';
  return queryRow(
    database,
    `WITH matches AS (
       SELECT id, category, amount_minor
       FROM expenses ${buildWhereClause([dateCondition, ...contentConditions])}
     )
     SELECT
       COALESCE(sum(total_minor), 0)::bigint AS total_minor,
       COALESCE(sum(expense_count), 0)::bigint AS expense_count,
       COALESCE(
         json_agg(
           json_build_object('category', category, 'totalMinor', total_minor)
           ORDER BY total_minor DESC, category
         ),
         '[]'
       ) AS category_totals,
       (SELECT COALESCE(sum(share_minor) ${shareFilter}, 0)::bigint FROM expense_shares
        WHERE member_id = ${bind(ownMemberId)} AND NOT is_deleted AND ${dateCondition}
       ) AS own_share_minor
     FROM (
       SELECT category, sum(amount_minor) AS total_minor, count(*) AS expense_count
       FROM matches GROUP BY category
     ) AS categories`,
    values,
  );
}
