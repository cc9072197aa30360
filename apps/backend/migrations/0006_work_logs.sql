-- Up Migration

CREATE TABLE work_log (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL,
  author_id uuid NOT NULL,
  written_at timestamptz(3) NOT NULL,
  occurred_at timestamptz(3) NOT NULL DEFAULT now(), -- least(event.start_at, written_at)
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
CREATE INDEX ON work_log (company_id, occurred_at, id) INCLUDE (author_id) WHERE deleted_at IS NULL;
CREATE INDEX ON work_log (company_id, author_id, occurred_at, id) WHERE deleted_at IS NULL;
CALL protect_tenant_table('work_log');
CALL track_updated_at('work_log', 'summary', 'outcome', 'next_step', 'next_step_at', 'deleted_at');

-- A work log's visit has the log's id.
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
  assigned_at timestamptz(3) NOT NULL DEFAULT now(), -- when owner_id was last set
  done_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  due_on date NOT NULL,
  is_ticked boolean NOT NULL DEFAULT false, -- when false, done_at derives from later logs and visits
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

-- Invitations that ended or stopped sharing their customer. They grant no access: they only show
-- that the author of a log or visit written offline was entitled to write it.
CREATE TABLE former_attendee (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL,
  user_id uuid NOT NULL,
  shared_customer_id uuid,
  ended_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, user_id, id)
);
CALL protect_tenant_table('former_attendee');

CREATE FUNCTION record_former_attendee() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO former_attendee (company_id, event_id, user_id, shared_customer_id)
  VALUES (OLD.company_id, OLD.event_id, OLD.user_id, OLD.shared_customer_id);
  RETURN NULL;
END $$;

CREATE TRIGGER record_removal AFTER DELETE ON attendee FOR EACH ROW
  WHEN (OLD.status <> 'declined') EXECUTE FUNCTION record_former_attendee();
CREATE TRIGGER record_unsharing AFTER UPDATE OF shared_customer_id ON attendee FOR EACH ROW
  WHEN (OLD.shared_customer_id IS NOT NULL AND NEW.status <> 'declined'
    AND OLD.shared_customer_id IS DISTINCT FROM NEW.shared_customer_id)
  EXECUTE FUNCTION record_former_attendee();
