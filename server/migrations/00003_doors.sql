-- +goose Up
CREATE TABLE gateways (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL,
    name text NOT NULL,
    key_hash bytea NOT NULL UNIQUE,
    last_seen_at timestamptz,
    revoked_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);

CREATE TABLE doors (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL,
    name text NOT NULL,
    reader_id text NOT NULL,
    interlock_group text,
    held_open_sec integer NOT NULL CHECK (held_open_sec BETWEEN 5 AND 600),
    anti_passback text NOT NULL CHECK (anti_passback IN ('off', 'soft', 'hard')),
    is_perimeter boolean NOT NULL,
    driver text NOT NULL DEFAULT 'api'
        CHECK (driver IN ('api', 'uhppote', 'zktecoAdms', 'hikvisionIsapi')),
    device_address text,
    direction_mode text NOT NULL DEFAULT 'reported'
        CHECK (direction_mode IN ('reported', 'in', 'out', 'alternate')),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    -- A deleted row stays, so that history keeps its name.
    deleted_at timestamptz,
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    CHECK (is_perimeter OR anti_passback = 'off')
);
CREATE UNIQUE INDEX doors_reader_key ON doors (site_id, reader_id) WHERE deleted_at IS NULL;
CREATE INDEX doors_name_index ON doors (org_id, lower(name), id) WHERE deleted_at IS NULL;

-- One row per door, apart from doors so that sensor events never conflict with an admin's edit.
CREATE TABLE door_states (
    door_id uuid PRIMARY KEY REFERENCES doors,
    sensor_state text NOT NULL DEFAULT 'closed'
        CHECK (sensor_state IN ('closed', 'open', 'held', 'forced')),
    is_offline boolean NOT NULL DEFAULT false,
    state text NOT NULL
        GENERATED ALWAYS AS (CASE WHEN is_offline THEN 'offline' ELSE sensor_state END) STORED,
    sensor_changed_at timestamptz,
    opened_at timestamptz,
    -- The earliest time for the current opening's held alarm; NULL when closed or already raised.
    held_check_at timestamptz,
    -- An interlocked door's last grant, until the door closes.
    reserved_at timestamptz,
    -- The last heartbeat in which the reader was online.
    last_heartbeat_at timestamptz,
    -- The last heartbeat that named the reader, and what it reported.
    health_reported_at timestamptz,
    clock_drift_sec bigint,
    backlog_count integer NOT NULL DEFAULT 0,
    rejected_count integer NOT NULL DEFAULT 0,
    fault text
) WITH (fillfactor = 40);

CREATE TABLE access_groups (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    name text NOT NULL,
    -- [{"day": 0-6, "from": "HH:mm", "to": "HH:mm"}]
    windows jsonb NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX access_groups_name_key ON access_groups (org_id, lower(name));

CREATE TABLE access_group_doors (
    access_group_id uuid REFERENCES access_groups ON DELETE CASCADE,
    door_id uuid REFERENCES doors,
    PRIMARY KEY (access_group_id, door_id)
);
CREATE INDEX access_group_doors_door_index ON access_group_doors (door_id);
