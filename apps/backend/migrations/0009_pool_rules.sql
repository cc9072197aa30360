-- Up Migration

-- A missing row, or a NULL value, means that the rule is off.
CREATE TABLE pool_rules (
  company_id uuid PRIMARY KEY REFERENCES company,
  claim_limit integer CHECK (claim_limit > 0),
  idle_days integer CHECK (idle_days > 0),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CALL protect_tenant_table('pool_rules');
CALL track_updated_at('pool_rules', 'claim_limit', 'idle_days');

-- The owner was told that the customer returns to the pool. No customer returns without this row.
CREATE TABLE pool_warning (
  company_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  return_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, customer_id),
  FOREIGN KEY (company_id, customer_id) REFERENCES customer ON DELETE CASCADE
);
CALL protect_tenant_table('pool_warning');
