-- Up Migration

-- A message in one user's inbox. Dismissing it deletes the row.
CREATE TABLE notice (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  event_id uuid,
  customer_id uuid,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  event_start_at timestamptz(3), -- kept apart from the message, to be shown in device time
  kind text NOT NULL,
  title text NOT NULL,
  message text NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES app_user,
  FOREIGN KEY (company_id, event_id) REFERENCES event ON DELETE CASCADE,
  FOREIGN KEY (company_id, customer_id) REFERENCES customer ON DELETE CASCADE
);
-- A user has at most one notice about a record: the latest.
CREATE UNIQUE INDEX ON notice (company_id, user_id, (coalesce(event_id, customer_id)));
CREATE INDEX ON notice (company_id, customer_id) WHERE customer_id IS NOT NULL;
CALL protect_tenant_table('notice');
