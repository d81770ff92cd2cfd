-- Up Migration

CREATE TYPE news_status AS ENUM ('draft', 'published');

CREATE TABLE news_items (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  status news_status NOT NULL,
  headline text NOT NULL,
  summary text NOT NULL,
  source_name text NOT NULL,
  url text NOT NULL CHECK (url ~ '^https?://'),
  url_key bytea NOT NULL CONSTRAINT news_items_url_key UNIQUE,
  -- The start of the feed's own description. Only moderators see it.
  feed_excerpt text NOT NULL DEFAULT '',
  published_at timestamptz NOT NULL,
  -- The paging cursor: the Unix time of `published_at`, followed by eight digits of `id`.
  sort_key bigint NOT NULL GENERATED ALWAYS AS (
    extract(epoch FROM published_at AT TIME ZONE 'UTC')::bigint * 100000000 + id % 100000000
  ) STORED,
  CONSTRAINT news_items_summary_check CHECK (status = 'draft' OR summary <> '')
);
CREATE UNIQUE INDEX ON news_items (status, sort_key);

-- Hashes of the URL and feed id of every article that has been a news item. They outlive the item,
-- so that a discarded article is not imported again.
CREATE TABLE known_articles (key bytea PRIMARY KEY);

-- The validators for each feed's next conditional request.
CREATE TABLE feed_validators (
  -- A hash of the feed's URL and the keywords, so that new keywords cause a full fetch.
  key bytea PRIMARY KEY,
  etag text,
  last_modified text
);
