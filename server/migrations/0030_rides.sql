-- Places the zones that hide the ends of this rider's lines. Only the rider and the server know it.
ALTER TABLE users ADD COLUMN privacy_key uuid NOT NULL DEFAULT gen_random_uuid();

CREATE TABLE rides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  distance_m bigint NOT NULL,
  moving_sec bigint NOT NULL,
  avg_kmh double precision NOT NULL,
  max_kmh double precision NOT NULL,
  local_date date NOT NULL,
  zone_label text NOT NULL DEFAULT 'WIB',
  -- Null for a ride that starts outside Indonesia.
  region_code text,
  -- Why the ride earns no streak day or achievement. Null for one that counts.
  unranked_reason text,
  -- No foreign keys: a ride may be uploaded after its route or event has gone.
  route_id uuid,
  event_id uuid,
  collab_group_id uuid,
  tagged_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX rides_history ON rides (user_id, started_at, id);
CREATE INDEX rides_tagged_by ON rides (tagged_by) WHERE tagged_by IS NOT NULL;

CREATE TABLE ride_tracks (
  ride_id uuid PRIMARY KEY REFERENCES rides ON DELETE CASCADE,
  -- On a co-rider's copy this is the tagger, with whose account the track goes.
  recorded_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The chunks of a packed track, one a line.
  packed_points text NOT NULL,
  gaps jsonb NOT NULL,
  outline jsonb NOT NULL
);
-- Packed points barely compress, so trying would only cost time.
ALTER TABLE ride_tracks ALTER COLUMN packed_points SET STORAGE EXTERNAL;
CREATE INDEX ride_tracks_recorded_by ON ride_tracks (recorded_by);

-- Keeps a retried upload from bringing a deleted ride back.
CREATE TABLE deleted_rides (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX deleted_rides_user ON deleted_rides (user_id);
