-- Up Migration

-- A database's owner may create the last two, and gets past PostGIS once a superuser has.
CREATE EXTENSION IF NOT EXISTS postgis;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS cube;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone_hash text UNIQUE,
  display_name text,
  language text NOT NULL DEFAULT 'en',
  reputation_points integer NOT NULL DEFAULT 0 CHECK (reputation_points >= 0),
  level text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN reputation_points >= 4000 THEN 'legend'
      WHEN reputation_points >= 1500 THEN 'guide'
      WHEN reputation_points >= 600 THEN 'expert'
      WHEN reputation_points >= 200 THEN 'regular'
      WHEN reputation_points >= 50 THEN 'helper'
      ELSE 'newcomer'
    END
  ) STORED,
  tip_balance integer NOT NULL DEFAULT 0 CHECK (tip_balance >= 0),
  rules_accepted_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  CONSTRAINT deleted_users_are_anonymous CHECK (
    deleted = (phone_hash IS NULL) AND NOT (deleted AND display_name IS NOT NULL)
  )
);

-- One row for each signed-in phone. A token is good only while its row exists.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  phone_hash text PRIMARY KEY,
  code_hash text,
  expires_at timestamptz(3),
  wrong_tries integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3),
  updated_at timestamptz(3) NOT NULL
);

-- Keyed by the hash, so that a ban outlives the account.
CREATE TABLE bans (
  phone_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

-- Unlogged, so that counting never waits for the disk. A database crash resets the counts.
CREATE UNLOGGED TABLE rate_limits (
  name text NOT NULL,
  subject text NOT NULL,
  used integer NOT NULL,
  resets_at timestamptz(3) NOT NULL,
  PRIMARY KEY (subject, name)
);

-- Socket.IO's adapter passes messages too long for NOTIFY through this table.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
