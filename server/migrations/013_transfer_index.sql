-- A request can name a transfer_id that no stored plan has, so uniqueness is scoped to the space.
DROP INDEX settlements_transfer_index;
CREATE UNIQUE INDEX settlements_transfer_index ON settlements (space_id, transfer_id)
  WHERE transfer_id IS NOT NULL AND deleted_at IS NULL;
