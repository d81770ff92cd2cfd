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

-- Kept posts still get replies and reactions, of which nobody is left to be told.
CREATE FUNCTION skip_deleted_recipient() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = NEW.recipient_id AND status = 'deleted';
  IF FOUND THEN RETURN NULL; END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER skip_deleted_recipient BEFORE INSERT ON inbox_entries FOR EACH ROW
  EXECUTE FUNCTION skip_deleted_recipient();

-- Column statistics would keep samples of erased values until the next ANALYZE.
ALTER TABLE accounts ALTER email SET STATISTICS 0;
ALTER TABLE users ALTER nickname SET STATISTICS 0, ALTER nickname_key SET STATISTICS 0;
ALTER TABLE content
  ALTER title SET STATISTICS 0, ALTER excerpt SET STATISTICS 0, ALTER body SET STATISTICS 0;
ALTER TABLE avatars ALTER image SET STATISTICS 0;
ALTER TABLE experiences ALTER app_name SET STATISTICS 0, ALTER other_app_key SET STATISTICS 0;
ALTER TABLE facet_bitmaps ALTER facet SET STATISTICS 0;
ALTER TABLE spots ALTER name_key SET STATISTICS 0;
ALTER TABLE reports ALTER note SET STATISTICS 0, ALTER reported_text SET STATISTICS 0;
ALTER TABLE push_devices ALTER token SET STATISTICS 0;
ALTER TABLE push_tickets ALTER token SET STATISTICS 0;
