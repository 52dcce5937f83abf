-- +goose Up
CREATE TABLE leave_types (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    name text NOT NULL,
    yearly_quota numeric(4, 1) NOT NULL CHECK (yearly_quota >= 0),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    -- A deleted row stays, so that history keeps its name.
    deleted_at timestamptz
);
CREATE UNIQUE INDEX leave_types_name_key ON leave_types (org_id, lower(name))
    WHERE deleted_at IS NULL;

-- The number of days is not stored: it follows the person's shifts and holidays, as attendance does.
CREATE TABLE leave_requests (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    person_id uuid NOT NULL REFERENCES people,
    leave_type_id uuid NOT NULL REFERENCES leave_types,
    from_date date NOT NULL,
    to_date date NOT NULL,
    half_day text CHECK (half_day IN ('firstHalf', 'secondHalf')),
    reason text NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'approved', 'rejected', 'cancelled')),
    requested_by uuid REFERENCES users,
    created_at timestamptz NOT NULL,
    decided_by uuid REFERENCES users,
    decided_at timestamptz,
    -- The person's site at decided_at, whose past decisions list the row.
    decided_site_id uuid REFERENCES sites,
    decision_note text,
    CHECK (from_date <= to_date),
    CHECK (half_day IS NULL OR from_date = to_date),
  -- list_attendance_days joins the approved request that covers each half of a day, so there must be
  -- at most one.
  CONSTRAINT leave_requests_first_half_overlap
    EXCLUDE USING gist (daterange(from_date, to_date, '[]') WITH &&, person_id WITH =)
    WHERE (state = 'approved' AND half_day IS DISTINCT FROM 'secondHalf'),
  CONSTRAINT leave_requests_second_half_overlap
    EXCLUDE USING gist (daterange(from_date, to_date, '[]') WITH &&, person_id WITH =)
    WHERE (state = 'approved' AND half_day IS DISTINCT FROM 'firstHalf')
);
CREATE INDEX leave_requests_person_index ON leave_requests (person_id, to_date);
CREATE INDEX leave_requests_org_index ON leave_requests (org_id, created_at, id);
CREATE INDEX leave_requests_pending_index ON leave_requests (org_id, created_at, id)
    WHERE state = 'pending';
CREATE INDEX leave_requests_decided_index ON leave_requests (decided_site_id, decided_at, id);
CREATE INDEX leave_requests_dates_index ON leave_requests
    USING gist (daterange(from_date, to_date, '[]')) WHERE state IN ('pending', 'approved');

-- An approved correction adds a punch, hides a raw event from attendance, or does both.
CREATE TABLE punch_corrections (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    person_id uuid NOT NULL REFERENCES people,
    -- The attendance day that the correction is for.
    date date NOT NULL,
    at timestamptz,
    direction text CHECK (direction IN ('in', 'out')),
    -- A door event, or an earlier correction.
    replaced_event_id uuid,
    replaced_at timestamptz,
    replaced_direction text CHECK (replaced_direction IN ('in', 'out')),
    reason text NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'approved', 'rejected', 'cancelled')),
    requested_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    decided_by uuid REFERENCES users,
    decided_at timestamptz,
    -- The person's site at decided_at, whose past decisions list the row.
    decided_site_id uuid REFERENCES sites,
    decision_note text,
    CHECK ((at IS NULL) = (direction IS NULL)),
    CHECK (at IS NOT NULL OR replaced_event_id IS NOT NULL)
);
CREATE INDEX punch_corrections_person_index ON punch_corrections (person_id, date);
CREATE INDEX punch_corrections_org_index ON punch_corrections (org_id, created_at, id);
CREATE INDEX punch_corrections_pending_index ON punch_corrections (org_id, created_at, id)
    WHERE state = 'pending';
CREATE INDEX punch_corrections_decided_index ON punch_corrections (decided_site_id, decided_at, id);
