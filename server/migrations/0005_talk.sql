-- Up Migration

CREATE TYPE genre_icon AS ENUM (
  'palette', 'utensils', 'plane', 'briefcase', 'compass', 'moon',
  'music', 'book', 'film', 'paw', 'leaf', 'sparkles'
);

CREATE TABLE talk_genres (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL CONSTRAINT talk_genres_name_key UNIQUE,
  name_en text NOT NULL,
  icon genre_icon NOT NULL,
  position integer NOT NULL
);

CREATE TABLE talk_topics (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  genre_id bigint NOT NULL REFERENCES talk_genres ON DELETE CASCADE,
  text text NOT NULL,
  text_en text NOT NULL,
  position integer NOT NULL
);
-- Hashed, because the longest text exceeds the size limit of a B-tree entry.
CREATE UNIQUE INDEX talk_topics_text_key ON talk_topics (genre_id, md5(text));

-- Each edit replaces the revision, which tells devices to download the library again.
CREATE TABLE talk_revision (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  revision uuid NOT NULL
);
INSERT INTO talk_revision (revision) VALUES (gen_random_uuid());
