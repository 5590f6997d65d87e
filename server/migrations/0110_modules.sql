-- In both tables, `is_edited` marks an admin's work, which the bundled lessons of a later release leave alone.
CREATE TABLE modules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  topic text NOT NULL UNIQUE,
  audience text NOT NULL,
  -- The place of a bundled lesson in the list. Null for one that an admin added.
  position integer,
  is_edited boolean NOT NULL DEFAULT false
);

CREATE TABLE module_texts (
  module_id uuid NOT NULL REFERENCES modules ON DELETE CASCADE,
  language text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  quiz jsonb NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  is_edited boolean NOT NULL DEFAULT false,
  PRIMARY KEY (module_id, language)
);

CREATE TABLE quiz_results (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  module_id uuid NOT NULL REFERENCES modules ON DELETE CASCADE,
  score integer NOT NULL,
  total integer NOT NULL,
  taken_at timestamptz NOT NULL
);
CREATE INDEX quiz_results_user ON quiz_results (user_id, module_id);
CREATE INDEX quiz_results_module ON quiz_results (module_id);
