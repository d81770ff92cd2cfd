-- Up Migration

-- Authors whose posts changed after they were last counted. It has no unique key, so that a write
-- never waits for a refresh and a refresh never removes the entry of an uncommitted write.
CREATE TABLE recount_queue (author_id uuid NOT NULL);
CREATE INDEX ON recount_queue (author_id);

-- The posts as `app_totals` last counted them, from which an author's old weights are subtracted.
CREATE TABLE counted_experiences (
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  partner_gender partner_gender NOT NULL,
  partner_age_band partner_age_band NOT NULL,
  outcome outcome,
  satisfaction smallint NOT NULL,
  app_group text NOT NULL,
  trouble_tags text[] NOT NULL
);
CREATE INDEX ON counted_experiences (author_id);
CREATE INDEX ON counted_experiences (created_at);

-- Sums of authors' weights, in fixed point so that subtraction is exact.
CREATE TABLE app_totals (
  -- 'all' in either column marks the totals that the column does not narrow.
  partner_gender text NOT NULL,
  partner_age_band text NOT NULL,
  app_group text NOT NULL,
  metric text NOT NULL,
  weight bigint NOT NULL,
  PRIMARY KEY (partner_gender, partner_age_band, app_group, metric)
) WITH (fillfactor = 50);

CREATE FUNCTION enqueue_recount() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO recount_queue SELECT author_id FROM content WHERE id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER recount_edited AFTER UPDATE OF
  app_group, partner_gender, partner_age_band, satisfaction, outcome, trouble_tags
  ON experiences FOR EACH ROW EXECUTE FUNCTION enqueue_recount();
CREATE TRIGGER recount_status AFTER UPDATE OF status ON content
  FOR EACH ROW WHEN (NEW.kind = 'experience') EXECUTE FUNCTION enqueue_recount();

CREATE FUNCTION enqueue_inserted_recounts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO recount_queue SELECT DISTINCT author_id FROM inserted_rows JOIN content USING (id);
  RETURN NULL;
END $$;
CREATE TRIGGER recount_inserted AFTER INSERT ON experiences REFERENCING NEW TABLE AS inserted_rows
  EXECUTE FUNCTION enqueue_inserted_recounts();
