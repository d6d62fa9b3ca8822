-- Due dates under an earlier rent day, for a first or last period whose due date under the current
-- rent day lies outside the tenancy.
ALTER TABLE tenancies ADD COLUMN retained_due_dates date[] NOT NULL DEFAULT '{}';
