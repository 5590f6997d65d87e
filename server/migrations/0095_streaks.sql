-- Both tables are worked out afresh from a rider's rides whenever those change.
CREATE TABLE streaks (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  region_code text,
  -- The run that ends on `last_ride_date`. Whether it still stands depends on the day it is read.
  latest integer NOT NULL,
  best integer NOT NULL,
  last_ride_date date
);
CREATE INDEX streaks_ranking ON streaks (region_code, last_ride_date, latest, user_id);

CREATE TABLE ride_totals (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  ride_count integer NOT NULL,
  distance_m bigint NOT NULL,
  moving_sec bigint NOT NULL,
  longest_ride_m bigint NOT NULL,
  full_ride_count integer NOT NULL,
  together_count integer NOT NULL
);
