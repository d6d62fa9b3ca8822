import { queryRow } from '../../database/queries.js';
import { queryExpenses, SELECT_EXPENSES } from './expenseQueries.js';

/** Returns `text` as the key that stored text is compared with, and the members whom it names. */
export function resolveSearchText(database, spaceId, text) {
  return queryRow(
    database,
    `SELECT normalize_search_text($2) AS key,
       ARRAY(
         SELECT members.id::text FROM members LEFT JOIN profiles ON profiles.id = profile_id
         WHERE space_id = $1 AND strpos(
           normalize_search_text(coalesce(display_name, guest_name)), normalize_search_text($2)
         ) > 0
       ) AS member_ids`,
    [spaceId, text],
  );
}

// Takes the parameters of getFilterValues. It reads only columns that expenses_date_index includes.
const FILTER_CONDITION = `
  space_id = $1 AND NOT is_deleted AND expense_date BETWEEN $2 AND $3
  AND ($4::text IS NULL OR category = $4)
  AND ($5::bigint IS NULL OR abs(amount_minor) = $5)
  AND ($6::uuid IS NULL
    OR EXISTS (SELECT FROM expense_payers WHERE expense_id = expenses.id AND member_id = $6))
  AND ($7::uuid IS NULL
    OR EXISTS (SELECT FROM expense_shares WHERE expense_id = expenses.id AND member_id = $7)
    OR EXISTS (SELECT FROM expense_payers WHERE expense_id = expenses.id AND member_id = $7))
  AND ($8::text IS NULL
    OR strpos(title_key, $8) > 0
    OR abs(amount_minor) = $9::bigint
    OR id IN (SELECT id FROM expenses WHERE space_id = $1 AND strpos(note_key, $8) > 0 AND note_key IS NOT NULL)
    OR ($10::uuid[] <> '{}'
      AND EXISTS (SELECT FROM expense_payers WHERE expense_id = expenses.id AND member_id = ANY ($10))))`;

/** `search` is a result of resolveSearchText, with the `amountMinor` that the text reads as. */
function getFilterValues(filter) {
  const { spaceId, fromDate = '-infinity', toDate = 'infinity', search } = filter;
  return [
    spaceId,
    fromDate,
    toDate,
    filter.category,
    filter.amountMinor,
    filter.payerMemberId,
    filter.memberId,
    search?.key,
    search?.amountMinor,
    search?.memberIds,
  ];
}

/** Latest date first. `cursor` is the `[expenseDate, sequenceNumber]` to continue after. */
export function listExpenses(database, filter, { cursor, limit }) {
  // The index scan starts at this key, so on a first page it must be the end of the date range.
  const startKey = cursor ?? [filter.toDate ?? 'infinity', Number.MAX_SAFE_INTEGER];
  return queryExpenses(
    database,
    `${SELECT_EXPENSES}
     WHERE ${FILTER_CONDITION} AND (expense_date, sequence_number) < ($11, $12)
     ORDER BY expense_date DESC, sequence_number DESC
     LIMIT $13`,
    [...getFilterValues(filter), ...startKey, limit],
  );
}

/** Returns the totals of every expense that matches `filter`, with the share of `ownMemberId`. */
export function summarizeExpenses(database, filter, ownMemberId) {
  return queryRow(
    database,
    `WITH matches AS (SELECT id, category, amount_minor FROM expenses WHERE ${FILTER_CONDITION})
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
       (SELECT COALESCE(sum(share_minor), 0)::bigint FROM expense_shares
        WHERE member_id = $11 AND NOT is_deleted AND expense_date BETWEEN $2 AND $3
          -- Without another filter, the dates alone select the shares.
          AND (num_nonnulls($4, $5, $6, $7, $8) = 0 OR expense_id IN (SELECT id FROM matches))
       ) AS own_share_minor
     FROM (
       SELECT category, sum(amount_minor) AS total_minor, count(*) AS expense_count
       FROM matches GROUP BY category
     ) AS categories`,
    [...getFilterValues(filter), ownMemberId],
  );
}
