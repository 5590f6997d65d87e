CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The rider whose profile or Story is reported.
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Not a reference, because a report outlasts its Story.
  story_id uuid,
  reason text NOT NULL,
  note text NOT NULL,
  status text NOT NULL DEFAULT 'pending',
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX reports_once ON reports (reporter_id, coalesce(story_id, user_id)) WHERE status = 'pending';
CREATE INDEX reports_by_reporter ON reports (reporter_id, story_id);
CREATE INDEX reports_of_user ON reports (user_id);
CREATE INDEX reports_of_story ON reports (story_id) WHERE status = 'pending';
CREATE INDEX reports_queue ON reports (created_at, id) WHERE status = 'pending';
