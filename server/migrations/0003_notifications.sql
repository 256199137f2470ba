-- Up Migration

-- Only people who have changed something have a row.
CREATE TABLE notification_prefs (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  followed boolean NOT NULL,
  nearby_events boolean NOT NULL,
  arrival boolean NOT NULL,
  my_answers boolean NOT NULL,
  event_radius_km integer NOT NULL,
  quiet_hours jsonb
);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_tokens_by_session ON push_tokens (session_id);

-- One for each person, overwritten.
CREATE TABLE positions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  geog geography NOT NULL GENERATED ALWAYS AS (ST_MakePoint(lon, lat)::geography) STORED,
  -- Good enough to say that someone is at a place, rather than just near it.
  precise boolean NOT NULL,
  fixed_at timestamptz(3) NOT NULL
) WITH (fillfactor = 80);
CREATE INDEX positions_nearby ON positions USING gist (geog);

-- It has no foreign keys, whose checks would take longer than a fan-out does. Users, posts and
-- answers keep their rows when they are deleted.
CREATE TABLE notifications (
  user_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  post_id uuid,
  answer_id uuid,
  level text,
  other_places integer NOT NULL DEFAULT 0,
  -- The reader's, as they were when it was raised.
  quiet_hours jsonb,
  read boolean NOT NULL DEFAULT false,
  -- When the gateway is to be tried next. Null once that is over.
  send_at timestamptz(3),
  tries smallint NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, created_at, id)
);
CREATE INDEX notifications_to_send ON notifications (send_at) WHERE send_at IS NOT NULL;
CREATE INDEX notifications_sent ON notifications (created_at) WHERE send_at IS NULL;

-- The two caps are kept on rows that an upsert locks, so simultaneous alerts count one another.
CREATE TABLE event_alerts (
  user_id uuid PRIMARY KEY,
  alerted_at timestamptz(3)[] NOT NULL,
  -- The events of the latest upsert that fitted under the cap.
  granted uuid[] NOT NULL
);

CREATE TABLE arrival_alerts (
  user_id uuid NOT NULL,
  place_id uuid NOT NULL,
  alerted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, place_id)
);

-- Unanswered questions with people at the place who have not been asked yet.
CREATE TABLE waves (
  post_id uuid PRIMARY KEY,
  due_at timestamptz(3) NOT NULL
);

CREATE TABLE periodic_jobs (
  name text PRIMARY KEY,
  started_at timestamptz(3) NOT NULL
);

-- Finds the areas around a point. Whether someone is in one is decided by core's isAtPlace.
ALTER TABLE places ADD COLUMN outline geography
  GENERATED ALWAYS AS (ST_GeomFromGeoJSON(polygon)::geography) STORED;
CREATE INDEX areas_nearby ON places USING gist (outline) WHERE outline IS NOT NULL;

CREATE INDEX questions_nearby ON posts USING gist ((ST_MakePoint(lon, lat)::geography))
  WHERE on_map AND visibility = 'visible' AND kind = 'question' AND NOT resolved;

CREATE INDEX bans_by_user ON bans (user_id);
