-- Up Migration

CREATE INDEX ON users (id) WHERE role = 'moderator';

CREATE TYPE report_status AS ENUM ('open', 'dismissed', 'actioned');

CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Null for a flag of the think-twice classifier, which never counts toward an automatic hide.
  reporter_id uuid REFERENCES users,
  content_id bigint REFERENCES content,
  user_id uuid REFERENCES users,
  target_id text NOT NULL GENERATED ALWAYS AS (coalesce(content_id::text, user_id::text)) STORED,
  reason report_reason NOT NULL,
  -- Both texts are erased 90 days after `resolved_at`.
  note text,
  reported_text text,
  status report_status NOT NULL DEFAULT 'open',
  created_at timestamptz NOT NULL,
  resolved_by uuid REFERENCES users,
  resolved_at timestamptz,
  UNIQUE (reporter_id, target_id),
  CHECK (num_nonnulls(content_id, user_id) = 1),
  CHECK ((status = 'open') = (resolved_at IS NULL))
);
CREATE INDEX ON reports (target_id, id);
CREATE INDEX ON reports (resolved_at) WHERE reported_text IS NOT NULL;
CREATE UNIQUE INDEX ON reports (target_id, reason) WHERE reporter_id IS NULL AND status = 'open';

-- One row for each target that has an open row in `reports`.
CREATE TABLE review_queue (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  content_id bigint REFERENCES content,
  user_id uuid REFERENCES users,
  target_id text NOT NULL UNIQUE
    GENERATED ALWAYS AS (coalesce(content_id::text, user_id::text)) STORED,
  is_auto_hidden boolean NOT NULL DEFAULT false,
  has_personal_info boolean NOT NULL,
  -- Priority, then age, as one bigint, so that one index serves the order and the page cursor.
  sort_key bigint NOT NULL UNIQUE GENERATED ALWAYS AS (
    id + CASE WHEN is_auto_hidden OR has_personal_info THEN 0 ELSE 100000000000000000 END
  ) STORED,
  opened_at timestamptz NOT NULL,
  -- When the row calls for a digest e-mail. Null once its wait has been announced.
  digest_due_at timestamptz,
  CHECK (num_nonnulls(content_id, user_id) = 1)
);
CREATE INDEX ON review_queue (digest_due_at);

CREATE TYPE log_action AS ENUM (
  'dismiss', 'hide', 'restore', 'suspend', 'unsuspend', 'resetNickname', 'resetAvatar',
  'autoHide', 'dismissReporter', 'grantModerator', 'revokeModerator',
  'create', 'edit', 'delete', 'publish', 'unpublish', 'reorder', 'feature', 'unfeature'
);
CREATE TYPE log_target_type AS ENUM (
  'experience', 'reply', 'question', 'spot', 'spotComment', 'user', 'news', 'talkGenre', 'talkTopic'
);

-- Append-only. It holds ids and enum values alone, so deleting an account needs no change here.
CREATE TABLE moderation_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Null for an automatic hide and for the server command.
  moderator_id uuid REFERENCES users,
  action log_action NOT NULL,
  target_type log_target_type NOT NULL,
  -- Null for an action on a whole list.
  target_id text,
  -- The target user, or the author of the target content.
  affected_user_id uuid REFERENCES users,
  reason report_reason,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON moderation_log (action, id);
