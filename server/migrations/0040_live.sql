-- Half of each page stays free and no index covers the position, so that its updates stay within the page.
CREATE TABLE live_shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  slug text NOT NULL UNIQUE,
  started_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  active boolean NOT NULL DEFAULT true,
  last_lat double precision,
  last_lng double precision,
  accuracy_m double precision,
  -- The time of the last fix by the server's clock, and by the phone's.
  last_at timestamptz,
  phone_at timestamptz,
  heard_at timestamptz
) WITH (fillfactor = 50);
CREATE INDEX live_shares_user ON live_shares (user_id);
CREATE UNIQUE INDEX live_shares_running ON live_shares (user_id) WHERE active;
