-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE INDEX doors_name_index ON doors (org_id, lower(name), id) WHERE deleted_at IS NULL;
CREATE INDEX access_group_doors_door_index ON access_group_doors (door_id);
