-- +goose Up
CREATE TABLE alarms (
    id uuid PRIMARY KEY,
    site_id uuid NOT NULL REFERENCES sites,
    door_id uuid REFERENCES doors,
    visitor_id uuid,
    type text NOT NULL CHECK (
        type IN ('fire', 'doorHeld', 'doorForced', 'tamper', 'deviceOffline', 'blocklistHit')
    ),
    state text NOT NULL CHECK (state IN ('open', 'acknowledged', 'resolved')),
    -- When the condition began: the opening of a held door, or a reader's last heartbeat.
    onset_at timestamptz,
    raised_at timestamptz NOT NULL,
    escalated_at timestamptz,
  ack_by uuid REFERENCES users,
    ack_at timestamptz,
    ack_note text,
    resolved_by uuid REFERENCES users,
    resolved_at timestamptz,
    note text,
    CHECK (state <> 'resolved' OR (resolved_by, resolved_at, note) IS NOT NULL)
);
CREATE INDEX alarms_site_index ON alarms (site_id, state, raised_at, id);
CREATE INDEX alarms_type_index ON alarms (site_id, type, state, raised_at, id);
CREATE INDEX alarms_door_index ON alarms (door_id, state, raised_at, id);
CREATE INDEX alarms_report_index ON alarms (site_id, raised_at, id);
CREATE INDEX alarms_resolved_index ON alarms (site_id, resolved_at, id) WHERE resolved_at IS NOT NULL;
CREATE INDEX alarms_escalation_index ON alarms (raised_at)
    WHERE type = 'fire' AND state = 'open' AND escalated_at IS NULL;
CREATE UNIQUE INDEX alarms_onset_key ON alarms (door_id, type, onset_at) WHERE onset_at IS NOT NULL;
-- An input that repeats its signal has one open alarm. After an acknowledgement it raises another.
CREATE UNIQUE INDEX alarms_open_input_key ON alarms (door_id, type)
    WHERE state = 'open' AND type IN ('fire', 'tamper');
CREATE UNIQUE INDEX alarms_visitor_key ON alarms (visitor_id)
    WHERE visitor_id IS NOT NULL AND state <> 'resolved';

-- Home's chart: the people on site at recent half hours. A periodic job derives it from door_events.
CREATE TABLE occupancy_samples (
    site_id uuid REFERENCES sites,
    at timestamptz,
    people_count integer NOT NULL,
    PRIMARY KEY (site_id, at)
);
