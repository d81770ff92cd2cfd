-- Up Migration

-- Keyed hashes of the addresses of accounts that were deleted while suspended.
CREATE TABLE retained_suspensions (
  email_hash text PRIMARY KEY,
  reason report_reason NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Deleted users whose activity is still being erased. A job resumes the erasure after a crash.
CREATE TABLE pending_erasures (
  user_id uuid PRIMARY KEY REFERENCES users,
  includes_content boolean NOT NULL
);

-- Waits for a deletion in progress. A later deletion waits for the caller's transaction.
CREATE FUNCTION is_deleted_user(user_id uuid) RETURNS boolean LANGUAGE plpgsql STRICT AS $$
BEGIN
  RETURN (SELECT status = 'deleted' FROM users WHERE id = user_id FOR KEY SHARE);
END $$;

CREATE FUNCTION reject_deleted_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING CONSTRAINT = 'user_not_deleted';
END $$;

-- A request that was authenticated before a deletion must not add rows behind the erasure.
CREATE TRIGGER reject_deleted_user BEFORE INSERT ON content FOR EACH ROW
  WHEN (is_deleted_user(NEW.author_id)) EXECUTE FUNCTION reject_deleted_user();
CREATE TRIGGER reject_deleted_user BEFORE INSERT ON reactions FOR EACH ROW
  WHEN (is_deleted_user(NEW.user_id)) EXECUTE FUNCTION reject_deleted_user();
CREATE TRIGGER reject_deleted_user BEFORE INSERT ON spot_likes FOR EACH ROW
  WHEN (is_deleted_user(NEW.user_id)) EXECUTE FUNCTION reject_deleted_user();
CREATE TRIGGER reject_deleted_user BEFORE INSERT ON blocks FOR EACH ROW
  WHEN (is_deleted_user(NEW.blocker_id)) EXECUTE FUNCTION reject_deleted_user();
CREATE TRIGGER reject_deleted_user BEFORE INSERT ON reports FOR EACH ROW
  WHEN (is_deleted_user(NEW.reporter_id)) EXECUTE FUNCTION reject_deleted_user();

-- For the data export.
CREATE INDEX ON moderation_log (affected_user_id);
