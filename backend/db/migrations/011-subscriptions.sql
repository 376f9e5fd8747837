CREATE TYPE pro_source AS ENUM ('store', 'staff');

CREATE TABLE pro_periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  source pro_source NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL
);
CREATE INDEX ON pro_periods (user_id, ends_at);
