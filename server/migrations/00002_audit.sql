-- +goose Up
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    site_id uuid,
    -- NULL for a change made by the command line or a scheduled job.
    actor_user_id uuid,
    actor_name text,
    action text NOT NULL,
    entity_type text NOT NULL,
    entity_id uuid NOT NULL,
    entity_name text NOT NULL,
    -- json keeps the order of keys, which jsonb does not.
    before json,
    after json,
    at timestamptz NOT NULL
);
CREATE INDEX audit_entries_org_index ON audit_entries (org_id, at, id);
CREATE INDEX audit_entries_entity_index ON audit_entries (entity_id, at, id);
-- The included columns let a combination of filters be checked without reading the table.
CREATE INDEX audit_entries_type_index ON audit_entries (org_id, entity_type, at, id)
    INCLUDE (site_id);
CREATE INDEX audit_entries_actor_index ON audit_entries (org_id, actor_user_id, at, id)
    INCLUDE (site_id);
CREATE INDEX audit_entries_actor_type_index ON audit_entries (org_id, actor_user_id, entity_type, at, id)
    INCLUDE (site_id);
CREATE INDEX audit_entries_site_index ON audit_entries (org_id, site_id, at, id)
    INCLUDE (entity_type, actor_user_id);

-- +goose StatementBegin
CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_entries is append-only, got %', TG_OP;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
