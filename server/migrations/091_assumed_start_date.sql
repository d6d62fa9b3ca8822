-- The start date that the server filled in when the member joined without one. While start_date equals
-- it, nobody has entered a move-in date.
ALTER TABLE tenancies ADD COLUMN assumed_start_date date;

UPDATE tenancies
SET assumed_start_date = (joined_at AT TIME ZONE time_zone)::date
FROM members JOIN spaces ON spaces.id = members.space_id
WHERE members.id = tenancies.member_id;
