-- Up Migration

-- One IPv6 subscriber holds a whole /64, so its addresses count as one.
CREATE FUNCTION get_client_network(address inet) RETURNS cidr LANGUAGE sql IMMUTABLE
  RETURN network(set_masklen(address, CASE family(address) WHEN 6 THEN 64 ELSE 32 END));

-- Not a tenant table: the failures of one network add up across companies.
CREATE TABLE sign_in_throttle (
  subject_hash text NOT NULL, -- whose secret was guessed, and which one
  network cidr NOT NULL,
  failure_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (subject_hash, network)
);
CREATE INDEX ON sign_in_throttle (network);
GRANT SELECT, INSERT, UPDATE, DELETE ON sign_in_throttle TO roundbook_app;
