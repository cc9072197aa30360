-- Up Migration

-- No dump holds roles, so a restore into a new cluster runs this file first. Keep it repeatable.

DO $$
BEGIN
  IF current_setting('server_version_num')::integer < 150000 OR getdatabaseencoding() <> 'UTF8' THEN
    RAISE 'Roundbook needs PostgreSQL 15 or later and a UTF8 database, got % and %',
      current_setting('server_version'), getdatabaseencoding();
  END IF;
  IF to_regcollation('"und-x-icu"') IS NULL THEN
    RAISE 'Roundbook needs a PostgreSQL server that was built with ICU';
  END IF;
END $$;

-- roundbook_app runs every request and sees one company. roundbook_system owns the few functions
-- that must look across companies, and takes backups. Never grant the second role to the first.
DO $$
DECLARE role_name text;
BEGIN
  FOREACH role_name IN ARRAY ARRAY['roundbook_app', 'roundbook_system'] LOOP
    BEGIN
      IF to_regrole(role_name) IS NULL THEN
        EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
      END IF;
    -- Roles are cluster-wide, so the migration of another database can create one concurrently.
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END;

    IF current_setting('server_version_num')::integer < 160000 THEN
      IF NOT pg_has_role(role_name, 'USAGE') THEN
        EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
      END IF;
    -- From PostgreSQL 16, a role's creator is a member without the INHERIT and SET options.
    ELSIF NOT (pg_has_role(role_name, 'USAGE') AND pg_has_role(role_name, 'SET')) THEN
      EXECUTE format('GRANT %I TO CURRENT_USER WITH INHERIT TRUE, SET TRUE', role_name);
    END IF;
  END LOOP;
EXCEPTION WHEN insufficient_privilege THEN
  RAISE 'Role "%" cannot create or join roundbook_app and roundbook_system: create both with NOLOGIN and grant them to it',
    current_user;
END $$;

GRANT USAGE ON SCHEMA public TO roundbook_app;
GRANT USAGE, CREATE ON SCHEMA public TO roundbook_system;
