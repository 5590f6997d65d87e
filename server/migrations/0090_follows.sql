CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_newest_followers ON follows (followee_id, created_at, follower_id);
CREATE INDEX follows_newest_followees ON follows (follower_id, created_at, followee_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);

-- Lets a count leave out the few accounts that await purging without visiting every other one.
CREATE INDEX users_hidden ON users (id) WHERE deleted_at IS NOT NULL;

-- Each way in which a rider's name may be begun. A search reads a short range, however many riders there are.
CREATE TABLE name_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  region_code text,
  key text COLLATE "C" NOT NULL,
  -- The characters in common with this rider's previous key, which a search of no more than that finds instead.
  shared_length integer NOT NULL
);
CREATE INDEX name_keys_user ON name_keys (user_id);
CREATE INDEX name_keys_anywhere ON name_keys (key, user_id) INCLUDE (shared_length);
CREATE INDEX name_keys_in_region ON name_keys (region_code, key, user_id) INCLUDE (shared_length);

CREATE INDEX rides_together ON rides (collab_group_id) WHERE collab_group_id IS NOT NULL;
