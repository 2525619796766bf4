-- Up Migration

-- Lower-case words without accents. Queries are folded in the same way by src/vocabulary/foldText.ts.
CREATE FUNCTION to_search_vector(content text) RETURNS tsvector
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_tsvector('simple', regexp_replace(
  lower(unaccent(regexp_replace(normalize(content, NFKD), '[\u0300-\u036f]', '', 'g'))),
  '[^[:alnum:]]+', ' ', 'g'
));

-- What the feed, search and the map show to a guest.
CREATE VIEW listable_notices AS
SELECT notice.id AS notice_id, notice.poster_id, notice.category, point(notice.lng, notice.lat) AS location,
  notice.created_at, to_search_vector(concat_ws(' ', notice.title, notice.business_name, notice.body)) AS search_vector
FROM notices notice JOIN profiles poster ON poster.id = notice.poster_id
WHERE notice.status = 'Active' AND poster.deleted_at IS NULL AND poster.suspended_at IS NULL;

-- The rows of listable_notices, kept current by the triggers below.
-- Votes rewrite a notice but not its listing, so scans of this table stay index-only.
CREATE TABLE listings (
  notice_id uuid PRIMARY KEY,
  poster_id uuid NOT NULL,
  category text NOT NULL,
  location point NOT NULL,
  created_at timestamptz(3) NOT NULL,
  search_vector tsvector NOT NULL,
  -- The number of the map's age limits (src/map/ageBrackets.ts) that the notice has passed. A job advances it.
  age_bracket smallint NOT NULL DEFAULT 0
) WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
CREATE INDEX listings_poster_index ON listings (poster_id);
CREATE INDEX listings_location_index ON listings USING gist (location, created_at) INCLUDE (notice_id, poster_id, category);
-- For a filter on the category. With box(location), a query names the index that it means; the planner rates both alike.
CREATE INDEX listings_category_index ON listings USING gist (category, box(location), created_at)
INCLUDE (notice_id, poster_id, location);

-- Serializes the writers of listings and of its rollups. A transaction takes it after all of its other locks.
CREATE FUNCTION lock_listings() RETURNS void
LANGUAGE sql
RETURN pg_advisory_xact_lock('listings'::regclass::bigint);

CREATE FUNCTION refresh_notice_listing() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_listings();
  DELETE FROM listings WHERE notice_id = OLD.id;
  INSERT INTO listings SELECT * FROM listable_notices WHERE notice_id = NEW.id ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE FUNCTION refresh_poster_listings() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_listings();
  DELETE FROM listings WHERE poster_id = NEW.id;
  INSERT INTO listings SELECT * FROM listable_notices WHERE poster_id = NEW.id;
  RETURN NULL;
END $$;

-- Deferred to the commit, so that the lock is held briefly and cannot be part of a deadlock.
CREATE CONSTRAINT TRIGGER notices_insert_listing AFTER INSERT ON notices
INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.status = 'Active')
EXECUTE FUNCTION refresh_notice_listing();

CREATE CONSTRAINT TRIGGER notices_update_listing AFTER UPDATE ON notices
INITIALLY DEFERRED FOR EACH ROW WHEN (
  'Active' IN (OLD.status, NEW.status)
  AND (OLD.status, OLD.poster_id, OLD.category, OLD.lat, OLD.lng, OLD.created_at, OLD.title, OLD.business_name, OLD.body)
  IS DISTINCT FROM
  (NEW.status, NEW.poster_id, NEW.category, NEW.lat, NEW.lng, NEW.created_at, NEW.title, NEW.business_name, NEW.body)
)
EXECUTE FUNCTION refresh_notice_listing();

CREATE CONSTRAINT TRIGGER notices_delete_listing AFTER DELETE ON notices
INITIALLY DEFERRED FOR EACH ROW WHEN (OLD.status = 'Active')
EXECUTE FUNCTION refresh_notice_listing();

CREATE CONSTRAINT TRIGGER profiles_update_listings AFTER UPDATE ON profiles
INITIALLY DEFERRED FOR EACH ROW WHEN ((OLD.deleted_at, OLD.suspended_at) IS DISTINCT FROM (NEW.deleted_at, NEW.suspended_at))
EXECUTE FUNCTION refresh_poster_listings();

-- Search

-- The index of the 0.2° band that holds a latitude or longitude.
CREATE FUNCTION get_search_band(degrees float8) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(degrees * 5);

-- Prefixes each word with the bands of its position ('95,237,barista'), so that a search reads only local entries.
CREATE FUNCTION localize_vector(words tsvector, location point) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT get_search_band(location[0])::text || ',' || get_search_band(location[1])::text || ',' || word
  FROM unnest(tsvector_to_array(words)) word
));

-- Returns the counterparts of a query for every pair of bands in an area. A phrase becomes a conjunction,
-- so the caller must also test the original query. area[1] is the lower left corner.
-- Not IMMUTABLE, or the planner would evaluate it even for a search that never needs it.
CREATE FUNCTION localize_query(query tsquery, area box) RETURNS tsquery[]
LANGUAGE sql STABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT regexp_replace(replace(query::text, '<->', '&'), '''([^'']+)''', format('''%s,%s,\1''', x, y), 'g')::tsquery
  FROM generate_series(get_search_band((area[1])[0]), get_search_band((area[0])[0])) x,
    generate_series(get_search_band((area[1])[1]), get_search_band((area[0])[1])) y
);

CREATE INDEX listings_search_index ON listings USING gin (localize_vector(search_vector, location)) WITH (fastupdate = off);

-- The dictionary for typo correction. A word leaves it with the last listing that contains it.
CREATE TABLE search_words (
  word text COLLATE "C" PRIMARY KEY,
  listing_count integer NOT NULL
);

-- The trigger's argument is 1 when the rows of changed_listings are added, and -1 when they are removed.
CREATE FUNCTION count_search_words() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  unused_words text[];
BEGIN
  WITH counted AS (
    INSERT INTO search_words
    SELECT word, count(*) * TG_ARGV[0]::integer
    FROM changed_listings, unnest(tsvector_to_array(search_vector)) word
    WHERE word ~ '^[a-z]{3,30}$' GROUP BY word
    ON CONFLICT (word) DO UPDATE SET listing_count = search_words.listing_count + excluded.listing_count
    RETURNING *
  )
  SELECT array_agg(word) INTO unused_words FROM counted WHERE listing_count <= 0;
  DELETE FROM search_words WHERE word = ANY(unused_words);
  RETURN NULL;
END $$;

CREATE TRIGGER listings_insert_words AFTER INSERT ON listings REFERENCING NEW TABLE AS changed_listings
EXECUTE FUNCTION count_search_words(1);
CREATE TRIGGER listings_delete_words AFTER DELETE ON listings REFERENCING OLD TABLE AS changed_listings
EXECUTE FUNCTION count_search_words('-1');

-- Map

CREATE INDEX listings_age_index ON listings (age_bracket, created_at) INCLUDE (location, poster_id, category);

-- The listings, counted on grids from 32° (level -5) to 1/64° (level 6). A cell's side is 2^-level degrees.
CREATE TABLE map_cells (
  level smallint NOT NULL,
  x integer NOT NULL,
  y integer NOT NULL,
  age_bracket smallint NOT NULL,
  category text NOT NULL,
  listing_count integer NOT NULL,
  lng_sum float8 NOT NULL,
  lat_sum float8 NOT NULL,
  PRIMARY KEY (level, x, y, age_bracket, category)
);

-- Takes the same argument as count_search_words.
CREATE FUNCTION count_map_cells() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  factor integer := TG_ARGV[0];
  empty_rows tid[];
BEGIN
  WITH counted AS (
    INSERT INTO map_cells
    SELECT level, floor(location[0] * 2 ^ level), floor(location[1] * 2 ^ level), age_bracket, category,
      count(*) * factor, sum(location[0]) * factor, sum(location[1]) * factor
    FROM changed_listings, generate_series(-5, 6) level GROUP BY 1, 2, 3, 4, 5
    ON CONFLICT (level, x, y, age_bracket, category) DO UPDATE SET
      listing_count = map_cells.listing_count + excluded.listing_count,
      lng_sum = map_cells.lng_sum + excluded.lng_sum,
      lat_sum = map_cells.lat_sum + excluded.lat_sum
    RETURNING ctid, listing_count
  )
  SELECT array_agg(ctid) INTO empty_rows FROM counted WHERE listing_count <= 0;
  DELETE FROM map_cells WHERE ctid = ANY(empty_rows);
  RETURN NULL;
END $$;

CREATE TRIGGER listings_insert_cells AFTER INSERT ON listings REFERENCING NEW TABLE AS changed_listings
EXECUTE FUNCTION count_map_cells(1);
CREATE TRIGGER listings_delete_cells AFTER DELETE ON listings REFERENCING OLD TABLE AS changed_listings
EXECUTE FUNCTION count_map_cells('-1');
CREATE TRIGGER listings_update_new_cells AFTER UPDATE ON listings REFERENCING NEW TABLE AS changed_listings
EXECUTE FUNCTION count_map_cells(1);
CREATE TRIGGER listings_update_old_cells AFTER UPDATE ON listings REFERENCING OLD TABLE AS changed_listings
EXECUTE FUNCTION count_map_cells('-1');

INSERT INTO listings SELECT * FROM listable_notices;
