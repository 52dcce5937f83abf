CREATE SCHEMA servertest;

-- Has one row, until a test changes the schema.
CREATE TABLE servertest.schema_state (migrations_hash text NOT NULL);
-- The backup test dumps every schema.
GRANT USAGE ON SCHEMA servertest TO PUBLIC;
GRANT SELECT ON servertest.schema_state TO PUBLIC;

-- Deletes every row, unless the database would then differ from a new one in its schema or its plans.
CREATE FUNCTION servertest.try_reset(expected_hash text) RETURNS boolean LANGUAGE plpgsql
-- Turns off foreign keys and the audit log's trigger.
SET session_replication_role = replica
AS $$
DECLARE
  tables regclass[] := ARRAY(
    SELECT oid FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'goose_db_version');
  table_name regclass;
BEGIN
  -- The planner takes a table without statistics to have at least 10 pages.
  IF NOT EXISTS (SELECT FROM servertest.schema_state WHERE migrations_hash = expected_hash)
    OR EXISTS (SELECT FROM pg_class WHERE oid = ANY (tables) AND reltuples >= 0)
    OR EXISTS (SELECT FROM unnest(tables) AS oid WHERE pg_relation_size(oid) > 10 * 8192) THEN
    RETURN false;
  END IF;

  PERFORM pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND pid <> pg_backend_pid();
  FOREACH table_name IN ARRAY tables LOOP
    -- The lock waits for a terminated connection that was already committing.
    EXECUTE format('LOCK %s IN EXCLUSIVE MODE', table_name);
    EXECUTE format('DELETE FROM %s', table_name);
  END LOOP;
  RETURN true;
END
$$;

CREATE FUNCTION servertest.clear_schema_state() RETURNS event_trigger LANGUAGE plpgsql SECURITY DEFINER AS $$
BEGIN
  DELETE FROM servertest.schema_state;
END
$$;
CREATE EVENT TRIGGER schema_changed ON ddl_command_end EXECUTE FUNCTION servertest.clear_schema_state();
