-- The start date that the server filled in when the member joined without one. While start_date equals
-- it, nobody has entered a move-in date.
ALTER TABLE tenancies ADD COLUMN assumed_start_date date;

UPDATE tenancies
SET assumed_start_date = (joined_at AT TIME ZONE time_zone)::date
FROM members JOIN spaces ON spaces.id = members.space_id
WHERE members.id = tenancies.member_id;

-- The only definition of the dates on which a member moves in and out. Either may be unknown.
CREATE VIEW member_residences AS
SELECT member_id, space_id, NULLIF(start_date, assumed_start_date) AS move_in_date,
  end_date AS move_out_date
FROM tenancies;
