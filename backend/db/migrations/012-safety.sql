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
