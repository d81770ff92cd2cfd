-- Up Migration

-- The folded title and body of each experience and question. It is apart from `content`, so that
-- replies and counter updates never touch the gram index.
CREATE TABLE search_documents (
  id bigint PRIMARY KEY REFERENCES content,
  folded_text text NOT NULL
);

-- The grams that start at each character. Kana, Latin letters and punctuation (below U+3400) form
-- few distinct bigrams, which select too many posts, so they also get trigrams.
CREATE FUNCTION split_grams(characters text[])
RETURNS TABLE (ordinal bigint, unigram text, bigram text, trigram text)
LANGUAGE sql IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT ordinal, head, head || middle,
    CASE WHEN greatest(head, middle, tail) COLLATE "C" < U&'\3400' THEN head || middle || tail END
  FROM unnest(characters, characters[2:], characters[3:])
    WITH ORDINALITY AS grams (head, middle, tail, ordinal);
END;

-- Keys are hashes: they compare faster, and GIN keeps a key after its last post is deleted.
CREATE FUNCTION get_document_keys(folded_text text) RETURNS integer[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
BEGIN ATOMIC
  SELECT array_remove(
    array_agg(hashtext(unigram)) || array_agg(hashtext(bigram)) || array_agg(hashtext(trigram)), NULL
  )
  FROM split_grams(string_to_array(folded_text, NULL));
END;

-- The longest gram at each character of each term. A post that contains the terms has all of them.
CREATE FUNCTION get_query_keys(terms text[]) RETURNS integer[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT array_agg(DISTINCT hashtext(coalesce(trigram, bigram, unigram)))
  FROM unnest(terms) AS term, split_grams(string_to_array(term, NULL))
  WHERE ordinal = 1 OR bigram IS NOT NULL;
END;

CREATE INDEX search_documents_keys ON search_documents
USING gin (get_document_keys(folded_text)) WITH (fastupdate = off);

-- Column statistics would keep samples of erased text. Without index statistics the planner takes
-- every key for selective, and so always uses the index.
ALTER TABLE search_documents ALTER folded_text SET STATISTICS 0;
ALTER INDEX search_documents_keys ALTER 1 SET STATISTICS 0;

CREATE FUNCTION delete_search_document() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_documents WHERE id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER delete_search_document AFTER UPDATE OF status ON content FOR EACH ROW
WHEN (NEW.status = 'deleted' AND NEW.parent_id IS NULL)
EXECUTE FUNCTION delete_search_document();

-- The content words of each question's title, for finding similar questions.
CREATE TABLE question_keywords (
  question_id bigint NOT NULL REFERENCES questions ON DELETE CASCADE,
  keyword text COLLATE "C" NOT NULL,
  PRIMARY KEY (question_id, keyword)
);
CREATE INDEX ON question_keywords (keyword, question_id);
ALTER TABLE question_keywords ALTER keyword SET STATISTICS 0;
