CREATE TABLE hazards (
  id uuid PRIMARY KEY,
  -- An approved hazard outlives its reporter's account, as type and geometry only.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  type text NOT NULL CHECK (type IN ('accident_prone', 'pothole', 'safe_path')),
  geometry json NOT NULL,
  -- Around the geometry, with longitude as x.
  bounds box NOT NULL,
  note text NOT NULL DEFAULT '',
  photo_key uuid,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'retired')),
  reject_reason text,
  region_code text NOT NULL,
  place text NOT NULL,
  created_at timestamptz NOT NULL,
  reviewed_at timestamptz,
  retired_at timestamptz
);
CREATE INDEX hazards_bounds ON hazards USING gist (bounds) WHERE status = 'approved';
CREATE INDEX hazards_region ON hazards (region_code, created_at, id) INCLUDE (type) WHERE status = 'approved';
CREATE INDEX hazards_reporter ON hazards (reporter_id, created_at, id);
CREATE INDEX hazards_queue ON hazards (created_at, id) WHERE status = 'pending';
