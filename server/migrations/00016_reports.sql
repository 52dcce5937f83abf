-- +goose Up
-- A ticket starts one web session for the app session that asked for it.
CREATE TABLE web_tickets (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX web_tickets_session_index ON web_tickets (session_id);

-- A browser's cookie. It opens only the web reports, and ends with its session.
CREATE TABLE web_sessions (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    -- True in the app's web view, where session_id is the app's session.
    is_embedded boolean NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX web_sessions_session_index ON web_sessions (session_id);
