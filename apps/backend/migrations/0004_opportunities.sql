-- Up Migration

CREATE TABLE stage (
  company_id uuid NOT NULL REFERENCES company,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  percent integer NOT NULL CHECK (percent BETWEEN 0 AND 100),
  sort_order integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('open', 'won', 'lost')),
  quiet_days integer CHECK (quiet_days > 0),
  created_by uuid,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3), -- a removed stage stays for the moves and reports that name it
  PRIMARY KEY (company_id, id),
  CHECK (kind <> 'won' OR percent = 100),
  CHECK (kind <> 'lost' OR percent = 0),
  CHECK (kind = 'open' OR deleted_at IS NULL)
);
CREATE UNIQUE INDEX ON stage (company_id, kind) WHERE kind <> 'open';
CALL protect_tenant_table('stage');
CALL track_updated_at('stage', 'name', 'percent', 'quiet_days');

CREATE TABLE stage_field (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  stage_id uuid NOT NULL,
  label text NOT NULL,
  type text NOT NULL CHECK (type IN ('text', 'number', 'date', 'choice', 'checkbox')),
  options text[] NOT NULL DEFAULT '{}',
  required boolean NOT NULL DEFAULT false,
  sort_order integer NOT NULL,
  created_by uuid,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, stage_id) REFERENCES stage
);
CALL protect_tenant_table('stage_field');
CALL track_updated_at('stage_field', 'label', 'type', 'options', 'required');

CREATE TABLE stage_tool (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  stage_id uuid NOT NULL,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('document', 'checklist', 'link')),
  url text,
  checklist_items text[] NOT NULL DEFAULT '{}',
  sort_order integer NOT NULL,
  created_by uuid,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, stage_id) REFERENCES stage
);
CALL protect_tenant_table('stage_tool');
CALL track_updated_at('stage_tool', 'title', 'kind', 'url', 'checklist_items');

CREATE TABLE opportunity (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  stage_id uuid NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  stage_entered_at timestamptz(3) NOT NULL DEFAULT now(),
  closed_at timestamptz(3), -- set exactly while the stage is won or lost
  deleted_at timestamptz(3),
  expected_close date NOT NULL,
  title text NOT NULL,
  amount numeric(14, 2) NOT NULL CHECK (amount BETWEEN 0 AND 999999999999.99),
  currency text NOT NULL,
  closed_rate numeric(20, 10), -- the currency's rate at closing; 1 for the company's currency
  lost_reason text,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, customer_id) REFERENCES customer,
  FOREIGN KEY (company_id, owner_id) REFERENCES app_user,
  FOREIGN KEY (company_id, stage_id) REFERENCES stage,
  CHECK ((closed_at IS NULL) = (closed_rate IS NULL))
);
CREATE INDEX ON opportunity (company_id, customer_id);
CREATE INDEX ON opportunity (company_id, created_at, id) INCLUDE (owner_id, closed_at)
  WHERE deleted_at IS NULL;
CREATE INDEX ON opportunity (company_id, stage_id, expected_close, id)
  INCLUDE (owner_id, amount, currency) WHERE deleted_at IS NULL AND closed_at IS NULL;
CREATE INDEX ON opportunity (company_id, owner_id, stage_id, expected_close, id)
  INCLUDE (amount, currency) WHERE deleted_at IS NULL AND closed_at IS NULL;
CREATE INDEX ON opportunity (company_id, stage_id, closed_at, id)
  INCLUDE (owner_id, amount, closed_rate) WHERE deleted_at IS NULL AND closed_at IS NOT NULL;
CREATE INDEX ON opportunity (company_id, owner_id, stage_id, closed_at, id)
  INCLUDE (amount, closed_rate) WHERE deleted_at IS NULL AND closed_at IS NOT NULL;
CALL protect_tenant_table('opportunity');
CALL track_updated_at('opportunity', 'customer_id', 'owner_id', 'stage_id', 'title', 'amount',
  'currency', 'expected_close', 'lost_reason', 'closed_at', 'deleted_at');

CREATE TABLE stage_report (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  opportunity_id uuid NOT NULL,
  stage_id uuid NOT NULL,
  author_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  fields jsonb NOT NULL, -- a copy of the stage's form as it was when answered
  answers jsonb NOT NULL, -- keyed by field id
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, opportunity_id) REFERENCES opportunity,
  FOREIGN KEY (company_id, stage_id) REFERENCES stage,
  FOREIGN KEY (company_id, author_id) REFERENCES app_user
);
CREATE INDEX ON stage_report (company_id, opportunity_id);
CALL protect_tenant_table('stage_report');

-- One row per entry into a stage. The row written at creation has no from_stage_id.
CREATE TABLE stage_move (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED BY DEFAULT AS IDENTITY, -- orders moves that share created_at
  opportunity_id uuid NOT NULL,
  from_stage_id uuid,
  to_stage_id uuid NOT NULL,
  by_user_id uuid NOT NULL,
  report_id uuid,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  kind text NOT NULL CHECK (kind IN ('create', 'forward', 'backward', 'stage_removed')),
  reason text,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, opportunity_id) REFERENCES opportunity,
  FOREIGN KEY (company_id, from_stage_id) REFERENCES stage,
  FOREIGN KEY (company_id, to_stage_id) REFERENCES stage,
  FOREIGN KEY (company_id, by_user_id) REFERENCES app_user,
  FOREIGN KEY (company_id, report_id) REFERENCES stage_report
);
CREATE INDEX ON stage_move (company_id, opportunity_id, sequence_number);
CREATE INDEX ON stage_move (company_id, report_id) WHERE report_id IS NOT NULL;
CALL protect_tenant_table('stage_move');

-- Keyed by the item's text, so reordering a checklist keeps its ticks.
CREATE TABLE checklist_tick (
  company_id uuid NOT NULL,
  opportunity_id uuid NOT NULL,
  tool_id uuid NOT NULL,
  user_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  item text NOT NULL,
  PRIMARY KEY (company_id, opportunity_id, tool_id, item),
  FOREIGN KEY (company_id, opportunity_id) REFERENCES opportunity,
  FOREIGN KEY (company_id, tool_id) REFERENCES stage_tool ON DELETE CASCADE,
  FOREIGN KEY (company_id, user_id) REFERENCES app_user
);
CALL protect_tenant_table('checklist_tick');
