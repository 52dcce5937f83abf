-- +goose Up
CREATE TABLE shifts (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    name text NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    -- A deleted row stays, so that history keeps its name.
    deleted_at timestamptz
);
CREATE UNIQUE INDEX shifts_name_key ON shifts (org_id, lower(name)) WHERE deleted_at IS NULL;

-- A shift's values over a range of dates. The first range is unbounded below, the last above.
CREATE TABLE shift_versions (
    shift_id uuid NOT NULL REFERENCES shifts,
    dates daterange NOT NULL,
    start_minute integer NOT NULL CHECK (start_minute BETWEEN 0 AND 1439),
    end_minute integer NOT NULL CHECK (end_minute BETWEEN 0 AND 1440),
    grace_min integer NOT NULL CHECK (grace_min >= 0),
    overtime_after_min integer NOT NULL CHECK (overtime_after_min >= 0),
    -- Bit n is set when weekday n is off; 0 is Sunday.
    week_off_mask integer NOT NULL CHECK (week_off_mask BETWEEN 0 AND 127),
    PRIMARY KEY (shift_id, dates)
);

-- A person's shift over a range of dates. On a date with no row the person has no shift.
CREATE TABLE shift_assignments (
    person_id uuid NOT NULL REFERENCES people,
    dates daterange NOT NULL,
    shift_id uuid NOT NULL REFERENCES shifts,
    PRIMARY KEY (person_id, dates)
);
CREATE INDEX shift_assignments_shift_index ON shift_assignments (shift_id);

CREATE TABLE holidays (
    id uuid PRIMARY KEY,
    site_id uuid NOT NULL REFERENCES sites,
    date date NOT NULL,
    name text NOT NULL,
    CONSTRAINT holidays_date_key UNIQUE (date, site_id)
);
