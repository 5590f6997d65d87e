CREATE TABLE secrets (
  name text PRIMARY KEY,
  value text NOT NULL
);

-- The columns and their order are those that rate-limiter-flexible expects.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE jobs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  payload jsonb NOT NULL,
  run_at timestamptz NOT NULL,
  attempt integer NOT NULL DEFAULT 0
);
CREATE INDEX jobs_due ON jobs (kind, run_at, id);

CREATE TABLE job_turns (
  kind text PRIMARY KEY,
  next_at timestamptz NOT NULL
);
