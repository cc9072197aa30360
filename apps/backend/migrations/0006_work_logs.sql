-- Up Migration

CREATE TABLE work_log (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL,
  author_id uuid NOT NULL,
  written_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  next_step_at date,
  summary text NOT NULL,
  outcome text,
  next_step text,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, event_id) REFERENCES event,
  FOREIGN KEY (company_id, author_id) REFERENCES app_user
);
CREATE UNIQUE INDEX ON work_log (company_id, event_id, author_id) WHERE deleted_at IS NULL;
CALL protect_tenant_table('work_log');
CALL track_updated_at('work_log', 'summary', 'outcome', 'next_step', 'next_step_at', 'deleted_at');

CREATE TABLE visit (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL,
  author_id uuid NOT NULL,
  work_log_id uuid,
  visited_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  summary text NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, customer_id) REFERENCES customer,
  FOREIGN KEY (company_id, author_id) REFERENCES app_user,
  FOREIGN KEY (company_id, work_log_id) REFERENCES work_log
);
CREATE INDEX ON visit (company_id, customer_id, visited_at, id);
CREATE INDEX ON visit (company_id, author_id, visited_at) WHERE deleted_at IS NULL;
CREATE UNIQUE INDEX ON visit (company_id, work_log_id) WHERE work_log_id IS NOT NULL;
CALL protect_tenant_table('visit');
CALL track_updated_at('visit', 'visited_at', 'summary', 'deleted_at');

-- A work log's dated next step. It has the log's id and exists only while the log has a date.
CREATE TABLE follow_up (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  customer_id uuid,
  scheduled_event_id uuid,
  done_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  due_on date NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, id) REFERENCES work_log,
  FOREIGN KEY (company_id, owner_id) REFERENCES app_user,
  FOREIGN KEY (company_id, customer_id) REFERENCES customer,
  FOREIGN KEY (company_id, scheduled_event_id) REFERENCES event
);
CREATE INDEX ON follow_up (company_id, owner_id, due_on, id) WHERE done_at IS NULL;
CREATE INDEX ON follow_up (company_id, customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON follow_up (company_id, scheduled_event_id) WHERE scheduled_event_id IS NOT NULL;
CALL protect_tenant_table('follow_up');
CALL track_updated_at('follow_up', 'owner_id', 'due_on');
