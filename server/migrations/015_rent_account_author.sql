-- The account that entered bank_details, whose deletion erases them. NULL: entered in 1.0.0, which
-- did not record it.
ALTER TABLE spaces ADD COLUMN bank_details_entered_by uuid REFERENCES profiles;
