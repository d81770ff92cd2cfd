-- Up Migration

CREATE TYPE partner_gender AS ENUM ('female', 'male', 'other', 'noAnswer');
CREATE TYPE partner_age_band AS ENUM ('18-19', '20-24', '25-29', '30-34', '35-39', '40-49', '50+');
CREATE TYPE reaction_kind AS ENUM ('like', 'laugh', 'empathy', 'cheer');

CREATE TABLE experiences (
  id bigint PRIMARY KEY REFERENCES content,
  app_name text NOT NULL,
  -- `app_name` for an app in the catalog, and 'other' for the rest.
  app_group text NOT NULL,
  -- The folded `app_name` of an app outside the catalog.
  other_app_key text,
  partner_gender partner_gender NOT NULL,
  partner_age_band partner_age_band NOT NULL,
  satisfaction smallint NOT NULL CHECK (satisfaction BETWEEN 1 AND 5),
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  laugh_count integer NOT NULL DEFAULT 0 CHECK (laugh_count >= 0),
  empathy_count integer NOT NULL DEFAULT 0 CHECK (empathy_count >= 0),
  cheer_count integer NOT NULL DEFAULT 0 CHECK (cheer_count >= 0),
  reaction_version integer NOT NULL DEFAULT 0
);
CREATE INDEX ON experiences (app_group, id);
CREATE INDEX ON experiences (satisfaction, id);
CREATE INDEX ON experiences (app_group, satisfaction, id);
CREATE INDEX ON experiences (other_app_key, id) WHERE other_app_key IS NOT NULL;

CREATE TABLE reactions (
  experience_id bigint NOT NULL REFERENCES experiences ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  kind reaction_kind NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (experience_id, user_id, kind)
);
CREATE INDEX ON reactions (user_id, kind, id);
