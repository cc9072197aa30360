-- Up Migration

CREATE TABLE event (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  organizer_id uuid NOT NULL,
  customer_id uuid,
  opportunity_id uuid,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  cancelled_at timestamptz(3),
  revision integer NOT NULL DEFAULT 0, -- counts the organizer's edits, those of the invitees included
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('visit', 'call', 'meeting', 'other')),
  location text,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, organizer_id) REFERENCES app_user,
  FOREIGN KEY (company_id, customer_id) REFERENCES customer,
  FOREIGN KEY (company_id, opportunity_id) REFERENCES opportunity,
  CHECK (end_at > start_at AND end_at - start_at <= interval '31 days')
);
CREATE INDEX ON event (company_id, customer_id, start_at) WHERE customer_id IS NOT NULL;
CREATE INDEX ON event (company_id, opportunity_id) WHERE opportunity_id IS NOT NULL;
CALL protect_tenant_table('event');
CALL track_updated_at('event', 'organizer_id', 'customer_id', 'opportunity_id', 'start_at', 'end_at',
  'cancelled_at', 'revision', 'title', 'type', 'location');

-- The organizer has a row too, with status 'accepted'.
CREATE TABLE attendee (
  company_id uuid NOT NULL,
  event_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- The event's customer while this invitation gives read access to it. NULL for the organizer,
  -- after a decline or a cancellation, and without has_customer_grant.
  shared_customer_id uuid,
  -- Copies of the event's times, maintained by the triggers below.
  event_start_at timestamptz(3) NOT NULL,
  event_end_at timestamptz(3) NOT NULL,
  responded_at timestamptz(3),
  -- The organizer owned the customer, or led its owner, when inviting or when choosing the customer.
  has_customer_grant boolean NOT NULL DEFAULT false,
  status text NOT NULL CHECK (status IN ('invited', 'accepted', 'declined', 'attended', 'absent')),
  PRIMARY KEY (company_id, event_id, user_id),
  FOREIGN KEY (company_id, event_id) REFERENCES event,
  FOREIGN KEY (company_id, user_id) REFERENCES app_user,
  FOREIGN KEY (company_id, shared_customer_id) REFERENCES customer
);
CREATE INDEX ON attendee (company_id, user_id, shared_customer_id) WHERE shared_customer_id IS NOT NULL;
CREATE INDEX ON attendee (company_id, shared_customer_id) WHERE shared_customer_id IS NOT NULL;
CREATE INDEX attendee_schedule_index ON attendee (company_id, user_id, event_start_at, event_id)
  INCLUDE (event_end_at, status);
CALL protect_tenant_table('attendee');

CREATE FUNCTION copy_event_times() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT start_at, end_at INTO NEW.event_start_at, NEW.event_end_at
  FROM event WHERE company_id = NEW.company_id AND id = NEW.event_id;
  RETURN NEW;
END $$;
CREATE TRIGGER copy_event_times BEFORE INSERT ON attendee
  FOR EACH ROW EXECUTE FUNCTION copy_event_times();

CREATE FUNCTION propagate_event_times() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE attendee SET event_start_at = NEW.start_at, event_end_at = NEW.end_at
  WHERE company_id = NEW.company_id AND event_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER propagate_event_times AFTER UPDATE ON event FOR EACH ROW
  WHEN ((OLD.start_at, OLD.end_at) <> (NEW.start_at, NEW.end_at))
  EXECUTE FUNCTION propagate_event_times();
