CREATE TABLE sos_events (
  id uuid PRIMARY KEY,
  -- The order of arrival, which no phone's clock can upset.
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  trigger text NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  fix_at timestamptz,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE INDEX sos_events_user ON sos_events (user_id, arrival);

-- One message to one address. The contact is copied here, so that later messages go to the same person.
CREATE TABLE sos_notices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  sos_id uuid NOT NULL REFERENCES sos_events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  channel text NOT NULL,
  address text NOT NULL,
  name text NOT NULL,
  linked_user_id uuid REFERENCES users ON DELETE CASCADE,
  status text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (sos_id, channel, address, kind)
);
CREATE INDEX sos_notices_user ON sos_notices (user_id, status, created_at);
CREATE INDEX sos_notices_linked_user ON sos_notices (linked_user_id, created_at);
CREATE INDEX sos_notices_waiting ON sos_notices (created_at) WHERE status = 'waiting' AND channel <> 'app';

CREATE TABLE sos_rehearsals (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
