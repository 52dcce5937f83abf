-- +goose Up
CREATE TABLE roll_calls (
    id uuid PRIMARY KEY,
    site_id uuid NOT NULL REFERENCES sites,
    alarm_id uuid REFERENCES alarms,
    is_drill boolean NOT NULL,
    started_at timestamptz NOT NULL,
    started_by uuid NOT NULL REFERENCES users,
    last_activity_at timestamptz NOT NULL,
    ended_at timestamptz,
    -- NULL when the site's next roll call ended this one.
    ended_by uuid REFERENCES users,
    -- The totals of roll_call_entries.
    missing_count integer NOT NULL,
    left_count integer NOT NULL,
    safe_count integer NOT NULL,
    stale_count integer NOT NULL
);
CREATE INDEX roll_calls_site_index ON roll_calls (site_id, started_at, id);
CREATE INDEX roll_calls_running_index ON roll_calls (site_id) WHERE ended_at IS NULL;

-- Each phone that starts a roll call chooses an ID. All the IDs of one evacuation name one row.
CREATE TABLE roll_call_aliases (
    id uuid PRIMARY KEY,
    roll_call_id uuid NOT NULL REFERENCES roll_calls
);
CREATE INDEX roll_call_aliases_roll_call_index ON roll_call_aliases (roll_call_id);

-- The latest mark of each occupant. occupant_id is a person's or a visitor's.
CREATE TABLE roll_call_marks (
    roll_call_id uuid REFERENCES roll_calls ON DELETE CASCADE,
    occupant_id uuid,
    is_safe boolean NOT NULL,
    marked_at timestamptz NOT NULL,
    marked_by uuid NOT NULL REFERENCES users,
    PRIMARY KEY (roll_call_id, occupant_id)
);

-- The report of an ended roll call. Contact details are joined on read, so retention erases them.
CREATE TABLE roll_call_entries (
    roll_call_id uuid REFERENCES roll_calls ON DELETE CASCADE,
    sort_index integer,
    occupant_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('reentered', 'missing', 'stale', 'left', 'safe')),
    last_door_name text,
    last_at timestamptz,
    PRIMARY KEY (roll_call_id, sort_index)
);
