-- +goose Up
-- One row per visit.
CREATE TABLE visitors (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL,
    full_name text NOT NULL,
    company text,
    phone text,
    email text,
    host_person_id uuid NOT NULL REFERENCES people,
    purpose text NOT NULL,
    expected_at timestamptz NOT NULL,
    badge_code text NOT NULL UNIQUE,
    state text NOT NULL CHECK (state IN ('expected', 'onSite', 'checkedOut', 'denied', 'noShow')),
    check_in_at timestamptz,
    check_out_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);
CREATE INDEX visitors_site_index ON visitors (site_id, state, expected_at, id);
