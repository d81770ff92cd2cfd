-- Up Migration

CREATE TYPE spot_category AS ENUM ('cafe', 'restaurant', 'activity', 'scenery', 'bar');

-- The name is `content.title` and the address is `content.body`.
CREATE TABLE spots (
  id bigint PRIMARY KEY REFERENCES content,
  -- The folded name.
  name_key text NOT NULL,
  category spot_category NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  featured boolean NOT NULL DEFAULT false,
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  like_version integer NOT NULL DEFAULT 0
);
-- A box with few spots is read by position and sorted. One with many is read in order of rank.
CREATE INDEX spots_position_index ON spots USING gist (point(lng, lat))
  INCLUDE (lat, lng, category, featured, like_count, id);
CREATE INDEX spots_rank_index ON spots (featured, like_count, id) INCLUDE (lat, lng, category);

CREATE TABLE spot_likes (
  spot_id bigint NOT NULL REFERENCES spots ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (spot_id, user_id)
);
CREATE INDEX ON spot_likes (user_id);
