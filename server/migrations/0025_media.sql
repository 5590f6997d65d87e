CREATE TABLE media (
  key uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Names the files. A key can be uploaded again once discarded, and a late sweep must not hit the new files.
  file_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  -- The row is written before its files, so that the sweep finds what a crash leaves behind.
  is_stored boolean NOT NULL DEFAULT false,
  width integer NOT NULL,
  height integer NOT NULL,
  kind text,
  record_id uuid,
  -- From this time nobody can see it, and the sweep erases it.
  discard_at timestamptz
);
CREATE INDEX media_user ON media (user_id);
CREATE INDEX media_record ON media (record_id);
CREATE INDEX media_discard ON media (discard_at) WHERE discard_at IS NOT NULL;
