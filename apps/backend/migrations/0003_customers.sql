-- Up Migration

CREATE TABLE customer_group (
  company_id uuid NOT NULL REFERENCES company,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_order integer NOT NULL,
  visit_interval_days integer CHECK (visit_interval_days > 0),
  created_by uuid,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, id)
);
CALL protect_tenant_table('customer_group');
CALL track_updated_at('customer_group', 'name', 'visit_interval_days');

CREATE TABLE customer (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  owner_id uuid,
  group_id uuid,
  created_by uuid NOT NULL,
  merged_into_id uuid, -- set together with deleted_at; always names a customer that is not merged
  last_visit_at timestamptz(3),
  -- Row-level security keeps coalesce() from reaching an index, so the sort key is stored.
  visit_key timestamptz(3) NOT NULL GENERATED ALWAYS AS (coalesce(last_visit_at, '-infinity')) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  name text COLLATE "und-x-icu" NOT NULL,
  search_text text COLLATE "C" NOT NULL, -- buildSearchText() of the customer and its contacts
  phone text,
  address text,
  tax_id text,
  tags text[] NOT NULL DEFAULT '{}',
  key_notes text NOT NULL DEFAULT '',
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, owner_id) REFERENCES app_user,
  FOREIGN KEY (company_id, group_id) REFERENCES customer_group,
  FOREIGN KEY (company_id, created_by) REFERENCES app_user,
  FOREIGN KEY (company_id, merged_into_id) REFERENCES customer
);
CREATE INDEX ON customer (company_id, name, id) INCLUDE (owner_id) WHERE deleted_at IS NULL;
CREATE INDEX ON customer (company_id, owner_id, name, id) WHERE deleted_at IS NULL;
CREATE INDEX ON customer (company_id, name, id) WHERE deleted_at IS NULL AND owner_id IS NULL;
CREATE INDEX ON customer (company_id, visit_key, id) INCLUDE (owner_id) WHERE deleted_at IS NULL;
CREATE INDEX ON customer (company_id, owner_id, visit_key, id) WHERE deleted_at IS NULL;
CREATE INDEX ON customer (company_id, visit_key, id) WHERE deleted_at IS NULL AND owner_id IS NULL;
CREATE INDEX ON customer (company_id, merged_into_id) WHERE merged_into_id IS NOT NULL;
CALL protect_tenant_table('customer');
CALL track_updated_at('customer',
  'name', 'group_id', 'owner_id', 'phone', 'address', 'tax_id', 'tags', 'key_notes', 'deleted_at');

CREATE TABLE contact (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  name text COLLATE "und-x-icu" NOT NULL,
  title text,
  phone text,
  email text,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, customer_id) REFERENCES customer
);
CREATE INDEX ON contact (company_id, customer_id);
CALL protect_tenant_table('contact');
CALL track_updated_at('contact', 'name', 'title', 'phone', 'email', 'deleted_at');

CREATE TABLE watch (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, user_id, customer_id),
  FOREIGN KEY (company_id, user_id) REFERENCES app_user,
  FOREIGN KEY (company_id, customer_id) REFERENCES customer
);
CREATE INDEX ON watch (company_id, customer_id);
CALL protect_tenant_table('watch');

-- Every change of a customer's owner. A row of kind 'handover' is a Handover record.
CREATE TABLE owner_change (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL,
  from_user_id uuid,
  to_user_id uuid,
  by_user_id uuid, -- NULL when a scheduled job made the change
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  read_at timestamptz(3), -- when the new owner read the handover briefing
  kind text NOT NULL CHECK (kind IN ('claim', 'assign', 'handover', 'pool_return')),
  note text,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, customer_id) REFERENCES customer,
  FOREIGN KEY (company_id, from_user_id) REFERENCES app_user,
  FOREIGN KEY (company_id, to_user_id) REFERENCES app_user,
  CHECK (kind <> 'handover' OR (note IS NOT NULL AND to_user_id IS NOT NULL))
);
CREATE INDEX ON owner_change (company_id, customer_id, created_at);
CREATE INDEX ON owner_change (company_id, to_user_id) WHERE kind = 'handover' AND read_at IS NULL;
CALL protect_tenant_table('owner_change');

CREATE TABLE customer_field_change (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL,
  by_user_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  field text NOT NULL,
  old_value text,
  new_value text,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, customer_id) REFERENCES customer,
  FOREIGN KEY (company_id, by_user_id) REFERENCES app_user
);
CREATE INDEX ON customer_field_change (company_id, customer_id, created_at);
CALL protect_tenant_table('customer_field_change');
