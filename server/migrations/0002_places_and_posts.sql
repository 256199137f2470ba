-- Up Migration

-- A point on the unit sphere. Straight lines between these sort as distances over the ground do,
-- and an index finds the nearest exactly, where geography's must look again at far-off rows.
CREATE FUNCTION on_globe(lat double precision, lon double precision) RETURNS cube
  IMMUTABLE PARALLEL SAFE
  RETURN cube(ARRAY[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)]);

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  -- Everything the place is found by, from core's foldNames.
  folded_name text NOT NULL,
  other_names text[] NOT NULL DEFAULT '{}',
  category text,
  street text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  geog geography NOT NULL GENERATED ALWAYS AS (ST_MakePoint(lon, lat)::geography) STORED,
  polygon jsonb CHECK (jsonb_array_length(polygon -> 'coordinates' -> 0) BETWEEN 4 AND 21),
  provider_ref text UNIQUE,
  -- A merged place stays, so that its id still works. It points at a place that is not merged.
  merged_into uuid REFERENCES places CHECK (merged_into <> id),
  created_by uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX places_search ON places
  USING gist (on_globe(lat, lon), folded_name gist_trgm_ops (siglen = 512))
  WHERE merged_into IS NULL;
CREATE INDEX places_by_creator ON places (created_by) WHERE created_by IS NOT NULL;
CREATE INDEX places_by_merge ON places (merged_into) WHERE merged_into IS NOT NULL;

CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, place_id)
);
CREATE INDEX follows_by_place ON follows (place_id, user_id);

CREATE TYPE post_kind AS ENUM ('question', 'psa', 'event');
CREATE TYPE psa_category AS ENUM
  ('sale', 'closure', 'hazard', 'lost_found', 'lineup', 'event', 'other');
-- Hidden by reports, removed by a moderator, or deleted by the author. A deleted item keeps its
-- row, without the text, so that a late repeat of its creation cannot bring it back.
CREATE TYPE visibility AS ENUM ('visible', 'hidden', 'removed', 'deleted');

-- A post's status is worked out when it is read, from visibility, expires_at and resolved.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  kind post_kind NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  place_id uuid NOT NULL REFERENCES places,
  -- The place's point, copied so that the map needs no join.
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  -- PostgreSQL's own point, which an index can return exactly. Its index arithmetic underflows
  -- on numbers that are all but zero.
  spot point NOT NULL GENERATED ALWAYS AS (point(
    CASE WHEN abs(lon) < 1e-100 THEN 0 ELSE lon END,
    CASE WHEN abs(lat) < 1e-100 THEN 0 ELSE lat END
  )) STORED,
  body text NOT NULL DEFAULT '',
  title text,
  psa_category psa_category,
  quick_question text,
  live_only boolean NOT NULL DEFAULT false,
  starts_at timestamptz(3),
  ends_at timestamptz(3),
  expires_at timestamptz(3) NOT NULL,
  resolved boolean NOT NULL DEFAULT false,
  confirmed_at timestamptz(3),
  reported_gone boolean NOT NULL DEFAULT false,
  visibility visibility NOT NULL DEFAULT 'visible',
  moderation jsonb,
  -- Cleared once no time filter can match. It keeps indexes small; no result depends on it.
  on_map boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  CONSTRAINT question_fields CHECK (
    kind = 'question' OR (quick_question IS NULL AND NOT live_only AND NOT resolved)
  ),
  CONSTRAINT psa_fields CHECK (
    (kind = 'psa') = (psa_category IS NOT NULL)
    AND (kind = 'psa' OR (confirmed_at IS NULL AND NOT reported_gone))
  ),
  CONSTRAINT event_fields CHECK (
    (kind = 'event') = (title IS NOT NULL)
    AND (kind = 'event') = (starts_at IS NOT NULL)
    AND (ends_at IS NULL OR (kind = 'event' AND ends_at > starts_at))
  )
);
-- The map is read from its index alone only where a vacuum has followed the last write. By
-- default, that waits until a fifth of all posts ever made have changed.
ALTER TABLE posts SET (
  autovacuum_vacuum_scale_factor = 0.002,
  autovacuum_vacuum_insert_scale_factor = 0.002
);
CREATE INDEX posts_on_map ON posts USING gist (spot)
  INCLUDE (id, author_id, created_at, starts_at, expires_at, kind, resolved, reported_gone)
  WHERE on_map AND visibility = 'visible';
CREATE INDEX events_on_map ON posts USING gist (spot) INCLUDE (id, author_id, starts_at, expires_at)
  WHERE on_map AND visibility = 'visible' AND kind = 'event';
CREATE INDEX posts_by_place ON posts (place_id, created_at, id);
CREATE INDEX posts_by_author ON posts (author_id, created_at, id);
CREATE INDEX questions_by_place ON posts (place_id, expires_at) WHERE on_map AND kind = 'question';

CREATE TABLE answers (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  body text NOT NULL DEFAULT '',
  quick_answer text,
  is_live boolean NOT NULL DEFAULT false,
  verified_lat double precision,
  verified_lon double precision,
  tip_count integer NOT NULL DEFAULT 0 CHECK (tip_count >= 0),
  -- What the answer and its tips have earned the author, to be given back if it goes.
  points integer NOT NULL DEFAULT 0 CHECK (points >= 0),
  visibility visibility NOT NULL DEFAULT 'visible',
  moderation jsonb,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  CONSTRAINT says_something CHECK (body <> '' OR quick_answer IS NOT NULL OR visibility = 'deleted'),
  CONSTRAINT only_live_answers_have_a_fix CHECK (
    (verified_lat IS NULL) = (verified_lon IS NULL) AND (is_live OR verified_lat IS NULL)
  )
);
CREATE INDEX answers_by_post ON answers (post_id, created_at) INCLUDE (author_id, visibility);
CREATE INDEX answers_by_author ON answers (author_id, post_id);
CREATE INDEX answers_with_a_fix ON answers (created_at) WHERE verified_lat IS NOT NULL;

CREATE TABLE tips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  from_user uuid NOT NULL REFERENCES users,
  answer_id uuid NOT NULL REFERENCES answers ON DELETE CASCADE,
  amount integer NOT NULL DEFAULT 1 CHECK (amount = 1),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (answer_id, from_user)
);
CREATE INDEX tips_by_giver ON tips (from_user);

CREATE TABLE me_toos (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX me_toos_by_user ON me_toos (user_id, post_id);

-- Each person's latest word on a PSA, from its last confirmation on.
CREATE TABLE sightings (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('there', 'gone')),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX sightings_by_user ON sightings (user_id);

CREATE TYPE photo_owner AS ENUM ('post', 'answer');

-- With no owner, a photo waits to be attached. With an owner and no position, it was taken off.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  object_key text NOT NULL UNIQUE,
  uploader_id uuid NOT NULL REFERENCES users,
  owner_type photo_owner,
  owner_id uuid,
  position smallint CHECK (position BETWEEN 1 AND 4),
  width integer NOT NULL CHECK (width BETWEEN 1 AND 1600),
  height integer NOT NULL CHECK (height BETWEEN 1 AND 1600),
  captured_live boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (owner_id, owner_type, position) DEFERRABLE,
  CHECK ((owner_type IS NULL) = (owner_id IS NULL) AND (position IS NULL OR owner_id IS NOT NULL))
);
CREATE INDEX photos_by_uploader ON photos (uploader_id);
CREATE INDEX photos_not_shown ON photos (created_at) WHERE position IS NULL;

CREATE TYPE report_target AS ENUM ('post', 'answer', 'user', 'place');
CREATE TYPE report_reason AS ENUM ('spam', 'abuse', 'sexual', 'false', 'privacy', 'other');
CREATE TYPE report_state AS ENUM ('open', 'upheld', 'dismissed');

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type report_target NOT NULL,
  target_id uuid NOT NULL,
  -- Who answers for the target. Null for an imported place.
  author_id uuid REFERENCES users,
  reporter_id uuid NOT NULL REFERENCES users,
  reason report_reason NOT NULL,
  state report_state NOT NULL DEFAULT 'open',
  -- The text and photos as the reporter saw them, whatever is edited or deleted later.
  snapshot jsonb NOT NULL,
  photo_keys text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  decided_at timestamptz(3),
  UNIQUE (target_id, target_type, reporter_id)
);
CREATE INDEX open_reports ON reports (created_at) WHERE state = 'open';
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_author ON reports (author_id);
CREATE INDEX reports_by_photo ON reports USING gin (photo_keys);

-- Written by the same statement as the item, so that no notification is lost in a crash.
CREATE TABLE notification_tasks (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('post', 'answer', 'tip', 'level')),
  -- Who posted, answered, tipped or reached the level.
  user_id uuid NOT NULL,
  post_id uuid,
  answer_id uuid,
  level text,
  created_at timestamptz(3) NOT NULL
);
