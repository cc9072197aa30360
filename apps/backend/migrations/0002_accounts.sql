-- Up Migration

CREATE TABLE company (
  id uuid PRIMARY KEY,
  code text NOT NULL UNIQUE, -- stored in lower case
  name text NOT NULL,
  subscription_status text NOT NULL DEFAULT 'active'
    CHECK (subscription_status IN ('active', 'suspended', 'expired')),
  time_zone text NOT NULL,
  week_start smallint NOT NULL DEFAULT 1 CHECK (week_start BETWEEN 0 AND 6), -- 0 is Sunday
  currency text NOT NULL,
  requires_two_step boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CALL protect_tenant_table('company', 'id');
CALL track_updated_at('company', 'name', 'time_zone', 'week_start', 'currency', 'requires_two_step');

-- rate is the value of one unit of currency in the company's currency, which has no row here.
CREATE TABLE currency_rate (
  company_id uuid NOT NULL REFERENCES company,
  currency text NOT NULL,
  rate numeric(20, 10) NOT NULL CHECK (rate > 0 AND rate < 1e9),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, currency)
);
CALL protect_tenant_table('currency_rate');
CALL track_updated_at('currency_rate', 'rate');

CREATE TABLE app_user (
  company_id uuid NOT NULL REFERENCES company,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  account text NOT NULL, -- stored in lower case
  display_name text COLLATE "und-x-icu" NOT NULL,
  role text NOT NULL CHECK (role IN ('sales', 'manager', 'admin')),
  manager_id uuid,
  active boolean NOT NULL DEFAULT true,
  password_hash text NOT NULL,
  must_change_password boolean NOT NULL DEFAULT false,
  push_token text,
  created_by uuid, -- NULL for the first administrator
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, account),
  FOREIGN KEY (company_id, manager_id) REFERENCES app_user
);
CREATE INDEX ON app_user (company_id, manager_id) INCLUDE (id);
CALL protect_tenant_table('app_user');
CALL track_updated_at('app_user', 'account', 'display_name', 'role', 'manager_id', 'active');

-- A user has a row here exactly while two-step sign-in is on.
CREATE TABLE authenticator (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  totp_secret text NOT NULL, -- base32
  last_counter bigint NOT NULL, -- the time step of the last accepted code
  recovery_code_hashes text[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES app_user
);
CALL protect_tenant_table('authenticator');

CREATE TABLE session (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  device_name text,
  address inet, -- of the sign-in
  pending_totp_secret text, -- shown to this session, and not yet confirmed by a code
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_used_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES app_user
);
CREATE INDEX ON session (company_id, user_id);
CALL protect_tenant_table('session');

CREATE TABLE audit_entry (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  actor_id uuid, -- NULL for the operator command and scheduled jobs
  category text NOT NULL,
  description text NOT NULL,
  record_id uuid,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (company_id, created_at, id),
  FOREIGN KEY (company_id, actor_id) REFERENCES app_user
);
CREATE INDEX ON audit_entry (company_id, category, created_at, id);
CREATE INDEX ON audit_entry (company_id, actor_id, created_at, id);
CALL protect_tenant_table('audit_entry');
REVOKE UPDATE, DELETE ON audit_entry FROM roundbook_app;

-- No tenant is set yet at sign-in, in the operator command or when a scheduled job starts.
CREATE FUNCTION find_company_id(company_code text) RETURNS uuid LANGUAGE sql STABLE SECURITY DEFINER
  RETURN (SELECT id FROM company WHERE code = company_code);
CALL protect_system_function('find_company_id(text)');

CREATE FUNCTION list_company_ids() RETURNS SETOF uuid LANGUAGE sql STABLE SECURITY DEFINER
  AS 'SELECT id FROM company ORDER BY code';
CALL protect_system_function('list_company_ids()');

CREATE FUNCTION find_session(hash text) RETURNS session LANGUAGE plpgsql STABLE SECURITY DEFINER AS $$
BEGIN
  RETURN (SELECT s FROM session s WHERE token_hash = hash);
END $$;
CALL protect_system_function('find_session(text)');

-- A session last used before this time has expired.
CREATE FUNCTION get_session_cutoff(request_time timestamptz) RETURNS timestamptz LANGUAGE sql STABLE
  RETURN request_time - interval '30 days';

-- The user and everyone below at any depth, deactivated users included.
CREATE FUNCTION get_team_ids(root_id uuid) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    WITH RECURSIVE team(id) AS (
      SELECT root_id
      UNION
      -- OFFSET 0 keeps this an index lookup per member. A join reads every user once per level.
      SELECT u.id FROM team, LATERAL (SELECT id FROM app_user WHERE manager_id = team.id OFFSET 0) u
    ) SELECT id FROM team);
END $$;

CREATE TYPE identity AS (
  denial text, -- an API error code, or NULL when access is allowed
  company_id uuid,
  user_id uuid,
  session_id uuid,
  role text,
  display_name text,
  must_change_password boolean,
  must_set_up_two_step boolean,
  team_ids json,
  time_zone text,
  week_start smallint,
  currency text
);

-- Sets the tenant for the current transaction and describes the user.
CREATE FUNCTION enter_user(tenant_id uuid, user_id uuid) RETURNS identity LANGUAGE plpgsql AS $$
DECLARE result identity;
BEGIN
  PERFORM set_config('app.company_id', tenant_id::text, true);
  SELECT
    CASE WHEN NOT u.active THEN 'account_disabled'
         WHEN c.subscription_status <> 'active' THEN 'subscription_inactive' END,
    c.id, u.id, NULL, u.role, u.display_name, u.must_change_password,
    c.requires_two_step AND NOT EXISTS (SELECT FROM authenticator a WHERE a.user_id = u.id),
    to_json(CASE u.role WHEN 'sales' THEN ARRAY[u.id] WHEN 'manager' THEN get_team_ids(u.id) END),
    c.time_zone, c.week_start, c.currency
  INTO STRICT result
  FROM app_user u JOIN company c ON c.id = u.company_id WHERE u.id = user_id;
  RETURN result;
END $$;

CREATE FUNCTION enter_session(hash text, request_time timestamptz) RETURNS identity
LANGUAGE plpgsql AS $$
DECLARE
  found_session session := find_session(hash);
  result identity;
BEGIN
  IF found_session.id IS NULL OR found_session.last_used_at < get_session_cutoff(request_time) THEN
    result.denial := 'session_expired';
    RETURN result;
  END IF;
  result := enter_user(found_session.company_id, found_session.user_id);
  result.session_id := found_session.id;
  IF found_session.ended_at IS NOT NULL THEN
    result.denial := coalesce(result.denial, 'signed_out');
  -- At most one write every five minutes, and never a wait for a concurrent request's row lock.
  ELSIF found_session.last_used_at < request_time - interval '5 minutes' THEN
    UPDATE session SET last_used_at = request_time
    WHERE id = (SELECT id FROM session WHERE id = found_session.id FOR NO KEY UPDATE SKIP LOCKED);
  END IF;
  RETURN result;
END $$;
