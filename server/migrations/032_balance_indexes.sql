-- A balance reads every share of a member. These entries are smaller than those in
-- expense_shares_member_index.
CREATE INDEX expense_shares_balance_index ON expense_shares (member_id) INCLUDE (share_minor)
  WHERE NOT is_deleted;
CREATE INDEX expense_payers_balance_index ON expense_payers (member_id) INCLUDE (paid_minor)
  WHERE NOT is_deleted;
