-- Up Migration

ALTER TABLE places
  -- A hash of the name and point that the last import gave, to match a row that has no id.
  ADD COLUMN import_key uuid,
  -- A moderator's name for a place outlives later imports.
  ADD COLUMN renamed boolean NOT NULL DEFAULT false;

-- A source whose ids (1, 2, 3) mean nothing outside it. Its places' provider_ref starts with its id.
CREATE TABLE place_lists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  file_name text NOT NULL
);

CREATE TABLE console_actions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  moderator text NOT NULL,
  action text NOT NULL
    CHECK (action IN ('uphold', 'dismiss', 'ban', 'unban', 'rename', 'merge', 'import')),
  target_id uuid,
  reason text,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX console_actions_by_target ON console_actions (target_id);
