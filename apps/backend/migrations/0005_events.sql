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
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('visit', 'call', 'meeting', 'other')),
  location text,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, organizer_id) REFERENCES app_user,
  FOREIGN KEY (company_id, customer_id) REFERENCES customer,
  FOREIGN KEY (company_id, opportunity_id) REFERENCES opportunity,
  CHECK (end_at > start_at)
);
CREATE INDEX ON event (company_id, customer_id, start_at) WHERE customer_id IS NOT NULL;
CREATE INDEX ON event (company_id, opportunity_id) WHERE opportunity_id IS NOT NULL;
CALL protect_tenant_table('event');
CALL track_updated_at('event', 'organizer_id', 'customer_id', 'opportunity_id', 'start_at', 'end_at',
  'cancelled_at', 'title', 'type', 'location');

-- The organizer has a row too, with status 'accepted'.
CREATE TABLE attendee (
  company_id uuid NOT NULL,
  event_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- The event's customer while this invitation gives read access to it. NULL for the organizer,
  -- after a decline or a cancellation, and when the organizer had no right to share the customer.
  shared_customer_id uuid,
  responded_at timestamptz(3),
  status text NOT NULL CHECK (status IN ('invited', 'accepted', 'declined', 'attended', 'absent')),
  PRIMARY KEY (company_id, event_id, user_id),
  FOREIGN KEY (company_id, event_id) REFERENCES event,
  FOREIGN KEY (company_id, user_id) REFERENCES app_user,
  FOREIGN KEY (company_id, shared_customer_id) REFERENCES customer
);
CREATE INDEX ON attendee (company_id, user_id, shared_customer_id) WHERE shared_customer_id IS NOT NULL;
CREATE INDEX ON attendee (company_id, shared_customer_id) WHERE shared_customer_id IS NOT NULL;
CALL protect_tenant_table('attendee');
