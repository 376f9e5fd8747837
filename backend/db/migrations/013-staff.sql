CREATE TYPE staff_action_kind AS ENUM
  ('suspend', 'reinstate', 'grant_pro', 'close_report', 'add_staff', 'remove_staff');

CREATE TABLE staff_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind staff_action_kind NOT NULL,
  -- Null for an action by `npm run staff`.
  staff_id uuid REFERENCES users ON DELETE SET NULL,
  subject_id uuid REFERENCES users ON DELETE SET NULL,
  note text NOT NULL DEFAULT '',
  until date,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON staff_actions (created_at, id);
CREATE INDEX ON staff_actions (staff_id);
CREATE INDEX ON staff_actions (subject_id);

-- A daily snapshot of counts that cannot be recomputed later.
CREATE TABLE daily_figures (
  date date PRIMARY KEY,
  people integer NOT NULL DEFAULT 0,
  active_routes integer NOT NULL DEFAULT 0,
  seats_offered integer NOT NULL DEFAULT 0,
  seats_filled integer NOT NULL DEFAULT 0,
  rides_completed integer NOT NULL DEFAULT 0,
  counted_at timestamptz NOT NULL
);

CREATE FUNCTION without_accents(text) RETURNS text IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(normalize($1, NFD), '[\u0300-\u036f]', '', 'g');

-- Stored, so that a search for a common name can filter the newest users and stop after one page.
ALTER TABLE users ADD name_terms tsvector
  GENERATED ALWAYS AS (to_tsvector('simple', without_accents(display_name))) STORED;
CREATE INDEX ON users USING gin (name_terms);
CREATE INDEX ON users (created_at, id);
CREATE INDEX ON users (created_at, id) WHERE suspended_at IS NOT NULL;
