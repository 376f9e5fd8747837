CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  push_token text UNIQUE,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Contacts, addresses and codes are keyed hashes here, so these rows identify nobody.
CREATE TABLE one_time_codes (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  contact_hash text NOT NULL,
  ip_hash text NOT NULL,
  purpose_hash text NOT NULL,
  code_hash text NOT NULL,
  language language NOT NULL,
  spent boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON one_time_codes (contact_hash);

CREATE TABLE wrong_tries (
  contact_hash text NOT NULL,
  ip_hash text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON wrong_tries (contact_hash);
