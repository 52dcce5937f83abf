-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE organisations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    edition text NOT NULL CHECK (edition IN ('small', 'medium', 'large')),
    deployment text NOT NULL CHECK (deployment IN ('clientServer', 'enterprise')),
    timezone text NOT NULL,
    worked_time_method text NOT NULL DEFAULT 'firstInLastOut'
        CHECK (worked_time_method IN ('firstInLastOut', 'pairs')),
    anti_passback_reset_hours integer CHECK (anti_passback_reset_hours > 0),
    visitor_retention_days integer CHECK (visitor_retention_days > 0),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    person_id uuid UNIQUE,
    -- Lower case, and unique across organisations because sign-in names no organisation.
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    -- auth.BuildSearchKey of display_name and email. Also the sort key of lists.
    search_key text COLLATE "C" NOT NULL DEFAULT '',
    phone text,
    -- NULL until the invitation is accepted.
    password_hash text,
    role text NOT NULL CHECK (role IN ('admin', 'operator', 'hr', 'host')),
    active boolean NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL
);
CREATE INDEX users_org_role_index ON users (org_id, role);
CREATE INDEX users_org_order_index ON users (org_id, search_key, id);

CREATE TABLE sites (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    name text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    timezone text NOT NULL,
    country_code text,
    lockdown_at timestamptz,
    lockdown_reason text,
  lockdown_by uuid REFERENCES users,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    -- A deleted row stays, so that history keeps its name.
    deleted_at timestamptz,
    UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX sites_name_key ON sites (org_id, lower(name)) WHERE deleted_at IS NULL;

CREATE TABLE user_sites (
    user_id uuid REFERENCES users,
    site_id uuid REFERENCES sites,
    PRIMARY KEY (user_id, site_id)
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- Invitation and reset tokens.
CREATE TABLE password_tokens (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX password_tokens_user_index ON password_tokens (user_id);

CREATE TABLE rate_limit_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL,
    key_hash bytea NOT NULL,
    request_hash bytea NOT NULL,
    response_status integer NOT NULL,
    response_body bytea,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key_hash)
);
CREATE INDEX idempotency_keys_expiry_index ON idempotency_keys (expires_at);
