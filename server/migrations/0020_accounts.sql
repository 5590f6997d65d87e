CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE,
  email text UNIQUE,
  display_name text,
  region_code text,
  language text NOT NULL DEFAULT 'id',
  created_at timestamptz NOT NULL,
  -- Set when deletion is requested. The account is hidden from then on, until it is purged.
  deleted_at timestamptz
);

CREATE TABLE emergency_contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  phone text NOT NULL,
  email text
);
CREATE INDEX emergency_contacts_phone ON emergency_contacts (phone);
CREATE INDEX emergency_contacts_email ON emergency_contacts (email);

CREATE TABLE sign_in_codes (
  address_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Rises with each refresh. `seen_generation` is the newest one that the device has shown it received.
  generation integer NOT NULL DEFAULT 0,
  seen_generation integer NOT NULL DEFAULT 0,
  rotated_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
