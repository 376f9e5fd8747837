CREATE TYPE plan AS ENUM ('monthly', 'yearly');
CREATE TYPE subscription_status AS ENUM ('active', 'grace', 'expired', 'cancelled');
CREATE TYPE pro_source AS ENUM ('store', 'staff');

CREATE TABLE subscriptions (
  store_transaction_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  receipt text NOT NULL,
  plan plan NOT NULL,
  status subscription_status NOT NULL,
  expires_at timestamptz NOT NULL,
  -- When to ask the store again; null once it has expired.
  check_at timestamptz
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (check_at);

CREATE TABLE pro_periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  source pro_source NOT NULL,
  store_transaction_id text,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  -- The end that the driver has been warned of.
  announced_end timestamptz
);
CREATE INDEX ON pro_periods (user_id, ends_at);

CREATE INDEX ON users (pro_expires_at) WHERE is_pro;
