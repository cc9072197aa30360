-- Up Migration

-- The latest run of each scheduled job. The server that writes the row runs the job.
CREATE TABLE job_run (
  company_id uuid NOT NULL REFERENCES company,
  started_at timestamptz(3) NOT NULL,
  job_name text NOT NULL,
  PRIMARY KEY (company_id, job_name)
);
CALL protect_tenant_table('job_run');
