-- +goose Up
CREATE TABLE import_jobs (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    kind text NOT NULL CHECK (kind IN ('people', 'credentials')),
    file_name text NOT NULL,
    -- The user who uploaded the file, then the user who committed it.
    user_name text NOT NULL,
    total integer NOT NULL,
    skipped integer NOT NULL,
    failed integer NOT NULL,
    -- The mapped cells of each row. The file itself is never stored, because it can hold PINs.
    rows json NOT NULL,
    skipped_rows json NOT NULL,
    errors json NOT NULL,
    created_at timestamptz NOT NULL,
    -- NULL for a preview.
    committed_at timestamptz
);
-- Compressing a large file takes longer than storing it.
ALTER TABLE import_jobs ALTER COLUMN rows SET STORAGE EXTERNAL;
CREATE INDEX import_jobs_history_index ON import_jobs (org_id, committed_at, id)
    WHERE committed_at IS NOT NULL;
CREATE INDEX import_jobs_preview_index ON import_jobs (created_at) WHERE committed_at IS NULL;
