-- Up Migration

GRANT SELECT ON schema_migration TO roundbook_app, roundbook_system;
GRANT SELECT ON ALL SEQUENCES IN SCHEMA public TO roundbook_system;
ALTER DEFAULT PRIVILEGES GRANT SELECT ON TABLES TO roundbook_system;
ALTER DEFAULT PRIVILEGES GRANT SELECT ON SEQUENCES TO roundbook_system;

-- A reused connection reports an unset setting as '', not NULL.
CREATE FUNCTION get_tenant_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.company_id', true), '')::uuid;

CREATE PROCEDURE protect_tenant_table(table_name regclass, tenant_column name DEFAULT 'company_id')
LANGUAGE plpgsql AS $$
BEGIN
  -- The sub-select and the pinned n_distinct keep query plans independent of the calling company.
  EXECUTE format('
    ALTER TABLE %1$s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY,
      ALTER %2$I SET DEFAULT get_tenant_id(), ALTER %2$I SET (n_distinct = 20);
    CREATE POLICY tenant ON %1$s TO roundbook_app USING (%2$I = (SELECT get_tenant_id()));
    CREATE POLICY system_read ON %1$s FOR SELECT TO roundbook_system USING (true);
    GRANT SELECT, INSERT, UPDATE, DELETE ON %1$s TO roundbook_app', table_name, tenant_column);
END $$;

-- Makes a SECURITY DEFINER function run as roundbook_system, callable only by the server.
CREATE PROCEDURE protect_system_function(function_name regprocedure) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('
    ALTER FUNCTION %1$s SET search_path = pg_catalog, public, pg_temp;
    REVOKE ALL ON FUNCTION %1$s FROM PUBLIC;
    GRANT EXECUTE ON FUNCTION %1$s TO roundbook_app;
    ALTER FUNCTION %1$s OWNER TO roundbook_system', function_name);
END $$;

-- updated_at is the optimistic-lock version, so two updates in one millisecond must still differ.
CREATE FUNCTION advance_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := greatest(clock_timestamp(), OLD.updated_at + interval '1 millisecond');
  RETURN NEW;
END $$;

-- Advances updated_at only when one of column_names changes, so derived columns cause no conflict.
CREATE PROCEDURE track_updated_at(table_name regclass, VARIADIC column_names text[])
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('
    CREATE OR REPLACE TRIGGER advance_updated_at BEFORE UPDATE ON %s FOR EACH ROW
    WHEN (ROW(OLD.%s) IS DISTINCT FROM ROW(NEW.%s)) EXECUTE FUNCTION advance_updated_at()',
    table_name, array_to_string(column_names, ', OLD.'), array_to_string(column_names, ', NEW.'));
END $$;
