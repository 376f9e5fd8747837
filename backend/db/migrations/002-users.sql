CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  phone text UNIQUE,
  display_name text NOT NULL DEFAULT '',
  photo_id uuid,
  language language NOT NULL,
  default_role role NOT NULL DEFAULT 'rider',
  car jsonb,
  -- Only the settings that the user has changed.
  notifications jsonb NOT NULL DEFAULT '{}',
  is_pro boolean NOT NULL DEFAULT false,
  pro_expires_at timestamptz,
  must_choose_routes boolean NOT NULL DEFAULT false,
  points integer NOT NULL DEFAULT 0,
  rides_completed integer NOT NULL DEFAULT 0,
  is_staff boolean NOT NULL DEFAULT false,
  terms_accepted_at timestamptz,
  driver_confirmed_at timestamptz,
  suspended_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (email IS NOT NULL OR phone IS NOT NULL)
);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  image bytea NOT NULL
);
