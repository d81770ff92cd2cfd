-- Up Migration

CREATE TYPE question_category AS ENUM ('approach', 'messaging', 'apps', 'safety', 'other');

CREATE TABLE questions (
  id bigint PRIMARY KEY REFERENCES content,
  category question_category NOT NULL,
  -- Equals `content.reply_count = 0`. An index on that counter would slow down every reply.
  is_unanswered boolean NOT NULL DEFAULT true,
  helpful_reply_id bigint REFERENCES content
);
CREATE INDEX ON questions (category, id);
CREATE INDEX ON questions (is_unanswered, id);
CREATE INDEX ON questions (category, is_unanswered, id);

-- One row for each flip of `is_unanswered`, so that later pages can keep the first page's order.
CREATE TABLE question_state_changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  question_id bigint NOT NULL REFERENCES content
);

CREATE FUNCTION record_question_state() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE questions SET is_unanswered = (NEW.reply_count = 0) WHERE id = NEW.id;
  INSERT INTO question_state_changes (question_id) VALUES (NEW.id);
  RETURN NULL;
END
$$;

CREATE TRIGGER record_question_state AFTER UPDATE OF reply_count ON content FOR EACH ROW
WHEN (NEW.kind = 'question' AND (OLD.reply_count = 0) <> (NEW.reply_count = 0))
EXECUTE FUNCTION record_question_state();
