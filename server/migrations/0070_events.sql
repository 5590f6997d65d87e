-- Warnings are not stored: they are compiled at each read, so they are never stale.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  starts_at timestamptz NOT NULL,
  region_code text,
  start_place text,
  length_m integer NOT NULL,
  pace_kmh double precision NOT NULL,
  route_polyline text NOT NULL,
  checkpoints jsonb NOT NULL,
  -- The route's turns and main-road stretches.
  road_facts jsonb NOT NULL,
  -- The admin's decision. "Cancelled" and "done" follow from `cancelled_at` and the clock.
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  reject_reason text,
  poster_key uuid,
  cancelled_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX events_requester ON events (requester_id);
CREATE INDEX events_upcoming ON events (region_code, starts_at, id) WHERE status = 'approved';
CREATE INDEX events_pending ON events (starts_at, id) WHERE status = 'pending';

CREATE TABLE event_members (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL,
  -- The keys of the warnings at the time of joining. Any other is new to this member.
  known_warnings jsonb NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX event_members_user ON event_members (user_id);
