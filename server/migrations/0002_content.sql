-- Up Migration

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  id bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TYPE content_kind AS ENUM ('experience', 'reply', 'question', 'spot', 'spotComment');
CREATE TYPE content_status AS ENUM ('visible', 'hidden', 'deleted');

-- Everything that members write. A kind with more fields adds a table that shares this key.
CREATE TABLE content (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind content_kind NOT NULL,
  author_id uuid REFERENCES users,
  parent_id bigint REFERENCES content,
  status content_status NOT NULL DEFAULT 'visible',
  -- The rule named by the latest hide. It is read only while `status` is 'hidden'.
  hidden_reason report_reason,
  version integer NOT NULL DEFAULT 1,
  reply_count integer NOT NULL DEFAULT 0 CHECK (reply_count >= 0),
  reply_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  idempotency_key text,
  request_hash bytea,
  title text,
  excerpt text NOT NULL,
  body text NOT NULL,
  CONSTRAINT content_idempotency_unique UNIQUE (author_id, idempotency_key),
  CHECK ((kind IN ('reply', 'spotComment')) = (parent_id IS NOT NULL)),
  -- Only a spot can stay without attribution.
  CHECK (author_id IS NOT NULL OR kind = 'spot'),
  CHECK (status <> 'deleted' OR (title IS NULL AND excerpt = '' AND body = ''))
);
CREATE INDEX ON content (author_id, kind, id);
CREATE INDEX ON content (parent_id, id) WHERE parent_id IS NOT NULL;
