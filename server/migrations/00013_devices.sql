-- +goose Up
-- The account with which a gateway signs in to a door's terminal.
CREATE TABLE device_logins (
    door_id uuid PRIMARY KEY REFERENCES doors,
    username text NOT NULL,
    -- AES-256-GCM, under a key derived from CREDENTIAL_HMAC_KEY.
    password_ciphertext bytea NOT NULL
);

-- +goose StatementBegin
CREATE FUNCTION delete_device_login() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM device_logins WHERE door_id = NEW.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER door_terminal_removed AFTER UPDATE ON doors FOR EACH ROW
    WHEN (NEW.deleted_at IS NOT NULL OR NEW.driver <> 'hikvisionIsapi')
    EXECUTE FUNCTION delete_device_login();

-- An operator's remote unlock. A row that is still pending at expires_at has expired.
CREATE TABLE unlock_commands (
    id uuid PRIMARY KEY,
    site_id uuid NOT NULL REFERENCES sites,
    door_id uuid NOT NULL REFERENCES doors,
    requested_by uuid NOT NULL REFERENCES users,
    requested_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    state text NOT NULL DEFAULT 'pending' CHECK (
        state IN ('pending', 'delivered', 'unlocked', 'failed', 'deniedInterlock')
    )
);
CREATE INDEX unlock_commands_pending_index ON unlock_commands (site_id, expires_at)
    WHERE state = 'pending';

-- The last transaction that changed each person's access, so that a gateway can fetch only the
-- people whose changes it has not seen. Timestamps would lose rows that commit out of order.
CREATE TABLE person_changes (
    person_id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    transaction_id bigint NOT NULL DEFAULT pg_current_xact_id()::text::bigint
);
CREATE INDEX person_changes_transaction_index ON person_changes (org_id, transaction_id);

-- +goose StatementBegin
CREATE FUNCTION record_person_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'people' THEN
        INSERT INTO person_changes (person_id, org_id)
        SELECT id, org_id FROM changed_rows ORDER BY id
        ON CONFLICT (person_id) DO UPDATE SET transaction_id = DEFAULT;
    ELSIF TG_TABLE_NAME = 'credentials' THEN
        INSERT INTO person_changes (person_id, org_id)
        SELECT DISTINCT person_id, org_id FROM changed_rows ORDER BY person_id
        ON CONFLICT (person_id) DO UPDATE SET transaction_id = DEFAULT;
    ELSE
        INSERT INTO person_changes (person_id, org_id)
        SELECT NEW.person_id, org_id FROM sites WHERE id = NEW.site_id
        ON CONFLICT (person_id) DO UPDATE SET transaction_id = DEFAULT;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER people_updated AFTER UPDATE ON people
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION record_person_changes();
CREATE TRIGGER credentials_inserted AFTER INSERT ON credentials
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION record_person_changes();
CREATE TRIGGER credentials_updated AFTER UPDATE ON credentials
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION record_person_changes();
CREATE TRIGGER credentials_deleted AFTER DELETE ON credentials
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION record_person_changes();
CREATE TRIGGER anti_passback_reset AFTER UPDATE ON presence_states
    FOR EACH ROW WHEN (NEW.is_anti_passback_reset) EXECUTE FUNCTION record_person_changes();
