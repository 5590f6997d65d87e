CREATE TABLE stories (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  media_key uuid NOT NULL,
  caption text NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX stories_of_author ON stories (user_id, expires_at) INCLUDE (id, created_at);
CREATE INDEX stories_expiry ON stories (expires_at);

CREATE TABLE story_views (
  viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  story_id uuid NOT NULL REFERENCES stories ON DELETE CASCADE,
  viewed_at timestamptz NOT NULL,
  PRIMARY KEY (viewer_id, story_id)
);
CREATE INDEX story_views_latest ON story_views (story_id, viewed_at, viewer_id);

-- Only the id is left of a Story that has ended, so that a phone's late retry cannot post it again.
CREATE TABLE ended_stories (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  ended_at timestamptz NOT NULL
);
CREATE INDEX ended_stories_user ON ended_stories (user_id);
CREATE INDEX ended_stories_age ON ended_stories (ended_at);
