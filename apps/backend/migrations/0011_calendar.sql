-- Up Migration

-- A user's private iCalendar address. Revoking it deletes the row.
CREATE TABLE calendar_feed (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  secret_hash text NOT NULL UNIQUE,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES app_user
);
CALL protect_tenant_table('calendar_feed');

-- A calendar app sends only the secret, so no tenant is set yet.
CREATE FUNCTION find_calendar_feed(hash text) RETURNS SETOF calendar_feed
LANGUAGE sql STABLE SECURITY DEFINER
  AS 'SELECT * FROM calendar_feed WHERE secret_hash = hash';
CALL protect_system_function('find_calendar_feed(text)');
