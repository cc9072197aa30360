-- Up Migration

-- A file that is being mapped, in chunks. It is stored so that any server can take the next step.
CREATE TABLE import_upload (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  chunk_index integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (company_id, user_id, id, chunk_index),
  FOREIGN KEY (company_id, user_id) REFERENCES app_user
);
ALTER TABLE import_upload ALTER content SET STORAGE EXTERNAL;
CALL protect_tenant_table('import_upload');

CREATE TABLE import_job (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  created_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- The transaction that imports or undoes holds this advisory lock. A running job whose lock is
  -- free was rolled back.
  lock_key bigint NOT NULL,
  row_count integer NOT NULL,
  progress real NOT NULL DEFAULT 0,
  created integer NOT NULL DEFAULT 0,
  updated integer NOT NULL DEFAULT 0,
  unchanged integer NOT NULL DEFAULT 0,
  refused integer NOT NULL DEFAULT 0,
  customers_created integer NOT NULL DEFAULT 0,
  undone integer NOT NULL DEFAULT 0,
  kept integer NOT NULL DEFAULT 0,
  dry_run boolean NOT NULL,
  kind text NOT NULL,
  file_name text NOT NULL,
  status text NOT NULL DEFAULT 'running' CHECK (status IN ('running', 'done', 'failed')),
  undo_status text CHECK (undo_status IN ('running', 'done', 'failed')),
  failure text,
  notes json NOT NULL DEFAULT '[]',
  samples json NOT NULL DEFAULT '[]',
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES app_user
);
CREATE INDEX ON import_job (company_id, created_at, id);
CALL protect_tenant_table('import_job');

CREATE TABLE import_problem (
  company_id uuid NOT NULL,
  import_id uuid NOT NULL,
  row_number integer NOT NULL,
  message text, -- NULL on the header row, which is kept for the file of refused rows
  cells json NOT NULL,
  PRIMARY KEY (company_id, import_id, row_number),
  FOREIGN KEY (company_id, import_id) REFERENCES import_job ON DELETE CASCADE
);
CALL protect_tenant_table('import_problem');

-- What undo needs, as one document per batch of rows.
CREATE TABLE import_journal (
  company_id uuid NOT NULL,
  import_id uuid NOT NULL,
  batch_index integer NOT NULL,
  content json NOT NULL,
  PRIMARY KEY (company_id, import_id, batch_index),
  FOREIGN KEY (company_id, import_id) REFERENCES import_job ON DELETE CASCADE
);
CALL protect_tenant_table('import_journal');

-- The id that a record had in the system it was imported from.
CREATE TABLE source_link (
  company_id uuid NOT NULL,
  record_id uuid NOT NULL,
  import_id uuid NOT NULL,
  kind text COLLATE "C" NOT NULL,
  source text COLLATE "C" NOT NULL, -- folded
  source_id text COLLATE "C" NOT NULL,
  PRIMARY KEY (company_id, kind, source, source_id)
);
CALL protect_tenant_table('source_link');

-- True for a record that the undo of its import deleted. The row stays so that devices sync its deletion.
ALTER TABLE customer ADD is_undone boolean NOT NULL DEFAULT false;
ALTER TABLE opportunity ADD is_undone boolean NOT NULL DEFAULT false;

-- Deletes, in the given order, each user that no other row refers to. Returns the deleted ids.
CREATE FUNCTION delete_unused_users(user_ids uuid[]) RETURNS SETOF uuid LANGUAGE plpgsql AS $$
DECLARE user_id uuid;
BEGIN
  FOREACH user_id IN ARRAY user_ids LOOP
    BEGIN
      DELETE FROM app_user WHERE id = user_id;
      RETURN NEXT user_id;
    EXCEPTION WHEN foreign_key_violation THEN NULL;
    END;
  END LOOP;
END $$;
