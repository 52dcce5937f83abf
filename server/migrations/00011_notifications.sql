-- +goose Up
-- A user without a row has push only.
CREATE TABLE notification_preferences (
    user_id uuid PRIMARY KEY REFERENCES users,
    push boolean NOT NULL,
    email boolean NOT NULL,
    sms boolean NOT NULL
);

CREATE TABLE push_devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    push_token text NOT NULL UNIQUE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    device_id text NOT NULL
);

-- One row for each recipient. It has no foreign key, so that an alarm never waits for a row lock.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    kind text NOT NULL,
    reference_id uuid NOT NULL,
    -- Who gets the in-app pop-up. NULL for a message that is only an e-mail.
    user_id uuid,
    recipient_name text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    path text NOT NULL,
    shown_at timestamptz,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX notifications_reference_index ON notifications (reference_id, kind, created_at);
CREATE INDEX notifications_user_index ON notifications (user_id, expires_at) WHERE user_id IS NOT NULL;
CREATE INDEX notifications_created_index ON notifications (created_at);

CREATE TABLE deliveries (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    transport text NOT NULL CHECK (transport IN ('apns', 'fcm', 'smtp', 'sms')),
    -- An e-mail address or phone number. A push has a session instead, whose token is read when it is sent.
    address text,
    session_id uuid,
    -- Encrypted, because it can hold a password link or a visitor's pass. Erased once it is sent.
    email_ciphertext bytea,
    priority smallint NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'sent', 'failed')),
    attempt_count integer NOT NULL,
    -- While an attempt is in progress, the end of its instance's lease.
    next_attempt_at timestamptz NOT NULL,
    -- Set from the first failed attempt until the delivery is sent.
    last_error text,
    last_failed_at timestamptz,
    CHECK ((address IS NULL) <> (session_id IS NULL))
);
CREATE INDEX deliveries_notification_index ON deliveries (notification_id);
CREATE INDEX deliveries_pending_index ON deliveries (transport, priority DESC, next_attempt_at)
    WHERE state = 'pending';
CREATE INDEX deliveries_error_index ON deliveries (org_id, id) WHERE last_error IS NOT NULL;
