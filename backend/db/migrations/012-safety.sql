CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: a block outlives the blocked account.
  blocked_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

-- A block works both ways.
CREATE VIEW blocked_pairs (user_id, other_id) AS
  SELECT blocker_id, blocked_id FROM blocks
  UNION ALL
  SELECT blocked_id, blocker_id FROM blocks;

-- Keyed hashes of the contacts of a deleted account that was suspended or blocked.
CREATE TABLE retained_contacts (
  contact_hash text PRIMARY KEY,
  former_user_id uuid NOT NULL,
  suspended boolean NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON retained_contacts (former_user_id);

CREATE TYPE report_reason AS ENUM
  ('harassment', 'unsafe_driving', 'no_show', 'scam', 'offensive', 'other');

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  subject_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid,
  reason report_reason NOT NULL,
  details text NOT NULL,
  -- What was reported, as it stood then.
  evidence jsonb NOT NULL,
  outcome text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  closed_at timestamptz,
  -- Set when its subject deletes their account.
  expires_at timestamptz,
  UNIQUE (reporter_id, client_id)
);
CREATE INDEX ON reports (subject_id);
CREATE INDEX ON reports (created_at, id) WHERE closed_at IS NULL;
CREATE INDEX ON reports (created_at, id) WHERE closed_at IS NOT NULL;
