-- is_paused_until_saved marks a bill that version 1.0.0 had paused. It does not resume by itself.
-- The periods that it dropped lie before next_due_date, and stay unbilled.
ALTER TABLE recurring_bills
  DROP CONSTRAINT recurring_bills_split_mode_check,
  ADD CHECK (split_mode IN ('equal', 'percent', 'custom', 'shares', 'days')),
  ADD COLUMN is_for_everyone boolean NOT NULL DEFAULT false,
  ADD COLUMN is_paused_until_saved boolean NOT NULL DEFAULT false;

UPDATE recurring_bills SET is_paused_until_saved = true
WHERE id IN (SELECT bill_id FROM paused_bills);

ALTER TABLE recurring_bill_participants ADD COLUMN weight integer CHECK (weight > 0);

ALTER TABLE bill_occurrences
  DROP CONSTRAINT bill_occurrences_status_check,
  ADD CHECK (status IN ('awaiting_amount', 'awaiting_fix', 'recorded', 'skipped'));

DROP INDEX bill_occurrences_awaiting_amount_index;
CREATE INDEX bill_occurrences_waiting_index ON bill_occurrences (bill_id)
  WHERE status IN ('awaiting_amount', 'awaiting_fix');

ALTER TABLE bill_reminders
  DROP CONSTRAINT bill_reminders_kind_check,
  ADD CHECK (kind IN ('before_due', 'amount_request', 'overdue', 'paused', 'awaiting_fix'));

-- A bill is paused while a period awaits its fix, and as soon as its next period is known to need
-- one: the payer has left, or someone with a percentage or an amount is gone by next_due_date.
-- Its creator is asked to update it, or the first manager if the creator has left or has no account.
CREATE OR REPLACE VIEW paused_bills AS
SELECT
  bill.id AS bill_id,
  bill.space_id,
  bill.title,
  COALESCE(
    (SELECT id FROM members WHERE id = bill.created_by_member_id AND left_at IS NULL AND has_account),
    (SELECT id FROM members WHERE space_id = bill.space_id AND is_manager ORDER BY member_order LIMIT 1)
  ) AS responsible_member_id
FROM recurring_bills bill
WHERE (SELECT true FROM bill_occurrences WHERE bill_id = bill.id AND status = 'awaiting_fix' LIMIT 1)
  OR bill.next_due_date IS NOT NULL AND (
    bill.is_paused_until_saved
    OR (SELECT left_at IS NOT NULL FROM members WHERE id = bill.payer_member_id)
    OR (
      SELECT true FROM recurring_bill_participants participant
      JOIN members ON members.id = participant.member_id
      LEFT JOIN member_residences ON member_residences.member_id = members.id
      WHERE participant.bill_id = bill.id AND (basis_points > 0 OR share_minor > 0)
        AND (members.left_at IS NOT NULL OR move_out_date < bill.next_due_date)
      LIMIT 1
    )
  );
