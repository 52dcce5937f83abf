-- +goose Up
-- Every decision, with the minutes that it was made on. attendance_days holds the one in force.
CREATE TABLE overtime_decisions (
    id uuid PRIMARY KEY,
    person_id uuid NOT NULL REFERENCES people,
    date date NOT NULL,
    site_id uuid NOT NULL REFERENCES sites,
    worked_min integer NOT NULL,
    overtime_min integer NOT NULL CHECK (overtime_min > 0),
    state text NOT NULL CHECK (state IN ('approved', 'rejected')),
    decided_by uuid NOT NULL REFERENCES users,
    decided_at timestamptz NOT NULL,
    decision_note text
);
CREATE INDEX overtime_decisions_site_index ON overtime_decisions (site_id, decided_at, id);
CREATE INDEX overtime_decisions_day_index ON overtime_decisions (person_id, date);
