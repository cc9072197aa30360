-- Up Migration

CREATE TABLE idempotent_request (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  fingerprint bytea NOT NULL, -- derived from the Idempotency-Key, method, URL and body
  encrypted_response bytea,
  PRIMARY KEY (company_id, user_id, fingerprint)
);
CREATE INDEX ON idempotent_request (company_id, created_at);
CALL protect_tenant_table('idempotent_request');
