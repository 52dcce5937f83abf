-- +goose Up
-- People are deactivated and never deleted.
CREATE TABLE people (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL,
    employee_code text COLLATE "C" NOT NULL,
    full_name text NOT NULL,
    -- textnorm.Fold of full_name, a space and employee_code. Also the sort key of lists.
    search_key text COLLATE "C" NOT NULL,
    email text,
    phone text,
    access_group_id uuid,
    active boolean NOT NULL,
    start_date date NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    CONSTRAINT people_employee_code_key UNIQUE (org_id, employee_code),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    CONSTRAINT people_access_group_fkey FOREIGN KEY (org_id, access_group_id)
        REFERENCES access_groups (org_id, id)
);
-- The included columns let a search that has no trigram read this index alone.
CREATE INDEX people_org_order_index ON people (org_id, search_key, id)
    INCLUDE (site_id, active, access_group_id);
CREATE INDEX people_site_order_index ON people (site_id, search_key, id);
CREATE INDEX people_active_index ON people (site_id) WHERE active;
CREATE INDEX people_access_group_index ON people (access_group_id, active, site_id);
CREATE INDEX people_email_index ON people (lower(email) text_pattern_ops) WHERE email IS NOT NULL;
CREATE INDEX people_search_index ON people USING gin (search_key gin_trgm_ops);

ALTER TABLE users ADD FOREIGN KEY (person_id) REFERENCES people;

-- Site dates on which a person was deactivated, and so cannot be absent.
CREATE TABLE inactive_periods (
    person_id uuid NOT NULL REFERENCES people,
    -- Unbounded above until the person is reactivated.
    dates daterange NOT NULL,
    EXCLUDE USING gist (person_id WITH =, dates WITH &&)
);

CREATE TABLE credentials (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    person_id uuid NOT NULL REFERENCES people,
    kind text NOT NULL CHECK (kind IN ('card', 'biometric', 'pin')),
    -- As typed; NULL for a PIN.
    value text,
    -- What a swipe is looked up by: credentialkey.Build of kind and value.
    match_key text COLLATE "C" NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'suspended', 'revoked')),
    issued_at timestamptz NOT NULL,
    revoked_at timestamptz,
    CHECK ((kind = 'pin') = (value IS NULL))
);
-- A revoked card's number can be issued again.
CREATE UNIQUE INDEX credentials_match_key ON credentials (org_id, kind, match_key)
    WHERE status <> 'revoked';
CREATE INDEX credentials_lookup_index ON credentials (match_key, org_id);
CREATE INDEX credentials_person_index ON credentials (person_id) INCLUDE (kind, status);
