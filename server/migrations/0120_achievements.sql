CREATE TABLE achievements (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code text NOT NULL,
  earned_at timestamptz NOT NULL,
  is_new boolean NOT NULL DEFAULT true,
  PRIMARY KEY (user_id, code)
);
