-- People whose site, time zone, shift, employment and leave change in the week of Monday 1 March 2027.
CREATE FUNCTION build_id(name text) RETURNS uuid LANGUAGE sql IMMUTABLE RETURN md5(name)::uuid;

INSERT INTO organisations (id, name, edition, deployment, timezone, created_at)
VALUES (build_id('org'), 'Org', 'large', 'enterprise', 'America/Chicago', now());
INSERT INTO sites (id, org_id, name, lat, lng, timezone, created_at)
SELECT build_id(name), build_id('org'), name, 0, 0, timezone, now()
FROM (VALUES ('chicago', 'America/Chicago'), ('tokyo', 'Asia/Tokyo')) AS site (name, timezone);
INSERT INTO holidays VALUES (build_id('holiday'), build_id('tokyo'), '2027-03-02', 'Founders'' Day');

INSERT INTO shifts (id, org_id, name, created_at)
SELECT build_id(name), build_id('org'), name, now() FROM unnest(ARRAY['day', 'night']) AS name;
INSERT INTO shift_versions VALUES
    (build_id('day'), '(,2027-03-03)', 540, 1020, 10, 30, 65),
    (build_id('day'), '[2027-03-03,)', 480, 960, 10, 30, 1),
    (build_id('night'), '(,)', 1320, 360, 10, 30, 65);

INSERT INTO people (id, org_id, site_id, employee_code, full_name, search_key, active, start_date, created_at)
SELECT build_id(name), build_id('org'), build_id(site), name, name, name, name <> 'former', start_date::date, now()
FROM (VALUES
    ('regular', 'chicago', '2027-01-01'), ('colleague', 'chicago', '2027-01-01'), ('unscheduled', 'chicago', '2027-01-01'),
    ('new', 'chicago', '2027-03-03'), ('rotating', 'chicago', '2027-01-01'), ('moved', 'tokyo', '2027-01-01'),
    ('former', 'tokyo', '2027-01-01'), ('returned', 'chicago', '2027-01-01')
) AS person (name, site, start_date);

UPDATE people SET email = 'desk@example.com' WHERE full_name = 'regular';
UPDATE people SET email = 'Desk@example.com' WHERE full_name = 'colleague';
UPDATE people SET email = 'own@example.com' WHERE full_name IN ('new', 'former');

INSERT INTO shift_assignments
SELECT build_id(name), '(,)', build_id('day') FROM unnest(ARRAY['regular', 'colleague', 'new', 'moved', 'former', 'returned']) AS name;
INSERT INTO shift_assignments VALUES
    (build_id('rotating'), '(,2027-03-02)', build_id('day')), (build_id('rotating'), '[2027-03-03,2027-03-06)', build_id('night'));
INSERT INTO past_attendance_settings VALUES
    (build_id('moved'), '(,2027-03-01)', build_id('chicago'), 'America/Denver', 'pairs'),
    (build_id('moved'), '[2027-03-01,2027-03-04)', build_id('chicago'), 'America/Chicago', 'pairs');
INSERT INTO inactive_periods VALUES (build_id('former'), '[2027-03-04,)'), (build_id('returned'), '[2027-03-01,2027-03-04)');

INSERT INTO leave_types (id, org_id, name, yearly_quota, created_at) VALUES (build_id('annual'), build_id('org'), 'Annual', 20, now());
INSERT INTO leave_requests (id, org_id, person_id, leave_type_id, from_date, to_date, half_day, reason, state, created_at)
SELECT gen_random_uuid(), build_id('org'), build_id(name), build_id('annual'), from_date::date, to_date::date, half_day, '', state, now()
FROM (VALUES
    ('regular', '2027-02-26', '2027-03-01', NULL, 'approved'), ('colleague', '2027-03-01', '2027-03-01', NULL, 'approved'),
    ('regular', '2027-03-04', '2027-03-04', 'secondHalf', 'approved'),
    ('colleague', '2027-03-04', '2027-03-04', 'firstHalf', 'approved'),
    ('colleague', '2027-03-05', '2027-03-05', 'firstHalf', 'approved'),
    ('colleague', '2027-03-05', '2027-03-05', 'secondHalf', 'approved'),
    ('former', '2027-03-01', '2027-03-05', NULL, 'approved'), ('moved', '2027-03-05', '2027-03-05', NULL, 'pending')
) AS request (name, from_date, to_date, half_day, state);

INSERT INTO attendance_days (person_id, date, site_id, worked_min, late_min, early_min, overtime_min, incomplete_at)
VALUES
    (build_id('regular'), '2027-03-02', build_id('chicago'), 545, 15, 0, 35, NULL),
    (build_id('moved'), '2027-03-03', build_id('chicago'), 0, 0, 0, 0, '2027-03-04 02:00Z'),
    -- These two punched while they were not employed.
    (build_id('new'), '2027-03-01', build_id('chicago'), 60, 0, 420, 0, NULL),
    (build_id('former'), '2027-03-05', build_id('tokyo'), 0, 0, 0, 0, '2027-03-05 11:00Z');
