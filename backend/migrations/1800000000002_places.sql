CREATE EXTENSION IF NOT EXISTS unaccent;

-- Normalises both the index and the query: lower case, no accents, and one space for each run of
-- punctuation or symbols. The ranges are explicit because [:alnum:] depends on the locale.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN btrim(regexp_replace(
  lower(unaccent('unaccent', normalize(input, NFKD))) COLLATE "C",
  '[\u0001-/:-`{-\u00bf\u02b9-\u02ff\u2000-\u2bff\u3000-\u3004\ufe00-\ufe0f\U0001f000-\U0001faff]+',
  ' ', 'g'
));

-- One key from each word to the end, without spaces: 'l hospitalet' gives {lhospitalet,hospitalet}.
-- A prefix search on these keys matches any word, however the query spaces or punctuates it.
CREATE FUNCTION list_search_keys(normalized_text text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  words text[] := string_to_array(normalized_text, ' ');
  keys text[] := '{}';
BEGIN
  FOR word_index IN 1..cardinality(words) LOOP
    keys := keys || array_to_string(words[word_index:], '');
  END LOOP;
  RETURN keys;
END $$;

CREATE TABLE places (
  id text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('city', 'municipality', 'province', 'locality')),
  region text NOT NULL,
  country_code text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  timezone text NOT NULL,
  population integer NOT NULL,
  -- Set only for a town that can be a course's municipality: the province that the course gets.
  course_province text,
  -- The GeoNames code of the first-level division, such as AZ.
  region_code text NOT NULL,
  -- The normalised words that may follow the name in a query, with a space at both ends.
  qualifiers text COLLATE "C" NOT NULL,
  -- A hash of the imported values, by which a re-import skips unchanged places.
  checksum text NOT NULL
);

-- No foreign key: its checks would double the import time, and one function writes both tables.
CREATE TABLE place_search_keys (
  key text COLLATE "C" NOT NULL,
  -- 4 points per factor of ten in population, less a penalty for a secondary name.
  weight smallint NOT NULL CHECK (weight BETWEEN 0 AND 31),
  is_alternate boolean NOT NULL,
  place_id text COLLATE "C" NOT NULL
);

CREATE INDEX place_search_keys_key_index ON place_search_keys (key);
-- Only this index supports ~>=~ and ~<~, so the planner cannot pick the other for a prefix search.
CREATE INDEX place_search_keys_weight_index ON place_search_keys (weight, key text_pattern_ops);

ALTER TABLE courses ADD COLUMN search_keys tsvector GENERATED ALWAYS AS (
  array_to_tsvector(list_search_keys(normalize_search_text(name)))
) STORED;

-- Without fastupdate, a search never has to scan a list of pending entries.
CREATE INDEX courses_search_keys_index ON courses USING gin (search_keys) WITH (fastupdate = off);
