-- A period is 'YYYY-MM' text.
CREATE FUNCTION get_period(calendar_date date) RETURNS text
LANGUAGE sql STABLE
RETURN to_char(calendar_date::timestamp, 'YYYY-MM');

CREATE FUNCTION get_period_start(period text) RETURNS date
LANGUAGE sql IMMUTABLE
RETURN make_date(left(period, 4)::integer, right(period, 2)::integer, 1);

CREATE FUNCTION add_periods(period text, period_count integer) RETURNS text
LANGUAGE sql STABLE
RETURN get_period((get_period_start(period) + make_interval(months => period_count))::date);

-- ROWS replaces the planner's default estimate of 1,000 periods per call.
CREATE FUNCTION list_periods(first_period text, last_period text) RETURNS SETOF text
LANGUAGE sql STABLE STRICT ROWS 1
BEGIN ATOMIC
  SELECT get_period(period_start::date)
  FROM generate_series(
    get_period_start(first_period)::timestamp, get_period_start(last_period), interval '1 month'
  ) AS period_start;
END;

-- day_of_month is clamped to the last day of the period.
CREATE FUNCTION calculate_due_date(period text, day_of_month integer) RETURNS date
LANGUAGE sql IMMUTABLE
RETURN LEAST(
  get_period_start(period) + day_of_month - 1,
  (get_period_start(period) + interval '1 month')::date - 1
);

-- The latest period to charge on the date today. The next period is charged ahead of time, so that
-- a rent day early in the month still allows a before-due reminder and an early payment.
CREATE FUNCTION get_last_charge_period(today date, rent_day integer, reminder_lead_days integer)
RETURNS text
LANGUAGE sql STABLE
RETURN CASE
  WHEN today >= calculate_due_date(add_periods(get_period(today), 1), rent_day)
    - GREATEST(7, reminder_lead_days)
  THEN add_periods(get_period(today), 1)
  ELSE get_period(today)
END;

CREATE FUNCTION is_charge_unpaid(status text) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN status IN ('pending', 'submitted', 'rejected');

-- today is the date in the property's time zone.
CREATE FUNCTION is_charge_overdue(status text, due_date date, today date) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN status IN ('pending', 'rejected') AND today > due_date;

CREATE TABLE tenancies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  space_id uuid NOT NULL,
  member_id uuid NOT NULL UNIQUE,
  -- NULL: the rent is not set. 0: a deposit-only lease.
  monthly_rent_minor bigint CHECK (monthly_rent_minor >= 0),
  deposit_agreed_minor bigint CHECK (deposit_agreed_minor >= 0),
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  -- NULL: the property's rent day applies.
  rent_day integer CHECK (rent_day BETWEEN 1 AND 31),
  -- The first period that generation has not processed. NULL until the rent is first set, and
  -- after the member leaves.
  next_charge_period text,
  UNIQUE (space_id, id),
  FOREIGN KEY (space_id, member_id) REFERENCES members (space_id, id) ON DELETE CASCADE
);

CREATE TABLE rent_charges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  space_id uuid NOT NULL,
  tenancy_id uuid NOT NULL,
  period text NOT NULL CHECK (period ~ '^\d{4}-(0[1-9]|1[0-2])$'),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  due_date date NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'submitted', 'paid', 'rejected', 'voided')),
  -- Who made the charge paid or voided, and when. decided_by is NULL if a change of terms did.
  decided_by uuid,
  decided_at timestamptz,
  UNIQUE (tenancy_id, period),
  CHECK (is_charge_unpaid(status) = (decided_at IS NULL)),
  FOREIGN KEY (space_id, tenancy_id) REFERENCES tenancies (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, decided_by) REFERENCES members (space_id, id) ON DELETE CASCADE
);

CREATE INDEX ON rent_charges (space_id, period);
CREATE INDEX ON rent_charges (space_id) WHERE is_charge_unpaid(status);

CREATE TABLE receipts (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL,
  rent_charge_id uuid NOT NULL REFERENCES rent_charges ON DELETE CASCADE,
  -- Orders receipts whose uploaded_at values are equal or come from different servers' clocks.
  upload_order bigint GENERATED ALWAYS AS IDENTITY,
  file_path text NOT NULL UNIQUE,
  uploaded_at timestamptz NOT NULL,
  decision text NOT NULL DEFAULT 'none' CHECK (decision IN ('none', 'verified', 'rejected')),
  reject_reason text,
  decided_by uuid,
  decided_at timestamptz,
  CHECK ((decision = 'rejected') = (reject_reason IS NOT NULL)),
  CHECK ((decision = 'none') = (decided_by IS NULL)),
  FOREIGN KEY (space_id, decided_by) REFERENCES members (space_id, id) ON DELETE CASCADE
);

CREATE INDEX ON receipts (rent_charge_id, upload_order);
CREATE INDEX ON receipts (space_id, decided_by);

CREATE TABLE reminders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rent_charge_id uuid NOT NULL REFERENCES rent_charges ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('before_due', 'overdue')),
  sent_at timestamptz NOT NULL,
  UNIQUE (rent_charge_id, kind)
);
