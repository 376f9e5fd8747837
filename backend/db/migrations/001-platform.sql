DO $$ BEGIN
  IF getdatabaseencoding() <> 'UTF8' THEN
    RAISE 'The database of DATABASE_URL is encoded in %. Create it with ENCODING UTF8.',
      getdatabaseencoding();
  END IF;
END $$;

CREATE TYPE language AS ENUM ('en', 'es');
CREATE TYPE role AS ENUM ('rider', 'driver');

-- Unlogged: written on every call, and losing the counts in a crash costs nothing.
CREATE UNLOGGED TABLE rate_windows (
  key text PRIMARY KEY,
  calls integer NOT NULL,
  ends_at timestamptz NOT NULL
);
