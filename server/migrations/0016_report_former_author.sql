-- Up Migration

-- The member who added a reported spot that has since lost its author. Erased with `reported_text`.
ALTER TABLE reports ADD COLUMN former_author_id uuid REFERENCES users;
