-- Up Migration

-- The latest run of each scheduled job. The server that writes the row runs the job.
CREATE TABLE job_run (
  company_id uuid NOT NULL REFERENCES company,
  started_at timestamptz(3) NOT NULL,
  job_name text NOT NULL,
  PRIMARY KEY (company_id, job_name)
);
CALL protect_tenant_table('job_run');

-- socket.io's PostgreSQL adapter passes an event through this table when NOTIFY cannot hold it.
CREATE TABLE socket_io_attachments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
GRANT SELECT, INSERT, DELETE ON socket_io_attachments TO roundbook_app;

-- Tells every server, at commit, to revalidate a company's open sockets.
CREATE FUNCTION notify_access_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'company' THEN
    PERFORM pg_notify('access_changed', NEW.id::text);
  ELSE
    PERFORM pg_notify('access_changed', coalesce(NEW.company_id, OLD.company_id)::text);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_access_changed AFTER UPDATE ON company
  FOR EACH ROW EXECUTE FUNCTION notify_access_changed();
CREATE TRIGGER notify_access_changed
  AFTER INSERT OR UPDATE OF active, role, manager_id, display_name, must_change_password ON app_user
  FOR EACH ROW EXECUTE FUNCTION notify_access_changed();
CREATE TRIGGER notify_access_changed AFTER UPDATE OF ended_at ON session
  FOR EACH ROW EXECUTE FUNCTION notify_access_changed();
CREATE TRIGGER notify_access_changed AFTER DELETE ON authenticator
  FOR EACH ROW EXECUTE FUNCTION notify_access_changed();
