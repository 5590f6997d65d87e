CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  polyline text NOT NULL,
  length_m integer NOT NULL,
  share_slug text UNIQUE,
  shows_ends boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX routes_owner ON routes (owner_id, created_at, id);
