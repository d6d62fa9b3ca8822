import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

// A `merge` is `{ spaceId, sourceMemberId, targetMemberId }`.

/** The foreign keys to members that a merge points at the target, as `table.column`. */
export const REASSIGNED_MEMBER_COLUMNS = [
  'activities.actor_member_id',
  'announcements.author',
  'chat_messages.author',
  'deposit_entries.deleted_by',
  'expense_payers.member_id',
  'expense_shares.member_id',
  'expenses.created_by',
  'expenses.payer_member_id',
  'imported_people.member_id',
  'maintenance_requests.reporter',
  'maintenance_updates.author',
  'member_merges.target_member_id',
  'move_out_settlements.settled_by',
  'notifications.actor_member_id',
  'personal_invites.accepted_by',
  'personal_invites.created_by',
  'personal_invites.guest_member_id',
  'receipts.decided_by',
  'recurring_bill_participants.member_id',
  'recurring_bills.created_by_member_id',
  'recurring_bills.payer_member_id',
  'rent_charges.decided_by',
  'rent_payments.recorded_by',
  'rent_payments.undone_by',
  'settlement_transfers.from_member',
  'settlement_transfers.to_member',
  'settlements.from_member',
  'settlements.recorded_by',
  'settlements.to_member',
  'tenancies.member_id',
];

/** The foreign keys whose rows are deleted with the source: an account's state, and daily limits. */
export const DISCARDED_MEMBER_COLUMNS = [
  'chat_read_positions.member_id',
  'member_archives.member_id',
  'member_bank_details.member_id',
  'member_reminders.debtor_member_id',
  'member_reminders.sender_member_id',
  'notifications.member_id',
];

const TABLES_WITHOUT_SPACE_ID = ['maintenance_updates'];

/** The jsonb columns that hold member ids. */
const JSON_COLUMNS = [
  'activities.details',
  'deposit_entries.corrections',
  'expenses.items',
  'imports.result',
  'move_out_settlements.statement',
  'notifications.params',
  'rent_costs.shares',
  'rent_payments.corrections',
];

function toValues({ spaceId, sourceMemberId, targetMemberId }) {
  return [spaceId, sourceMemberId, targetMemberId];
}

/** Rows that name both members must have been combined or deleted first. */
export async function reassignMemberRows(transaction, merge) {
  for (const [table, column] of REASSIGNED_MEMBER_COLUMNS.map((name) => name.split('.'))) {
    // Most of the columns are indexed only through space_id.
    const spaceIdColumn = TABLES_WITHOUT_SPACE_ID.includes(table) ? '$1::uuid' : 'space_id';
    const sql = `UPDATE ${table} SET ${column} = $3 WHERE ${spaceIdColumn} = $1 AND ${column} = $2`;
    await executeStatement(transaction, sql, toValues(merge));
  }
  for (const [table, column] of JSON_COLUMNS.map((name) => name.split('.'))) {
    await executeStatement(
      transaction,
      `UPDATE ${table} SET ${column} = replace(${column}::text, $2, $3)::jsonb
       WHERE space_id = $1 AND strpos(${column}::text, $2) > 0`,
      toValues(merge),
    );
  }
}

/** Deletes the source and records the merge. */
export function deleteMergedMember(transaction, merge) {
  return executeStatement(
    transaction,
    `WITH source AS (DELETE FROM members WHERE id = $2 RETURNING member_order)
     INSERT INTO member_merges (space_id, source_member_id, target_member_id, source_member_order)
     SELECT $1, $2, $3, member_order FROM source`,
    toValues(merge),
  );
}

/** Lists `{ sourceMemberId, sourceMemberOrder, targetMemberId }` of the merges into `targetMemberIds`. */
export function listMerges(database, targetMemberIds) {
  return queryRows(
    database,
    `SELECT source_member_id, source_member_order, target_member_id FROM member_merges
     WHERE target_member_id = ANY ($1) ORDER BY source_member_order`,
    [targetMemberIds],
  );
}

export async function countMemberExpenses(database, memberId) {
  const { count } = await queryRow(
    database,
    `SELECT count(*) FROM (
       SELECT expense_id FROM expense_payers WHERE member_id = $1 AND NOT is_deleted
       UNION SELECT expense_id FROM expense_shares WHERE member_id = $1 AND NOT is_deleted
     ) AS member_expenses`,
    [memberId],
  );
  return count;
}

/** Lists the expenses, deleted ones included, that both members paid or that both share. */
export async function listCommonExpenseIds(database, { sourceMemberId, targetMemberId }) {
  const rows = await queryRows(
    database,
    `SELECT expense_id FROM expense_payers WHERE member_id IN ($1, $2)
     GROUP BY expense_id HAVING count(*) = 2
     UNION
     SELECT expense_id FROM expense_shares WHERE member_id IN ($1, $2)
     GROUP BY expense_id HAVING count(*) = 2`,
    [sourceMemberId, targetMemberId],
  );
  return rows.map(({ expenseId }) => expenseId);
}

const IS_MUTUAL_SETTLEMENT = 'space_id = $1 AND from_member IN ($2, $3) AND to_member IN ($2, $3)';

export async function countMutualSettlements(database, merge) {
  const sql = `SELECT count(*) FROM settlements WHERE ${IS_MUTUAL_SETTLEMENT} AND deleted_at IS NULL`;
  const { count } = await queryRow(database, sql, toValues(merge));
  return count;
}

/** A payment between the two members adds 0 to their combined net. Its mentions go with it. */
export async function deleteMutualSettlements(transaction, merge) {
  const isMutual = (column) =>
    `space_id = $1 AND ${column} ->> 'fromMemberId' IN ($2, $3) AND ${column} ->> 'toMemberId' IN ($2, $3)`;
  for (const sql of [
    `DELETE FROM settlements WHERE ${IS_MUTUAL_SETTLEMENT}`,
    `DELETE FROM activities WHERE ${isMutual('details')}`,
    `DELETE FROM notifications WHERE ${isMutual('params')}`,
  ]) {
    await executeStatement(transaction, sql, toValues(merge));
  }
}

/** A plan that names only one of the members stays valid, and keeps the ids of its transfers. */
export function deleteCommonPlan(transaction, merge) {
  return executeStatement(
    transaction,
    `DELETE FROM settlement_plans
     WHERE space_id = $1 AND ARRAY[$2, $3]::uuid[] <@ ARRAY(
       SELECT unnest(ARRAY[from_member, to_member]) FROM settlement_transfers WHERE space_id = $1
     )`,
    toValues(merge),
  );
}
